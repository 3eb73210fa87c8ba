from signal import SIGSTOP

import pytest

from dev.loopback.socket_client import SocketClosedError
from tests.cluster.support.chat import (
    CRISIS_MESSAGE,
    get_final_event_name,
    run_turn,
    starts_with_crisis_guidance,
)
from tests.cluster.support.device import create_id, sign_up


@pytest.fixture(params=["stopped", "stalled"])
def redis_outage(request, cluster, device):
    if request.param == "stopped":
        cluster.redis.stop()
    else:
        cluster.redis.process.send_signal(SIGSTOP)


def test_sign_up_and_sync_work(cluster, redis_outage):
    device, session_id = sign_up(cluster.first_api), create_id()

    device.put_sos_session(session_id)

    assert device.list_sos_session_ids() == [session_id]


def test_crisis_guidance_and_the_reply_are_delivered(device, redis_outage):
    events = run_turn(device.open_socket(), CRISIS_MESSAGE)

    assert starts_with_crisis_guidance(events)
    assert get_final_event_name(events) == "chat:done"


def test_server_stays_in_service_as_degraded(device, redis_outage):
    assert device.call_api("GET", "/ready") == {"status": "degraded"}


def test_revocation_still_closes_a_socket_of_the_other_server(cluster, device, second_device):
    socket = second_device.open_socket()
    cluster.redis.stop()

    device.call_api("DELETE", "/me/devices")
    cluster.clear_faults()

    with pytest.raises(SocketClosedError, match="disconnected"):
        socket.receive_until()


def test_events_cross_servers_again_after_a_restart(cluster, device, second_device, open_subscribed_socket):
    socket = open_subscribed_socket(second_device)
    cluster.redis.stop()
    device.put_sos_session(create_id())

    cluster.clear_faults()
    cluster.wait_for_subscriptions()
    response = device.put_sos_session(create_id())

    assert socket.receive_until("sync:update") == [("sync:update", response)]
