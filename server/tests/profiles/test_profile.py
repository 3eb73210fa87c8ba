import pytest

from tests.support.sync import ONBOARDING, format_time_ago, pull_changes


def put_onboarding(account, **fields):
    return account.client.put("/me/onboarding", json=ONBOARDING | fields)


def patch_profile(account, **fields):
    return account.client.patch("/me", json=fields)


def test_onboarding_stores_the_profile(new_account):
    put_onboarding(new_account)

    assert new_account.client.get("/me").json.items() >= (ONBOARDING | {"isOnboarded": True}).items()


def test_repeated_onboarding_keeps_the_first_streak(new_account):
    start_at = format_time_ago(days=3)
    put_onboarding(new_account, streakStartAt=start_at)

    put_onboarding(new_account)

    assert [streak["startAt"] for streak in pull_changes(new_account)["streaks"]] == [start_at]


def test_repeated_onboarding_cannot_change_sex(new_account):
    put_onboarding(new_account, sex="woman")

    assert put_onboarding(new_account, sex="man").json["code"] == "sex_immutable"


@pytest.mark.parametrize("city", [None, " "])
def test_onboarding_without_coordinates_requires_a_city(new_account, city):
    assert put_onboarding(new_account, lat=None, lng=None, city=city).json["code"] == "location_required"


@pytest.mark.parametrize("location", [{"lat": None, "lng": None}, {"lat": 0, "lng": 0, "city": None}])
def test_onboarding_accepts_either_a_city_or_coordinates(new_account, location):
    assert put_onboarding(new_account, **location).status_code == 200


def test_update_before_onboarding_is_refused(new_account):
    assert patch_profile(new_account, alias="Quiet Cedar").json["code"] == "onboarding_required"


def test_update_cannot_change_sex_or_role(account):
    profile = patch_profile(account, sex="woman", role="moderator").json

    assert (profile["sex"], profile["role"]) == ("man", "member")


def test_update_changes_only_the_given_fields(account):
    original = account.client.get("/me").json
    changes = {"whyText": "For my family", "prayerAdjustments": original["prayerAdjustments"] | {"isha": 5}}

    patch_profile(account, **changes)

    assert account.client.get("/me").json == original | changes


def test_null_clears_an_optional_field(create_account):
    account = create_account(why_text="For my family")

    patch_profile(account, whyText=None)

    assert account.client.get("/me").json["whyText"] is None


@pytest.mark.parametrize("field", ["alias", "madhhab", "calcMethod", "tz", "asrMethod", "prayerAdjustments"])
def test_required_field_cannot_be_cleared(account, field):
    assert list(patch_profile(account, **{field: None}).json["fields"]) == [field]


def test_coordinates_are_rounded_to_one_decimal(account):
    profile = patch_profile(account, lat=59.9139, lng=10.7522).json

    assert (profile["lat"], profile["lng"]) == (59.9, 10.8)


@pytest.mark.parametrize("coordinates", [{"lat": 10}, {"lng": None}, {"lat": 10, "lng": None}])
def test_coordinates_change_together(account, coordinates):
    assert patch_profile(account, **coordinates).status_code == 422


@pytest.mark.parametrize("alias", ["صابر", "می\u200cخواهم", "静かな木", "🌙" * 20, '<b>&"x'])
def test_alias_can_be_in_any_script(account, alias):
    assert patch_profile(account, alias=f"  {alias} ").json["alias"] == alias


@pytest.mark.parametrize(
    "alias", ["ab", " a  ", "a" * 21, "\u200b" * 3, "\u3164" * 3, "abc\u202edef", "abc\x07"]
)
def test_invalid_alias_is_rejected(account, alias):
    assert list(patch_profile(account, alias=alias).json["fields"]) == ["alias"]


@pytest.mark.parametrize("alias", ["+44 7700 900123", "example.com"])
def test_alias_with_contact_details_is_rejected(account, alias):
    assert patch_profile(account, alias=alias).json["code"] == "contact_details"
