from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from clearhop.auth.codes import consume_code
from clearhop.auth.models import User
from clearhop.auth.tokens import issue_token
from clearhop.database import db


@dataclass(frozen=True)
class Session:
    user_id: UUID
    email: str
    access_token: str


def get_or_create_user_id(email: str) -> UUID:
    # DO NOTHING would return no row for an existing user.
    return db.session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    ).one()


def create_session(email: str, code: str) -> Session:
    """Exchange `code` for a token. The first sign-in creates the account."""
    consume_code(email, code)
    user_id = get_or_create_user_id(email)
    access_token = issue_token(user_id)
    db.session.commit()
    return Session(user_id, email, access_token)


def delete_user(user_id: UUID) -> None:
    """Delete the user and, by cascade, their tokens and links."""
    db.session.execute(delete(User).filter_by(id=user_id))
    db.session.commit()
