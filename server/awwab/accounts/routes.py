from apiflask import APIBlueprint

from awwab.accounts.schemas import AnonymousSignUpRequest, DeviceSignInRequest, SignInResponse
from awwab.accounts.sessions import resume_session, start_session
from awwab.accounts.sign_up import create_user
from awwab.core.public_routes import allow_without_session
from awwab.core.rate_limits import limit_by_address

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/anonymous")
@allow_without_session
@limit_by_address("20/hour")
@blueprint.input(AnonymousSignUpRequest, arg_name="body")
@blueprint.output(SignInResponse, 201)
def sign_up_anonymously(body: AnonymousSignUpRequest) -> SignInResponse:
    return start_session(create_user(body.birth_year), body.device_name)


@blueprint.post("/device")
@allow_without_session
@limit_by_address("60/hour")
@blueprint.input(DeviceSignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
def sign_in_with_device_token(body: DeviceSignInRequest) -> SignInResponse:
    return resume_session(body.device_token)
