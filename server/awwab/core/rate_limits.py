from flask import Flask, current_app
from flask_limiter import Limiter, RouteLimit
from flask_limiter.util import get_remote_address

from awwab.core.settings import REDIS_TIMEOUT_OPTIONS, Settings

limiter = Limiter(get_remote_address)


def limit_by_address(limit: str) -> RouteLimit:
    """Returns a route decorator; `limit` is in Flask-Limiter's notation, such as "10/hour"."""
    return limiter.limit(limit, exempt_when=lambda: not current_app.config["LIMITS_BY_ADDRESS"])


def register_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        LIMITS_BY_ADDRESS=settings.limits_by_address,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_HEADERS_ENABLED=True,
    )
    limiter.init_app(app)
