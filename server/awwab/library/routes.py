from apiflask import APIBlueprint

from awwab.library.schemas import SourceRecord
from awwab.library.sources import get_stored_source

blueprint = APIBlueprint("library", __name__)


@blueprint.get("/sources/<source_id>")
@blueprint.output(SourceRecord)
def get_source(source_id: str) -> SourceRecord:
    return SourceRecord.model_validate(get_stored_source(source_id))
