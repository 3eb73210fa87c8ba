from uuid import UUID

from apiflask import APIBlueprint

from awwab.programme.models import LessonCompletion
from awwab.programme.plans import remove_plan, save_plan
from awwab.programme.schemas import LessonCompletionPath, LessonCompletionRequest, PlanRequest
from awwab.records.schemas import WriteHeaders, WriteResponse
from awwab.records.storage import upsert_record
from awwab.records.writes import commit_write

blueprint = APIBlueprint("programme", __name__)


@blueprint.put("/plans/<uuid:id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(PlanRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_plan(id: UUID, headers: WriteHeaders, body: PlanRequest) -> WriteResponse:
    return commit_write(headers, save_plan, id, body)


@blueprint.delete("/plans/<uuid:id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.output(WriteResponse)
def delete_plan(id: UUID, headers: WriteHeaders) -> WriteResponse:
    return commit_write(headers, remove_plan, id)


@blueprint.put("/lesson-completions/<lesson_id>")
@blueprint.input(LessonCompletionPath, location="path", arg_name="path")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(LessonCompletionRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_lesson_completion(
    path: LessonCompletionPath, headers: WriteHeaders, body: LessonCompletionRequest, **_raw_path: str
) -> WriteResponse:
    return commit_write(headers, upsert_record, LessonCompletion, path.lesson_id, **body.model_dump())
