from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from awwab.accounts.enums import AsrMethod, CalcMethod, Madhhab, Role, Sex
from awwab.core.clock import get_current_time
from awwab.core.database import Base
from awwab.core.encryption import Encrypted

# Every request loads its user. The columns of this group load together, on first access.
DETAILS = "details"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(alias IS NULL) = (sex IS NULL) OR deleted_at IS NOT NULL", name="onboarding"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    banned_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    # `alias` and `sex` are None until onboarding.
    alias: Mapped[str | None]
    sex: Mapped[Sex | None]
    madhhab: Mapped[Madhhab] = mapped_column(default=Madhhab.SUNNI)
    tz: Mapped[str] = mapped_column(default="UTC")
    shares_prayer_counts: Mapped[bool] = mapped_column(default=True)
    is_feed_same_sex: Mapped[bool] = mapped_column(default=False)

    # Kept on this row so that a pull without changes needs no second query.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    profile_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    next_award_at: Mapped[datetime | None]

    birth_year: Mapped[int] = mapped_column(deferred_group=DETAILS)
    email_hash: Mapped[bytes | None] = mapped_column(unique=True, deferred_group=DETAILS)
    recovery_code_hash: Mapped[bytes | None] = mapped_column(unique=True, deferred_group=DETAILS)
    pin_hash: Mapped[str | None] = mapped_column(Encrypted, deferred_group=DETAILS)
    why_text: Mapped[str | None] = mapped_column(Encrypted, deferred_group=DETAILS)
    lat: Mapped[float | None] = mapped_column(Encrypted, deferred_group=DETAILS)
    lng: Mapped[float | None] = mapped_column(Encrypted, deferred_group=DETAILS)
    city: Mapped[str | None] = mapped_column(Encrypted, deferred_group=DETAILS)
    country_code: Mapped[str | None] = mapped_column(Encrypted, deferred_group=DETAILS)
    calc_method: Mapped[CalcMethod] = mapped_column(
        default=CalcMethod.MUSLIM_WORLD_LEAGUE, deferred_group=DETAILS
    )
    asr_method: Mapped[AsrMethod] = mapped_column(default=AsrMethod.STANDARD, deferred_group=DETAILS)
    prayer_adjustments: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict, deferred_group=DETAILS)
    check_in_reminder_time: Mapped[str | None] = mapped_column(deferred_group=DETAILS)
    hardest_hour_reminder_time: Mapped[str | None] = mapped_column(Encrypted, deferred_group=DETAILS)

    @property
    def is_onboarded(self) -> bool:
        return self.sex is not None

    @property
    def is_banned(self) -> bool:
        return self.banned_at is not None

    @property
    def has_email(self) -> bool:
        return self.email_hash is not None

    @property
    def has_recovery_code(self) -> bool:
        return self.recovery_code_hash is not None

    @property
    def has_pin(self) -> bool:
        return self.pin_hash is not None


class DeviceSession(Base):
    """One sign-in on one device. Revoking it invalidates its session tokens and its device token."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_token_hash: Mapped[bytes] = mapped_column(unique=True)
    device_name: Mapped[str | None] = mapped_column(Encrypted)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]


class SocketConnection(Base):
    """An open socket. Any process can close it, given its `sid`."""

    __tablename__ = "socket_connections"

    sid: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("device_sessions.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class EmailCode(Base):
    """The latest one-time code sent to an address."""

    __tablename__ = "email_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
