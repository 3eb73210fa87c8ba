import signal
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from tests.cluster.support.cluster import Cluster
from tests.cluster.support.device import sign_up


@pytest.fixture(scope="session")
def started_cluster(tmp_path_factory):
    # Ending by exception stops the servers, which are in other process groups.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with Cluster() as cluster:
        cluster.start(tmp_path_factory.mktemp("cluster"))
        yield cluster


@pytest.fixture
def cluster(started_cluster):
    """Prints what the servers logged during the test, which pytest shows when it fails."""
    started_cluster.clear_faults()
    offsets = {
        server.log_path: server.log_path.stat().st_size for server in started_cluster.application_servers
    }
    yield started_cluster
    for path, offset in offsets.items():
        print(f"{path.name}:\n{path.read_bytes()[offset:].decode()}")


@pytest.fixture
def device(cluster):
    return sign_up(cluster.first_api)


@pytest.fixture
def second_device(cluster, device):
    """Has the account of `device`, and uses the other API server."""
    return device.add_device(cluster.second_api)


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=50) as executor:
        yield executor


@pytest.fixture
def open_subscribed_socket(cluster):
    """Opens a socket that is certain to receive the other server's events."""

    def open_socket(device):
        for server in (cluster.first_api, cluster.second_api):
            replace(device, server=server).open_socket().close()
        cluster.wait_for_subscriptions()
        return device.open_socket()

    return open_socket
