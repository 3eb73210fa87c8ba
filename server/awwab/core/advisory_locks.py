from sqlalchemy import func, select

from awwab.core.database import db


def acquire_advisory_lock(name: str) -> None:
    """Held until the transaction ends. Unlike a row lock, it also covers a row that does not exist yet."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
