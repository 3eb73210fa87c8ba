from awwab.companion.quota import FREE_DAILY_LIMIT
from dev.loopback.processes import wait_until
from tests.cluster.support.chat import (
    CRISIS_MESSAGE,
    get_final_event_name,
    receive_turn,
    run_turn,
    start_stalled_turn,
    starts_with_crisis_guidance,
)


def test_stalled_mail_server_gives_503_and_a_retry_signs_in(cluster, device):
    body = {"email": "stalled@example.com", "birthYear": 1995}
    cluster.mailbox.is_responding.clear()
    assert device.request("POST", "/auth/email-codes", body).json()["code"] == "mail_unavailable"

    cluster.clear_faults()
    device.call_api("POST", "/auth/email-codes", body)

    code = cluster.mailbox.codes_by_recipient[body["email"]]
    assert device.request("POST", "/auth/email", body | {"code": code}).status_code == 200


def test_request_waiting_for_the_mail_server_holds_no_transaction(cluster, device, executor):
    cluster.mailbox.is_responding.clear()

    executor.submit(device.request, "POST", "/auth/email-codes", {"email": "waiting@example.com"})
    wait_until(lambda: "waiting@example.com" in cluster.mailbox.codes_by_recipient, "the mail is submitted")

    assert not cluster.postgres.has_lasting_transaction()
    cluster.clear_faults()


def test_stalled_model_uses_no_quota_and_a_retry_succeeds(cluster, device):
    socket = device.open_socket()
    message_id = start_stalled_turn(cluster, socket)
    assert get_final_event_name(receive_turn(socket)) == "chat:error"
    assert device.get_remaining_chat_count() == FREE_DAILY_LIMIT

    cluster.clear_faults()

    assert get_final_event_name(run_turn(socket, message_id=message_id)) == "chat:done"


def test_turn_waiting_for_the_model_holds_no_transaction(cluster, device):
    socket = device.open_socket()

    start_stalled_turn(cluster, socket)

    assert not cluster.postgres.has_lasting_transaction()


def test_crisis_guidance_does_not_wait_for_the_model(cluster, device):
    socket = device.open_socket()

    start_stalled_turn(cluster, socket, CRISIS_MESSAGE)

    assert starts_with_crisis_guidance(socket.receive_until("chat:delta"))
    assert device.call_api("GET", "/chat/messages")["items"][-1]["status"] == "pending"
