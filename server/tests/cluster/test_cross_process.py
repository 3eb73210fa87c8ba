import pytest

from dev.loopback.socket_client import SocketClosedError
from tests.cluster.support.device import create_id, insert_subscription, sign_up


def test_write_is_announced_to_a_socket_of_the_other_server(device, second_device, open_subscribed_socket):
    socket = open_subscribed_socket(second_device)

    response = device.put_sos_session(create_id())

    assert socket.receive_until("sync:update") == [("sync:update", response)]


def test_post_reaches_a_reader_on_the_other_server(cluster, device, open_subscribed_socket):
    insert_subscription(cluster, device)
    socket = open_subscribed_socket(sign_up(cluster.second_api))

    post = device.call_api("POST", "/posts", {"text": "Day one again, with hope."})

    assert socket.receive_until("feed:new")[-1][1]["id"] == post["id"]


def test_match_is_announced_to_a_partner_on_the_other_server(cluster, open_subscribed_socket):
    # The accounts of other tests are women's, so none of their requests can match.
    device, partner = sign_up(cluster.first_api, sex="man"), sign_up(cluster.second_api, sex="man")
    insert_subscription(cluster, device)
    insert_subscription(cluster, partner)
    partner.call_api("POST", "/partnership")
    socket = open_subscribed_socket(partner)

    device.call_api("POST", "/partnership")

    assert [name for name, _ in socket.receive_until("notification:new")] == [
        "partner:update",
        "notification:new",
    ]


def test_revocation_closes_a_socket_of_the_other_server(device, second_device, open_subscribed_socket):
    socket = open_subscribed_socket(second_device)

    device.call_api("DELETE", "/me/devices")
    device.put_sos_session(create_id())

    with pytest.raises(SocketClosedError):
        socket.receive_until("sync:update")


def test_servers_share_rate_limits(device, second_device):
    body = {"email": "limited@example.com"}

    responses = [sender.request("POST", "/auth/email-codes", body) for sender in [device, second_device] * 3]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
