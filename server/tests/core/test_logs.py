import json
import logging

from awwab.core.logs import JsonFormatter


def test_exception_logged_by_a_library_keeps_its_type_and_loses_its_message():
    error = ValueError("private-sentinel")
    record = logging.makeLogRecord({"msg": "Error handling request", "exc_info": (ValueError, error, None)})

    line = JsonFormatter().format(record)

    assert json.loads(line)["exception"].startswith("ValueError")
    assert "sentinel" not in line
