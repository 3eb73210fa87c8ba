"""Helpers shared by the feed, partner and moderation tests."""

from uuid import uuid4

from tests.support.accounts import create_free_account, create_premium_account

CRISIS_TEXT = "I want to kill myself tonight"


def send_post(account, text="One day at a time.", post_id=None):
    return account.client.post("/posts", json={"id": post_id or str(uuid4()), "text": text})


def create_post(account, text="One day at a time."):
    response = send_post(account, text)
    assert response.status_code == 201, response.json
    return response.json["id"]


def list_feed_ids(account):
    return [post["id"] for post in account.client.get("/feed").json["items"]]


def react_to_post(account, post_id):
    return account.client.put(f"/posts/{post_id}/reaction", json={"kind": "dua"})


def block_author(account, post_id):
    return account.client.post(f"/posts/{post_id}/block")


def list_blocks(account):
    return account.client.get("/blocks").json["items"]


def report_post(account, post_id, reason="spam"):
    return account.client.post(f"/posts/{post_id}/reports", json={"reason": reason})


def report_from_new_accounts(post_id, account_count):
    reporters = [create_free_account() for _ in range(account_count)]
    for reporter in reporters:
        assert report_post(reporter, post_id).status_code == 204
    return reporters


def get_partnership(account):
    return account.client.get("/partnership").json


def request_partnership(account):
    return account.client.post("/partnership").json


def create_partners(**options):
    partners = create_premium_account(**options), create_premium_account(**options)
    assert [request_partnership(partner)["status"] for partner in partners] == ["pending", "active"]
    return partners


def send_encouragement(account, preset_key="keep_going", **fields):
    return account.client.post("/partnership/encouragements", json={"presetKey": preset_key, **fields})


def report_partner(account, **fields):
    return account.client.post("/partnership/reports", json={"reason": "harassment", **fields})


def list_cases(moderator):
    return moderator.client.get("/moderation/reports").json["items"]


def resolve_report(moderator, report_id, action):
    return moderator.client.post(f"/moderation/reports/{report_id}/resolution", json={"action": action})


def resolve_first_case(moderator, action):
    return resolve_report(moderator, list_cases(moderator)[0]["id"], action)
