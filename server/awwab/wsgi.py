"""The API. Run `gunicorn` in the directory of gunicorn.conf.py."""

from awwab.accounts.revoked_sockets import start_revocation_monitor
from awwab.core.garbage_collection import schedule_garbage_collection
from awwab.production import create_production_app

# Twice the app's request timeout. Tasks and commands have no limit.
DATABASE_TIMEOUT_SECONDS = 30

app = create_production_app("gevent", DATABASE_TIMEOUT_SECONDS)
start_revocation_monitor(app)
schedule_garbage_collection()
