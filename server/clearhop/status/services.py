from http import HTTPStatus

from sqlalchemy import select

from clearhop.database import db
from clearhop.errors import ApiError, ErrorCode
from clearhop.status.models import FeatureFlag

CLOUD_FLAG_NAME = "cloud"


class CloudDisabledError(ApiError):
    code = ErrorCode.CLOUD_DISABLED
    status = HTTPStatus.FORBIDDEN


def is_cloud_enabled() -> bool:
    flag = db.session.get(FeatureFlag, CLOUD_FLAG_NAME)
    return flag is None or flag.is_enabled


def set_cloud_enabled(is_enabled: bool) -> None:
    db.session.merge(FeatureFlag(name=CLOUD_FLAG_NAME, is_enabled=is_enabled))
    db.session.commit()


def require_cloud_enabled() -> None:
    if not is_cloud_enabled():
        raise CloudDisabledError("Cloud saving is disabled on this server.")


def check_database_connection() -> None:
    db.session.execute(select(1))
