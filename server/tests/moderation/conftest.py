import pytest

from tests.support.accounts import create_premium_account
from tests.support.community import create_post


@pytest.fixture
def moderator(create_account):
    return create_account(role="moderator", alias="Reviewer")


@pytest.fixture
def author(app):
    return create_premium_account(alias="LoudCrow")


@pytest.fixture
def post_id(author):
    return create_post(author, "Reported text")
