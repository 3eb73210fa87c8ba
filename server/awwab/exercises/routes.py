from uuid import UUID

from apiflask import APIBlueprint

from awwab.exercises.models import SosSession, ToolSession
from awwab.exercises.schemas import SosSessionRequest, ToolSessionRequest
from awwab.records.schemas import WriteHeaders, WriteResponse
from awwab.records.storage import upsert_record
from awwab.records.writes import commit_write

blueprint = APIBlueprint("exercises", __name__)


@blueprint.put("/sos-sessions/<uuid:id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(SosSessionRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_sos_session(id: UUID, headers: WriteHeaders, body: SosSessionRequest) -> WriteResponse:
    return commit_write(headers, upsert_record, SosSession, id, **body.model_dump())


@blueprint.put("/tool-sessions/<uuid:id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(ToolSessionRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_tool_session(id: UUID, headers: WriteHeaders, body: ToolSessionRequest) -> WriteResponse:
    # No premium check: the subscription may have ended since the session was logged offline.
    return commit_write(headers, upsert_record, ToolSession, id, **body.model_dump())
