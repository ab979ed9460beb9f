from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearhop.database import Base
from clearhop.timestamps import UNIX_EPOCH, get_current_time


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The cursor of the most recent change to this user's links.
    cursor: Mapped[datetime] = mapped_column(default=UNIX_EPOCH)


class AccessToken(Base):
    """The allowlist of tokens: deleting a row revokes its token."""

    __tablename__ = "access_tokens"

    # The token's `jti` claim. The token itself is not stored.
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """An address's most recent code, and its failed attempts across codes."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # Changes with each request, so that the task of a superseded request finds no row.
    request_id: Mapped[UUID] = mapped_column(unique=True)
    # Null until the task has generated the code.
    code_hash: Mapped[bytes | None]
    is_sent: Mapped[bool]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    failures_expire_at: Mapped[datetime] = mapped_column(default=UNIX_EPOCH)
