import logging
from collections.abc import Collection, Sequence

from celery import shared_task

from clearhop.terrain.copernicus import Geocell
from clearhop.terrain.copernicus_client import DownloadError
from clearhop.terrain.service import get_terrain_service

logger = logging.getLogger(__name__)


def enqueue_download(geocell: Geocell, retained_geocells: Collection[Geocell]) -> None:
    download_tile.delay(geocell, sorted(retained_geocells))


@shared_task
def download_tile(geocell: Sequence[int], retained_geocells: Sequence[Sequence[int]]) -> None:
    """Geocells arrive as [south, west]. Celery does not retry: the next request does."""
    try:
        get_terrain_service().downloads.cache_tile(
            Geocell(*geocell), [Geocell(*retained) for retained in retained_geocells]
        )
    except DownloadError as error:
        logger.warning("%s", error)
