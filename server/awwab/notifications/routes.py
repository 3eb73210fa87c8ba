from uuid import UUID

from apiflask import APIBlueprint

from awwab.accounts.activity import exclude_from_activity
from awwab.accounts.authentication import get_current_user
from awwab.core.pagination import PageQuery
from awwab.notifications.schemas import NotificationPage
from awwab.notifications.undelivered import delete_notification, list_undelivered_notifications

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@exclude_from_activity
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(NotificationPage)
def list_notifications(page: PageQuery) -> NotificationPage:
    return list_undelivered_notifications(get_current_user().id, page)


@blueprint.delete("/notifications/<uuid:notification_id>")
@exclude_from_activity
@blueprint.output({}, 204)
def acknowledge_notification(notification_id: UUID) -> str:
    delete_notification(get_current_user().id, notification_id)
    return ""
