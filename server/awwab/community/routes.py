from uuid import UUID

from apiflask import APIBlueprint

from awwab.accounts.authentication import get_onboarded_user
from awwab.community.access import get_unbanned_user
from awwab.community.blocks import create_block, read_block_page, remove_block
from awwab.community.feed import read_feed_page
from awwab.community.posts import delete_own_post
from awwab.community.preferences import update_preferences
from awwab.community.publishing import publish_post
from awwab.community.reactions import remove_reaction, set_reaction
from awwab.community.schemas import (
    BlockPage,
    CommunitySettingsRequest,
    CommunitySettingsResponse,
    FeedPage,
    PostRequest,
    PublishedPost,
    ReactionRequest,
)
from awwab.core.pagination import PageQuery

blueprint = APIBlueprint("community", __name__)


@blueprint.get("/feed")
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(FeedPage)
def get_feed_page(page: PageQuery) -> FeedPage:
    return read_feed_page(get_unbanned_user(), page)


@blueprint.post("/posts")
@blueprint.input(PostRequest, arg_name="body")
@blueprint.output(PublishedPost, 201)
def create_post(body: PostRequest) -> PublishedPost:
    return publish_post(get_onboarded_user(), body.id, body.text)


@blueprint.delete("/posts/<uuid:post_id>")
@blueprint.output({}, 204)
def delete_post(post_id: UUID) -> str:
    delete_own_post(get_onboarded_user(), post_id)
    return ""


@blueprint.put("/posts/<uuid:post_id>/reaction")
@blueprint.input(ReactionRequest, arg_name="body")
@blueprint.output({}, 204)
def put_reaction(post_id: UUID, body: ReactionRequest) -> str:
    set_reaction(get_unbanned_user(), post_id, body.kind)
    return ""


@blueprint.delete("/posts/<uuid:post_id>/reaction")
@blueprint.output({}, 204)
def delete_reaction(post_id: UUID) -> str:
    remove_reaction(get_onboarded_user(), post_id)
    return ""


@blueprint.post("/posts/<uuid:post_id>/block")
@blueprint.output({}, 204)
def block_post_author(post_id: UUID) -> str:
    create_block(get_onboarded_user(), post_id)
    return ""


@blueprint.get("/blocks")
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(BlockPage)
def get_block_page(page: PageQuery) -> BlockPage:
    return read_block_page(get_onboarded_user(), page)


@blueprint.delete("/blocks/<uuid:block_id>")
@blueprint.output({}, 204)
def delete_block(block_id: UUID) -> str:
    remove_block(get_onboarded_user(), block_id)
    return ""


@blueprint.get("/community/settings")
@blueprint.output(CommunitySettingsResponse)
def get_community_settings() -> CommunitySettingsResponse:
    return CommunitySettingsResponse.model_validate(get_onboarded_user())


@blueprint.patch("/community/settings")
@blueprint.input(CommunitySettingsRequest, arg_name="body")
@blueprint.output(CommunitySettingsResponse)
def update_community_settings(body: CommunitySettingsRequest) -> CommunitySettingsResponse:
    return update_preferences(get_onboarded_user(), body)
