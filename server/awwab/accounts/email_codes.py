import hmac
import secrets
from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from awwab.accounts.hashing import hash_credential
from awwab.accounts.mail_sender import MailDeliveryError, current_mail_sender
from awwab.accounts.models import EmailCode
from awwab.accounts.sign_in_mail import build_sign_in_mail
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import ServiceUnavailableError, UnprocessableError
from awwab.core.logs import log_exception

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

LOCKED_EMAIL_CODE = select(EmailCode).filter_by(email_hash=bindparam("email_hash")).with_for_update()


def create_email_code(email: str) -> str:
    """Replaces any earlier code of `email`, and commits."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    columns = {
        "code_hash": _hash_code(email, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failed_attempt_count": 0,
    }
    db.session.execute(
        insert(EmailCode)
        .values(email_hash=hash_credential(email), **columns)
        .on_conflict_do_update(index_elements=[EmailCode.email_hash], set_=columns)
    )
    db.session.commit()
    return code


def send_email_code(email: str) -> None:
    """Never reads the users table, so neither the response nor its timing reveals an account."""
    code = create_email_code(email)
    # Sent within the request: a task would store the address and the code in Redis.
    try:
        current_mail_sender.get().send(build_sign_in_mail(email, code, CODE_LIFETIME_MINUTES))
    except MailDeliveryError as error:
        log_exception("A sign-in email was not accepted", error.__cause__ or error)
        raise ServiceUnavailableError(
            "mail_unavailable", "The mail server did not accept the message"
        ) from None


def verify_email_code(email: str, code: str) -> EmailCode:
    """Returns the locked row, which stays valid until it is deleted. A wrong `code` uses up an attempt."""
    stored = db.session.scalar(LOCKED_EMAIL_CODE, {"email_hash": hash_credential(email)})
    if stored and stored.expires_at > get_current_time() and stored.failed_attempt_count < MAX_ATTEMPT_COUNT:
        if hmac.compare_digest(stored.code_hash, _hash_code(email, code)):
            return stored
        commit_failed_attempt(stored)
    raise UnprocessableError("invalid_code", "code is wrong, expired or already used")


def commit_failed_attempt(email_code: EmailCode) -> None:
    email_code.failed_attempt_count += 1
    db.session.commit()


def _hash_code(email: str, code: str) -> bytes:
    return hash_credential(f"{code}:{email}")
