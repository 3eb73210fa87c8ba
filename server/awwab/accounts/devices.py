from uuid import UUID

from sqlalchemy import select

from awwab.accounts.models import DeviceSession
from awwab.accounts.schemas import DeviceListResponse
from awwab.accounts.sessions import revoke_sessions
from awwab.core.database import db


def list_active_sessions(user_id: UUID, current_session_id: UUID) -> DeviceListResponse:
    is_current = (DeviceSession.id == current_session_id).label("is_current")
    rows = db.session.execute(
        select(
            DeviceSession.id,
            DeviceSession.device_name,
            DeviceSession.created_at,
            DeviceSession.last_used_at,
            is_current,
        )
        .filter_by(user_id=user_id, revoked_at=None)
        .order_by(is_current.desc(), DeviceSession.last_used_at.desc())
    )
    return DeviceListResponse.model_validate({"items": rows.all()})


def end_session(user_id: UUID, session_id: UUID) -> None:
    revoke_sessions(user_id, DeviceSession.id == session_id)
    db.session.commit()


def end_other_sessions(user_id: UUID, current_session_id: UUID) -> None:
    revoke_sessions(user_id, DeviceSession.id != current_session_id)
    db.session.commit()
