from datetime import timedelta

import pytest
import time_machine

from awwab.core.clock import get_current_time


def test_request_records_the_time_of_activity(account):
    with time_machine.travel(timedelta(days=2), tick=False):
        account.client.get("/me")

        assert account.user.last_active_at == get_current_time()


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/sync/changes"), ("POST", "/auth/refresh"), ("GET", "/notifications")]
)
def test_request_of_the_background_task_is_not_activity(account, method, path):
    expected = account.user.last_active_at

    with time_machine.travel(timedelta(days=2)):
        response = account.client.open(path, method=method)

    assert (response.status_code, account.user.last_active_at) == (200, expected)
