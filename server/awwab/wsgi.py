"""The API: `gunicorn -k gevent --worker-connections 5000 awwab.wsgi:app`.

Do not pass `--preload`: psycopg must be imported after gevent patches the worker.
"""

from awwab.production import create_production_app

app = create_production_app("gevent")
