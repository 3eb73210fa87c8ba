from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from awwab.community.report_models import ReportReason, ReportTargetType
from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.moderation.models import ModerationActionType


class PostReportRequest(RequestSchema):
    reason: ReportReason


class PartnerReportRequest(RequestSchema):
    reason: ReportReason
    partnership_id: UUID | None = Field(default=None, description="Defaults to the most recent match.")


class ResolutionRequest(RequestSchema):
    action: Literal["hide", "dismiss", "ban"]


class QueueQuery(RequestSchema):
    # An offset: a new report changes a case's priority, so the queue has no stable sort key.
    cursor: str = Field(default="0", pattern=r"^[0-9]{1,9}$")
    limit: int = Field(default=50, ge=1, le=100)


class CaseReport(ResponseSchema):
    id: UUID
    reason: ReportReason
    is_automatic: bool
    reporter_account_age_days: int | None = Field(description="The age when the report was filed.")
    created_at: datetime


class ReportedPost(ResponseSchema):
    id: UUID
    text: str
    day_bucket: int
    hidden: bool
    created_at: datetime
    deleted_at: datetime | None


class ModerationCase(ResponseSchema):
    """The open reports about one post or one partner. `id` is that of the oldest report."""

    id: UUID
    target_type: ReportTargetType
    alias: str | None
    is_banned: bool
    is_crisis: bool
    post: ReportedPost | None
    sent_encouragement_count: int | None = Field(
        description="What a reported partner sent in the last 30 days."
    )
    reports: list[CaseReport]


class ModerationQueuePage(ResponseSchema):
    items: list[ModerationCase]
    next_cursor: str | None


class ModerationActionResponse(ResponseSchema):
    id: UUID
    action: ModerationActionType
    alias: str | None
    moderator_alias: str | None
    reason: ReportReason | None
    created_at: datetime


class ModerationActionPage(ResponseSchema):
    items: list[ModerationActionResponse]
    next_cursor: str | None
