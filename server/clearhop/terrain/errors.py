from http import HTTPStatus

from clearhop.errors import ApiError, ErrorCode


class NoTerrainDataError(ApiError):
    code = ErrorCode.NO_TERRAIN_DATA
    status = HTTPStatus.NOT_FOUND


class TerrainUnavailableError(ApiError):
    code = ErrorCode.TERRAIN_UNAVAILABLE
    status = HTTPStatus.SERVICE_UNAVAILABLE


class DownloadPendingError(Exception):
    """The request can be answered once a tile has been downloaded."""
