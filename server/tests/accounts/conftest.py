import re

import pytest

from tests.support.accounts import EMAIL


@pytest.fixture
def request_code(client, mail_sender):
    def request(email=EMAIL):
        assert client.post("/auth/email-codes", json={"email": email}).status_code == 204
        return re.search(r"\d{6}", mail_sender.messages[-1].body)[0]

    return request


@pytest.fixture
def submit_code(client):
    return lambda code, **fields: client.post(
        "/auth/email", json={"email": EMAIL, "code": code, "birthYear": 1995} | fields
    )
