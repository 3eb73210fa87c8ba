from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from awwab.community.models import ReactionKind
from awwab.core.fields import TrimmedText
from awwab.core.schemas import RequestSchema, ResponseSchema

MAX_POST_LENGTH = 500
# `publish_post` enforces MAX_POST_LENGTH, after crisis detection has read the text.
MAX_PARSED_POST_LENGTH = 4 * MAX_POST_LENGTH


class PostRequest(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[
        TrimmedText,
        Field(max_length=MAX_PARSED_POST_LENGTH, json_schema_extra={"maxLength": MAX_POST_LENGTH}),
    ]


class ReactionRequest(RequestSchema):
    kind: ReactionKind = ReactionKind.DUA


class CommunitySettingsRequest(RequestSchema):
    is_feed_same_sex: bool | None = None
    shares_prayer_counts: bool | None = None


class CommunitySettingsResponse(ResponseSchema):
    is_feed_same_sex: bool
    shares_prayer_counts: bool


class FeedPost(ResponseSchema):
    id: UUID
    alias: str | None = Field(description="Null after the deletion of the author's account.")
    day_bucket: int
    text: str
    created_at: datetime
    is_own: bool
    dua_count: int
    with_you_count: int
    own_reaction: ReactionKind | None


class PublishedPost(ResponseSchema):
    id: UUID
    day_bucket: int
    text: str
    created_at: datetime
    is_crisis: bool


class FeedPage(ResponseSchema):
    items: list[FeedPost]
    next_cursor: str | None


class FeedRemoval(ResponseSchema):
    post_ids: list[UUID]


class BlockResponse(ResponseSchema):
    id: UUID
    alias: str | None
    created_at: datetime


class BlockPage(ResponseSchema):
    items: list[BlockResponse]
    next_cursor: str | None
