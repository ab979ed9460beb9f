"""UTC times at the millisecond precision of JavaScript's `Date`."""

from datetime import UTC, datetime, timedelta

MILLISECOND = timedelta(milliseconds=1)
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def truncate_to_milliseconds(time: datetime) -> datetime:
    return time.replace(microsecond=time.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def format_timestamp(time: datetime) -> str:
    """Format `time` as `Date.prototype.toISOString` does: `2027-01-08T12:00:00.000Z`."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
