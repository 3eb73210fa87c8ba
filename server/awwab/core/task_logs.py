from typing import Any

from celery import Task, signals

from awwab.core.logs import configure_json_logs, current_request_id, log_exception, log_fields


def _configure_logs(**_details: object) -> None:
    """Celery replaces the root logger's handlers unless `setup_logging` has a receiver."""
    configure_json_logs()


def _start_task(task_id: str, **_details: object) -> None:
    current_request_id.set(task_id)


def _log_task(task: "Task[Any, Any]", state: str, retval: object, **_details: object) -> None:
    if isinstance(retval, BaseException):
        log_exception(f"{task.name} failed", retval)
    log_fields("task", task=task.name, state=state)


def register_task_logs() -> None:
    signals.setup_logging.connect(_configure_logs)
    signals.task_prerun.connect(_start_task)
    signals.task_postrun.connect(_log_task)
