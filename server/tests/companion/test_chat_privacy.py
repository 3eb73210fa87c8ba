import logging
from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy import text

from awwab.core.database import db
from awwab.core.sockets import socketio

PRIVATE_TEXT = "a confession about repentance"


def test_stored_rows_hold_no_text_or_citation(chat):
    turn = chat.send_message(PRIVATE_TEXT)

    raw_rows = repr(db.session.execute(text("SELECT * FROM chat_messages")).all())

    for secret in ("confession", "sitting with it", turn.final_payload["citations"][0]["sourceId"]):
        assert secret not in raw_rows


@pytest.mark.parametrize("role", ["member", "moderator"])
def test_another_user_receives_nothing(chat, create_account, open_chat, role):
    other_chat = open_chat(create_account(role=role))

    chat.send_message(PRIVATE_TEXT)

    assert (other_chat.socket.get_received(), other_chat.list_history()) == ([], [])


def test_another_users_message_id_replays_nothing(chat, create_account, open_chat, model):
    message_id = str(uuid4())
    chat.send_message(PRIVATE_TEXT, id=message_id)

    turn = open_chat(create_account()).send_message("Salam", id=message_id)

    assert PRIVATE_TEXT not in repr(turn)
    assert [message.content for message in model.prompts[1][1:]] == ["Salam"]


def test_every_chat_event_bypasses_the_message_queue(chat):
    with patch.object(socketio.server, "emit", wraps=socketio.server.emit) as emit:
        chat.send_message(PRIVATE_TEXT)

    assert {call.kwargs["ignore_queue"] for call in emit.call_args_list} == {True}


def test_logged_failure_holds_no_text(chat, model, caplog):
    caplog.set_level(logging.DEBUG)
    model.output = ValueError(PRIVATE_TEXT)

    chat.send_message(PRIVATE_TEXT)

    assert "ValueError" in caplog.text
    assert PRIVATE_TEXT not in caplog.text
