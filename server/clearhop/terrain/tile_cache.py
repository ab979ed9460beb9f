"""The disk cache of Copernicus tiles, shared by every API process and worker."""

import logging
import os
import time
from collections.abc import Collection
from contextlib import suppress
from functools import lru_cache
from pathlib import Path

import orjson
from filelock import FileLock

from clearhop.terrain.config import TerrainConfig
from clearhop.terrain.copernicus import PRODUCTS, Geocell, find_product
from clearhop.terrain.files import commit_file, read_modification_time
from clearhop.terrain.raster import open_tile
from clearhop.terrain.tile import Tile

logger = logging.getLogger(__name__)

CATALOG_VERSION = 1
MAX_CACHED_HEADER_COUNT = 4096


class TileCache:
    """Holds evictable tiles, pinned tiles, and the catalog of the tiles that the source offers."""

    def __init__(self, config: TerrainConfig) -> None:
        self._config = config
        self.pinned_directory = config.cache_directory / "pinned"
        self._evictable_directory = config.cache_directory / "tiles"
        self._catalog_path = config.cache_directory / "catalog.json"

    def load_tile(self, geocell: Geocell) -> Tile | None:
        """Return the tile of `geocell` and record its use. Raises UnusableTileError."""
        path = self.find_evictable_path(geocell) or self.find_pinned_path(geocell)
        if path is None:
            return None
        try:
            status = path.stat()
        except FileNotFoundError:  # Evicted since the look-up.
            return None
        # Mount options such as relatime leave the access time stale. The cache may be read-only.
        with suppress(OSError):
            os.utime(path, ns=(time.time_ns(), status.st_mtime_ns))
        return _open_tile_version(path, status.st_mtime_ns)

    def find_evictable_path(self, geocell: Geocell) -> Path | None:
        return _find_tile_path(self._evictable_directory, geocell)

    def find_pinned_path(self, geocell: Geocell) -> Path | None:
        return _find_tile_path(self.pinned_directory, geocell)

    def is_open_sea(self, geocell: Geocell) -> bool:
        """Only a complete catalog establishes open sea; a failed download never does."""
        tile_names = self.load_catalog()
        return tile_names is not None and find_product(geocell, tile_names) is None

    def needs_download(self, geocell: Geocell) -> bool:
        return self.find_evictable_path(geocell) is None and not self.is_open_sea(geocell)

    def add_tile(self, path: Path, retained_geocells: Collection[Geocell]) -> None:
        """Move a verified file in, then evict the least recently used tiles over the size limit.

        `retained_geocells` are exempt, so that the tiles of one path never evict each other.
        """
        with FileLock(self._config.cache_directory / "eviction.lock"):
            commit_file(path, self._evictable_directory / path.name)
            self._evict_tiles({self.find_evictable_path(geocell) for geocell in retained_geocells})

    def pin_tile(self, path: Path) -> None:
        commit_file(path, self.pinned_directory / path.name)

    def discard_tile(self, geocell: Geocell) -> None:
        if path := self.find_evictable_path(geocell):
            with suppress(OSError):
                path.unlink()

    def load_catalog(self) -> frozenset[str] | None:
        """Return the names of all tiles of the configured source, or None if not yet known."""
        modified_at = read_modification_time(self._catalog_path)
        if modified_at is None:
            return None
        return _read_catalog_version(self._catalog_path, modified_at, self._get_source_urls())

    def save_catalog(self, tile_names: frozenset[str]) -> None:
        catalog = {
            "version": CATALOG_VERSION,
            "sourceUrls": self._get_source_urls(),
            "tileNames": sorted(tile_names),
        }
        temporary_path = self._catalog_path.with_suffix(".partial")
        temporary_path.write_bytes(orjson.dumps(catalog))
        commit_file(temporary_path, self._catalog_path)

    def _get_source_urls(self) -> tuple[str, ...]:
        return tuple(self._config.source_urls[product] for product in PRODUCTS)

    def _evict_tiles(self, retained_paths: Collection[Path | None]) -> None:
        statuses = {}
        for path in self._evictable_directory.iterdir():
            with suppress(FileNotFoundError):
                statuses[path] = path.stat()
        size_bytes = sum(status.st_size for status in statuses.values())
        for path in sorted(statuses, key=lambda path: statuses[path].st_atime_ns):
            if size_bytes > self._config.disk_cache_size_bytes and path not in retained_paths:
                path.unlink(missing_ok=True)
                size_bytes -= statuses[path].st_size


def _find_tile_path(directory: Path, geocell: Geocell) -> Path | None:
    paths = (directory / f"{product.format_tile_name(geocell)}.tif" for product in PRODUCTS)
    return next((path for path in paths if read_modification_time(path) is not None), None)


@lru_cache(MAX_CACHED_HEADER_COUNT)
def _open_tile_version(path: Path, _modified_at_ns: int) -> Tile:
    return open_tile(path)


@lru_cache(1)
def _read_catalog_version(
    path: Path, _modified_at: float, source_urls: tuple[str, ...]
) -> frozenset[str] | None:
    try:
        catalog = orjson.loads(path.read_bytes())
    except (OSError, orjson.JSONDecodeError) as error:
        logger.warning("Ignoring the unreadable terrain catalog %s: %s", path, error)
        return None
    # The catalog of a partial mirror would turn the rest of another source's land into sea.
    if catalog["version"] != CATALOG_VERSION or tuple(catalog["sourceUrls"]) != source_urls:
        return None
    return frozenset(catalog["tileNames"])
