from uuid import UUID

from apiflask import APIBlueprint

from awwab.accounts.authentication import get_onboarded_user
from awwab.community.access import get_unbanned_user
from awwab.moderation.reporting import file_partner_report, file_post_report
from awwab.moderation.schemas import PartnerReportRequest, PostReportRequest

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/posts/<uuid:post_id>/reports")
@blueprint.input(PostReportRequest, arg_name="body")
@blueprint.output({}, 204)
def report_post(post_id: UUID, body: PostReportRequest) -> str:
    file_post_report(get_unbanned_user(), post_id, body.reason)
    return ""


@blueprint.post("/partnership/reports")
@blueprint.input(PartnerReportRequest, arg_name="body")
@blueprint.output({}, 204)
def report_partner(body: PartnerReportRequest) -> str:
    file_partner_report(get_onboarded_user(), body.partnership_id, body.reason)
    return ""
