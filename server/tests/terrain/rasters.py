"""Generates rasters with the layouts of real tiles, for the tests and the benchmark."""

from collections.abc import Callable
from pathlib import Path
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

import numpy as np
import rasterio
from numpy.typing import ArrayLike

# Elevation as a function of latitude and longitude, for scalars and for arrays.
Surface = Callable[[Any, Any], Any]

SRTM_VOID = -32768
SRTM_NODE_COUNT = 1201


def create_plane(origin_lat: float, origin_lng: float) -> Surface:
    """Return a sloping plane, which bilinear interpolation reproduces exactly on any grid."""
    return lambda lat, lng: (
        3000 + 900 * (lat - origin_lat) + 500 * ((lng - origin_lng + 180) % 360 - 180)
    )


def create_plateau(elevation_m: float) -> Surface:
    return lambda lat, lng: np.full(np.broadcast(lat, lng).shape, elevation_m)


def create_transform(
    north: float, west: float, row_spacing: float, column_spacing: float | None = None
) -> rasterio.Affine:
    """Return the transform of a grid whose first node is at (`north`, `west`)."""
    column_spacing = column_spacing or row_spacing
    return rasterio.Affine(
        column_spacing, 0, west - column_spacing / 2, 0, -row_spacing, north + row_spacing / 2
    )


def write_geotiff(
    path: Path, values: ArrayLike, transform: rasterio.Affine, **options: Any
) -> Path:
    bands = np.array(values, dtype=options.pop("dtype", "float32"), ndmin=3)
    count, height, width = bands.shape
    profile = {"driver": "GTiff", "crs": "EPSG:4326", "transform": transform, **options}
    path.parent.mkdir(parents=True, exist_ok=True)
    with rasterio.open(
        path, "w", count=count, height=height, width=width, dtype=bands.dtype, **profile
    ) as dataset:
        # Set before the values, so that the header precedes them as it does in real tiles.
        dataset.update_tags(AREA_OR_POINT="Point")
        dataset.write(bands)
    return path


def write_copernicus_tile(
    path: Path,
    south: int,
    west: int,
    surface: Surface,
    shape: tuple[int, int] = (36, 36),
    **options: Any,
) -> Path:
    """Write one degree with its north row and west column, but no south row or east column."""
    row_count, column_count = shape
    lats = south + 1 - np.arange(row_count)[:, np.newaxis] / row_count
    lngs = west + np.arange(column_count) / column_count
    transform = create_transform(south + 1, west, 1 / row_count, 1 / column_count)
    return write_geotiff(path, surface(lats, lngs), transform, **options)


def write_hgt(path: Path, south: int, west: int, surface: Surface) -> None:
    """Write a 3 arc second SRTM tile, zipped if `path` ends in .zip."""
    lats = np.linspace(south + 1, south, SRTM_NODE_COUNT)[:, np.newaxis]
    lngs = np.linspace(west, west + 1, SRTM_NODE_COUNT)
    content = np.rint(surface(lats, lngs)).astype(">i2").tobytes()
    if path.suffix.lower() != ".zip":
        path.write_bytes(content)
        return
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        archive.writestr(f"{path.name.partition('.')[0]}.hgt", content)
