from datetime import UTC, datetime, timedelta


def count_days_until(instant):
    """Accepts a datetime or an ISO 8601 string, and rounds to the nearest day."""
    return round((datetime.fromisoformat(str(instant)) - datetime.now(UTC)) / timedelta(days=1))
