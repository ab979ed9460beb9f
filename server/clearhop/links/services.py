"""Last-write-wins storage of links, with a change cursor per user."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from clearhop.auth.errors import UnauthorizedError
from clearhop.auth.models import User
from clearhop.database import db
from clearhop.links.errors import ClockAheadError, LinkLimitReachedError
from clearhop.links.limits import MAX_LINK_COUNT
from clearhop.links.models import LinkEntry
from clearhop.timestamps import MILLISECOND, UNIX_EPOCH, format_timestamp, get_current_time

MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass(frozen=True)
class LinkChanges:
    entries: Sequence[LinkEntry]
    cursor: datetime


@dataclass(frozen=True)
class LinkWrite:
    link_id: str
    # None deletes the link.
    content: dict[str, Any] | None
    # None lets the server choose a time later than the stored version's.
    updated_at: datetime | None
    base_updated_at: datetime | None


@dataclass(frozen=True)
class WriteResult:
    entry: LinkEntry
    is_applied: bool


def get_changes(owner: User, since: datetime | None) -> LinkChanges:
    query = select(LinkEntry).filter_by(owner_id=owner.id).order_by(LinkEntry.cursor)
    if since is not None:
        query = query.where(LinkEntry.cursor > since)
    # `owner` was read before the entries, so its cursor skips no concurrent write.
    entries = db.session.scalars(query).all()
    return LinkChanges(entries, entries[-1].cursor if entries else owner.cursor)


def apply_write(owner_id: UUID, write: LinkWrite) -> WriteResult:
    """Store `write` unless it loses against the stored entry, and return the winner."""
    if write.updated_at is not None:
        check_clock_skew(write.updated_at)

    owner = lock_user(owner_id)
    stored = db.session.get(LinkEntry, (owner_id, write.link_id))
    if stored is not None and not should_replace(stored, write):
        return WriteResult(stored, is_applied=False)
    if write.content is not None and (stored is None or stored.content is None):
        check_link_limit(owner_id)

    entry = stored or LinkEntry(owner_id=owner_id, id=write.link_id, updated_at=UNIX_EPOCH)
    entry.content = write.content
    entry.updated_at = write.updated_at or get_time_after(entry.updated_at)
    entry.cursor = owner.cursor = get_time_after(owner.cursor)
    db.session.add(entry)
    db.session.commit()
    return WriteResult(entry, is_applied=True)


def should_replace(stored: LinkEntry, write: LinkWrite) -> bool:
    if write.base_updated_at is not None and write.base_updated_at != stored.updated_at:
        return False
    if write.updated_at is None:
        return write.content != stored.content
    return write.updated_at > stored.updated_at


def lock_user(user_id: UUID) -> User:
    """Serialize a user's writes, so that they commit in cursor order and the limit holds."""
    user = db.session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise UnauthorizedError
    return user


def get_time_after(previous: datetime) -> datetime:
    return max(get_current_time(), previous + MILLISECOND)


def check_clock_skew(updated_at: datetime) -> None:
    """Refuse a time far ahead, which would win against every later edit."""
    now = get_current_time()
    if updated_at > now + MAX_CLOCK_SKEW:
        raise ClockAheadError(
            f"{format_timestamp(updated_at)} is more than {MAX_CLOCK_SKEW.seconds} s "
            "ahead of serverTime.",
            server_time=now,
        )


def check_link_limit(owner_id: UUID) -> None:
    link_count = db.session.scalars(
        select(func.count()).where(LinkEntry.owner_id == owner_id, LinkEntry.content.is_not(None))
    ).one()
    if link_count >= MAX_LINK_COUNT:
        raise LinkLimitReachedError(f"An account holds at most {MAX_LINK_COUNT} links.")
