from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from awwab.companion.models import ChatRole
from awwab.core.fields import TrimmedText
from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.library.enums import SourceKind

MAX_MESSAGE_LENGTH = 2000


class ChatMessageStatus(StrEnum):
    FAILED = "failed"
    PENDING = "pending"
    COMPLETE = "complete"


class ChatErrorCode(StrEnum):
    INVALID_MESSAGE = "invalid_message"
    ONBOARDING_REQUIRED = "onboarding_required"
    REPLY_PENDING = "reply_pending"
    REPLY_FAILED = "reply_failed"


class Citation(ResponseSchema):
    source_id: str
    kind: SourceKind
    ref: str


class ChatMessageRecord(ResponseSchema):
    id: UUID
    role: ChatRole
    text: str
    citations: list[Citation]
    is_crisis_guidance: bool
    reply_to_id: UUID | None
    status: ChatMessageStatus = ChatMessageStatus.COMPLETE
    created_at: datetime


class ChatMessagePage(ResponseSchema):
    items: list[ChatMessageRecord]
    next_cursor: str | None


class ChatUsage(ResponseSchema):
    daily_limit: int
    remaining_count: int | None = Field(description="Null when the user has unlimited chat.")
    resets_at: datetime


class ChatSend(RequestSchema):
    text: Annotated[TrimmedText, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    id: UUID | None = Field(default=None, description="Repeated on retry; events echo it as `replyToId`.")


class ChatDelta(ResponseSchema):
    reply_to_id: UUID | None
    text: str
    is_crisis_guidance: bool = False


class ChatDone(ResponseSchema):
    reply_to_id: UUID | None
    citations: list[Citation]
    messages: list[ChatMessageRecord] = Field(description="The stored message and its replies, oldest first.")


class ChatError(ResponseSchema):
    reply_to_id: UUID | None
    code: ChatErrorCode
    message: str


class ChatLimit(ResponseSchema):
    reply_to_id: UUID | None
