"""The dev server: `python -m dev [--port N]`."""

import argparse
import logging
import signal
import sys

from flask_cors import CORS
from flask_migrate import upgrade

from awwab.app import create_app
from awwab.core.environment import ConfigurationError
from awwab.core.sockets import socketio
from dev import routes
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.demo_data.loader import load_demo_data
from dev.services import create_dev_services
from dev.settings import DEFAULT_PORT, create_dev_settings


def run_dev_server(database_url: str, host: str, port: int) -> None:
    app = create_app(create_dev_settings(database_url, f"http://localhost:{port}"), create_dev_services())
    app.register_blueprint(routes.blueprint)
    # The web build is served from another port.
    CORS(app, max_age=3600)
    with app.app_context():
        upgrade()
        load_demo_data()
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    print(f"Awwab API: http://localhost:{port}", flush=True)
    socketio.run(app, host=host, port=port, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m dev", description="Serves the API with fake services.")
    parser.add_argument(
        "--host", default="0.0.0.0", help="default: every interface, so that a phone can connect"
    )
    parser.add_argument("--port", type=int, default=DEFAULT_PORT)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    arguments = parser.parse_args()
    # Exiting by exception lets the temporary database be dropped.
    signal.signal(signal.SIGTERM, lambda _number, _frame: sys.exit())
    try:
        if arguments.temporary_database:
            with create_temporary_database("awwab_dev") as temporary_url:
                run_dev_server(temporary_url, arguments.host, arguments.port)
        else:
            create_database_if_missing(get_database_url())
            run_dev_server(get_database_url(), arguments.host, arguments.port)
    except ConfigurationError as error:
        sys.exit(str(error))
