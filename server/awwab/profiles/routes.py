from apiflask import APIBlueprint

from awwab.accounts.authentication import get_current_user
from awwab.profiles.editing import save_onboarding, save_profile
from awwab.profiles.schemas import OnboardingRequest, ProfileChangesRequest, ProfileResponse
from awwab.records.schemas import WriteHeaders
from awwab.records.writes import commit_write

blueprint = APIBlueprint("profile", __name__)


@blueprint.get("/me")
@blueprint.output(ProfileResponse)
def get_profile() -> ProfileResponse:
    return ProfileResponse.model_validate(get_current_user())


@blueprint.patch("/me")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(ProfileChangesRequest, arg_name="body")
@blueprint.output(ProfileResponse)
def update_profile(headers: WriteHeaders, body: ProfileChangesRequest) -> ProfileResponse:
    commit_write(headers, save_profile, body)
    return ProfileResponse.model_validate(get_current_user())


@blueprint.put("/me/onboarding")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(OnboardingRequest, arg_name="body")
@blueprint.output(ProfileResponse)
def complete_onboarding(headers: WriteHeaders, body: OnboardingRequest) -> ProfileResponse:
    commit_write(headers, save_onboarding, body)
    return ProfileResponse.model_validate(get_current_user())
