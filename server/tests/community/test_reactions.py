import pytest

from tests.support.accounts import create_premium_account
from tests.support.community import create_post, react_to_post


@pytest.mark.parametrize(
    ("kinds", "expected"),
    [
        (["dua", "dua"], (1, 0, "dua")),
        (["dua", "with_you"], (0, 1, "with_you")),
        (["dua", None], (0, 0, None)),
    ],
)
def test_free_user_has_at_most_one_reaction_per_post(account, kinds, expected):
    path = f"/posts/{create_post(create_premium_account())}/reaction"
    for kind in kinds:
        account.client.open(path, method="PUT" if kind else "DELETE", json={"kind": kind})

    [post] = account.client.get("/feed").json["items"]

    assert (post["duaCount"], post["withYouCount"], post["ownReaction"]) == expected


def test_user_outside_the_audience_cannot_react(account):
    post_id = create_post(create_premium_account(sex="woman", is_feed_same_sex=True))

    assert react_to_post(account, post_id).status_code == 404
