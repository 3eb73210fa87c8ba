from datetime import datetime
from uuid import UUID

from pydantic import Field

from awwab.core.fields import ClientTimestamp, TimeZoneName, UrgeLevel
from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.exercises.models import SosOutcome, Tool

SECONDS_PER_DAY = 86_400


class SosSessionRequest(RequestSchema):
    started_at: ClientTimestamp
    steps_completed: int = Field(strict=True, ge=0, le=5)
    outcome: SosOutcome
    tz: TimeZoneName | None = None
    urge_eased: bool | None = None


class ToolSessionRequest(RequestSchema):
    tool: Tool
    duration_sec: int = Field(strict=True, ge=0, le=SECONDS_PER_DAY)
    at: ClientTimestamp
    intensity_before: UrgeLevel | None = None
    intensity_after: UrgeLevel | None = None


class SosSessionResponse(ResponseSchema):
    id: UUID
    started_at: datetime
    steps_completed: int
    outcome: SosOutcome
    tz: str | None
    urge_eased: bool | None


class ToolSessionResponse(ResponseSchema):
    id: UUID
    tool: Tool
    duration_sec: int
    at: datetime
    intensity_before: int | None
    intensity_after: int | None
