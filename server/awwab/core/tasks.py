from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from awwab.core.settings import Settings


def get_celery(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    return celery


def schedule_periodic_task(app: Flask, task: "Task[[], Any]", interval: timedelta) -> None:
    """Has Celery beat run `task`, a `@shared_task`, once every `interval`."""
    get_celery(app).conf.beat_schedule[task.name] = {"task": task.name, "schedule": interval}


def register_tasks(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://",
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        # A task whose worker dies is delivered again, so every task must be idempotent.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        beat_schedule={},
    )
    celery.set_default()
    app.extensions["celery"] = celery
