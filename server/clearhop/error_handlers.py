"""Converts every exception into a response in the shape of `ErrorSchema`."""

import math
import time
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

import kombu.exceptions
import sqlalchemy.exc
from flask import Flask, Response, current_app, jsonify
from flask_limiter import RateLimitExceeded
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from clearhop.errors import (
    ApiError,
    ErrorCode,
    RateLimitedError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from clearhop.rate_limits import limiter
from clearhop.schemas import ErrorSchema

ERROR_CODE_BY_STATUS = {
    HTTPStatus.BAD_REQUEST: ErrorCode.VALIDATION_FAILED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}

CONNECTION_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    kombu.exceptions.OperationalError,
)


def create_error_response(status: HTTPStatus, **body: object) -> Response:
    response = jsonify(ErrorSchema().dump(body))
    response.status_code = status
    return response


def handle_api_error(error: ApiError) -> Response:
    response = create_error_response(
        error.status, code=error.code, message=str(error), **error.details
    )
    if error.retry_after_s is not None:
        response.headers["Retry-After"] = str(max(1, math.ceil(error.retry_after_s)))
    return response


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield marshmallow's nested `messages` by dotted path, such as `obstacles.0.heightM`."""
    if not isinstance(messages, dict):
        yield ".".join(path) or "request", messages
        return
    for key, value in messages.items():
        yield from flatten_messages(value, path if key == "_schema" else (*path, str(key)))


def get_webargs_messages(error: HTTPException) -> dict[str, list[str]]:
    """Return the messages that webargs attaches to `error`, without their request location."""
    messages_by_location = getattr(error, "data", {}).get("messages", {})
    return {
        path: messages
        for location_messages in messages_by_location.values()
        for path, messages in flatten_messages(location_messages)
    }


def handle_http_error(error: HTTPException) -> Response:
    if messages := get_webargs_messages(error):
        return handle_api_error(ValidationFailedError(messages))
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = ERROR_CODE_BY_STATUS.get(status, ErrorCode.INTERNAL_ERROR)
    response = create_error_response(status, code=code, message=error.description)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def handle_rate_limit_error(error: RateLimitExceeded) -> Response:
    limit = limiter.current_limit
    retry_after_s = limit.reset_at - time.time() if limit else None
    message = f"Rate limit exceeded: {error.description}."
    return handle_api_error(RateLimitedError(message, retry_after_s=retry_after_s))


def handle_connection_error(error: Exception) -> Response:
    current_app.logger.error("The database or the task queue is unavailable: %s", error)
    return handle_api_error(ServiceUnavailableError("The service is temporarily unavailable."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    # Flask logs an unhandled exception and passes it here as an InternalServerError.
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit_error)
    for error_type in CONNECTION_ERRORS:
        app.register_error_handler(error_type, handle_connection_error)
