"""The geometry of one elevation raster.

A node is the position that a raster value describes. GDAL's transform addresses pixel corners, for
PixelIsPoint files too, so node (row, column) lies at pixel position (row + 0.5, column + 0.5).
"""

from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from pyproj import Transformer
from rasterio import Affine

from clearhop.geodesy import FloatArray
from clearhop.terrain.bounds import Bounds, wrap_longitudes

IndexArray = NDArray[np.intp]

# Rounding removes floating-point noise, so that a point on a node depends on that node alone.
GRID_POSITION_DECIMALS = 6
SOUTH_POLE_TOLERANCE_DEG = 1e-8


@dataclass(frozen=True)
class Source:
    """A data set, as it is named to users."""

    name: str
    resolution_m: float


@dataclass(frozen=True, eq=False)
class Tile:
    path: Path
    source: Source
    row_count: int
    column_count: int
    transform: Affine
    is_geographic: bool
    # From WGS 84 to the raster's coordinate system; None if that is WGS 84.
    transformer: Transformer | None

    @cached_property
    def bounds(self) -> Bounds:
        """The area that the tile's values influence: one node spacing beyond its outer nodes."""
        if self.transformer is None:
            return Bounds.from_edges(*self._native_edges)
        return Bounds.from_edges(
            *self.transformer.transform_bounds(*self._native_edges, direction="INVERSE")
        )

    def compute_grid_positions(
        self, lats: FloatArray, lngs: FloatArray
    ) -> tuple[FloatArray, FloatArray]:
        """Return the fractional node rows and columns of the points."""
        xs, ys = self.transformer.transform(lngs, lats) if self.transformer else (lngs, lats)
        west, south, east, _ = self._native_edges
        if self.is_geographic:
            xs = wrap_longitudes(xs, (west + east) / 2)
        if self.is_geographic and south < -90 + SOUTH_POLE_TOLERANCE_DEG:
            # Copernicus tiles omit their south row, and at the pole no neighbor supplies it.
            ys = np.maximum(ys, south + abs(self.transform.e))
        columns, rows = _apply_transform(~self._node_transform, xs, ys)
        return rows.round(GRID_POSITION_DECIMALS), columns.round(GRID_POSITION_DECIMALS)

    def compute_node_coordinates(
        self, rows: IndexArray, columns: IndexArray
    ) -> tuple[FloatArray, FloatArray]:
        """Return the latitudes and longitudes of nodes, which may lie outside the raster."""
        xs, ys = _apply_transform(self._node_transform, columns.astype(float), rows.astype(float))
        if self.transformer:
            xs, ys = self.transformer.transform(xs, ys, direction="INVERSE")
        return ys, xs

    @cached_property
    def _node_transform(self) -> Affine:
        a, b, c, d, e, f = self.transform[:6]
        return Affine(a, b, c + (a + b) / 2, d, e, f + (d + e) / 2)

    @cached_property
    def _native_edges(self) -> tuple[float, float, float, float]:
        columns, rows = np.meshgrid([-1.0, self.column_count], [-1.0, self.row_count])
        xs, ys = _apply_transform(self._node_transform, columns, rows)
        return float(xs.min()), float(ys.min()), float(xs.max()), float(ys.max())


def _apply_transform(
    transform: Affine, xs: FloatArray, ys: FloatArray
) -> tuple[FloatArray, FloatArray]:
    return (
        transform.a * xs + transform.b * ys + transform.c,
        transform.d * xs + transform.e * ys + transform.f,
    )
