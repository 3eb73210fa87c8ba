from contextlib import closing

import pytest

from dev.loopback.processes import TIMEOUT_SECONDS
from dev.loopback.socket_client import SocketClosedError
from tests.cluster.support.chat import get_final_event_name, receive_turn, start_stalled_turn
from tests.cluster.support.device import create_id


def wait_for_transport_close(socket):
    # After a Socket.IO disconnect, the app would not reconnect at once.
    with pytest.raises(SocketClosedError, match="transport closed"):
        socket.receive_until()


@pytest.fixture
def begin_shutdown(cluster, device):
    """Sends SIGTERM, and returns once the worker has closed an idle socket."""
    idle_socket = device.open_socket()

    def send_sigterm():
        cluster.first_api.process.terminate()
        wait_for_transport_close(idle_socket)

    yield send_sigterm
    assert cluster.first_api.process.wait(TIMEOUT_SECONDS) == 0


def test_write_in_progress_is_completed(cluster, device, second_device, begin_shutdown, executor):
    session_id = create_id()
    with cluster.postgres.lock_table("sos_sessions"):
        write = executor.submit(device.put_sos_session, session_id)
        cluster.postgres.wait_for_blocked_statement()
        begin_shutdown()

    write.result()

    assert second_device.list_sos_session_ids() == [session_id]


def test_reply_in_progress_is_delivered_before_its_socket_closes(cluster, device, begin_shutdown):
    socket = device.open_socket()
    start_stalled_turn(cluster, socket)

    begin_shutdown()
    cluster.reply.is_responding.set()

    assert get_final_event_name(receive_turn(socket)) == "chat:done"
    wait_for_transport_close(socket)


def test_turn_whose_socket_has_closed_releases_its_reservation(cluster, device, begin_shutdown):
    socket = device.open_socket()
    start_stalled_turn(cluster, socket)
    socket.close()

    begin_shutdown()
    cluster.first_api.process.wait(TIMEOUT_SECONDS)

    assert (
        cluster.postgres.execute("SELECT id FROM chat_reservations WHERE user_id = %s", device.user_id) == []
    )


def test_socket_that_never_answers_does_not_delay_the_exit(cluster, device, begin_shutdown):
    with closing(device.open_socket()):
        begin_shutdown()

        assert cluster.first_api.process.wait(TIMEOUT_SECONDS) == 0
