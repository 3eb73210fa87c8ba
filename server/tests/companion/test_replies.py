from uuid import uuid4

import pytest

from awwab.companion.model import CompanionModelError
from awwab.companion.replies import MAX_REPLY_LENGTH
from awwab.core.database import db

REPENTANCE_QUESTION = "Can I still repent after so many times?"


def test_repentance_question_cites_a_stored_source(chat):
    [citation] = chat.send_message(REPENTANCE_QUESTION).final_payload["citations"]

    source = chat.account.client.get(f"/sources/{citation['sourceId']}").json
    assert "repentance" in source["topics"]
    assert citation == {"sourceId": source["id"], "kind": source["kind"], "ref": source["ref"]}


def test_deltas_add_up_to_the_stored_reply(chat):
    turn = chat.send_message(REPENTANCE_QUESTION)

    assert len(turn.deltas) > 1
    assert [message["text"] for message in chat.list_history()] == [REPENTANCE_QUESTION, turn.text]


def test_done_event_carries_the_stored_messages(chat):
    assert chat.send_message().final_payload["messages"] == chat.list_history()


def test_fabricated_hadith_is_replaced_by_a_stored_source(chat, model):
    model.output = 'Breathe. "Whoever mutes his phone is forgiven," said the Prophet.'

    turn = chat.send_message("I feel low")

    assert turn.text == f"Breathe.\n\n[[source:{turn.final_payload['citations'][0]['sourceId']}]]"


def test_reply_that_is_removed_entirely_still_has_words(chat, model):
    model.output = "The Prophet said that cold showers cure desire."

    assert chat.send_message().text.startswith("This may help.\n\n[[source:")


def test_religious_question_gets_a_source_when_the_model_cites_none(chat, model):
    assert len(chat.send_message(REPENTANCE_QUESTION).final_payload["citations"]) == 1


def test_practical_question_gets_no_added_source(chat, model):
    assert chat.send_message("Where should I charge my phone?").final_payload["citations"] == []


@pytest.mark.parametrize("output", ["Take one slow breath. " * 200, "word " * 1000])
def test_long_reply_is_capped(chat, model, output):
    model.output = output

    assert MAX_REPLY_LENGTH * 0.9 < len(chat.send_message().text) <= MAX_REPLY_LENGTH


@pytest.mark.parametrize("output", [CompanionModelError("timeout"), RuntimeError("defect"), "", " \n"])
def test_failed_reply_is_reported_and_not_counted(chat, model, output):
    model.output = output

    turn = chat.send_message(REPENTANCE_QUESTION)

    assert (turn.final_event, turn.final_payload["code"]) == ("chat:error", "reply_failed")
    assert (chat.get_stored_count(), chat.get_usage()["remainingCount"]) == (0, 10)


def test_failed_message_stays_in_the_history(chat, model):
    model.output = CompanionModelError("timeout")

    chat.send_message("Are you there?")

    assert [(item["text"], item["status"]) for item in chat.list_history()] == [("Are you there?", "failed")]


@pytest.mark.parametrize(
    "fields", [{}, {"id": "0b0e7f0c-5d0b-4d53-9f5e-3a1c2b7d9e11"}], ids=["without id", "with id"]
)
def test_retry_does_not_duplicate_the_message(chat, model, fields):
    model.output = CompanionModelError("timeout")
    chat.send_message("Are you there?", **fields)
    model.output = "I am."

    chat.send_message("Are you there?", **fields)

    assert [message["text"] for message in chat.list_history()] == ["Are you there?", "I am."]


def test_resending_an_answered_message_replays_its_reply(chat, model):
    message_id = str(uuid4())
    first_turn = chat.send_message(id=message_id)

    assert chat.send_message(id=message_id) == first_turn
    assert (len(model.prompts), chat.get_stored_count()) == (1, 1)


def test_resending_a_pending_message_starts_no_second_reply(chat, open_chat, model):
    message_id = str(uuid4())
    second_chat = open_chat(chat.account)
    turns = []
    model.during_reply = lambda: turns.append(second_chat.send_message(id=message_id))

    chat.send_message(id=message_id)

    assert (turns[0].final_payload["code"], len(model.prompts)) == ("reply_pending", 1)


def test_reply_is_stored_when_the_socket_drops(chat, model):
    model.during_reply = chat.socket.disconnect

    chat.socket.emit("chat:send", {"text": "Salam"})

    assert [message["text"] for message in chat.list_history()] == ["Salam", "I hear you."]


def test_no_database_connection_is_held_while_the_model_runs(chat, model):
    connection_counts = []
    db.session.close()
    model.during_reply = lambda: connection_counts.append(db.engine.pool.checkedout())

    chat.send_message()

    assert connection_counts == [0]


@pytest.mark.parametrize(
    "payload",
    [
        None,
        "Salam",
        [],
        {},
        {"text": 7},
        {"text": " \n"},
        {"text": "a" * 2001},
        {"text": "a\x00"},
        {"text": "\ud800"},
        {"text": "Salam", "id": "1"},
    ],
)
def test_invalid_message_is_refused(chat, payload):
    assert chat.send_payload(payload).final_payload["code"] == "invalid_message"
    assert chat.list_history() == []


def test_length_limit_counts_code_points(chat):
    assert chat.send_message("🌙" * 2000).final_event == "chat:done"
