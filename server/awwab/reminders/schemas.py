from typing import Annotated

from pydantic import Field

from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.reminders.models import Prayer

MinuteOffset = Annotated[int, Field(strict=True, ge=-30, le=30)]


class ReminderSettingPath(RequestSchema):
    prayer: Prayer


class ReminderSettingRequest(RequestSchema):
    enabled: bool
    offset_min: MinuteOffset


class ReminderSettingResponse(ResponseSchema):
    id: Prayer
    prayer: Prayer
    enabled: bool
    offset_min: int
