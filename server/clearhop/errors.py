"""The error codes of the API and the exception that carries one."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    ACCOUNT_DELETED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    CLOUD_DISABLED = auto()
    INVALID_CODE = auto()
    TOO_MANY_ATTEMPTS = auto()
    RATE_LIMITED = auto()
    LINK_LIMIT_REACHED = auto()
    PAYLOAD_TOO_LARGE = auto()
    CLOCK_AHEAD = auto()
    NO_TERRAIN_DATA = auto()
    TERRAIN_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ApiError(Exception):
    """An error that becomes a response. `details` are further fields of `ErrorSchema`."""

    code: ClassVar[ErrorCode]
    status: ClassVar[HTTPStatus]

    def __init__(
        self, message: str, *, retry_after_s: float | None = None, **details: object
    ) -> None:
        super().__init__(message)
        self.retry_after_s = retry_after_s
        self.details = details


class ValidationFailedError(ApiError):
    code = ErrorCode.VALIDATION_FAILED
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, errors: dict[str, list[str]]) -> None:
        """`errors` holds the messages of each invalid parameter, by its dotted path."""
        summary = " ".join(f"{path}: {' '.join(messages)}" for path, messages in errors.items())
        super().__init__(summary, errors=errors)


class RateLimitedError(ApiError):
    code = ErrorCode.RATE_LIMITED
    status = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    code = ErrorCode.SERVICE_UNAVAILABLE
    status = HTTPStatus.SERVICE_UNAVAILABLE
