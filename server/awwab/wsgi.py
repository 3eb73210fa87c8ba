"""The API. Run `gunicorn` in the directory of gunicorn.conf.py."""

import gc

from awwab.accounts.revoked_sockets import start_revocation_monitor
from awwab.production import create_production_app

# Twice the app's request timeout. Tasks and commands have no limit.
DATABASE_TIMEOUT_SECONDS = 30

app = create_production_app("gevent", DATABASE_TIMEOUT_SECONDS)
start_revocation_monitor(app)
# A full garbage collection pauses every request. This excludes the objects of start-up from it.
gc.freeze()
