from apiflask.fields import UploadFile

from awwab.accounts.fields import Code
from awwab.core.schemas import RequestSchema, ResponseSchema


class ImportRequest(RequestSchema):
    file: UploadFile


class ImportSummary(ResponseSchema):
    """The number of records that the import added or changed."""

    streaks: int
    check_ins: int
    sos_sessions: int
    tool_sessions: int
    reminder_settings: int
    bookmarks: int
    plans: int
    lesson_completions: int
    chat_messages: int


class RecoveryCodeCheckRequest(RequestSchema):
    recovery_code: Code
