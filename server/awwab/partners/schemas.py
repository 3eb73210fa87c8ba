from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.partners.models import EncouragementPreset, PartnershipStatus


class EncouragementRequest(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    preset_key: EncouragementPreset


class PartnerCheckIn(ResponseSchema):
    local_date: date
    mood: int
    urge: int
    prayers_kept: int | None = Field(
        description="Null if prayer counts are not shared or the day is excused."
    )


class PartnerProgress(ResponseSchema):
    """All that a user can read of a partner. An alias would link the partner to their feed posts."""

    streak_start_at: datetime | None
    check_ins: list[PartnerCheckIn]


class EncouragementResponse(ResponseSchema):
    id: UUID
    preset_key: EncouragementPreset
    is_own: bool
    at: datetime


class FormerPartnership(ResponseSchema):
    id: UUID
    matched_at: datetime
    ended_at: datetime
    is_reported: bool


class PartnershipResponse(ResponseSchema):
    status: PartnershipStatus | Literal["none"]
    id: UUID | None = None
    expires_at: datetime | None = None
    has_request_expired: bool = False
    partner: PartnerProgress | None = None
    is_rematch_offered: bool = False
    encouragements: list[EncouragementResponse] = Field(default_factory=list)
    former_partnerships: list[FormerPartnership]


class PartnerUpdate(ResponseSchema):
    """Has no fields: the app reads `GET /partnership` again, so one route controls access."""
