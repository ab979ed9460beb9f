"""Fetches Copernicus tiles and tile lists over HTTP, and verifies them."""

import time
from collections.abc import Callable, Iterator
from pathlib import Path

import numpy as np
import requests
from filelock import FileLock
from rasterio.windows import Window

from clearhop.terrain.config import BYTES_PER_MB, TerrainConfig
from clearhop.terrain.copernicus import PRODUCTS, Geocell, Product, find_product
from clearhop.terrain.raster import UnusableTileError, open_tile, read_windows
from clearhop.terrain.tile_cache import TileCache

CONNECT_TIMEOUT_S = 3.05
READ_TIMEOUT_S = 10
TRANSFER_TIMEOUT_S = 600
CHUNK_SIZE_BYTES = 32 * 1024
MAX_RESPONSE_SIZE_BYTES = 128 * BYTES_PER_MB  # The largest tiles have about 45 MB.
VERIFICATION_ROW_COUNT = 1024  # The height of the source's internal blocks.


class DownloadError(Exception):
    pass


class CopernicusClient:
    """Calls `report_progress` after every chunk that it receives or verifies."""

    def __init__(
        self, config: TerrainConfig, tile_cache: TileCache, report_progress: Callable[[], None]
    ) -> None:
        self._config = config
        self._tile_cache = tile_cache
        self._report_progress = report_progress

    def download_tile(self, geocell: Geocell, output_directory: Path) -> Path | None:
        """Return the path of the verified tile, or None for open sea. Raises DownloadError."""
        try:
            product = find_product(geocell, self._load_catalog())
            if product is None:
                return None
            name = product.format_tile_name(geocell)
            path = output_directory / f"{name}.tif"
            with path.open("wb") as file:
                file.writelines(self._stream_resource(product, f"{name}/{name}.tif"))
            self._verify_tile(path, geocell)
        except (OSError, UnusableTileError) as error:  # OSError includes the errors of requests.
            raise DownloadError(f"Download of geocell {geocell.name} failed: {error}") from error
        return path

    def _load_catalog(self) -> frozenset[str]:
        with FileLock(self._config.cache_directory / "catalog.lock", timeout=READ_TIMEOUT_S):
            tile_names = self._tile_cache.load_catalog()
            if tile_names is None:
                tile_names = frozenset(
                    name for product in PRODUCTS for name in self._fetch_tile_names(product)
                )
                if not tile_names:
                    raise DownloadError("The tile lists of both products are empty")
                self._tile_cache.save_catalog(tile_names)
            return tile_names

    def _fetch_tile_names(self, product: Product) -> list[str]:
        content = b"".join(self._stream_resource(product, "tileList.txt"))
        names = content.decode("ascii", errors="replace").split()
        for name in names:
            if not product.is_tile_name(name):
                raise DownloadError(
                    f"The tile list of {product.source.name} has the invalid entry {name[:60]!r}"
                )
        return names

    def _stream_resource(self, product: Product, resource: str) -> Iterator[bytes]:
        url = f"{self._config.source_urls[product]}/{resource}"
        deadline = time.monotonic() + TRANSFER_TIMEOUT_S
        size_bytes = 0
        timeouts_s = (CONNECT_TIMEOUT_S, READ_TIMEOUT_S)
        with requests.get(url, stream=True, timeout=timeouts_s) as response:
            if response.status_code != requests.codes.ok:
                raise DownloadError(f"{url} returned status {response.status_code}")
            for chunk in response.iter_content(CHUNK_SIZE_BYTES):
                size_bytes += len(chunk)
                if size_bytes > MAX_RESPONSE_SIZE_BYTES:
                    raise DownloadError(f"{url} exceeds {MAX_RESPONSE_SIZE_BYTES} bytes")
                if time.monotonic() > deadline:
                    raise DownloadError(f"{url} timed out after {TRANSFER_TIMEOUT_S} s")
                self._report_progress()
                yield chunk

    def _verify_tile(self, path: Path, geocell: Geocell) -> None:
        """Decode every value: a truncated cloud-optimized GeoTIFF still has a valid header."""
        tile = open_tile(path)
        center_lats, center_lngs = np.array([geocell.south + 0.5]), np.array([geocell.west + 0.5])
        if not tile.bounds.contains_points(center_lats, center_lngs).all():
            raise UnusableTileError(path, f"it does not cover geocell {geocell.name}")
        windows = [
            Window(0, first_row, tile.column_count, VERIFICATION_ROW_COUNT)
            for first_row in range(0, tile.row_count, VERIFICATION_ROW_COUNT)
        ]
        for _ in read_windows(tile, windows):
            self._report_progress()
