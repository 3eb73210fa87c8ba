from uuid import uuid4

import pytest

from awwab.accounts.hashing import hash_credential
from awwab.core.clock import get_current_time


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/reports"),
        ("POST", "/reports/{id}/resolution"),
        ("GET", "/actions"),
        ("GET", "/bans"),
        ("DELETE", "/bans/{id}"),
    ],
)
def test_member_is_refused_by_every_moderation_route(account, method, path):
    assert account.client.open("/moderation" + path.format(id=uuid4()), method=method).status_code == 403


def test_banned_moderator_is_refused(create_account):
    moderator = create_account(role="moderator", banned_at=get_current_time())

    assert moderator.client.get("/moderation/reports").status_code == 403


def test_command_grants_the_role_by_email_address(app, create_account):
    account = create_account(email_hash=hash_credential("staff@example.org"))

    app.test_cli_runner().invoke(args=["moderators", "grant", " Staff@Example.org "])

    assert account.client.get("/moderation/reports").status_code == 200


def test_command_revokes_the_role_by_user_id(app, moderator):
    app.test_cli_runner().invoke(args=["moderators", "revoke", str(moderator.id)])

    assert moderator.client.get("/moderation/reports").status_code == 403


def test_command_fails_for_an_unknown_account(app):
    result = app.test_cli_runner().invoke(args=["moderators", "grant", "nobody@example.org"])

    assert (result.exit_code, "No account" in result.output) == (1, True)
