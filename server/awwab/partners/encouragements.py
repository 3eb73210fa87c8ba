from uuid import UUID

from sqlalchemy import select

from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.community.hourly_limits import enforce_hourly_limit
from awwab.core.database import db
from awwab.core.errors import ConflictError
from awwab.notifications.delivery import NotificationBody, notify_user
from awwab.partners.models import Encouragement, EncouragementPreset
from awwab.partners.partnerships import emit_partnership_update, find_active_partnership
from awwab.partners.schemas import EncouragementResponse

MAX_ENCOURAGEMENTS_PER_HOUR = 10
LISTED_ENCOURAGEMENT_COUNT = 20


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
    has_same_type = (Encouragement.preset_key == EncouragementPreset.SUPPORT_REQUEST).is_(is_support_request)
    enforce_hourly_limit(
        MAX_ENCOURAGEMENTS_PER_HOUR, Encouragement.at, Encouragement.from_id == sender.id, has_same_type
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
    encouragements = db.session.scalars(
        select(Encouragement)
        .filter_by(partnership_id=partnership_id)
        .order_by(Encouragement.at.desc())
        .limit(LISTED_ENCOURAGEMENT_COUNT)
    )
    return [_build_response(encouragement, viewer_id) for encouragement in encouragements]


def _build_response(encouragement: Encouragement, viewer_id: UUID) -> EncouragementResponse:
    return EncouragementResponse(
        id=encouragement.id,
        preset_key=encouragement.preset_key,
        is_own=encouragement.from_id == viewer_id,
        at=encouragement.at,
    )
