from apiflask import APIBlueprint

from awwab.accounts.authentication import get_onboarded_user, limit_by_user
from awwab.community.access import get_unbanned_user
from awwab.partners.encouragements import create_encouragement
from awwab.partners.matching import request_match, retry_match
from awwab.partners.overview import read_partnership_overview
from awwab.partners.partnerships import leave_partnership
from awwab.partners.schemas import EncouragementRequest, EncouragementResponse, PartnershipResponse

blueprint = APIBlueprint("partners", __name__)


@blueprint.get("/partnership")
@blueprint.output(PartnershipResponse)
def get_partnership() -> PartnershipResponse:
    user = get_onboarded_user()
    partnership = retry_match(user)
    return read_partnership_overview(user, partnership)


# Each match reveals a user's check-ins, so the limit stops one account from cycling through the pool.
@blueprint.post("/partnership")
@limit_by_user("20/day")
@blueprint.output(PartnershipResponse)
def request_partnership() -> PartnershipResponse:
    user = get_unbanned_user()
    partnership = request_match(user)
    return read_partnership_overview(user, partnership)


@blueprint.delete("/partnership")
@blueprint.output(PartnershipResponse)
def end_partnership() -> PartnershipResponse:
    user = get_onboarded_user()
    leave_partnership(user)
    return read_partnership_overview(user, partnership=None)


@blueprint.post("/partnership/encouragements")
@blueprint.input(EncouragementRequest, arg_name="body")
@blueprint.output(EncouragementResponse, 201)
def send_encouragement(body: EncouragementRequest) -> EncouragementResponse:
    return create_encouragement(get_unbanned_user(), body.id, body.preset_key)
