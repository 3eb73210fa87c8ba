import pytest

from tests.privacy.journeys import create_owner_and_partner


@pytest.fixture
def owner_and_partner(app, connect_socket, mail_sender):
    return create_owner_and_partner(connect_socket, mail_sender)


@pytest.fixture
def owner(owner_and_partner):
    return owner_and_partner[0]


@pytest.fixture
def partner(owner_and_partner):
    return owner_and_partner[1]
