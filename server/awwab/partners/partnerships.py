from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, delete, select

from awwab.accounts.models import User
from awwab.community.visibility import UserId
from awwab.core.advisory_locks import acquire_advisory_lock
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.sockets import emit_after_commit
from awwab.partners.models import OpenPartnership, Partnership, PartnershipStatus
from awwab.partners.schemas import PartnerUpdate

PARTNER_UPDATE_EVENT = "partner:update"

OPEN_PARTNERSHIP = (
    select(Partnership)
    .join(OpenPartnership)
    .where(OpenPartnership.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
OPEN_PARTNERSHIP_DELETE = (
    delete(OpenPartnership)
    .filter_by(partnership_id=bindparam("partnership_id"))
    .execution_options(synchronize_session="fetch")
)


def lock_matching_pool(user: User) -> None:
    """Serialises changes to the partnerships of one sex until the transaction ends.

    Row locks are not enough: two simultaneous requests would each find no row and both stay pending.
    """
    acquire_advisory_lock(f"matching_pool:{user.sex}")


def build_membership_condition(user_id: UserId) -> ColumnElement[bool]:
    return (Partnership.user_a_id == user_id) | (Partnership.user_b_id == user_id)


def build_partner_id_column(user_id: UserId) -> ColumnElement[UUID]:
    return case((Partnership.user_a_id == user_id, Partnership.user_b_id), else_=Partnership.user_a_id)


USER_ID = bindparam("user_id", type_=User.id.type)
ACTIVE_PARTNER_ID = (
    select(build_partner_id_column(USER_ID))
    .join_from(Partnership, OpenPartnership)
    .where(OpenPartnership.user_id == USER_ID, Partnership.status == PartnershipStatus.ACTIVE)
)


def find_open_partnership(user_id: UUID) -> Partnership | None:
    """Returns the active partnership or the pending request, which may have expired."""
    return db.session.scalar(OPEN_PARTNERSHIP, {"user_id": user_id})


def find_active_partnership(user_id: UUID) -> Partnership | None:
    partnership = find_open_partnership(user_id)
    return partnership if partnership and partnership.status == PartnershipStatus.ACTIVE else None


def emit_partnership_update(partnership: Partnership) -> None:
    emit_after_commit(PARTNER_UPDATE_EVENT, PartnerUpdate(), partnership.get_user_ids())


def emit_progress_update(user: User) -> None:
    if partner_id := db.session.connection().scalar(ACTIVE_PARTNER_ID, {"user_id": user.id}):
        emit_after_commit(PARTNER_UPDATE_EVENT, PartnerUpdate(), [partner_id])


def close_open_partnership(user: User) -> None:
    """Cancels the user's request or ends their partnership. The caller commits."""
    lock_matching_pool(user)
    partnership = find_open_partnership(user.id)
    if partnership is None:
        return
    emit_partnership_update(partnership)
    db.session.execute(OPEN_PARTNERSHIP_DELETE, {"partnership_id": partnership.id})
    if partnership.status == PartnershipStatus.PENDING:
        db.session.delete(partnership)
    else:
        partnership.status = PartnershipStatus.ENDED
        partnership.ended_at = get_current_time()


def leave_partnership(user: User) -> None:
    close_open_partnership(user)
    db.session.commit()
