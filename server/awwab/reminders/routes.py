from apiflask import APIBlueprint

from awwab.records.schemas import WriteHeaders, WriteResponse
from awwab.records.storage import upsert_record
from awwab.records.writes import commit_write
from awwab.reminders.models import ReminderSetting
from awwab.reminders.schemas import ReminderSettingPath, ReminderSettingRequest

blueprint = APIBlueprint("reminders", __name__)


@blueprint.put("/reminder-settings/<prayer>")
@blueprint.input(ReminderSettingPath, location="path", arg_name="path")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(ReminderSettingRequest, arg_name="body")
@blueprint.output(WriteResponse)
def put_reminder_setting(
    path: ReminderSettingPath, headers: WriteHeaders, body: ReminderSettingRequest, **_raw_path: str
) -> WriteResponse:
    return commit_write(headers, upsert_record, ReminderSetting, path.prayer, **body.model_dump())
