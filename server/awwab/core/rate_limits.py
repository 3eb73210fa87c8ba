from ipaddress import IPv6Address, IPv6Network

from flask import Flask, current_app
from flask_limiter import Limiter, RouteLimit
from flask_limiter.util import get_remote_address

from awwab.core.settings import REDIS_TIMEOUT_OPTIONS, Settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def _get_address_key() -> str:
    """An IPv6 subscriber can use any address of their network, so the network is counted."""
    try:
        address = IPv6Address(get_remote_address())
    except ValueError:
        return get_remote_address()
    return str(
        address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


limiter = Limiter(_get_address_key)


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
