from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, synonym

from awwab.records.models import SyncedRecord


class Prayer(StrEnum):
    FAJR = "fajr"
    DHUHR = "dhuhr"
    ASR = "asr"
    MAGHRIB = "maghrib"
    ISHA = "isha"


class ReminderSetting(SyncedRecord):
    __tablename__ = "reminder_settings"
    __table_args__ = (CheckConstraint("offset_min BETWEEN -30 AND 30", name="offset_min"),)

    id: Mapped[Prayer] = mapped_column(primary_key=True)
    prayer: Mapped[Prayer] = synonym("id")
    enabled: Mapped[bool]
    offset_min: Mapped[int]
