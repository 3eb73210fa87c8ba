from uuid import UUID

from apiflask import APIBlueprint

from awwab.records.schemas import WriteHeaders, WriteResponse
from awwab.records.writes import commit_write
from awwab.streaks.relapses import save_relapse, undo_relapse
from awwab.streaks.schemas import RelapseRequest

blueprint = APIBlueprint("streaks", __name__)


@blueprint.put("/relapses/<uuid:id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(RelapseRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_relapse(id: UUID, headers: WriteHeaders, body: RelapseRequest) -> WriteResponse:
    return commit_write(headers, save_relapse, id, body)


@blueprint.delete("/relapses/<uuid:id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.output(WriteResponse)
def delete_relapse(id: UUID, headers: WriteHeaders) -> WriteResponse:
    return commit_write(headers, undo_relapse, id)
