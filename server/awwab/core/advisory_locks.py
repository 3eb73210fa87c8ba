from sqlalchemy import bindparam, func, select

from awwab.core.database import db

LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name"), 0)))


def acquire_advisory_lock(name: str) -> None:
    """Held until the transaction ends. Unlike a row lock, it also covers a row that does not exist yet."""
    db.session.execute(LOCK_STATEMENT, {"name": name})
