from apiflask import APIBlueprint
from flask import request

from awwab.accounts.authentication import get_current_user, limit_by_user
from awwab.privacy.deletion import close_account
from awwab.privacy.export import build_export
from awwab.privacy.export_schemas import AccountExport
from awwab.privacy.import_file import MAX_IMPORT_BYTES, parse_import_file
from awwab.privacy.import_journey import import_journey
from awwab.privacy.recovery_code_check import require_own_recovery_code
from awwab.privacy.schemas import ImportRequest, ImportSummary, RecoveryCodeCheckRequest

blueprint = APIBlueprint("privacy", __name__)


@blueprint.before_request
def increase_upload_limit() -> None:
    if request.endpoint == "privacy.import_account":
        request.max_content_length = MAX_IMPORT_BYTES


@blueprint.delete("/me")
@blueprint.output({}, 204)
def delete_account() -> str:
    close_account(get_current_user())
    return ""


@blueprint.get("/me/export")
@limit_by_user("60/hour")
@blueprint.output(AccountExport)
def export_account() -> AccountExport:
    return build_export(get_current_user())


@blueprint.post("/me/import")
@limit_by_user("60/hour")
@blueprint.input(ImportRequest, location="files", arg_name="body")
@blueprint.output(ImportSummary)
def import_account(body: ImportRequest) -> ImportSummary:
    return import_journey(get_current_user(), parse_import_file(body.file))


@blueprint.post("/me/recovery-code/check")
@limit_by_user("20/hour")
@blueprint.input(RecoveryCodeCheckRequest, arg_name="body")
@blueprint.output({}, 204)
def check_recovery_code(body: RecoveryCodeCheckRequest) -> str:
    require_own_recovery_code(get_current_user(), body.recovery_code)
    return ""
