"""Runs the streak rules that the app's tests also run."""

import json
from datetime import datetime, timedelta
from pathlib import Path

import pytest
import time_machine

from dev.factories import create_onboarded_user
from tests.support.accounts import sign_in
from tests.support.sync import pull_changes

VECTORS = json.loads((Path(__file__).parents[3] / "domain" / "streak-vectors.json").read_text())


def parse_time(text):
    return text and datetime.fromisoformat(text)


def send_step(client, step):
    match step["type"]:
        case "putRelapse":
            return client.put(f"/relapses/{step['id']}", json=step)
        case "deleteRelapse":
            return client.delete(f"/relapses/{step['id']}")
        case "correctStart":
            return client.patch("/me", json={"streakStartAt": step["startAt"]})
        case "read":
            return client.get("/sync/changes")


def describe_streak(streak, award_times):
    return (parse_time(streak["startAt"]), parse_time(streak["endAt"]), streak["endNote"], award_times)


def describe_expected_streak(streak):
    start_at = parse_time(streak["startAt"])
    return describe_streak(streak, [(days, start_at + timedelta(days=days)) for days in streak["awardDays"]])


def describe_pulled_streak(streak, awards):
    own_awards = [award for award in awards if award["streakId"] == streak["id"]]
    return describe_streak(
        streak, sorted((award["days"], parse_time(award["earnedAt"])) for award in own_awards)
    )


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_streaks_and_awards_match_the_vector(app, vector):
    with time_machine.travel(parse_time(vector["firstStartAt"]), tick=False) as clock:
        user = create_onboarded_user()
        first_id = pull_changes(sign_in(app, user))["streaks"][0]["id"]
        for step in vector["steps"]:
            clock.move_to(parse_time(step["at"]))
            response = send_step(sign_in(app, user).client, step)
            assert response.status_code == (422 if step.get("isRejected") else 200)
        clock.move_to(parse_time(vector["now"]))
        changes = pull_changes(sign_in(app, user))

    assert {
        streak["id"].replace(first_id, "first"): describe_pulled_streak(streak, changes["awards"])
        for streak in changes["streaks"]
    } == {streak["id"]: describe_expected_streak(streak) for streak in vector["expectedStreaks"]}
