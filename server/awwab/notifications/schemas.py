from datetime import datetime
from uuid import UUID

from awwab.core.schemas import ResponseSchema


class NotificationResponse(ResponseSchema):
    id: UUID
    title: str
    body: str
    created_at: datetime


class NotificationPage(ResponseSchema):
    items: list[NotificationResponse]
    next_cursor: str | None
