"""Access tokens: JWTs that are valid only while their `AccessToken` row exists."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import Flask, Response
from flask_jwt_extended import JWTManager, create_access_token, get_jti, get_jwt
from jwt import Key
from sqlalchemy import ColumnElement, delete, select

from clearhop.auth.errors import AccountDeletedError, UnauthorizedError
from clearhop.auth.models import AccessToken, User
from clearhop.database import db
from clearhop.error_handlers import handle_api_error
from clearhop.errors import ApiError
from clearhop.timestamps import get_current_time

TOKEN_LIFETIME = timedelta(days=90)

SECURITY_SCHEME_NAME = "bearerAuth"
BEARER_SECURITY: list[dict[str, list[str]]] = [{SECURITY_SCHEME_NAME: []}]


def issue_token(user_id: UUID) -> str:
    """Create a token, and add its row to the caller's transaction."""
    token: str = create_access_token(str(user_id), expires_delta=TOKEN_LIFETIME)
    expires_at = get_current_time() + TOKEN_LIFETIME
    db.session.add(AccessToken(id=get_jti(token), user_id=user_id, expires_at=expires_at))
    return token


def revoke_token(token_id: str) -> None:
    db.session.execute(delete(AccessToken).filter_by(id=token_id))
    db.session.commit()


def delete_expired_tokens() -> None:
    db.session.execute(delete(AccessToken).where(AccessToken.expires_at <= get_current_time()))
    db.session.commit()


def query_valid_token_ids(condition: ColumnElement[bool]) -> set[str]:
    query = select(AccessToken.id).where(condition, AccessToken.expires_at > get_current_time())
    return set(db.session.scalars(query))


def filter_valid_token_ids(token_ids: Collection[str]) -> set[str]:
    return query_valid_token_ids(AccessToken.id.in_(token_ids))


def get_user_token_ids(user_id: UUID) -> set[str]:
    return query_valid_token_ids(AccessToken.user_id == user_id)


def get_current_token_id() -> str:
    return str(get_jwt()["jti"])


def load_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    return db.session.scalar(select(User).join(AccessToken).where(AccessToken.id == claims["jti"]))


def create_challenge_response(error: ApiError) -> Response:
    response = handle_api_error(error)
    response.headers["WWW-Authenticate"] = "Bearer"
    return response


def reject_token(*_details: object) -> Response:
    return create_challenge_response(UnauthorizedError())


def reject_revoked_token(_header: dict[str, Any], claims: dict[str, Any]) -> Response:
    user = db.session.get(User, UUID(claims["sub"]))
    return create_challenge_response(UnauthorizedError() if user else AccountDeletedError())


def init_tokens(app: Flask) -> None:
    manager = JWTManager(app)
    # PyJWT deprecates a plain string as the key.
    key = Key.load(app.config["JWT_SECRET_KEY"], app.config["JWT_ALGORITHM"])
    manager.encode_key_loader(lambda _identity: key)
    manager.decode_key_loader(lambda _header, _claims: key)
    manager.user_lookup_loader(load_user)
    # The defaults use another JSON shape, and status 422 for a malformed token.
    manager.unauthorized_loader(reject_token)
    manager.invalid_token_loader(reject_token)
    manager.expired_token_loader(reject_token)
    manager.user_lookup_error_loader(reject_revoked_token)
