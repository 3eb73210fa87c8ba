from uuid import UUID

from apiflask import APIBlueprint

from awwab.accounts.authentication import get_current_user
from awwab.core.pagination import PageQuery
from awwab.moderation.access import require_moderator
from awwab.moderation.audit_log import read_action_page
from awwab.moderation.bans import IS_BAN_IN_FORCE, remove_ban
from awwab.moderation.models import ModerationActionType
from awwab.moderation.queue import read_queue_page
from awwab.moderation.resolution import resolve_case
from awwab.moderation.schemas import ModerationActionPage, ModerationQueuePage, QueueQuery, ResolutionRequest

blueprint = APIBlueprint("moderation", __name__, url_prefix="/moderation")
blueprint.before_request(require_moderator)


@blueprint.get("/reports")
@blueprint.input(QueueQuery, location="query", arg_name="query")
@blueprint.output(ModerationQueuePage)
def get_moderation_queue_page(query: QueueQuery) -> ModerationQueuePage:
    return read_queue_page(get_current_user(), query)


@blueprint.post("/reports/<uuid:report_id>/resolution")
@blueprint.input(ResolutionRequest, arg_name="body")
@blueprint.output({}, 204)
def resolve_report(report_id: UUID, body: ResolutionRequest) -> str:
    resolve_case(get_current_user(), report_id, ModerationActionType(body.action))
    return ""


@blueprint.get("/actions")
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(ModerationActionPage)
def get_moderation_action_page(page: PageQuery) -> ModerationActionPage:
    return read_action_page(page)


@blueprint.get("/bans")
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(ModerationActionPage)
def get_ban_page(page: PageQuery) -> ModerationActionPage:
    return read_action_page(page, IS_BAN_IN_FORCE)


@blueprint.delete("/bans/<uuid:ban_id>")
@blueprint.output({}, 204)
def lift_ban(ban_id: UUID) -> str:
    remove_ban(get_current_user(), ban_id)
    return ""
