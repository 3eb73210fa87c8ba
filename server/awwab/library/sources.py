from collections.abc import Sequence

from sqlalchemy import delete, insert, select

from awwab.core.database import db
from awwab.core.errors import NotFoundError, ServiceUnavailableError
from awwab.library.models import Source
from awwab.library.schemas import SourceRecord


def replace_sources(records: Sequence[SourceRecord]) -> None:
    """Uses one transaction, so that a concurrent reader sees either catalogue whole."""
    db.session.execute(delete(Source))
    db.session.execute(insert(Source), [record.model_dump(by_alias=False) for record in records])
    db.session.commit()


def require_loaded_sources(_sender: object) -> None:
    if db.session.scalar(select(Source.id).limit(1)) is None:
        raise ServiceUnavailableError("sources_missing", "Run `flask load-sources`")


def get_stored_source(source_id: str) -> Source:
    # PostgreSQL rejects a parameter that contains NUL.
    source = db.session.get(Source, source_id) if source_id.isprintable() else None
    if source is None:
        raise NotFoundError("No source has this sourceId")
    return source
