from datetime import datetime

from awwab.core.schemas import RequestSchema, ResponseSchema
from awwab.records.schemas import ContentId


class BookmarkPath(RequestSchema):
    source_id: ContentId


class BookmarkResponse(ResponseSchema):
    id: str
    source_id: str
    created_at: datetime
