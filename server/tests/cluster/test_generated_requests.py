import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from dev.export_openapi import DEFAULT_OUTPUT_PATH
from dev.loopback.processes import HOST, TIMEOUT_SECONDS
from tests.cluster.support.device import insert_subscription

EXAMPLE_COUNT = 15
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_path(DEFAULT_OUTPUT_PATH).get_all_operations()
]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_generated_request_causes_a_server_error(cluster, device, operation):
    insert_subscription(cluster, device)
    cluster.postgres.execute("UPDATE users SET role = 'moderator' WHERE id = %s", device.user_id)
    headers = {"Authorization": f"Bearer {device.session_token}", "X-Forwarded-For": device.address}
    session = requests.Session()
    session.trust_env = False

    @given(operation.as_strategy(headers=headers))
    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    def send_generated_requests(case):
        base_url = f"http://{HOST}:{device.server.port}"
        response = case.call(base_url=base_url, session=session, headers=headers, timeout=TIMEOUT_SECONDS)
        # The cluster has no Google Play server.
        assert response.status_code < 500 or response.json()["code"] == "store_unavailable"

    send_generated_requests()
