from uuid import UUID

from sqlalchemy import bindparam, select

from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.community.hourly_limits import build_hourly_count, enforce_hourly_limit
from awwab.core.database import db
from awwab.core.errors import ConflictError
from awwab.notifications.delivery import NotificationBody, notify_user
from awwab.partners.models import Encouragement, EncouragementPreset
from awwab.partners.partnerships import emit_partnership_update, find_active_partnership
from awwab.partners.schemas import EncouragementResponse

MAX_ENCOURAGEMENTS_PER_HOUR = 10
LISTED_ENCOURAGEMENT_COUNT = 20

HOURLY_ENCOURAGEMENT_COUNT = build_hourly_count(
    Encouragement.at,
    Encouragement.from_id == bindparam("user_id"),
    (Encouragement.preset_key == EncouragementPreset.SUPPORT_REQUEST) == bindparam("is_support_request"),
)
RECENT_ENCOURAGEMENTS = (
    select(Encouragement)
    .filter_by(partnership_id=bindparam("partnership_id"))
    .order_by(Encouragement.at.desc())
    .limit(LISTED_ENCOURAGEMENT_COUNT)
)


def create_encouragement(
    sender: User, encouragement_id: UUID, preset_key: EncouragementPreset
) -> EncouragementResponse:
    lock_user(sender)
    partnership = find_active_partnership(sender.id)
    if partnership is None:
        raise ConflictError("no_active_partnership", "The user has no active partnership")
    if replayed := db.session.get(Encouragement, (sender.id, encouragement_id)):
        return _build_response(replayed, sender.id)

    # Support requests are counted separately, so that earlier encouragements never block one.
    is_support_request = preset_key == EncouragementPreset.SUPPORT_REQUEST
    enforce_hourly_limit(
        MAX_ENCOURAGEMENTS_PER_HOUR,
        HOURLY_ENCOURAGEMENT_COUNT,
        user_id=sender.id,
        is_support_request=is_support_request,
    )

    encouragement = Encouragement(
        id=encouragement_id, partnership_id=partnership.id, from_id=sender.id, preset_key=preset_key
    )
    db.session.add(encouragement)
    emit_partnership_update(partnership)
    db.session.commit()
    body = NotificationBody.SUPPORT_REQUEST if is_support_request else NotificationBody.ENCOURAGEMENT
    notify_user(partnership.get_partner_id(sender.id), body)
    return _build_response(encouragement, sender.id)


def list_recent_encouragements(partnership_id: UUID, viewer_id: UUID) -> list[EncouragementResponse]:
    encouragements = db.session.scalars(RECENT_ENCOURAGEMENTS, {"partnership_id": partnership_id})
    return [_build_response(encouragement, viewer_id) for encouragement in encouragements]


def _build_response(encouragement: Encouragement, viewer_id: UUID) -> EncouragementResponse:
    return EncouragementResponse(
        id=encouragement.id,
        preset_key=encouragement.preset_key,
        is_own=encouragement.from_id == viewer_id,
        at=encouragement.at,
    )
