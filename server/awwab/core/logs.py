"""gunicorn's arbiter imports this module, so it may import only the standard library."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from logging.config import dictConfig

logger = logging.getLogger("awwab")

# The id of the HTTP request, socket event or Celery task in progress.
current_request_id = ContextVar[str | None]("current_request_id", default=None)


def _describe_exception(error: BaseException) -> str:
    """Omits the message of `error`, which can quote a user's text."""
    return f"{type(error).__name__}\n{''.join(traceback.format_tb(error.__traceback__))}"


def log_exception(summary: str, error: BaseException) -> None:
    logger.error("%s: %s", summary, _describe_exception(error))


def log_fields(message: str, **fields: object) -> None:
    logger.info(message, extra={"fields": fields})


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "request_id": current_request_id.get(),
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return json.dumps(entry)


def configure_json_logs() -> None:
    """Writes every library's records to stderr, one JSON object a line."""
    logging.captureWarnings(True)
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "awwab": {"level": "INFO"},
                "alembic.runtime.migration": {"level": "INFO"},
                "gunicorn.error": {"propagate": True},
                # These two add a plain-text handler unless they have a level.
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
                # Its messages quote a failed task's exception.
                "celery.app.trace": {"level": "CRITICAL"},
            },
        }
    )
