from datetime import UTC, datetime, timedelta
from itertools import pairwise
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine

from awwab.streaks.current_streak import compute_streak_days
from tests.support.sync import format_time_ago, pull_changes, put_relapse


def list_award_days(changes):
    return sorted(award["days"] for award in changes["awards"])


def test_23_hours_across_a_daylight_saving_transition_is_zero_days():
    start_at = datetime(2027, 3, 27, 12, tzinfo=ZoneInfo("Europe/Oslo"))

    assert compute_streak_days(start_at, start_at.replace(day=28)) == 0


def test_pull_grants_an_award_that_became_due_since_the_last_pull(create_account):
    account = create_account(streak_days=6)
    revision = pull_changes(account)["revision"]

    with time_machine.travel(timedelta(days=1)):
        assert list_award_days(pull_changes(account, revision)) == [7]


def test_backdated_relapse_keeps_only_the_awards_due_when_it_was_logged(create_account):
    account = create_account(streak_days=65)
    relapse_id = str(uuid4())

    put_relapse(account, relapse_id, format_time_ago(days=45), loggedAt=format_time_ago(days=25))

    awards = pull_changes(account)["awards"]
    assert sorted(award["days"] for award in awards if award["streakId"] != relapse_id) == [1, 7, 30]


def test_replayed_relapse_does_not_return_after_undo(create_account):
    account = create_account(streak_days=5)
    relapse_id = uuid4()
    put_relapse(account, relapse_id, format_time_ago(hours=1))
    account.client.delete(f"/relapses/{relapse_id}")

    put_relapse(account, relapse_id, format_time_ago(hours=1))

    assert len(pull_changes(account)["streaks"]) == 1


def test_relapse_in_the_future_is_clamped_to_the_server_time(create_account):
    account = create_account(streak_days=5)

    assert put_relapse(account, uuid4(), "9999-12-31T23:59:59-12:00").status_code == 200
    assert all(
        datetime.fromisoformat(streak["startAt"]) <= datetime.now(UTC)
        for streak in pull_changes(account)["streaks"]
    )


def test_relapse_without_an_open_streak_opens_one(new_account):
    relapse_id = str(uuid4())

    put_relapse(new_account, relapse_id, format_time_ago(hours=1))

    streaks = pull_changes(new_account)["streaks"]
    assert [streak["id"] for streak in streaks if not streak["endAt"]] == [relapse_id]


def test_first_streak_cannot_be_deleted(account):
    first_streak_id = pull_changes(account)["streaks"][0]["id"]

    assert account.client.delete(f"/relapses/{first_streak_id}").status_code == 404


def test_another_users_relapse_cannot_be_deleted(account, create_account):
    relapse_id = uuid4()
    put_relapse(create_account(streak_days=5), relapse_id, format_time_ago(hours=1))

    assert account.client.delete(f"/relapses/{relapse_id}").status_code == 404


@pytest.mark.parametrize("seed", range(5))
def test_streaks_are_the_intervals_between_the_remaining_relapses(account, seed):
    random = Random(seed)
    # Few distinct times, the first start among them, so that relapses often coincide.
    times = [format_time_ago(days=days) for days in (40, 30, 9, 2)]
    account.client.patch("/me", json={"streakStartAt": times[0]})
    relapses, streaks, revision = {}, {}, 0

    for step in range(25):
        relapse_id = random.choice([*list(relapses)[:1], str(UUID(int=random.getrandbits(128)))])
        if relapse_id in relapses and random.random() < 0.4:
            del relapses[relapse_id]
            account.client.delete(f"/relapses/{relapse_id}")
        else:
            relapses[relapse_id] = (random.choice(times), relapse_id, f"note {step}")
            put_relapse(account, relapse_id, relapses[relapse_id][0], note=f"note {step}")
        changes = pull_changes(account, revision)
        revision = changes["revision"]
        streaks |= {streak["id"]: streak for streak in changes["streaks"]}
        streaks = {key: streak for key, streak in streaks.items() if key not in changes["deletedIds"]}

    (first_id,) = streaks.keys() - relapses.keys()
    boundaries = [(times[0], first_id, None), *sorted(relapses.values()), (None, None, None)]
    assert streaks == {
        streak_id: {"id": streak_id, "startAt": start_at, "endAt": end_at, "endNote": note}
        for (start_at, streak_id, _), (end_at, _, note) in pairwise(boundaries)
    }
