from collections import defaultdict
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError

from awwab.accounts.authentication import AccountDeletedError
from awwab.community.models import Block
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.partners.matching import request_match
from awwab.partners.models import OpenPartnership, Partnership
from dev.premium import grant_premium
from tests.support.accounts import create_premium_account
from tests.support.community import (
    block_author,
    create_partners,
    create_post,
    get_partnership,
    list_blocks,
    report_post,
    request_partnership,
)
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("app")


def create_pending_requests(first, second):
    """Blocks the pair, so that both stay pending."""
    db.session.add(Block(blocker_id=first.id, blocked_id=second.id))
    db.session.commit()
    assert [request_partnership(account)["status"] for account in (first, second)] == ["pending", "pending"]


def test_woman_stays_pending_while_only_men_wait():
    request_partnership(create_premium_account(sex="man"))

    partnership = request_partnership(create_premium_account(sex="woman"))

    assert (partnership["status"], partnership["partner"]) == ("pending", None)


def test_free_user_cannot_request_a_match(account):
    assert account.client.post("/partnership").status_code == 402


def test_repeated_request_keeps_the_original():
    account = create_premium_account()

    assert request_partnership(account) == request_partnership(account)


def test_similar_streak_outranks_recent_activity():
    similar = create_premium_account(streak_days=39, last_active_at=get_current_time() - timedelta(days=2))
    create_pending_requests(create_premium_account(streak_days=41), similar)

    request_partnership(create_premium_account(streak_days=10))

    assert get_partnership(similar)["status"] == "active"


def test_recent_activity_decides_between_similar_streaks():
    inactive = create_premium_account(streak_days=10, last_active_at=get_current_time() - timedelta(days=2))
    recent = create_premium_account(streak_days=30)
    create_pending_requests(inactive, recent)

    request_partnership(create_premium_account(streak_days=10))

    assert get_partnership(recent)["status"] == "active"


def test_distant_streak_matches_when_nobody_closer_waits():
    request_partnership(create_premium_account(streak_days=300))

    assert request_partnership(create_premium_account())["status"] == "active"


@pytest.fixture
def expired_requester(app):
    account = create_premium_account()
    request_partnership(account)
    with time_machine.travel(timedelta(days=7, seconds=1)):
        yield account


def test_request_is_not_matched_after_seven_days(expired_requester):
    assert request_partnership(create_premium_account())["status"] == "pending"


def test_requester_is_told_that_the_request_expired(expired_requester):
    assert get_partnership(expired_requester)["hasRequestExpired"] is True


def test_expired_request_can_be_renewed(expired_requester):
    request_partnership(create_premium_account())

    assert request_partnership(expired_requester)["status"] == "active"


def test_request_that_overlaps_its_accounts_deletion_is_refused():
    account = create_premium_account()
    account.user.deleted_at = get_current_time()
    db.session.commit()

    with pytest.raises(AccountDeletedError):
        request_match(account.user)


def test_cancelled_request_is_not_matched():
    waiting = create_premium_account()
    request_partnership(waiting)

    assert waiting.client.delete("/partnership").json["status"] == "none"
    assert request_partnership(create_premium_account())["status"] == "pending"


def test_request_is_not_matched_after_its_subscription_expires(account):
    grant_premium(account.id, "trial")
    with time_machine.travel(timedelta(days=13)) as clock:
        request_partnership(account)
        clock.shift(timedelta(days=5))

        assert request_partnership(create_premium_account())["status"] == "pending"
        assert get_partnership(account)["status"] == "pending"


def test_former_partners_are_never_matched_again():
    partners = create_partners()
    partners[0].client.delete("/partnership")

    assert [request_partnership(partner)["status"] for partner in partners] == ["pending", "pending"]


@pytest.mark.parametrize("request_order", [list, reversed])
@pytest.mark.parametrize("action", [report_post, block_author])
def test_report_or_block_prevents_a_match_in_both_directions(action, request_order):
    author, reader = create_premium_account(), create_premium_account()
    action(reader, create_post(author))

    statuses = [request_partnership(account)["status"] for account in request_order([author, reader])]

    assert statuses == ["pending", "pending"]


def test_waiting_pair_is_matched_once_the_block_is_removed():
    blocker = create_premium_account()
    create_pending_requests(blocker, create_premium_account())

    blocker.client.delete(f"/blocks/{list_blocks(blocker)[0]['id']}")

    assert get_partnership(blocker)["status"] == "active"


def test_200_simultaneous_requests_pair_everyone_exactly_once():
    sexes = ["man", "woman"] * 100
    accounts = [create_premium_account(sex=sex, streak_days=index) for index, sex in enumerate(sexes)]

    statuses = run_concurrently(lambda account: account.client.post("/partnership").status_code, accounts)

    # Read from the database, because GET /partnership would retry a match that the requests missed.
    sexes_by_partnership = defaultdict(list)
    for account, sex in zip(accounts, sexes, strict=True):
        sexes_by_partnership[db.session.get(OpenPartnership, account.id).partnership_id].append(sex)
    assert set(statuses) == {200}
    assert sorted(sexes_by_partnership.values()) == [["man", "man"]] * 50 + [["woman", "woman"]] * 50


def test_database_refuses_a_second_open_partnership():
    _, partner = create_partners()
    request = Partnership(user_a_id=partner.id)
    db.session.add(request)
    db.session.flush()

    with pytest.raises(IntegrityError):
        db.session.execute(insert(OpenPartnership).values(user_id=partner.id, partnership_id=request.id))
