import click
from flask import request
from flask.cli import AppGroup
from sqlalchemy import Text, cast, select

from awwab.accounts.authentication import get_current_user
from awwab.accounts.enums import Role
from awwab.accounts.hashing import hash_credential
from awwab.accounts.models import User
from awwab.core.database import db
from awwab.core.errors import ForbiddenError
from awwab.moderation.profile_changes import change_profile

moderator_commands = AppGroup("moderators", help="Grant or revoke the moderator role.")


def require_moderator() -> None:
    # OPTIONS requests are not authenticated.
    if request.method == "OPTIONS":
        return
    user = get_current_user()
    if user.role != Role.MODERATOR or user.is_banned:
        raise ForbiddenError("moderator_required", "This route requires the moderator role")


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
