"""The parts of an export file that an import reads. Any other field, such as a role, is ignored."""

from datetime import UTC, date, timedelta
from itertools import pairwise
from typing import Annotated, Any, Literal, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, FailFast, Field, ValidationInfo, field_validator

from awwab.check_ins.schemas import CheckInRequest
from awwab.community.schemas import CommunitySettingsRequest
from awwab.companion.models import ChatRole
from awwab.companion.schemas import ChatMessageStatus
from awwab.core.clock import get_current_time
from awwab.core.fields import EARLIEST_TIMESTAMP, ClientTimestamp, LocalDate, Text
from awwab.core.schemas import RequestSchema
from awwab.exercises.schemas import SosSessionRequest, ToolSessionRequest
from awwab.profiles.schemas import OnboardingRequest
from awwab.programme.schemas import LessonCompletionRequest, PlanRequest
from awwab.records.schemas import ContentId
from awwab.reminders.models import Prayer
from awwab.reminders.schemas import ReminderSettingRequest
from awwab.streaks.awards import MILESTONE_DAYS
from awwab.streaks.schemas import RelapseNote

MAX_REPLY_LENGTH = 50_000

RecordT = TypeVar("RecordT")

# Unlike ClientTimestamp it keeps microseconds, which order a chat message and its replies.
ServerTimestamp = Annotated[
    AwareDatetime,
    Field(ge=EARLIEST_TIMESTAMP),
    AfterValidator(lambda timestamp: min(timestamp, get_current_time()).astimezone(UTC)),
]


def _require_unique(records: list[Any], field_name: str = "id") -> list[Any]:
    if len({getattr(record, field_name) for record in records}) < len(records):
        raise ValueError(f"two records have the same {field_name}")
    return records


Records = Annotated[list[RecordT], FailFast(), AfterValidator(_require_unique)]


class ImportedStreak(RequestSchema):
    id: UUID
    start_at: ClientTimestamp
    end_at: ClientTimestamp | None = None
    end_note: RelapseNote | None = None


class ImportedAward(RequestSchema):
    id: UUID
    streak_id: UUID
    days: int

    @field_validator("days")
    @classmethod
    def require_milestone(cls, days: int) -> int:
        if days not in MILESTONE_DAYS:
            raise ValueError(f"expected one of {MILESTONE_DAYS}")
        return days


class ImportedCheckIn(CheckInRequest):
    local_date: LocalDate

    @field_validator("local_date")
    @classmethod
    def reject_future_date(cls, local_date: date) -> date:
        if local_date > get_current_time().date() + timedelta(days=1):
            raise ValueError("date is in the future in every time zone")
        return local_date


class ImportedSosSession(SosSessionRequest):
    id: UUID


class ImportedToolSession(ToolSessionRequest):
    id: UUID


class ImportedReminderSetting(ReminderSettingRequest):
    id: Prayer


class ImportedBookmark(RequestSchema):
    id: ContentId
    created_at: ServerTimestamp


class ImportedPlan(PlanRequest):
    id: UUID


class ImportedLessonCompletion(LessonCompletionRequest):
    id: ContentId


class ImportedCitation(RequestSchema):
    source_id: ContentId


class ImportedChatMessage(RequestSchema):
    id: UUID
    role: ChatRole
    text: Annotated[Text, Field(max_length=MAX_REPLY_LENGTH)]
    citations: list[ImportedCitation] = Field(default_factory=list, max_length=50)
    is_crisis_guidance: bool = False
    reply_to_id: UUID | None = None
    status: ChatMessageStatus = ChatMessageStatus.COMPLETE
    created_at: ServerTimestamp


class ImportedJourney(RequestSchema):
    format_version: Literal[1]
    profile: OnboardingRequest
    community_settings: CommunitySettingsRequest
    streaks: Records[ImportedStreak]
    awards: Records[ImportedAward]
    check_ins: Records[ImportedCheckIn]
    sos_sessions: Records[ImportedSosSession]
    tool_sessions: Records[ImportedToolSession]
    reminder_settings: Records[ImportedReminderSetting]
    bookmarks: Records[ImportedBookmark]
    plans: Records[ImportedPlan]
    lesson_completions: Records[ImportedLessonCompletion]
    chat_messages: Records[ImportedChatMessage]

    @field_validator("streaks")
    @classmethod
    def sort_consecutive_streaks(cls, streaks: list[ImportedStreak]) -> list[ImportedStreak]:
        now = get_current_time()
        streaks = sorted(streaks, key=lambda streak: (streak.start_at, streak.end_at or now))
        if not streaks or streaks[-1].end_at is not None:
            raise ValueError("expected a current streak, whose endAt is null")
        if any(streak.end_at != following.start_at for streak, following in pairwise(streaks)):
            raise ValueError("each streak must end when the next one starts")
        return streaks

    @field_validator("awards")
    @classmethod
    def require_known_streaks(cls, awards: list[ImportedAward], info: ValidationInfo) -> list[ImportedAward]:
        if {award.streak_id for award in awards} - {streak.id for streak in info.data.get("streaks", ())}:
            raise ValueError("the streakId of an award is not among the streaks")
        return awards

    @field_validator("check_ins")
    @classmethod
    def require_unique_dates(cls, check_ins: list[ImportedCheckIn]) -> list[ImportedCheckIn]:
        return _require_unique(check_ins, "local_date")
