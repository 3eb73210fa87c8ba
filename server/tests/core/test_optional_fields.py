from tests.support.accounts import create_premium_account
from tests.support.community import create_post
from tests.support.sync import pull_changes, put_check_in


def test_null_optional_field_takes_its_default(account):
    put_check_in(account, triggers=None, prayersExcused=None)

    [check_in] = pull_changes(account)["checkIns"]
    assert (check_in["triggers"], check_in["prayersExcused"]) == ([], False)


def test_null_required_field_is_named_in_a_422(account):
    assert list(put_check_in(account, mood=None).json["fields"]) == ["mood"]


def test_body_can_be_omitted_when_every_field_is_optional(account):
    post_id = create_post(create_premium_account())

    assert account.client.put(f"/posts/{post_id}/reaction").status_code == 204
