from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, synonym

from awwab.core.clock import get_current_time
from awwab.records.models import SyncedRecord, create_revision_index


class Bookmark(SyncedRecord):
    __tablename__ = "bookmarks"
    __table_args__ = (create_revision_index(),)

    id: Mapped[str] = mapped_column(primary_key=True)
    source_id: Mapped[str] = synonym("id")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
