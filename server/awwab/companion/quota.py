"""The daily limit. Callers that reserve or count a reply hold the lock on the user's row."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select, update

from awwab.accounts.models import User
from awwab.billing.access import Feature, has_feature_access
from awwab.companion.models import ChatReservation, UsageCounter
from awwab.companion.schemas import ChatUsage
from awwab.core.clock import get_current_time
from awwab.core.database import db

FREE_DAILY_LIMIT = 10
ONE_DAY = timedelta(days=1)
# The length of the day on which daylight saving time starts.
MIN_RESET_INTERVAL = timedelta(hours=23)
# Covers retrieval before the model's timeout starts, and the guard after it ends.
RESERVATION_MARGIN = timedelta(seconds=2)

PENDING_MESSAGE_IDS = select(ChatReservation.message_id).where(
    ChatReservation.user_id == bindparam("user_id"), ChatReservation.expires_at > bindparam("now")
)
LATEST_COUNTER = (
    select(UsageCounter).filter_by(user_id=bindparam("user_id")).order_by(UsageCounter.date.desc()).limit(1)
)
RESERVATION_DELETE = (
    delete(ChatReservation)
    .filter_by(user_id=bindparam("user_id"))
    .execution_options(synchronize_session=False)
)
EXPIRED_RESERVATION_DELETE = RESERVATION_DELETE.where(ChatReservation.expires_at <= bindparam("now"))
RESERVATION_RELEASE = RESERVATION_DELETE.filter_by(id=bindparam("id")).returning(ChatReservation.id)
CHAT_COUNT_INCREMENT = (
    update(UsageCounter)
    .filter_by(user_id=bindparam("owner_id"), date=bindparam("usage_date"))
    .values(chat_count=UsageCounter.chat_count + 1)
    .execution_options(synchronize_session=False)
)


def read_usage(user: User) -> ChatUsage:
    counter = _get_current_counter(user)
    return ChatUsage(
        daily_limit=FREE_DAILY_LIMIT,
        remaining_count=_count_remaining_messages(counter),
        resets_at=counter.resets_at,
    )


def list_pending_message_ids(user_id: UUID) -> set[UUID]:
    return set(db.session.scalars(PENDING_MESSAGE_IDS, {"user_id": user_id, "now": get_current_time()}))


def reserve_reply(user: User, message_id: UUID, timeout_seconds: float) -> ChatReservation | None:
    """Returns None when the stored and pending replies have reached the limit."""
    counter = _get_current_counter(user)
    if _count_remaining_messages(counter) == 0:
        return None
    now = get_current_time()
    # An expired attempt was not counted above, so it must no longer be able to store a reply.
    db.session.execute(EXPIRED_RESERVATION_DELETE, {"user_id": user.id, "now": now})
    reservation = ChatReservation(
        user_id=user.id,
        message_id=message_id,
        usage_date=counter.date,
        expires_at=now + timedelta(seconds=timeout_seconds) + RESERVATION_MARGIN,
    )
    db.session.add_all([counter, reservation])
    return reservation


def release_reservation(reservation: ChatReservation) -> bool:
    """Returns False if `reservation` had expired and was replaced."""
    parameters = {"user_id": reservation.user_id, "id": reservation.id}
    return db.session.scalar(RESERVATION_RELEASE, parameters) is not None


def count_reply(reservation: ChatReservation) -> None:
    parameters = {"owner_id": reservation.user_id, "usage_date": reservation.usage_date}
    db.session.execute(CHAT_COUNT_INCREMENT, parameters)


def _count_remaining_messages(counter: UsageCounter) -> int | None:
    if has_feature_access(counter.user_id, Feature.UNLIMITED_CHAT):
        return None
    return max(0, FREE_DAILY_LIMIT - counter.chat_count - len(list_pending_message_ids(counter.user_id)))


def _get_current_counter(user: User) -> UsageCounter:
    """Returns the stored counter until it resets, and then a new one that is not yet in the session."""
    now = get_current_time()
    previous_counter = db.session.scalar(LATEST_COUNTER, {"user_id": user.id})
    if previous_counter and now < previous_counter.resets_at:
        return previous_counter

    time_zone = ZoneInfo(user.tz)
    usage_date = now.astimezone(time_zone).date()
    earliest_reset = now
    if previous_counter:
        # Moving west cannot repeat a date, and moving east cannot shorten a day.
        usage_date = max(usage_date, previous_counter.date + ONE_DAY)
        earliest_reset = previous_counter.resets_at + MIN_RESET_INTERVAL
    midnight = datetime.combine(usage_date + ONE_DAY, time.min, time_zone).astimezone(UTC)
    return UsageCounter(
        user_id=user.id, date=usage_date, chat_count=0, resets_at=max(midnight, earliest_reset)
    )
