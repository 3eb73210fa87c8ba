from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select

from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.companion.models import ChatMessage
from awwab.companion.quota import list_pending_message_ids
from awwab.companion.schemas import ChatMessagePage, ChatMessageRecord, ChatMessageStatus
from awwab.core.database import db
from awwab.core.pagination import PageQuery, limit_to_page, split_page

RECENT_MESSAGE_COUNT = 20

USER_MESSAGES = select(ChatMessage).filter_by(user_id=bindparam("user_id"))
MESSAGE_BY_ID = USER_MESSAGES.filter_by(id=bindparam("message_id"))
RECENT_MESSAGES = USER_MESSAGES.order_by(ChatMessage.created_at.desc()).limit(RECENT_MESSAGE_COUNT)
EXCHANGE_MESSAGES = USER_MESSAGES.where(
    or_(ChatMessage.id == bindparam("message_id"), ChatMessage.reply_to_id == bindparam("message_id"))
).order_by(ChatMessage.created_at)


def read_message_page(user_id: UUID, page: PageQuery) -> ChatMessagePage:
    # Read first: a reply stored between the two queries then shows as complete, never as failed.
    pending_ids = list_pending_message_ids(user_id)
    statement = select(ChatMessage).filter_by(user_id=user_id)
    rows = db.session.scalars(limit_to_page(statement, page, ChatMessage.created_at, ChatMessage.id)).all()
    messages, next_cursor = split_page(rows, page, lambda message: (message.created_at, message.id))
    return ChatMessagePage(items=_build_records(messages, pending_ids), next_cursor=next_cursor)


def find_message(user_id: UUID, message_id: UUID) -> ChatMessage | None:
    return db.session.scalar(MESSAGE_BY_ID, {"user_id": user_id, "message_id": message_id})


def read_exchange(user_id: UUID, message_id: UUID) -> list[ChatMessageRecord]:
    """Returns a user's message and its replies, oldest first."""
    messages = db.session.scalars(EXCHANGE_MESSAGES, {"user_id": user_id, "message_id": message_id})
    return _build_records(messages, pending_ids=set())


def list_recent_messages(user_id: UUID) -> Sequence[ChatMessage]:
    """Returns the latest messages, newest first."""
    return db.session.scalars(RECENT_MESSAGES, {"user_id": user_id}).all()


def export_chat_messages(user_id: UUID) -> list[ChatMessageRecord]:
    statement = select(ChatMessage).filter_by(user_id=user_id).order_by(ChatMessage.created_at)
    return _build_records(db.session.scalars(statement).all(), list_pending_message_ids(user_id))


def clear_history(user: User) -> None:
    lock_user(user)
    delete_messages(user)
    db.session.commit()


def delete_messages(user: User) -> None:
    db.session.execute(delete(ChatMessage).filter_by(user_id=user.id))


def _build_records(messages: Iterable[ChatMessage], pending_ids: set[UUID]) -> list[ChatMessageRecord]:
    records = []
    for message in messages:
        record = ChatMessageRecord.model_validate(message)
        if message.awaits_reply:
            record.status = (
                ChatMessageStatus.PENDING if message.id in pending_ids else ChatMessageStatus.FAILED
            )
        records.append(record)
    return records
