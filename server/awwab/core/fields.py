"""Validated field types shared by request schemas."""

import re
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from awwab.core.clock import get_current_time

EARLIEST_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")

_get_time_zone_names = cache(available_timezones)


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """JavaScript dates have millisecond precision, and a value must compare equal after a round trip."""
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def _validate_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("text contains a NUL character or a lone surrogate")
    return text


def _clamp_timestamp(timestamp: datetime) -> datetime:
    if timestamp < EARLIEST_TIMESTAMP:
        raise ValueError(f"timestamp is before {EARLIEST_TIMESTAMP.date()}")
    return truncate_to_milliseconds(min(timestamp, get_current_time()).astimezone(UTC))


def _validate_date(local_date: date) -> date:
    if local_date < EARLIEST_TIMESTAMP.date():
        raise ValueError(f"date is before {EARLIEST_TIMESTAMP.date()}")
    return local_date


def _validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("expected an IANA time zone name, such as Europe/Oslo")
    return name


# Limit either with `Annotated[Text, Field(max_length=500)]`, which counts code points.
Text = Annotated[str, AfterValidator(_validate_text)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(_validate_text)]

# A time from a device's clock, in UTC. A value in the future becomes the server's time.
ClientTimestamp = Annotated[AwareDatetime, AfterValidator(_clamp_timestamp)]
LocalDate = Annotated[date, AfterValidator(_validate_date)]
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]
UrgeLevel = Annotated[int, Field(strict=True, ge=0, le=10)]
