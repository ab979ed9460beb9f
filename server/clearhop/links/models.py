from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from clearhop.auth.models import User
from clearhop.database import Base


class LinkEntry(Base):
    """A link, or its tombstone if `content` is null."""

    __tablename__ = "link_entries"
    __table_args__ = (Index(None, "owner_id", "cursor"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    # From the device's clock. Decides which write wins.
    updated_at: Mapped[datetime]
    # From the server's clock, strictly increasing per owner. Decides what a pull returns.
    cursor: Mapped[datetime]
    # Not JSONB, which cannot store U+0000.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
