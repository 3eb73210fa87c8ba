from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from awwab.core.fields import ClientTimestamp, TrimmedText
from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.records.schemas import ContentId

PlanText = Annotated[TrimmedText, Field(min_length=1, max_length=200)]


class PlanRequest(RequestSchema):
    trigger: PlanText
    action: PlanText
    created_at: ClientTimestamp


class PlanResponse(ResponseSchema):
    id: UUID
    trigger: str
    action: str
    created_at: datetime


class LessonCompletionPath(RequestSchema):
    lesson_id: ContentId


class LessonCompletionRequest(RequestSchema):
    completed_at: ClientTimestamp


class LessonCompletionResponse(ResponseSchema):
    id: str
    lesson_id: str
    completed_at: datetime
