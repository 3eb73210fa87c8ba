"""Helpers shared by the feed, partner and moderation tests."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from flask import current_app

from dev.factories import create_onboarded_user
from dev.premium import grant_premium
from tests.support.accounts import sign_in


def create_free_account(**options):
    return sign_in(current_app._get_current_object(), create_onboarded_user(**options))


def create_premium_account(**options):
    account = create_free_account(**options)
    grant_premium(account.id)
    return account


def send_post(account, text="One day at a time.", post_id=None):
    return account.client.post("/posts", json={"id": post_id or str(uuid4()), "text": text})


def create_post(account, text="One day at a time."):
    response = send_post(account, text)
    assert response.status_code == 201, response.json
    return response.json["id"]


def list_feed_ids(account):
    return [post["id"] for post in account.client.get("/feed").json["items"]]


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


def list_cases(moderator):
    return moderator.client.get("/moderation/reports").json["items"]


def resolve_report(moderator, report_id, action):
    return moderator.client.post(f"/moderation/reports/{report_id}/resolution", json={"action": action})


def resolve_first_case(moderator, action):
    return resolve_report(moderator, list_cases(moderator)[0]["id"], action)


def run_concurrently(function, arguments):
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
