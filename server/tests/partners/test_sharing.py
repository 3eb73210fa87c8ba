from datetime import date, timedelta

import pytest
import time_machine

from dev.factories import create_check_in
from dev.premium import grant_premium
from tests.support.community import create_partners, get_partnership, request_partnership, send_encouragement
from tests.support.sync import put_check_in

CHECK_IN_DATE = date(2026, 12, 20)


@pytest.fixture
def partners(app):
    return create_partners(sex="woman", alias="SentinelAlias", why_text="sentinel why")


def test_partner_sees_only_streak_start_date_mood_urge_and_prayers(partners):
    viewer, partner = partners
    create_check_in(partner.user, CHECK_IN_DATE, mood=2, urge=7, prayers_kept=4)

    progress = get_partnership(viewer)["partner"]

    assert progress.keys() == {"streakStartAt", "checkIns"}
    assert progress["checkIns"] == [{"localDate": "2026-12-20", "mood": 2, "urge": 7, "prayersKept": 4}]


def test_response_omits_private_text_alias_and_user_id(partners):
    viewer, partner = partners
    create_check_in(partner.user, CHECK_IN_DATE, journal="sentinel journal", triggers=["sentinel trigger"])
    send_encouragement(partner)

    body = viewer.client.get("/partnership").text.lower()

    assert "sentinel" not in body
    assert str(partner.id) not in body


def test_partners_check_in_emits_an_event_without_data(partners, connect_socket):
    viewer, partner = partners
    socket = connect_socket(viewer.token)

    put_check_in(partner, journal="sentinel journal")

    assert socket.get_payloads("partner:update") == [{}]


def test_partner_sees_the_last_14_check_ins(partners):
    viewer, partner = partners
    dates = [CHECK_IN_DATE - timedelta(days=offset) for offset in range(16)]
    for local_date in dates:
        create_check_in(partner.user, local_date)

    check_ins = get_partnership(viewer)["partner"]["checkIns"]

    assert [check_in["localDate"] for check_in in check_ins] == [str(local_date) for local_date in dates[:14]]


def test_excused_day_equals_a_day_without_prayer_sharing(partners):
    excused, private = partners
    create_check_in(excused.user, CHECK_IN_DATE, prayers_kept=0, prayers_excused=True)
    create_check_in(private.user, CHECK_IN_DATE, prayers_kept=5)

    private.client.patch("/community/settings", json={"sharesPrayerCounts": False})

    check_ins = get_partnership(excused)["partner"]["checkIns"]
    assert check_ins == get_partnership(private)["partner"]["checkIns"]
    assert check_ins[0]["prayersKept"] is None


def test_access_ends_for_both_users_with_the_partnership(partners):
    partners[0].client.delete("/partnership")

    overviews = map(get_partnership, partners)
    assert [(overview["status"], overview["partner"]) for overview in overviews] == [("ended", None)] * 2


def test_partnership_outlives_the_subscription(create_account):
    partners = create_account(), create_account()
    for partner in partners:
        grant_premium(partner.id, "trial")
        request_partnership(partner)

    with time_machine.travel(timedelta(days=20)):
        response = partners[0].client.post("/partnership/encouragements", json={"presetKey": "keep_going"})

        assert (response.status_code, get_partnership(partners[0])["status"]) == (201, "active")


@pytest.mark.parametrize(("inactive_days", "expected"), [(6.9, False), (7.1, True)])
def test_rematch_is_offered_after_seven_inactive_days(partners, inactive_days, expected):
    with time_machine.travel(timedelta(days=inactive_days)):
        assert get_partnership(partners[0])["isRematchOffered"] is expected
