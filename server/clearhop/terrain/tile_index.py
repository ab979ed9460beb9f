"""A spatial index of the tiles that are permanently on disk."""

import logging
import os
from collections.abc import Iterator, Sequence
from pathlib import Path
from threading import Lock
from typing import NamedTuple

import numpy as np

from clearhop.terrain.bounds import Bounds
from clearhop.terrain.files import read_modification_time
from clearhop.terrain.raster import UnusableTileError, open_tile
from clearhop.terrain.tile import Tile

logger = logging.getLogger(__name__)

# GDAL reads these files together with the raster that they describe.
SIDECAR_SUFFIXES = {".msk", ".ovr", ".prj", ".tfw", ".xml"}


class FileVersion(NamedTuple):
    path: Path
    modified_at: float | None


class TileIndex:
    """Indexes `directories` recursively, and again whenever one's modification time changes."""

    def __init__(self, directories: Sequence[Path]) -> None:
        self._directories = directories
        self._lock = Lock()
        self._tiles_by_version: dict[FileVersion, Tile | None] = {}
        self._scan_directories()

    def find_tiles(self, bounds: Bounds) -> list[Tile]:
        """Return the tiles that intersect `bounds`, finest first, then in directory order."""
        directory_versions = self._read_directory_versions()
        with self._lock:
            if directory_versions != self._directory_versions:
                self._scan_directories()
            tiles, boxes = self._tiles, self._boxes
        return [tiles[index] for index in np.flatnonzero(bounds.intersects_boxes(boxes))]

    def _scan_directories(self) -> None:
        self._directory_versions: list[float | None] = self._read_directory_versions()
        known_tiles = self._tiles_by_version
        self._tiles_by_version = {
            version: known_tiles[version]
            if version in known_tiles
            else _try_open_tile(version.path)
            for version in self._list_files()
        }
        self._tiles = sorted(
            filter(None, self._tiles_by_version.values()), key=lambda tile: tile.source.resolution_m
        )
        self._boxes = np.array([tile.bounds for tile in self._tiles]).reshape(-1, 4)

    def _read_directory_versions(self) -> list[float | None]:
        return [read_modification_time(directory) for directory in self._directories]

    def _list_files(self) -> Iterator[FileVersion]:
        for directory in self._directories:
            entries = os.walk(directory, followlinks=True)
            for path in sorted(
                Path(parent, name) for parent, _, names in entries for name in names
            ):
                if path.suffix.lower() not in SIDECAR_SUFFIXES:
                    yield FileVersion(path, read_modification_time(path))


def _try_open_tile(path: Path) -> Tile | None:
    try:
        return open_tile(path)
    except UnusableTileError as error:
        logger.warning("%s", error)
        return None
