from celery import shared_task
from sqlalchemy import delete

from awwab.accounts.models import EmailCode, SocketConnection
from awwab.accounts.socket_authentication import close_sockets_after_commit
from awwab.core.clock import get_current_time
from awwab.core.database import db


@shared_task
def remove_expired_credentials() -> None:
    """Also closes sockets whose token has expired: one that only listens never triggers a session check."""
    now = get_current_time()
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    close_sockets_after_commit(SocketConnection.expires_at <= now)
    db.session.commit()
