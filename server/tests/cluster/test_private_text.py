import re
from base64 import b64decode
from itertools import takewhile

import pytest

from tests.cluster.support.chat import CRISIS_MESSAGE, run_turn
from tests.cluster.support.cluster import read_log_entries
from tests.cluster.support.device import Device, create_id, insert_subscription, sign_up
from tests.cluster.support.purge import wait_for_purge
from tests.cluster.support.upstream_servers import REPLY_SENTINEL
from tests.support.sync import CHECK_IN_PATH, ONBOARDING, build_check_in, format_time_ago

SENTINEL = "zebrafish"
EMAIL = f"{SENTINEL}@example.com"


def sign_up_by_email(cluster):
    device = Device(cluster.first_api)
    device.call_api("POST", "/auth/email-codes", {"email": EMAIL})
    code = cluster.mailbox.codes_by_recipient[EMAIL]
    return device.sign_in(
        "/auth/email", {"email": EMAIL, "code": code, "birthYear": 1995, "deviceName": SENTINEL}
    )


def write_sentinel_to_private_fields(cluster):
    """Runs an account with a partner from sign-up to purge, and returns its device."""
    device, partner, now = sign_up_by_email(cluster), sign_up(cluster.second_api), format_time_ago()
    profile = {"city": SENTINEL, "whyText": SENTINEL, "streakStartAt": format_time_ago(days=3)}
    device.call_api("PUT", "/me/onboarding", ONBOARDING | profile)
    for requester in (partner, device):
        insert_subscription(cluster, requester)
        requester.call_api("POST", "/partnership")
    device.call_api("PUT", CHECK_IN_PATH, build_check_in(journal=SENTINEL, triggers=[SENTINEL]))
    device.call_api("PUT", f"/relapses/{create_id()}", {"occurredAt": now, "note": SENTINEL})
    device.call_api(
        "PUT", f"/plans/{create_id()}", {"trigger": SENTINEL, "action": SENTINEL, "createdAt": now}
    )
    assert REPLY_SENTINEL in str(run_turn(device.open_socket(), f"{CRISIS_MESSAGE} {SENTINEL}"))
    assert SENTINEL in str(device.call_api("GET", "/me/export"))
    device.request("PUT", f"/check-ins/{SENTINEL}?id={SENTINEL}", {"mood": SENTINEL}, {"X-Request-Id": EMAIL})
    device.call_api("DELETE", "/me")
    wait_for_purge(cluster, device)
    return device


def test_no_private_text_or_email_address_passes_through_redis(cluster):
    end_marker = create_id()
    with cluster.connect_to_redis() as redis, redis.monitor() as monitor:
        device = write_sentinel_to_private_fields(cluster)
        redis.echo(end_marker)
        commands = (entry["command"] for entry in monitor.listen())
        traffic = "\n".join(takewhile(lambda command: end_marker not in command, commands))
    task_bodies = [b64decode(body).decode() for body in re.findall(r'"body": "([\w+/=]+)"', traffic)]
    decoded_traffic = "\n".join([traffic, *task_bodies])

    assert "sync:update" in traffic
    assert task_bodies
    for private_value in (SENTINEL, REPLY_SENTINEL, "chat:", device.session_token):
        assert private_value not in decoded_traffic


def test_logs_are_json_without_text_addresses_or_user_ids(cluster):
    device = write_sentinel_to_private_fields(cluster)

    entries = str([read_log_entries(server) for server in cluster.application_servers])

    for private_value in (SENTINEL, REPLY_SENTINEL, device.session_token, device.address, device.user_id):
        assert private_value not in entries


@pytest.mark.parametrize(
    "headers", [{}, {"X-Request-Id": "0123456789abcdef"}], ids=["generated", "forwarded"]
)
def test_request_id_of_a_response_finds_its_log_entry(cluster, device, headers):
    request_id = device.request("GET", "/sources/bukhari-6306", headers=headers).headers["X-Request-Id"]

    (entry,) = (entry for entry in read_log_entries(cluster.first_api) if entry["request_id"] == request_id)

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/sources/<source_id>", 200)
    assert request_id == headers.get("X-Request-Id", request_id)
