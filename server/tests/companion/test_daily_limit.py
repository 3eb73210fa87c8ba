from collections import Counter
from datetime import datetime, timedelta

import pytest
import time_machine

from awwab.core.database import db
from dev.premium import grant_premium
from tests.support.accounts import sign_in
from tests.support.concurrency import run_concurrently


@pytest.fixture
def open_chat_at(app, account, open_chat, model):
    """Moves the clock, sets the user's time zone and opens a new session."""
    with time_machine.travel(datetime.fromisoformat("2030-01-01T00:00Z")) as clock:

        def open_at(timestamp, time_zone):
            clock.move_to(datetime.fromisoformat(timestamp))
            account.user.tz = time_zone
            db.session.commit()
            return open_chat(sign_in(app, account.user))

        yield open_at


def test_eleventh_message_reaches_the_limit(chat, model):
    assert chat.send_messages(11) == ["chat:done"] * 10 + ["chat:limit"]


def test_message_over_the_limit_is_not_stored(chat, model):
    chat.send_messages(11)

    assert len(chat.list_history()) == 20


def test_usage_reports_the_remaining_messages(chat, model):
    chat.send_messages(2)

    assert (chat.get_usage()["remainingCount"], chat.get_usage()["dailyLimit"]) == (8, 10)


@pytest.mark.parametrize("kind", ["trial", "active"])
def test_premium_has_no_limit(chat, model, kind):
    grant_premium(chat.account.id, kind)

    assert chat.send_messages(11) == ["chat:done"] * 11
    assert chat.get_usage()["remainingCount"] is None


def test_expired_subscription_has_the_free_limit(chat, model):
    grant_premium(chat.account.id, "expired")

    assert chat.send_messages(11)[-1] == "chat:limit"


def test_twenty_parallel_messages_get_exactly_ten_replies(account, open_chat, model):
    chats = [open_chat(account) for _ in range(20)]

    final_events = Counter(run_concurrently(lambda chat: chat.send_message().final_event, chats))

    assert final_events == {"chat:done": 10, "chat:limit": 10}
    assert chats[0].get_stored_count() == 10


def test_pending_message_counts_toward_the_limit_before_it_is_stored(chat, model):
    observations = []
    model.during_reply = lambda: observations.append(
        (chat.get_usage()["remainingCount"], chat.get_stored_count())
    )

    chat.send_message()

    assert observations == [(9, 0)]


@pytest.mark.parametrize(
    ("read_time", "expected"), [("12:00:20", (9, "pending")), ("12:01:00", (10, "failed"))]
)
def test_reservation_of_a_killed_worker_expires(open_chat_at, model, read_time, expected):
    model.output = SystemExit()
    with pytest.raises(SystemExit):
        open_chat_at("2030-01-10T12:00Z", "UTC").send_message()

    chat = open_chat_at(f"2030-01-10T{read_time}Z", "UTC")

    assert (chat.get_usage()["remainingCount"], chat.list_history()[0]["status"]) == expected


def test_reply_that_outlives_its_reservation_cannot_exceed_the_limit(chat, open_chat, model):
    chat.send_messages(9)
    second_chat = open_chat(chat.account)

    def send_after_expiry():
        with time_machine.travel(timedelta(minutes=1)):
            second_chat.send_message("Still there?")

    model.during_reply = send_after_expiry

    assert (chat.send_message().final_event, chat.get_stored_count()) == ("chat:error", 10)


def test_clearing_the_history_does_not_reset_the_limit(chat, model):
    chat.send_messages(10)

    chat.account.client.delete("/chat/messages")

    assert chat.send_message().final_event == "chat:limit"


def test_limit_resets_at_local_midnight(open_chat_at):
    open_chat_at("2030-01-10T12:00+05:00", "Asia/Karachi").send_messages(10)

    assert open_chat_at("2030-01-10T23:59+05:00", "Asia/Karachi").send_message().final_event == "chat:limit"
    assert open_chat_at("2030-01-11T00:01+05:00", "Asia/Karachi").send_message().final_event == "chat:done"


def test_day_on_which_daylight_saving_starts_ends_at_midnight(open_chat_at):
    open_chat_at("2030-03-30T12:00Z", "Europe/London").send_message()

    usage = open_chat_at("2030-03-31T12:00Z", "Europe/London").get_usage()

    assert usage["resetsAt"] == "2030-03-31T23:00:00Z"


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_moving_to_another_date_gives_no_extra_messages(open_chat_at, time_zone):
    open_chat_at("2030-01-10T10:30Z", "UTC").send_messages(10)

    assert open_chat_at("2030-01-10T10:35Z", time_zone).send_message().final_event == "chat:limit"


@pytest.mark.parametrize("time_zone", ["Atlantic/Azores", "Pacific/Kiritimati"])
def test_moving_toward_an_earlier_midnight_does_not_shorten_the_day(open_chat_at, time_zone):
    open_chat_at("2030-01-10T23:00Z", "UTC").send_message()
    open_chat_at("2030-01-11T00:05Z", time_zone).send_messages(10)

    assert open_chat_at("2030-01-11T22:00Z", time_zone).send_message().final_event == "chat:limit"
