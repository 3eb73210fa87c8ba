import pytest

from tests.cluster.support.device import Device

SIGN_UPS_PER_HOUR = 20


@pytest.mark.parametrize(
    ("limited_header", "next_header", "expected_status"),
    [
        pytest.param("192.0.2.1", "192.0.2.2", 201, id="another client"),
        pytest.param("192.0.2.3", "192.0.2.4, 192.0.2.3", 429, id="an entry that the client supplied"),
        pytest.param("2001:db8:0:1::1", "2001:db8:0:1::2", 429, id="the same IPv6 network"),
        pytest.param("2001:db8:0:2::1", "2001:db8:0:3::1", 201, id="another IPv6 network"),
        pytest.param("::ffff:192.0.2.5", "::ffff:192.0.2.6", 201, id="another IPv4-mapped client"),
    ],
)
def test_limit_counts_the_address_that_the_proxy_appended(
    cluster, limited_header, next_header, expected_status
):
    def request_sign_up(forwarded_for):
        device = Device(cluster.first_api, address=forwarded_for)
        return device.request("POST", "/auth/anonymous", {"birthYear": 1995})

    for _ in range(SIGN_UPS_PER_HOUR):
        request_sign_up(limited_header).raise_for_status()

    assert request_sign_up(next_header).status_code == expected_status
