from http import HTTPStatus

from clearhop.errors import ApiError, ErrorCode


class LinkLimitReachedError(ApiError):
    code = ErrorCode.LINK_LIMIT_REACHED
    status = HTTPStatus.CONFLICT


class ClockAheadError(ApiError):
    code = ErrorCode.CLOCK_AHEAD
    status = HTTPStatus.CONFLICT
