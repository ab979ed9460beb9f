"""One-time sign-in codes."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from clearhop.auth.errors import InvalidCodeError, TooManyAttemptsError
from clearhop.auth.models import SignInCode
from clearhop.database import db
from clearhop.timestamps import get_current_time

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
# Counted from the last failure. At least CODE_LIFETIME, so that no code gets more attempts.
FAILURE_LIFETIME = CODE_LIFETIME


@dataclass(frozen=True)
class IssuedCode:
    email: str
    code: str


def hash_code(email: str, code: str) -> bytes:
    """Return a keyed hash: an unkeyed one of six digits could be reversed from a backup."""
    key = hmac.digest(current_app.config["JWT_SECRET_KEY"].encode(), b"sign-in code", "sha256")
    return hmac.digest(key, f"{email}:{code}".encode(), "sha256")


def create_code_request(email: str) -> UUID:
    """Invalidate the previous code of `email`, keep its failures, and return the request id."""
    request_id = uuid4()
    values = {
        "request_id": request_id,
        "code_hash": None,
        "is_sent": False,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()
    return request_id


def issue_code(request_id: UUID) -> IssuedCode | None:
    """Generate a code and store its hash, unless the request is sent, superseded or expired."""
    row = db.session.scalar(
        select(SignInCode)
        .filter_by(request_id=request_id, is_sent=False)
        .where(SignInCode.expires_at > get_current_time())
        .with_for_update()
    )
    if row is None:
        return None
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    row.code_hash = hash_code(row.email, code)
    db.session.commit()
    return IssuedCode(row.email, code)


def mark_code_sent(request_id: UUID) -> None:
    db.session.execute(update(SignInCode).filter_by(request_id=request_id).values(is_sent=True))
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete `code` in the caller's transaction, or commit the failure and raise."""
    # The lock serializes concurrent attempts, so that each is counted and at most one succeeds.
    row = db.session.get(SignInCode, email, with_for_update=True)
    if row is None:
        raise InvalidCodeError

    now = get_current_time()
    failure_count = row.failure_count if row.failures_expire_at > now else 0
    if failure_count >= MAX_FAILURE_COUNT:
        raise TooManyAttemptsError(
            f"{MAX_FAILURE_COUNT} wrong codes were entered for this address.",
            retry_after_s=(row.failures_expire_at - now).total_seconds(),
        )
    if row.expires_at <= now:
        raise InvalidCodeError
    if row.code_hash is None or not hmac.compare_digest(row.code_hash, hash_code(email, code)):
        row.failure_count = failure_count + 1
        row.failures_expire_at = now + FAILURE_LIFETIME
        db.session.commit()
        raise InvalidCodeError
    db.session.delete(row)


def delete_expired_codes() -> None:
    now = get_current_time()
    db.session.execute(
        delete(SignInCode).where(SignInCode.expires_at <= now, SignInCode.failures_expire_at <= now)
    )
    db.session.commit()
