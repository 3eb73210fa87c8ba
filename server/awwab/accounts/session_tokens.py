from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from awwab.core.errors import UnauthorizedError

SESSION_TOKEN_LIFETIME = timedelta(days=30)


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_session", "The session token is missing, invalid, expired or revoked")


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


def create_session_token(user_id: UUID, session_id: UUID) -> str:
    token: str = create_access_token(
        str(user_id), additional_claims={"sid": str(session_id)}, expires_delta=SESSION_TOKEN_LIFETIME
    )
    return token


def decode_session_token(token: str) -> SessionClaims:
    """Verifies the signature and the expiry. The caller checks revocation."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise InvalidSessionError from None
    # decode_token also accepts refresh tokens.
    if claims["type"] != "access" or "sid" not in claims:
        raise InvalidSessionError
    return SessionClaims(UUID(claims["sub"]), UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))
