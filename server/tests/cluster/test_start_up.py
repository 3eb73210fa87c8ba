import subprocess

import pytest

from dev.loopback.processes import HOST, SERVER_DIRECTORY, TIMEOUT_SECONDS, build_module_command
from tests.cluster.support.cluster import build_celery_command
from tests.cluster.support.device import send_request


@pytest.mark.parametrize(
    "command",
    [build_module_command("gunicorn", f"--bind={HOST}:0"), build_celery_command("worker")],
    ids=["gunicorn", "celery"],
)
def test_weak_secret_stops_start_up_with_its_name(cluster, command):
    environment = cluster.environment | {"JWT_SECRET_KEY": "changeme"}

    result = subprocess.run(
        command,
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "JWT_SECRET_KEY" in result.stderr


def test_both_servers_become_ready(cluster):
    for server in (cluster.first_api, cluster.second_api):
        assert send_request(server, "GET", "/ready").json() == {"status": "ok"}
