from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from awwab.core.clock import get_current_time
from awwab.core.settings import REDIS_TIMEOUT_OPTIONS, Settings


def get_celery(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    return celery


def schedule_periodic_task(app: Flask, task: "Task[[], Any]", interval: timedelta) -> None:
    """Has Celery beat run `task`, a `@shared_task`, once every `interval`."""
    get_celery(app).conf.beat_schedule[task.name] = {
        "task": task.name,
        "schedule": interval,
        # Due at once when beat has no state file; otherwise frequent deployments would postpone it forever.
        "last_run_at": get_current_time() - interval,
    }


def register_tasks(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        # A request gives up at once when Redis is down, and a worker never does.
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        task_publish_retry_policy={"max_retries": 1},
        broker_connection_max_retries=None,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        # A task whose worker dies is delivered again, so every task must be idempotent.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        beat_schedule={},
    )
    celery.set_default()
    app.extensions["celery"] = celery
