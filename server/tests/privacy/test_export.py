import json

from tests.privacy.journeys import SENTINELS, export_account, send_writes
from tests.support.sync import put_check_in


def test_export_has_every_private_field_decrypted(owner):
    content = json.dumps(export_account(owner))

    assert [sentinel for sentinel in SENTINELS.values() if sentinel not in content] == []


def test_export_has_nothing_of_another_user(owner, partner):
    put_check_in(partner, journal="The partner's journal")
    send_writes(partner, [("POST", "/partnership/encouragements", {"presetKey": "keep_going"})])

    content = json.dumps(export_account(owner))

    for value in (str(partner.id), "The partner's journal", "keep_going", "Other Alias", "Another post"):
        assert value not in content


def test_export_includes_awards_that_no_device_has_pulled(create_account):
    awards = export_account(create_account(streak_days=8))["awards"]

    assert [award["days"] for award in awards] == [1, 7]
