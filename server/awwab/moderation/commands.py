import click
from flask.cli import AppGroup
from sqlalchemy import Text, cast, select

from awwab.accounts.enums import Role
from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import User
from awwab.core.database import db
from awwab.moderation.profile_changes import change_profile

moderator_commands = AppGroup("moderators", help="Grant or revoke the moderator role.")


@moderator_commands.command("grant")
@click.argument("account")
def grant_moderator_role(account: str) -> None:
    """Make ACCOUNT, an email address or a user id, a moderator."""
    _set_role(account, Role.MODERATOR)


@moderator_commands.command("revoke")
@click.argument("account")
def revoke_moderator_role(account: str) -> None:
    """Make ACCOUNT, an email address or a user id, a member."""
    _set_role(account, Role.MEMBER)


def _set_role(account: str, role: Role) -> None:
    identifier = account.strip().lower()
    is_account = (User.email_hash == hash_credential(identifier)) | (cast(User.id, Text) == identifier)
    user = db.session.scalar(select(User).where(is_account, User.deleted_at.is_(None)))
    if user is None:
        raise click.ClickException(f"No account has the email address or user id {identifier}")
    change_profile(user, role=role)
    db.session.commit()
    click.echo(f"User {user.id} is now a {role}")
