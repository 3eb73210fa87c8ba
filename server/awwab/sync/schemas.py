from uuid import UUID

from pydantic import Field

from awwab.bookmarks.schemas import BookmarkResponse
from awwab.check_ins.schemas import CheckInResponse
from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.exercises.schemas import SosSessionResponse, ToolSessionResponse
from awwab.profiles.schemas import ProfileResponse
from awwab.programme.schemas import LessonCompletionResponse, PlanResponse
from awwab.reminders.schemas import ReminderSettingResponse
from awwab.streaks.schemas import AwardResponse, StreakResponse


class SyncChangesQuery(RequestSchema):
    since_revision: int = Field(default=0, ge=0)


class SyncChangesResponse(ResponseSchema):
    revision: int = Field(description="The sinceRevision of the next request.")
    has_more: bool
    sync_epoch: UUID = Field(description="Changes when the database is restored from a backup.")
    profile: ProfileResponse | None = Field(description="Null when unchanged.")
    streaks: list[StreakResponse]
    awards: list[AwardResponse]
    check_ins: list[CheckInResponse]
    sos_sessions: list[SosSessionResponse]
    tool_sessions: list[ToolSessionResponse]
    reminder_settings: list[ReminderSettingResponse]
    bookmarks: list[BookmarkResponse]
    plans: list[PlanResponse]
    lesson_completions: list[LessonCompletionResponse]
    deleted_ids: list[str]
