from uuid import uuid4

import click
from flask.cli import AppGroup
from sqlalchemy import update

from awwab.accounts.models import User
from awwab.core.database import db

sync_commands = AppGroup("sync", help="Manage device synchronisation.")


@sync_commands.command("rotate-epoch")
def rotate_epoch() -> None:
    """Make every device upload its records again. Run it after restoring a backup, before serving."""
    sync_epoch = uuid4()
    db.session.execute(update(User).values(sync_epoch=sync_epoch))
    db.session.commit()
    click.echo(f"syncEpoch is now {sync_epoch}")
