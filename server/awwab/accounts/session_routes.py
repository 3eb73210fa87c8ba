from apiflask import APIBlueprint

from awwab.accounts.activity import exclude_from_activity
from awwab.accounts.authentication import get_current_session_id, get_current_user
from awwab.accounts.devices import end_other_sessions, end_session, list_active_sessions
from awwab.accounts.schemas import DeviceListResponse, SessionTokenResponse
from awwab.accounts.session_tokens import create_session_token

blueprint = APIBlueprint("sessions", __name__)


@blueprint.post("/auth/refresh")
@exclude_from_activity
@blueprint.output(SessionTokenResponse)
def refresh_session() -> SessionTokenResponse:
    return SessionTokenResponse(
        session_token=create_session_token(get_current_user().id, get_current_session_id())
    )


@blueprint.delete("/auth/session")
@blueprint.output({}, 204)
def sign_out() -> str:
    end_session(get_current_user().id, get_current_session_id())
    return ""


@blueprint.get("/me/devices")
@blueprint.output(DeviceListResponse)
def list_devices() -> DeviceListResponse:
    return list_active_sessions(get_current_user().id, get_current_session_id())


@blueprint.delete("/me/devices")
@blueprint.output({}, 204)
def sign_out_other_devices() -> str:
    end_other_sessions(get_current_user().id, get_current_session_id())
    return ""
