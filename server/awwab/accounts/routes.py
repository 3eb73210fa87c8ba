from apiflask import APIBlueprint
from flask import render_template, request

from awwab.accounts.email_codes import send_email_code
from awwab.accounts.email_sign_in import authenticate_email
from awwab.accounts.hashing import hash_credential
from awwab.accounts.recovery_codes import authenticate_recovery_code
from awwab.accounts.schemas import (
    AnonymousSignUpRequest,
    DeviceSignInRequest,
    EmailCodeRequest,
    EmailSignInRequest,
    RecoverySignInRequest,
    SignInResponse,
)
from awwab.accounts.sessions import resume_session, start_session
from awwab.accounts.sign_up import create_user
from awwab.core.public_routes import allow_without_session
from awwab.core.rate_limits import limit_by_address, limiter

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth", template_folder="templates")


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


@blueprint.post("/recovery")
@allow_without_session
@limit_by_address("20/hour")
@blueprint.input(RecoverySignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
def sign_in_with_recovery_code(body: RecoverySignInRequest) -> SignInResponse:
    return start_session(authenticate_recovery_code(body.recovery_code), body.device_name)


def _get_recipient_key() -> str:
    return hash_credential(EmailCodeRequest.model_validate(request.get_json(force=True)).email).hex()


# The limits follow `input` because `_get_recipient_key` needs a valid body.
@blueprint.post("/email-codes")
@allow_without_session
@blueprint.input(EmailCodeRequest, arg_name="body")
@limit_by_address("20/hour")
@limiter.limit("5/hour;10/day", key_func=_get_recipient_key)
@blueprint.output({}, 204)
def request_email_code(body: EmailCodeRequest) -> str:
    send_email_code(body.email)
    return ""


@blueprint.post("/email")
@allow_without_session
@limit_by_address("60/hour")
@blueprint.input(EmailSignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
def sign_in_with_email(body: EmailSignInRequest) -> SignInResponse:
    user = authenticate_email(body.email, body.code, body.birth_year, body.pin)
    return start_session(user, body.device_name)


@blueprint.get("/link")
@allow_without_session
@blueprint.doc(hide=True)
def render_link_page() -> str:
    """Mail scanners open links, so this page only hands the code to the app."""
    return render_template("sign_in_link.html")
