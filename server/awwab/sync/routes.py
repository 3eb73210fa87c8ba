from apiflask import APIBlueprint

from awwab.accounts.activity import exclude_from_activity
from awwab.accounts.authentication import get_current_user
from awwab.sync.changes import pull_changes
from awwab.sync.schemas import SyncChangesQuery, SyncChangesResponse

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync/changes")
@exclude_from_activity
@blueprint.input(SyncChangesQuery, location="query", arg_name="query")
@blueprint.output(SyncChangesResponse)
def get_sync_changes(query: SyncChangesQuery) -> SyncChangesResponse:
    return pull_changes(get_current_user(), query.since_revision)
