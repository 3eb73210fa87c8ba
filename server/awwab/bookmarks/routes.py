from apiflask import APIBlueprint

from awwab.bookmarks.editing import save_bookmark
from awwab.bookmarks.models import Bookmark
from awwab.bookmarks.schemas import BookmarkPath
from awwab.records.schemas import WriteHeaders, WriteResponse
from awwab.records.storage import delete_record
from awwab.records.writes import commit_write

blueprint = APIBlueprint("bookmarks", __name__)


@blueprint.put("/bookmarks/<source_id>")
@blueprint.input(BookmarkPath, location="path", arg_name="path")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.output(WriteResponse)
def put_bookmark(path: BookmarkPath, headers: WriteHeaders, **_raw_path: str) -> WriteResponse:
    return commit_write(headers, save_bookmark, path.source_id)


@blueprint.delete("/bookmarks/<source_id>")
@blueprint.input(BookmarkPath, location="path", arg_name="path")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.output(WriteResponse)
def delete_bookmark(path: BookmarkPath, headers: WriteHeaders, **_raw_path: str) -> WriteResponse:
    return commit_write(headers, delete_record, Bookmark, path.source_id)
