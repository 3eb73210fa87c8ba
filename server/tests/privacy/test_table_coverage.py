"""A new table that refers to a user fails here until export and purge cover it."""

import pytest
from sqlalchemy import Uuid

from awwab.core.database import Base
from tests.privacy.journeys import export_account

EXPORT_KEYS_BY_TABLE = {
    "users": "profile",
    "streaks": "streaks",
    "milestone_awards": "awards",
    "check_ins": "checkIns",
    "sos_sessions": "sosSessions",
    "tool_sessions": "toolSessions",
    "reminder_settings": "reminderSettings",
    "bookmarks": "bookmarks",
    "plans": "plans",
    "lesson_completions": "lessonCompletions",
    "chat_messages": "chatMessages",
    "usage_counters": "chatUsage",
    "posts": "posts",
    "reactions": "reactions",
    "blocks": "blocks",
    "reports": "reports",
    "partnerships": "partnerships",
    "open_partnerships": "partnerships",
    "encouragements": "encouragements",
    "notifications": "notifications",
    "device_sessions": "devices",
    "subscriptions": "entitlement",
}
EXCLUSION_REASONS_BY_TABLE = {
    "tombstones": "holds only the ids of deleted records",
    "idempotency_keys": "holds only request ids",
    "chat_reservations": "exists only while a reply is generated",
    "moderation_actions": "would reveal other users' reports",
}
ANONYMISED_TABLES = {"posts", "reports", "moderation_actions", "subscriptions"}
RECORD_ID_COLUMN_NAMES = {"id", "sync_epoch", "streak_id", "reply_to_id", "message_id"}

USER_FOREIGN_KEYS = [
    foreign_key
    for table in Base.metadata.sorted_tables
    for column in table.columns
    for foreign_key in column.foreign_keys
    if foreign_key.column.table.name == "users"
]


def test_every_user_table_is_exported_or_has_a_reason_not_to_be():
    table_names = {"users", *(foreign_key.parent.table.name for foreign_key in USER_FOREIGN_KEYS)}

    assert table_names == EXPORT_KEYS_BY_TABLE.keys() | EXCLUSION_REASONS_BY_TABLE.keys()


def test_export_has_a_record_from_every_exported_table(owner):
    export = export_account(owner)

    assert [key for key in EXPORT_KEYS_BY_TABLE.values() if not export[key]] == []


@pytest.mark.parametrize("foreign_key", USER_FOREIGN_KEYS, ids=lambda foreign_key: str(foreign_key.parent))
def test_purge_deletes_or_anonymises_every_reference_to_a_user(foreign_key):
    is_anonymised = foreign_key.parent.table.name in ANONYMISED_TABLES

    assert foreign_key.ondelete == ("SET NULL" if is_anonymised else "CASCADE")


def test_no_column_holds_a_user_id_without_a_foreign_key():
    columns = [column for table in Base.metadata.sorted_tables for column in table.columns]
    names = {column.name for column in columns if isinstance(column.type, Uuid) and not column.foreign_keys}

    assert names <= RECORD_ID_COLUMN_NAMES
