from uuid import uuid4

from awwab.companion.model import CompanionModelError
from awwab.companion.turns import CRISIS_GUIDANCE
from tests.companion.chat_client import CRISIS_MESSAGE


def test_normal_reply_follows_the_guidance(chat, model):
    turn = chat.send_message(CRISIS_MESSAGE)

    assert (turn.text, turn.final_event) == (f"{CRISIS_GUIDANCE}\n\nI hear you.", "chat:done")


def test_guidance_is_sent_before_the_model_answers(chat, model):
    early_deltas = []
    model.during_reply = lambda: early_deltas.extend(chat.socket.get_payloads("chat:delta"))

    chat.send_message(CRISIS_MESSAGE)

    assert [delta["isCrisisGuidance"] for delta in early_deltas] == [True]


def test_eleventh_message_in_crisis_gets_guidance_and_no_limit(chat, model):
    chat.send_messages(10)

    turn = chat.send_message(CRISIS_MESSAGE)

    assert (turn.text.strip(), turn.final_event) == (CRISIS_GUIDANCE, "chat:done")


def test_eleventh_message_in_crisis_does_not_exceed_the_quota(chat, model):
    chat.send_messages(10)

    chat.send_message(CRISIS_MESSAGE)

    assert (len(model.prompts), chat.get_stored_count()) == (10, 10)


def test_guidance_is_complete_while_the_model_is_down(chat, model):
    model.output = CompanionModelError("timeout")

    turn = chat.send_message(CRISIS_MESSAGE)

    assert (turn.text.strip(), turn.final_event) == (CRISIS_GUIDANCE, "chat:done")


def test_guidance_uses_no_quota_while_the_model_is_down(chat, model):
    model.output = CompanionModelError("timeout")

    chat.send_message(CRISIS_MESSAGE)

    assert chat.get_stored_count() == 0


def test_retry_does_not_store_the_guidance_twice(chat, model):
    message_id = str(uuid4())
    model.output = CompanionModelError("timeout")
    chat.send_message(CRISIS_MESSAGE, id=message_id)
    model.output = "I hear you."

    chat.send_message(CRISIS_MESSAGE, id=message_id)

    assert [item["text"] for item in chat.list_history()] == [CRISIS_MESSAGE, CRISIS_GUIDANCE, "I hear you."]


def test_model_marker_triggers_the_guidance(chat, model):
    model.output = "[[crisis]] Are you safe?"

    turn = chat.send_message("I think he had the right idea")

    assert turn.text == f"{CRISIS_GUIDANCE}\n\nAre you safe?"
    assert [message["isCrisisGuidance"] for message in chat.list_history()] == [False, True, False]


def test_detection_and_marker_together_give_the_guidance_once(chat, model):
    model.output = "[CRISIS] Are you safe?"

    assert chat.send_message(CRISIS_MESSAGE).text == f"{CRISIS_GUIDANCE}\n\nAre you safe?"
