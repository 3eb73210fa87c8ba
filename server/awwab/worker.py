"""Runs without gevent: `celery -A awwab.worker worker` or `beat`, and `flask -A awwab.worker COMMAND`."""

from awwab.core.task_logs import register_task_logs
from awwab.core.tasks import get_celery
from awwab.production import create_production_app

# Named so that Flask's CLI finds it and Celery's, which looks for `app` first, does not.
application = create_production_app()
celery = get_celery(application)
register_task_logs()
