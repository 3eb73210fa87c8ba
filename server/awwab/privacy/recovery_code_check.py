from awwab.accounts.models import User
from awwab.accounts.recovery_codes import hash_recovery_code
from awwab.core.errors import UnprocessableError


def require_own_recovery_code(user: User, recovery_code: str) -> None:
    """A mismatch is a 422, because the app ends its session on a 401."""
    if hash_recovery_code(recovery_code) != user.recovery_code_hash:
        raise UnprocessableError("invalid_recovery_code", "recoveryCode is not the code of this account")
