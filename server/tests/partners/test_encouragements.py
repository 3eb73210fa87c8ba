from unittest.mock import Mock
from uuid import uuid4

import pytest

from awwab.notifications.delivery import NotificationBody, current_push_sender
from awwab.notifications.stored_push_sender import StoredPushSender
from awwab.partners.encouragements import MAX_ENCOURAGEMENTS_PER_HOUR
from dev.recording_push_sender import PushCall, RecordingPushSender
from tests.support.community import create_partners, get_partnership, send_encouragement

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def push_sender(override_dependency):
    return override_dependency(current_push_sender, RecordingPushSender(StoredPushSender()))


def test_match_notifies_both_users(push_sender):
    partners = create_partners()

    assert push_sender.calls == [
        PushCall(partner.id, "Awwab", NotificationBody.MATCH_FOUND) for partner in partners
    ]


def test_retried_encouragement_arrives_once(push_sender):
    sender, recipient = create_partners()
    encouragement_id = str(uuid4())

    for _ in range(2):
        send_encouragement(sender, id=encouragement_id)

    [encouragement] = get_partnership(recipient)["encouragements"]
    assert (encouragement["presetKey"], encouragement["isOwn"]) == ("keep_going", False)
    assert push_sender.calls[2:] == [PushCall(recipient.id, "Awwab", NotificationBody.ENCOURAGEMENT)]


def test_free_text_is_refused():
    assert send_encouragement(create_partners()[0], "meet me outside").status_code == 422


def test_encouragement_requires_an_active_partnership():
    sender, recipient = create_partners()
    recipient.client.delete("/partnership")

    assert send_encouragement(sender).json["code"] == "no_active_partnership"


def test_encouragement_limit_does_not_block_a_support_request():
    sender, _ = create_partners()
    for _ in range(MAX_ENCOURAGEMENTS_PER_HOUR):
        send_encouragement(sender)

    assert send_encouragement(sender).status_code == 429
    assert send_encouragement(sender, "support_request").status_code == 201


def test_push_failure_does_not_fail_the_request(override_dependency):
    sender, _ = create_partners()
    override_dependency(current_push_sender, Mock(send=Mock(side_effect=OSError)))

    assert send_encouragement(sender).status_code == 201
