import httpx
import pytest

from awwab.companion.quota import FREE_DAILY_LIMIT
from dev.loopback.processes import wait_until
from tests.cluster.support.chat import MESSAGE, get_final_event_name, run_turn, start_stalled_turn
from tests.cluster.support.cluster import kill_child_processes
from tests.cluster.support.device import create_id


def test_write_interrupted_before_its_commit_is_applied_once_by_its_retry(cluster, device, executor):
    session_id = create_id()
    revision = device.pull_changes()["revision"]
    with cluster.postgres.lock_table("sos_sessions"):
        write = executor.submit(device.put_sos_session, session_id)
        cluster.postgres.wait_for_blocked_statement()
        kill_child_processes(cluster.first_api)
        with pytest.raises(httpx.TransportError):
            write.result()

    assert device.put_sos_session(session_id) == {"revision": revision + 1}
    assert device.list_sos_session_ids() == [session_id]


def test_committed_write_is_not_repeated_by_a_retry_on_the_other_server(cluster, device, second_device):
    session_id = create_id()
    response = device.put_sos_session(session_id)

    kill_child_processes(cluster.first_api)

    assert second_device.put_sos_session(session_id) == response
    assert second_device.list_sos_session_ids() == [session_id]


def test_turn_interrupted_during_generation_uses_no_quota_and_can_be_retried(cluster, device, second_device):
    socket = device.open_socket()
    message_id = start_stalled_turn(cluster, socket)

    kill_child_processes(cluster.first_api)
    cluster.clear_faults()
    wait_until(
        lambda: second_device.get_remaining_chat_count() == FREE_DAILY_LIMIT, "the reservation expires"
    )
    run_turn(second_device.open_socket(), message_id=message_id)

    assert device.list_chat_roles() == ["user", "assistant"]
    assert device.get_remaining_chat_count() == FREE_DAILY_LIMIT - 1


def test_turn_interrupted_between_deltas_is_replayed_and_counted_once(cluster, device, second_device):
    socket, message_id = device.open_socket(), create_id()
    socket.emit("chat:send", {"id": message_id, "text": MESSAGE})
    socket.receive_until("chat:delta")

    kill_child_processes(cluster.first_api)
    events = run_turn(second_device.open_socket(), message_id=message_id)

    assert get_final_event_name(events) == "chat:done"
    assert second_device.list_chat_roles() == ["user", "assistant"]
    assert second_device.get_remaining_chat_count() == FREE_DAILY_LIMIT - 1
