from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from awwab.accounts.models import User
from awwab.check_ins.models import CheckIn
from awwab.community.report_models import Report
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.partners.encouragements import list_recent_encouragements
from awwab.partners.models import Partnership, PartnershipStatus
from awwab.partners.partnerships import USER_ID, build_membership_condition, build_partner_id_column
from awwab.partners.schemas import FormerPartnership, PartnerCheckIn, PartnerProgress, PartnershipResponse
from awwab.streaks.models import Streak

SHARED_CHECK_IN_COUNT = 14
LISTED_FORMER_PARTNERSHIP_COUNT = 10
INACTIVITY_BEFORE_REMATCH = timedelta(days=7)

PARTNER_SUMMARY = (
    select(User.id, User.shares_prayer_counts, User.last_active_at, Streak.start_at)
    .outerjoin(Streak, (Streak.user_id == User.id) & Streak.end_at.is_(None))
    .where(User.id == USER_ID)
)
# Named columns keep the journal and the triggers from being loaded or decrypted.
SHARED_CHECK_INS = (
    select(CheckIn.local_date, CheckIn.mood, CheckIn.urge, CheckIn.prayers_kept, CheckIn.prayers_excused)
    .filter_by(user_id=USER_ID)
    .order_by(CheckIn.local_date.desc())
    .limit(SHARED_CHECK_IN_COUNT)
)
IS_PARTNER_REPORTED = exists().where(
    Report.reporter_id == USER_ID, Report.reported_user_id == build_partner_id_column(USER_ID)
)
FORMER_PARTNERSHIPS = (
    select(
        Partnership.id, Partnership.matched_at, Partnership.ended_at, IS_PARTNER_REPORTED.label("is_reported")
    )
    .where(build_membership_condition(USER_ID), Partnership.status == PartnershipStatus.ENDED)
    .order_by(Partnership.ended_at.desc())
    .limit(LISTED_FORMER_PARTNERSHIP_COUNT)
)


def read_partnership_overview(user: User, partnership: Partnership | None) -> PartnershipResponse:
    """`partnership` is the active partnership or the pending request of `user`."""
    now = get_current_time()
    former_partnerships = _list_former_partnerships(user.id)
    if partnership is None or partnership.is_expired(now):
        return PartnershipResponse(
            status=PartnershipStatus.ENDED if former_partnerships else "none",
            has_request_expired=partnership is not None,
            former_partnerships=former_partnerships,
        )
    overview = PartnershipResponse(
        status=partnership.status,
        id=partnership.id,
        expires_at=partnership.expires_at,
        former_partnerships=former_partnerships,
    )
    if partnership.status == PartnershipStatus.ACTIVE:
        partner = db.session.execute(PARTNER_SUMMARY, {"user_id": partnership.get_partner_id(user.id)}).one()
        check_ins = _list_shared_check_ins(partner.id, partner.shares_prayer_counts)
        overview.partner = PartnerProgress(streak_start_at=partner.start_at, check_ins=check_ins)
        overview.is_rematch_offered = now - partner.last_active_at >= INACTIVITY_BEFORE_REMATCH
        overview.encouragements = list_recent_encouragements(partnership.id, user.id)
    return overview


def _list_shared_check_ins(partner_id: UUID, shares_prayer_counts: bool) -> list[PartnerCheckIn]:
    rows = db.session.execute(SHARED_CHECK_INS, {"user_id": partner_id})
    return [
        PartnerCheckIn(
            local_date=row.local_date,
            mood=row.mood,
            urge=row.urge,
            prayers_kept=row.prayers_kept if shares_prayer_counts and not row.prayers_excused else None,
        )
        for row in rows
    ]


def _list_former_partnerships(user_id: UUID) -> list[FormerPartnership]:
    rows = db.session.execute(FORMER_PARTNERSHIPS, {"user_id": user_id})
    return [FormerPartnership.model_validate(row) for row in rows]
