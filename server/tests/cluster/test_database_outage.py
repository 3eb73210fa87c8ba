import httpx
import pytest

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
from tests.cluster.support.device import create_id


def test_crash_neither_loses_nor_duplicates_a_write(cluster, device, executor):
    *acknowledged_ids, interrupted_id = session_ids = [create_id() for _ in range(10)]
    revision = max(device.put_sos_session(session_id)["revision"] for session_id in acknowledged_ids)
    with cluster.postgres.lock_table("sos_sessions"):
        write = executor.submit(device.put_sos_session, interrupted_id)
        cluster.postgres.wait_for_blocked_statement()
        cluster.postgres.crash()
    with pytest.raises(httpx.HTTPStatusError, match="503"):
        write.result()

    cluster.clear_faults()

    assert device.list_sos_session_ids() == acknowledged_ids
    assert max(device.put_sos_session(session_id)["revision"] for session_id in session_ids) == revision + 1
    assert device.list_sos_session_ids() == session_ids


def test_server_is_healthy_but_not_ready(cluster, device):
    cluster.postgres.crash()

    assert [device.request("GET", path).status_code for path in ("/health", "/ready")] == [200, 503]


def test_open_socket_still_gets_crisis_guidance(cluster, device):
    socket = device.open_socket()
    cluster.postgres.crash()

    events = run_turn(socket, CRISIS_MESSAGE)

    assert starts_with_crisis_guidance(events)
    assert get_final_event_name(events) == "chat:error"


def test_reply_that_cannot_be_stored_uses_no_quota(cluster, device):
    socket = device.open_socket()
    start_stalled_turn(cluster, socket)
    cluster.postgres.crash()
    cluster.reply.is_responding.set()
    assert get_final_event_name(receive_turn(socket)) == "chat:error"

    cluster.clear_faults()

    wait_until(lambda: device.get_remaining_chat_count() == FREE_DAILY_LIMIT, "the reservation expires")
