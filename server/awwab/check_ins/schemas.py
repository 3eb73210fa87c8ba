from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from awwab.check_ins.journal import MAX_MERGED_JOURNAL_LENGTH
from awwab.core.fields import ClientTimestamp, LocalDate, Text, TimeZoneName, TrimmedText, UrgeLevel
from awwab.core.schemas import RequestSchema, ResponseSchema

Journal = Annotated[Text, Field(max_length=MAX_MERGED_JOURNAL_LENGTH)]
Trigger = Annotated[TrimmedText, Field(min_length=1, max_length=100)]


class CheckInPath(RequestSchema):
    local_date: LocalDate


class CheckInRequest(RequestSchema):
    id: UUID
    tz: TimeZoneName
    mood: int = Field(strict=True, ge=1, le=5)
    urge: UrgeLevel
    triggers: list[Trigger] = Field(default_factory=list, max_length=50)
    prayers_kept: int = Field(strict=True, ge=0, le=5)
    prayers_excused: bool = False
    journal: Journal | None = Field(
        default=None, description="At most 2,000 characters, unless it edits a longer, merged text."
    )
    previous_journal: Journal | None = Field(
        default=None, description="The text that this edit started from."
    )
    updated_at: ClientTimestamp


class CheckInDeletionQuery(RequestSchema):
    id: UUID | None = Field(default=None, description="When set, a check-in with another id is kept.")


class CheckInResponse(ResponseSchema):
    id: UUID
    local_date: date
    tz: str
    mood: int
    urge: int
    triggers: list[str]
    prayers_kept: int
    prayers_excused: bool
    journal: str | None
    updated_at: datetime
