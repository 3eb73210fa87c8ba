from functools import cache
from typing import Literal

from alembic.script import ScriptDirectory
from apiflask import APIBlueprint
from blinker import Signal
from flask import Flask
from redis import Redis, RedisError
from sqlalchemy import column, select, table
from sqlalchemy.exc import ProgrammingError

from awwab.core.database import MIGRATIONS_DIRECTORY, db
from awwab.core.dependency import Dependency
from awwab.core.errors import ServiceUnavailableError
from awwab.core.public_routes import allow_without_session
from awwab.core.schemas import ResponseSchema
from awwab.core.settings import REDIS_TIMEOUT_OPTIONS, Settings

VERSION_TABLE = table("alembic_version", column("version_num"))

blueprint = APIBlueprint("health", __name__)
current_redis = Dependency[Redis | None]("redis")

# A receiver raises ServiceUnavailableError when its area cannot serve requests.
readiness_checked = Signal()


class HealthResponse(ResponseSchema):
    status: Literal["ok", "degraded"]


@blueprint.get("/health")
@allow_without_session
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    return HealthResponse(status="ok")


@blueprint.get("/ready")
@allow_without_session
@blueprint.output(HealthResponse)
def get_readiness() -> HealthResponse:
    _require_migrated_database()
    readiness_checked.send()
    # Sync and chat work without Redis, so its outage must not take every process out of service.
    return HealthResponse(status="degraded" if _is_redis_down() else "ok")


def _require_migrated_database() -> None:
    """Accepts an unknown revision, which the next release has applied while this one still serves."""
    try:
        revision = db.session.scalar(select(VERSION_TABLE))
    except ProgrammingError:
        revision = None
    if revision is None or revision in _list_outdated_revisions():
        raise ServiceUnavailableError("migrations_pending", "Run `flask db upgrade`")


@cache
def _list_outdated_revisions() -> set[str]:
    scripts = ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
    return {script.revision for script in scripts if not script.is_head}


def _is_redis_down() -> bool:
    redis = current_redis.get()
    try:
        return redis is not None and not redis.ping()
    except RedisError:
        return True


def register_health(app: Flask, settings: Settings) -> None:
    redis = Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS) if settings.redis_url else None
    current_redis.bind(app, redis)
    app.register_blueprint(blueprint)
