import json
from pathlib import Path

import pytest

from awwab.companion import events
from awwab.core.database import db
from benchmarks.areas import CASES, create_dataset
from benchmarks.case import DATA_GROWTH
from benchmarks.dataset import DatasetSize
from benchmarks.socket_events import EVENT_CASES

EXPECTED_COUNTS = json.loads(Path(__file__).with_name("query_counts.json").read_text())
# Its lists fill part of a page, so a query for each item would change a count at ten times the size.
SMALL_SIZE = DatasetSize(user_count=100, history_days=3, list_length=2)


@pytest.fixture(params=[1, DATA_GROWTH])
def dataset(request, app):
    return create_dataset(SMALL_SIZE.multiply(request.param))


def test_route_query_counts_do_not_depend_on_the_amount_of_data(dataset, send_request, record_queries):
    counts = {}
    for case in CASES:
        arguments = case.prepare(dataset)
        db.session.commit()
        with record_queries() as statements:
            response = send_request(case.operation, arguments)
        assert response.status_code < 300, (case.name, response.text)
        counts[case.name] = len(statements)

    assert counts == EXPECTED_COUNTS["routes"]


def test_socket_query_counts_do_not_depend_on_the_amount_of_data(dataset, connect_socket, record_queries):
    counts = {}
    for case in (case for case in EVENT_CASES if case.trigger == events.SEND_EVENT):
        arguments = case.prepare(dataset)
        db.session.commit()
        with record_queries() as connect_statements:
            socket = connect_socket(arguments.client.session_token)
        with record_queries() as statements:
            socket.emit(case.trigger, arguments.body)
        assert socket.get_payloads(case.name)
        counts |= {"connect": len(connect_statements), case.name: len(statements)}

    assert counts == EXPECTED_COUNTS["socketEvents"]
