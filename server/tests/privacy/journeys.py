"""Builds an account that has a row in every table, with a sentinel value in every private field."""

import io
import json
import re
import subprocess
from pathlib import Path
from uuid import uuid4

from flask import current_app

from awwab.core.database import db
from tests.support.accounts import sign_in
from tests.support.community import create_partners, create_post, create_premium_account, report_post
from tests.support.sync import CHECK_IN_PATH, build_check_in, format_time_ago

# Written by format version 1. Users keep such files for years, so never regenerate it.
VERSION_1_PATH = Path(__file__).with_name("export-version-1.json")
SENTINELS = {
    name: f"sentinel-{name}"
    for name in ("journal", "trigger", "note", "why", "city", "cue", "action", "chat", "device")
}
SENTINEL_EMAIL = "sentinel-address@example.com"
JOURNEY_COLLECTIONS = [
    "streaks",
    "awards",
    "checkIns",
    "sosSessions",
    "toolSessions",
    "reminderSettings",
    "bookmarks",
    "plans",
    "lessonCompletions",
    "chatMessages",
]


def list_journey_writes():
    at = format_time_ago(days=2)
    return [
        ("PATCH", "/me", {"whyText": SENTINELS["why"], "city": SENTINELS["city"]}),
        ("PUT", CHECK_IN_PATH, build_check_in(journal=SENTINELS["journal"], triggers=[SENTINELS["trigger"]])),
        ("PUT", f"/relapses/{uuid4()}", {"occurredAt": at, "note": SENTINELS["note"]}),
        (
            "PUT",
            f"/plans/{uuid4()}",
            {"trigger": SENTINELS["cue"], "action": SENTINELS["action"], "createdAt": at},
        ),
        ("PUT", f"/sos-sessions/{uuid4()}", {"startedAt": at, "stepsCompleted": 5, "outcome": "completed"}),
        ("PUT", f"/tool-sessions/{uuid4()}", {"tool": "box", "durationSec": 60, "at": at}),
        ("PUT", "/reminder-settings/fajr", {"enabled": True, "offsetMin": -10}),
        ("PUT", "/bookmarks/quran-39-53", None),
        ("PUT", "/lesson-completions/first-lesson", {"completedAt": at}),
    ]


def send_writes(account, writes):
    for method, path, body in writes:
        response = account.client.open(path, method=method, json=body)
        assert response.status_code < 300, (path, response.json)


def request_email_code(client, mail_sender):
    assert client.post("/auth/email-codes", json={"email": SENTINEL_EMAIL}).status_code == 204
    return {"email": SENTINEL_EMAIL, "code": re.search(r"\d{6}", mail_sender.messages[-1].body)[0]}


def create_owner_and_partner(connect_socket, mail_sender):
    first_device, partner = create_partners(streak_days=40)
    owner = sign_in(current_app._get_current_object(), first_device.user, SENTINELS["device"])
    other_post_id = create_post(create_premium_account(streak_days=2, alias="Other Alias"), "Another post")
    send_writes(owner, list_journey_writes())
    report_post(owner, other_post_id)
    send_writes(
        owner,
        [
            ("PUT", "/me/email", request_email_code(owner.client, mail_sender)),
            ("POST", "/posts", {"text": "One day at a time."}),
            ("PUT", f"/posts/{other_post_id}/reaction", {}),
            ("POST", f"/posts/{other_post_id}/block", None),
            ("POST", "/partnership/encouragements", {"presetKey": "made_dua"}),
        ],
    )
    connect_socket(owner.token).emit("chat:send", {"text": f"How do I repent? {SENTINELS['chat']}"})
    return owner, partner


def export_account(account):
    response = account.client.get("/me/export")
    assert response.status_code == 200
    return response.json


def select_journey(export):
    return {name: export[name] for name in JOURNEY_COLLECTIONS}


def upload_file(account, content, file_name="export.json"):
    return account.client.post("/me/import", data={"file": (io.BytesIO(content), file_name)})


def import_export(account, export):
    response = upload_file(account, json.dumps(export).encode())
    assert response.status_code == 200, response.json
    return response.json


def dump_database():
    """Also decodes each bytea value, which pg_dump prints in hexadecimal."""
    url = db.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    dump = subprocess.run(["pg_dump", "--data-only", url], capture_output=True, check=True, text=True).stdout
    binary_values = (bytes.fromhex(digits) for digits in re.findall(r"\\\\x([0-9a-f]+)", dump))
    return dump + b"\n".join(binary_values).decode(errors="replace")
