from sqlalchemy.orm import Mapped, mapped_column

from awwab.accounts.hashing import hash_credential
from awwab.core.database import Base, db


class PurgedCredential(Base):
    """The hash of a purged account's id or device token, so that a returning device erases its copy."""

    __tablename__ = "purged_credentials"

    credential_hash: Mapped[bytes] = mapped_column(primary_key=True)


def is_purged_credential(credential: str) -> bool:
    return db.session.get(PurgedCredential, hash_credential(credential)) is not None
