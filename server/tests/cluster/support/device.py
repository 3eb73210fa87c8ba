from dataclasses import dataclass, field, replace
from ipaddress import IPv4Network
from uuid import uuid4

import httpx

from dev.loopback.processes import HOST, TIMEOUT_SECONDS, ServerProcess
from dev.loopback.socket_client import LoopbackSocket
from tests.support.sync import ONBOARDING, format_time_ago

# Values for X-Forwarded-For, so that each device has its own rate limits.
_client_addresses = IPv4Network("198.18.0.0/15").hosts()


def send_request(server, method, path, **options):
    url = f"http://{HOST}:{server.port}{path}"
    # `verify` would load the certificate store for each request.
    return httpx.request(method, url, timeout=TIMEOUT_SECONDS, trust_env=False, verify=False, **options)


@dataclass
class Device:
    """Calls one API server as the app does through a proxy."""

    server: ServerProcess
    user_id: str = ""
    session_token: str = "none"
    address: str = field(default_factory=lambda: str(next(_client_addresses)))

    def request(self, method, path, body=None, headers=None, **options):
        own_headers = {"Authorization": f"Bearer {self.session_token}", "X-Forwarded-For": self.address}
        return send_request(
            self.server, method, path, json=body, headers=own_headers | (headers or {}), **options
        )

    def call_api(self, method, path, body=None, headers=None):
        response = self.request(method, path, body, headers).raise_for_status()
        return response.json() if response.content else None

    def sign_in(self, path, body):
        session = self.call_api("POST", path, body)
        return replace(self, user_id=session["userId"], session_token=session["sessionToken"])

    def add_device(self, server):
        return Device(server).sign_in("/auth/recovery", self.call_api("POST", "/me/recovery-code"))

    def open_socket(self):
        return LoopbackSocket(self.server.port, self.session_token)

    def put_sos_session(self, session_id):
        body = {"startedAt": format_time_ago(minutes=5), "stepsCompleted": 5, "outcome": "completed"}
        return self.call_api("PUT", f"/sos-sessions/{session_id}", body, {"Idempotency-Key": session_id})

    def pull_changes(self):
        return self.call_api("GET", "/sync/changes")

    def list_sos_session_ids(self):
        return [session["id"] for session in self.pull_changes()["sosSessions"]]

    def get_remaining_chat_count(self):
        return self.call_api("GET", "/chat/usage")["remainingCount"]

    def list_chat_roles(self):
        return [message["role"] for message in reversed(self.call_api("GET", "/chat/messages")["items"])]


def create_id():
    return str(uuid4())


def sign_up(server, **profile):
    device = Device(server).sign_in("/auth/anonymous", {"birthYear": 1995})
    device.call_api("PUT", "/me/onboarding", ONBOARDING | profile)
    return device


def insert_subscription(cluster, device):
    """The production verifier accepts only a store's receipt."""
    cluster.postgres.execute(
        "INSERT INTO subscriptions (store, store_key, user_id, product_id, expires_at, fetched_at, is_trial,"
        " is_in_grace_period, will_renew, needs_acknowledgement, is_replaced, is_banned)"
        " VALUES ('google_play', %s, %s, 'awwab.premium.monthly', now() + interval '30 days', now(),"
        " false, false, true, false, false, false)",
        create_id(),
        device.user_id,
    )
