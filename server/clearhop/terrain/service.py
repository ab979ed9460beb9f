"""Ground elevations and path profiles."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from flask import current_app

from clearhop.errors import RateLimitedError
from clearhop.geodesy import FloatArray, compute_distance_km, sample_great_circle
from clearhop.terrain.block_cache import BlockCache
from clearhop.terrain.config import TerrainConfig
from clearhop.terrain.downloads import DownloadManager, EnqueueDownload
from clearhop.terrain.errors import (
    DownloadPendingError,
    NoTerrainDataError,
    TerrainUnavailableError,
)
from clearhop.terrain.sampler import Sampler, Samples
from clearhop.terrain.tile import Source
from clearhop.terrain.tile_cache import TileCache
from clearhop.terrain.tile_index import TileIndex

ELEVATION_M_DECIMALS = 2
DISTANCE_KM_DECIMALS = 6


@dataclass(frozen=True)
class Elevation:
    elevation_m: float
    source: Source


@dataclass(frozen=True)
class Profile:
    distances_km: FloatArray
    elevations_m: FloatArray  # NaN where unknown.
    sources: list[Source]


class TerrainService:
    """Queries that lack a tile raise DownloadPendingError or TerrainUnavailableError.

    `consume_download_quota` is called for each download that a query starts, and may raise
    RateLimitedError.
    """

    def __init__(
        self,
        config: TerrainConfig,
        enqueue_download: EnqueueDownload,
        consume_download_quota: Callable[[], None],
    ) -> None:
        self._is_download_enabled = config.is_download_enabled
        self._consume_download_quota = consume_download_quota
        self._block_cache = BlockCache(config.memory_cache_size_bytes)
        self._tile_cache = TileCache(config)
        self._index = TileIndex([*config.tile_directories, self._tile_cache.pinned_directory])
        self.downloads = DownloadManager(config, self._tile_cache, enqueue_download)

    def compute_elevation(self, lat: float, lng: float) -> Elevation:
        samples = self._sample_points(np.array([lat], dtype=float), np.array([lng], dtype=float))
        if np.isnan(samples.elevations_m[0]):
            raise NoTerrainDataError(f"No terrain data at lat={lat}, lng={lng}.")
        return Elevation(float(_round_elevations(samples.elevations_m)[0]), samples.sources[0])

    def compute_profile(
        self, a_lat: float, a_lng: float, b_lat: float, b_lng: float, point_count: int
    ) -> Profile:
        samples = self._sample_points(*sample_great_circle(a_lat, a_lng, b_lat, b_lng, point_count))
        distances_km = np.linspace(0, compute_distance_km(a_lat, a_lng, b_lat, b_lng), point_count)
        return Profile(
            distances_km=distances_km.round(DISTANCE_KM_DECIMALS),
            elevations_m=_round_elevations(samples.elevations_m),
            sources=sorted(samples.sources, key=lambda source: (source.resolution_m, source.name)),
        )

    def _sample_points(self, lats: FloatArray, lngs: FloatArray) -> Samples:
        sampler = Sampler(self._index, self._tile_cache, self._block_cache)
        samples = sampler.sample_points(lats, lngs)
        if not (sampler.missing_geocells and self._is_download_enabled):
            return samples
        try:
            self.downloads.schedule_downloads(
                sampler.missing_geocells, sampler.required_geocells, self._consume_download_quota
            )
        except (TerrainUnavailableError, RateLimitedError):
            # A download that would only have filled voids must not block the tiles at hand.
            if samples.is_covered.all():
                return samples
            raise
        raise DownloadPendingError


def get_terrain_service() -> TerrainService:
    service: TerrainService = current_app.extensions["terrain"]
    return service


def _round_elevations(elevations_m: FloatArray) -> FloatArray:
    # Adding 0 turns -0.0 into 0.0.
    return elevations_m.round(ELEVATION_M_DECIMALS) + 0
