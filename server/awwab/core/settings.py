from dataclasses import dataclass, field
from typing import Literal

SocketAsyncMode = Literal["gevent", "threading"]

# Requests wait for Redis, and must still be answered when it stalls.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}


@dataclass(frozen=True, kw_only=True)
class Settings:
    """What an entry point passes to `create_app`."""

    database_url: str = field(repr=False)
    jwt_secret_key: str = field(repr=False)
    # The first key encrypts; every key decrypts.
    encryption_keys: tuple[str, ...] = field(repr=False)
    email_hash_key: str = field(repr=False)
    public_url: str
    # None confines the server to one process: tasks run eagerly and rate limits are counted in memory.
    redis_url: str | None = field(repr=False)
    socket_async_mode: SocketAsyncMode = "threading"
    # Limits each statement and each idle period inside a transaction; 0 is no limit.
    database_timeout_seconds: int = 0
    # The number of proxies that append to X-Forwarded-For.
    trusted_proxy_count: int = 0
    checks_socket_origin: bool = True
    limits_by_address: bool = True
