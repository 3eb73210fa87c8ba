from datetime import timedelta

from flask import Flask

from awwab.core.tasks import schedule_periodic_task
from awwab.privacy import routes
from awwab.privacy.deletion import sweep_deleted_accounts
from awwab.privacy.key_rotation import encryption_commands


def register_privacy(app: Flask) -> None:
    app.register_blueprint(routes.blueprint)
    app.cli.add_command(encryption_commands)
    schedule_periodic_task(app, sweep_deleted_accounts, timedelta(hours=1))
