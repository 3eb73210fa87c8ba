from apiflask import APIBlueprint

from awwab.accounts.authentication import get_current_user, get_onboarded_user, limit_by_user
from awwab.accounts.schemas import EmailAttachmentRequest, PinRequest, RecoveryCodeResponse
from awwab.profiles.credentials import replace_recovery_code, save_email
from awwab.profiles.editing import save_onboarding, save_profile
from awwab.profiles.schemas import OnboardingRequest, ProfileChangesRequest, ProfileResponse
from awwab.records.revisions import set_profile_columns
from awwab.records.schemas import WriteHeaders, WriteResponse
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
    user = get_onboarded_user()
    commit_write(headers, save_profile, body)
    return ProfileResponse.model_validate(user)


@blueprint.put("/me/onboarding")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(OnboardingRequest, arg_name="body")
@blueprint.output(ProfileResponse)
def complete_onboarding(headers: WriteHeaders, body: OnboardingRequest) -> ProfileResponse:
    commit_write(headers, save_onboarding, body)
    return ProfileResponse.model_validate(get_current_user())


@blueprint.put("/me/email")
@limit_by_user("20/hour")
@blueprint.input(EmailAttachmentRequest, arg_name="body")
@blueprint.output(ProfileResponse)
def attach_email(body: EmailAttachmentRequest) -> ProfileResponse:
    save_email(get_current_user(), body.email, body.code)
    return ProfileResponse.model_validate(get_current_user())


@blueprint.post("/me/recovery-code")
@blueprint.output(RecoveryCodeResponse, 201)
def create_recovery_code() -> RecoveryCodeResponse:
    return RecoveryCodeResponse(recovery_code=replace_recovery_code(get_current_user()))


@blueprint.put("/me/pin")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(PinRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_pin(headers: WriteHeaders, body: PinRequest) -> WriteResponse:
    return commit_write(headers, set_profile_columns, pin_hash=body.pin_hash)


@blueprint.delete("/me/pin")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.output(WriteResponse)
def delete_pin(headers: WriteHeaders) -> WriteResponse:
    return commit_write(headers, set_profile_columns, pin_hash=None)
