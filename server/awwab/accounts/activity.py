"""`User.last_active_at` ranks partner candidates and decides when a rematch is offered."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from awwab.accounts.models import DeviceSession, User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.public_routes import ViewT

ACTIVITY_RESOLUTION = timedelta(hours=1)
BACKGROUND_ATTRIBUTE = "is_background"


def exclude_from_activity(view: ViewT) -> ViewT:
    """Marks a route that the app's background task calls while its user is away."""
    setattr(view, BACKGROUND_ATTRIBUTE, True)
    return view


def is_background_view(view: object) -> bool:
    return hasattr(view, BACKGROUND_ATTRIBUTE)


def record_user_activity(user: User) -> None:
    now = get_current_time()
    if now - user.last_active_at >= ACTIVITY_RESOLUTION:
        user.last_active_at = now
        db.session.commit()


def record_session_use(session_id: UUID, last_used_at: datetime) -> None:
    now = get_current_time()
    if now - last_used_at >= ACTIVITY_RESOLUTION:
        db.session.execute(update(DeviceSession).filter_by(id=session_id).values(last_used_at=now))
        db.session.commit()
