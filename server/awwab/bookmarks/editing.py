from awwab.accounts.models import User
from awwab.bookmarks.models import Bookmark
from awwab.records.storage import remove_tombstone, upsert_record


def save_bookmark(user: User, source_id: str) -> None:
    """A source can be bookmarked again under the same id, so only the idempotency key detects a replay."""
    remove_tombstone(user, Bookmark, source_id)
    upsert_record(user, Bookmark, source_id)
