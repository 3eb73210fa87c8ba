"""The export file. A record that involves another user omits their id, alias and content."""

import datetime as dt
from uuid import UUID

from awwab.billing.schemas import Entitlement
from awwab.bookmarks.schemas import BookmarkResponse
from awwab.check_ins.schemas import CheckInResponse
from awwab.community.models import ReactionKind
from awwab.community.report_models import ReportReason, ReportTargetType
from awwab.community.schemas import CommunitySettingsResponse
from awwab.companion.schemas import ChatMessageRecord
from awwab.core.schemas import ResponseSchema
from awwab.exercises.schemas import SosSessionResponse, ToolSessionResponse
from awwab.notifications.schemas import NotificationResponse
from awwab.partners.models import EncouragementPreset, PartnershipStatus
from awwab.profiles.schemas import ProfileResponse
from awwab.programme.schemas import LessonCompletionResponse, PlanResponse
from awwab.reminders.schemas import ReminderSettingResponse
from awwab.streaks.schemas import AwardResponse, StreakResponse

FORMAT_VERSION = 1


class ExportedChatUsage(ResponseSchema):
    date: dt.date
    chat_count: int


class ExportedPost(ResponseSchema):
    id: UUID
    day_bucket: int
    text: str
    hidden: bool
    created_at: dt.datetime
    deleted_at: dt.datetime | None


class ExportedReaction(ResponseSchema):
    kind: ReactionKind


class ExportedBlock(ResponseSchema):
    id: UUID
    created_at: dt.datetime


class ExportedReport(ResponseSchema):
    target_type: ReportTargetType
    reason: ReportReason
    created_at: dt.datetime


class ExportedPartnership(ResponseSchema):
    id: UUID
    status: PartnershipStatus
    matched_at: dt.datetime | None
    ended_at: dt.datetime | None


class ExportedEncouragement(ResponseSchema):
    partnership_id: UUID
    preset_key: EncouragementPreset
    at: dt.datetime


class ExportedDevice(ResponseSchema):
    device_name: str | None
    created_at: dt.datetime
    last_used_at: dt.datetime
    revoked_at: dt.datetime | None


class AccountExport(ResponseSchema):
    format_version: int = FORMAT_VERSION
    exported_at: dt.datetime
    profile: ProfileResponse
    community_settings: CommunitySettingsResponse
    entitlement: Entitlement
    streaks: list[StreakResponse]
    awards: list[AwardResponse]
    check_ins: list[CheckInResponse]
    sos_sessions: list[SosSessionResponse]
    tool_sessions: list[ToolSessionResponse]
    reminder_settings: list[ReminderSettingResponse]
    bookmarks: list[BookmarkResponse]
    plans: list[PlanResponse]
    lesson_completions: list[LessonCompletionResponse]
    chat_messages: list[ChatMessageRecord]
    chat_usage: list[ExportedChatUsage]
    posts: list[ExportedPost]
    reactions: list[ExportedReaction]
    blocks: list[ExportedBlock]
    reports: list[ExportedReport]
    partnerships: list[ExportedPartnership]
    encouragements: list[ExportedEncouragement]
    notifications: list[NotificationResponse]
    devices: list[ExportedDevice]
