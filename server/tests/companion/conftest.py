import pytest

from awwab.companion import events
from awwab.companion.pipeline import current_companion_model
from tests.companion.chat_client import ChatClient, ScriptedModel


@pytest.fixture
def model(override_dependency):
    return override_dependency(current_companion_model, ScriptedModel())


@pytest.fixture
def open_chat(connect_socket, monkeypatch):
    monkeypatch.setattr(events, "DELTA_INTERVAL_SECONDS", 0)
    return lambda account: ChatClient(account, connect_socket(account.token))


@pytest.fixture
def chat(open_chat, account):
    return open_chat(account)
