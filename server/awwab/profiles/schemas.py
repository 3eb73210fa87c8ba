from datetime import datetime
from typing import Any, Self
from uuid import UUID

from pydantic import Field, model_validator

from awwab.accounts.enums import AsrMethod, CalcMethod, Madhhab, Role, Sex
from awwab.core.fields import ClientTimestamp, TimeZoneName
from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.profiles.fields import Alias, City, CountryCode, Latitude, LocalTime, Longitude, WhyText
from awwab.reminders.schemas import MinuteOffset

# The default of a field that can be omitted but not null. Pydantic does not validate defaults.
OMITTED: Any = None


class PrayerAdjustmentsRequest(RequestSchema):
    fajr: MinuteOffset
    dhuhr: MinuteOffset
    asr: MinuteOffset
    maghrib: MinuteOffset
    isha: MinuteOffset


class OptionalProfileFields(RequestSchema):
    """An omitted field keeps its value, and null clears a field that can be empty."""

    why_text: WhyText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    city: City | None = None
    country_code: CountryCode | None = None
    asr_method: AsrMethod = OMITTED
    prayer_adjustments: PrayerAdjustmentsRequest = OMITTED
    check_in_reminder_time: LocalTime | None = None
    hardest_hour_reminder_time: LocalTime | None = None

    @model_validator(mode="after")
    def require_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None) or len({"lat", "lng"} & self.model_fields_set) == 1:
            raise ValueError("lat and lng must be set together")
        return self


class OnboardingRequest(OptionalProfileFields):
    alias: Alias
    sex: Sex
    madhhab: Madhhab
    calc_method: CalcMethod
    tz: TimeZoneName
    streak_start_at: ClientTimestamp | None = None


class ProfileChangesRequest(OptionalProfileFields):
    alias: Alias = OMITTED
    madhhab: Madhhab = OMITTED
    calc_method: CalcMethod = OMITTED
    tz: TimeZoneName = OMITTED
    streak_start_at: ClientTimestamp = Field(
        default=OMITTED, description="Corrects the start of the first streak."
    )


class PrayerAdjustmentsResponse(ResponseSchema):
    fajr: int = 0
    dhuhr: int = 0
    asr: int = 0
    maghrib: int = 0
    isha: int = 0


class ProfileResponse(ResponseSchema):
    id: UUID
    role: Role
    birth_year: int
    created_at: datetime
    is_onboarded: bool
    is_banned: bool
    has_email: bool
    has_recovery_code: bool
    has_pin: bool
    alias: str | None
    sex: Sex | None
    madhhab: Madhhab
    why_text: str | None
    lat: float | None
    lng: float | None
    city: str | None
    country_code: str | None
    tz: str
    calc_method: CalcMethod
    asr_method: AsrMethod
    prayer_adjustments: PrayerAdjustmentsResponse
    check_in_reminder_time: str | None
    hardest_hour_reminder_time: str | None
