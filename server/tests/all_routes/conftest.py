"""The benchmark's cases give these tests a valid request for every route."""

import pytest

from benchmarks.case import build_request


@pytest.fixture
def send_request(client):
    def send(operation, arguments):
        request = build_request(operation, arguments)
        return client.open(request.path, method=request.method, headers=request.headers, data=request.body)

    return send
