from http import HTTPStatus

from clearhop.errors import ApiError, ErrorCode


class UnauthorizedError(ApiError):
    code = ErrorCode.UNAUTHORIZED
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("The access token is missing, invalid, expired or revoked.")


class AccountDeletedError(ApiError):
    code = ErrorCode.ACCOUNT_DELETED
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("The account of the access token has been deleted.")


class InvalidCodeError(ApiError):
    code = ErrorCode.INVALID_CODE
    status = HTTPStatus.BAD_REQUEST

    def __init__(self) -> None:
        super().__init__("The code is wrong, used or expired.")


class TooManyAttemptsError(ApiError):
    code = ErrorCode.TOO_MANY_ATTEMPTS
    status = HTTPStatus.TOO_MANY_REQUESTS
