from apiflask import APIBlueprint

from awwab.check_ins.editing import remove_check_in, save_check_in
from awwab.check_ins.schemas import CheckInDeletionQuery, CheckInPath, CheckInRequest
from awwab.records.schemas import WriteHeaders, WriteResponse
from awwab.records.writes import commit_write

blueprint = APIBlueprint("check_ins", __name__)


@blueprint.put("/check-ins/<local_date>")
@blueprint.input(CheckInPath, location="path", arg_name="path")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(CheckInRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_check_in(
    path: CheckInPath, headers: WriteHeaders, body: CheckInRequest, **_raw_path: str
) -> WriteResponse:
    return commit_write(headers, save_check_in, path.local_date, body)


@blueprint.delete("/check-ins/<local_date>")
@blueprint.input(CheckInPath, location="path", arg_name="path")
@blueprint.input(CheckInDeletionQuery, location="query", arg_name="query")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.output(WriteResponse)
def delete_check_in(
    path: CheckInPath, query: CheckInDeletionQuery, headers: WriteHeaders, **_raw_path: str
) -> WriteResponse:
    return commit_write(headers, remove_check_in, path.local_date, query.id)
