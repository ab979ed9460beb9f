"""Schedules tile downloads for the API, and performs them for the worker and the command line."""

import logging
from collections.abc import Callable, Collection

from kombu.exceptions import OperationalError

from clearhop.terrain.config import TerrainConfig
from clearhop.terrain.copernicus import Geocell
from clearhop.terrain.copernicus_client import CopernicusClient
from clearhop.terrain.errors import TerrainUnavailableError
from clearhop.terrain.jobs import RETRY_DELAY_S, JobState, JobStore
from clearhop.terrain.tile_cache import TileCache

logger = logging.getLogger(__name__)

# Arranges a later call of `DownloadManager.cache_tile` with the same arguments.
EnqueueDownload = Callable[[Geocell, Collection[Geocell]], None]


class DownloadManager:
    def __init__(
        self, config: TerrainConfig, tile_cache: TileCache, enqueue_download: EnqueueDownload
    ) -> None:
        self._config = config
        self._tile_cache = tile_cache
        self._enqueue_download = enqueue_download
        self._jobs = JobStore(config.cache_directory / "jobs")

    def schedule_downloads(
        self,
        missing_geocells: Collection[Geocell],
        retained_geocells: Collection[Geocell],
        consume_quota: Callable[[], None],
    ) -> None:
        """Start the jobs that do not exist yet, calling `consume_quota` before each.

        Raises TerrainUnavailableError if one has failed or cannot be started.
        """
        geocells = list(filter(self._tile_cache.needs_download, missing_geocells))
        try:
            while geocell := self._jobs.claim_next_job(geocells, consume_quota):
                geocells.remove(geocell)
                self._enqueue_job(geocell, retained_geocells)
        except (OSError, OperationalError) as error:
            logger.error("Cannot start a terrain download: %s", error)
            raise TerrainUnavailableError(
                "The terrain download could not be started.", retry_after_s=RETRY_DELAY_S
            ) from error

    def cache_tile(self, geocell: Geocell, retained_geocells: Collection[Geocell]) -> None:
        """Run a scheduled job, unless it is a duplicate or has expired. Raises DownloadError."""
        if not self._jobs.is_queued(geocell):
            return
        with self._jobs.run_job(geocell) as job:
            if not self._tile_cache.needs_download(geocell):
                return
            client = CopernicusClient(self._config, self._tile_cache, job.report_progress)
            if path := client.download_tile(geocell, job.temporary_directory):
                self._tile_cache.add_tile(path, {geocell, *retained_geocells})

    def pin_tile(self, geocell: Geocell) -> bool:
        """Store a tile permanently. Returns False for open sea. Raises DownloadError."""
        with self._jobs.run_job(geocell) as job:
            client = CopernicusClient(self._config, self._tile_cache, job.report_progress)
            path = (
                self._tile_cache.find_evictable_path(geocell)
                or self._tile_cache.find_pinned_path(geocell)
                or client.download_tile(geocell, job.temporary_directory)
            )
            if path is not None:
                self._tile_cache.pin_tile(path)
            return path is not None

    def _enqueue_job(self, geocell: Geocell, retained_geocells: Collection[Geocell]) -> None:
        try:
            self._enqueue_download(geocell, retained_geocells)
        except OperationalError:
            self._jobs.set_state(geocell, JobState.FAILED)
            raise
