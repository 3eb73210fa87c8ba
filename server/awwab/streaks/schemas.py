from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from awwab.core.fields import ClientTimestamp, Text
from awwab.core.schemas import RequestSchema, ResponseSchema

RelapseNote = Annotated[Text, Field(max_length=2000)]


class RelapseRequest(RequestSchema):
    occurred_at: ClientTimestamp
    note: RelapseNote | None = None
    logged_at: ClientTimestamp | None = Field(
        default=None, description="When the relapse was entered. The awards due by then are kept."
    )


class StreakResponse(ResponseSchema):
    id: UUID
    start_at: datetime
    end_at: datetime | None
    end_note: str | None


class AwardResponse(ResponseSchema):
    id: UUID
    streak_id: UUID
    days: int
    earned_at: datetime
