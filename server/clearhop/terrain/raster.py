"""Reads GeoTIFF and SRTM files. A rasterio dataset is not thread-safe, so none is kept open."""

import math
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from zipfile import BadZipFile, ZipFile

import numpy as np
import rasterio
from numpy.typing import NDArray
from pyproj import Transformer
from pyproj.exceptions import ProjError
from rasterio.errors import CRSError, RasterioError
from rasterio.io import DatasetReader
from rasterio.windows import Window

from clearhop.terrain.copernicus import PRODUCTS
from clearhop.terrain.tile import Source, Tile

Block = NDArray[np.float32]

WGS_84 = "EPSG:4326"
# By convention, data at one arc second is called 30 m data.
NOMINAL_METERS_PER_DEGREE = 30 * 3600
# No land lies outside this range. Such values are undeclared nodata markers, such as -9999.
MIN_ELEVATION_M = -500
MAX_ELEVATION_M = 9000
METERS_PER_UNIT = {
    **dict.fromkeys(["", "m", "meter", "meters", "metre", "metres"], 1.0),
    **dict.fromkeys(["ft", "foot", "feet"], 0.3048),
    **dict.fromkeys(["us survey foot", "us-ft", "ftus"], 1200 / 3937),
}
SOURCE_NAME_TAG = "SOURCE_NAME"
DEFAULT_SOURCE_NAMES = {"SRTMHGT": "SRTM", "GTiff": "Local terrain"}


class UnusableTileError(Exception):
    def __init__(self, path: Path, reason: object) -> None:
        super().__init__(f"Unusable terrain file {path}: {reason}")


def open_tile(path: Path) -> Tile:
    """Read a raster's header. Raises UnusableTileError unless it is an elevation model."""
    with _open_dataset(path) as dataset:
        _validate_dataset(dataset, path)
        return Tile(
            path=path,
            source=Source(_get_source_name(dataset, path), _compute_resolution_m(dataset)),
            row_count=dataset.height,
            column_count=dataset.width,
            transform=dataset.transform,
            is_geographic=dataset.crs.is_geographic,
            transformer=_create_transformer(dataset.crs.to_wkt()),
        )


def read_windows(tile: Tile, windows: Sequence[Window]) -> Iterator[Block]:
    """Decode windows to meters, with NaN for voids. Windows are cropped to the raster."""
    with _open_dataset(tile.path) as dataset:
        if dataset.transform != tile.transform or dataset.shape != (
            tile.row_count,
            tile.column_count,
        ):
            raise UnusableTileError(tile.path, "its grid has changed since it was indexed")
        for window in windows:
            yield _read_window(dataset, window)


def _read_window(dataset: DatasetReader, window: Window) -> Block:
    values = dataset.read(1, window=window, masked=True).astype(float).filled(np.nan)
    values = (values * dataset.scales[0] + dataset.offsets[0]) * METERS_PER_UNIT[_get_unit(dataset)]
    is_plausible = (values >= MIN_ELEVATION_M) & (values <= MAX_ELEVATION_M)
    return np.where(is_plausible, values, np.nan).astype(np.float32)


@contextmanager
def _open_dataset(path: Path) -> Iterator[DatasetReader]:
    try:
        dataset_name, driver = _resolve_dataset(path)
        with rasterio.open(dataset_name, driver=driver) as dataset:
            yield dataset
    except (OSError, RasterioError, CRSError, ProjError, BadZipFile) as error:
        raise UnusableTileError(path, error.__cause__ or error) from error


def _resolve_dataset(path: Path) -> tuple[str, str]:
    """Return GDAL's dataset name and driver for a file."""
    file_name = path.name.lower()
    if file_name.endswith((".tif", ".tiff")):
        return str(path), "GTiff"
    if file_name.endswith(".hgt"):
        return str(path), "SRTMHGT"
    if not file_name.endswith(".hgt.zip"):
        raise UnusableTileError(path, "expected the extension .tif, .tiff, .hgt or .hgt.zip")
    with ZipFile(path) as archive:
        members = [name for name in archive.namelist() if Path(name.lower()).match("[ns]*.hgt")]
    if len(members) != 1:
        raise UnusableTileError(path, f"expected 1 .hgt file in the archive, found {len(members)}")
    return f"/vsizip/{path.absolute()}/{members[0]}", "SRTMHGT"


def _validate_dataset(dataset: DatasetReader, path: Path) -> None:
    if not dataset.crs or dataset.transform.is_identity or dataset.transform.is_degenerate:
        raise UnusableTileError(path, "it is not georeferenced")
    if dataset.count != 1:
        raise UnusableTileError(path, f"expected 1 band, found {dataset.count}")
    if dataset.dtypes[0] == "uint8" and dataset.scales[0] == 1:
        raise UnusableTileError(path, "it is an 8-bit image, such as a hillshade or a mask")
    is_grid_in_feet = dataset.crs.is_projected and dataset.crs.linear_units_factor[1] != 1
    if is_grid_in_feet and not _get_unit(dataset):
        raise UnusableTileError(path, "its grid is not in meters; set the band's unit to m or ft")
    if _get_unit(dataset) not in METERS_PER_UNIT:
        raise UnusableTileError(path, f"unknown elevation unit {dataset.units[0]!r}")


def _get_unit(dataset: DatasetReader) -> str:
    return str(dataset.units[0] or "").strip().lower()


def _get_source_name(dataset: DatasetReader, path: Path) -> str:
    for product in PRODUCTS:
        if product.is_tile_name(path.stem):
            return product.source.name
    return str(dataset.tags().get(SOURCE_NAME_TAG, DEFAULT_SOURCE_NAMES[dataset.driver]))


def _compute_resolution_m(dataset: DatasetReader) -> float:
    # Only the row spacing is nominal in degrees: column spacing widens toward the poles.
    row_spacing = math.hypot(dataset.transform.b, dataset.transform.e)
    meters_per_unit: float = (
        NOMINAL_METERS_PER_DEGREE
        if dataset.crs.is_geographic
        else dataset.crs.linear_units_factor[1]
    )
    return round(row_spacing * meters_per_unit, 2)


@cache
def _create_transformer(crs_wkt: str) -> Transformer | None:
    transformer = Transformer.from_crs(WGS_84, crs_wkt, always_xy=True)
    return None if transformer.name == "noop" else transformer
