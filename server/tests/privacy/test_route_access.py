"""Walks openapi.json, so that a new route is tested without being listed here."""

import json
import re
from pathlib import Path

import pytest

from tests.privacy.journeys import SENTINELS, export_account, list_journey_writes
from tests.support.community import create_premium_account
from tests.support.sync import ONBOARDING

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ROUTES = [(method.upper(), path) for path, operations in DOCUMENT["paths"].items() for method in operations]
PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/ready"),
    ("POST", "/auth/anonymous"),
    ("POST", "/auth/device"),
    ("POST", "/auth/email"),
    ("POST", "/auth/email-codes"),
    ("POST", "/auth/recovery"),
    ("POST", "/billing/notifications/app-store"),
    ("POST", "/billing/notifications/google-play"),
}
PRIVATE_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]
SESSION_ENDING_ROUTES = {("DELETE", "/me"), ("DELETE", "/auth/session")}
UNUSED_ID = "00000000-0000-4000-8000-000000000000"


def fill_path(path, value):
    return re.sub(r"{\w+}", value, path)


def get_resource_name(path):
    return path.split("/")[1]


def build_requests(export):
    """Aims every route at the records in `export`. A new resource with an id raises KeyError."""
    ids_by_resource = {
        "blocks": export["blocks"][0]["id"],
        "bookmarks": export["bookmarks"][0]["id"],
        "check-ins": export["checkIns"][0]["localDate"],
        "lesson-completions": export["lessonCompletions"][0]["id"],
        "moderation": UNUSED_ID,
        "notifications": export["notifications"][0]["id"],
        "plans": export["plans"][0]["id"],
        "posts": export["posts"][0]["id"],
        "relapses": export["streaks"][1]["id"],
        "reminder-settings": export["reminderSettings"][0]["id"],
        "sos-sessions": export["sosSessions"][0]["id"],
        "sources": export["bookmarks"][0]["id"],
        "tool-sessions": export["toolSessions"][0]["id"],
    }
    # Each request schema ignores the fields of the others.
    body = {name: value for *_, fields in list_journey_writes() for name, value in (fields or {}).items()}
    body = json.loads(json.dumps(body).replace("sentinel", "changed")) | ONBOARDING
    body |= {"sex": "man", "offsetMin": 5, "stepsCompleted": 1, "durationSec": 1, "reason": "spam"}
    body |= {"presetKey": "with_you", "text": "A changed post", "userId": export["profile"]["id"]}

    routes = [route for route in PRIVATE_ROUTES if route not in SESSION_ENDING_ROUTES]
    # Reads come first, while a partnership is still active.
    for method, path in sorted(routes, key=lambda route: route[0] != "GET"):
        resource_name = get_resource_name(path)
        url = fill_path(path, ids_by_resource[resource_name]) if "{" in path else path
        yield method, url, body | {"id": ids_by_resource.get(resource_name, UNUSED_ID)}


def call_every_route(account, export):
    responses = [
        account.client.open(url, method=method, json=body) for method, url, body in build_requests(export)
    ]
    assert [response.request.path for response in responses if response.status_code in (401, 500)] == []
    return responses


@pytest.fixture(params=["stranger", "partner", "moderator"])
def other_account(request, partner):
    if request.param == "partner":
        return partner
    return create_premium_account(
        streak_days=2, role="moderator" if request.param == "moderator" else "member"
    )


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_every_route_that_is_not_listed_as_public_needs_a_valid_token(client, headers):
    unprotected_routes = [
        (method, path)
        for method, path in PRIVATE_ROUTES
        if client.open(fill_path(path, UNUSED_ID), method=method, headers=headers).status_code != 401
    ]

    assert unprotected_routes == []


def test_every_moderation_route_refuses_a_member(account):
    statuses = {
        account.client.open(fill_path(path, UNUSED_ID), method=method, json={"action": "ban"}).status_code
        for method, path in PRIVATE_ROUTES
        if get_resource_name(path) == "moderation"
    }

    assert statuses == {403}


def test_no_route_reveals_another_users_private_values(owner, other_account):
    responses = call_every_route(other_account, export_account(owner))

    content = "".join(response.text for response in responses)
    assert [value for value in (*SENTINELS.values(), str(owner.id)) if value in content] == []


def test_no_route_changes_another_users_records(owner):
    expected = export_account(owner)

    call_every_route(create_premium_account(streak_days=2), expected)

    assert export_account(owner) | {"exportedAt": expected["exportedAt"]} == expected
