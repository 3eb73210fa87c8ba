import logging
import traceback

logger = logging.getLogger("awwab")


def log_exception(summary: str, error: BaseException) -> None:
    """Logs the type and stack of `error`. Its message is omitted because it can quote a user's text."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s: %s\n%s", summary, type(error).__name__, stack)
