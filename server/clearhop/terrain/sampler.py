"""Bilinear sampling across all tiles.

A point takes the finest permanent tile that has a value for it, then the cached Copernicus tile,
then open sea. Cached tiles come last whatever their resolution, so that an answer does not depend
on what other clients have caused to be downloaded.

Near a tile's edge some of the four surrounding nodes lie outside it. They are sampled in turn from
all tiles, which is exact where grids align and continuous where their spacing differs.
"""

import logging
from dataclasses import dataclass, field

import numpy as np
from numpy.typing import NDArray

from clearhop.geodesy import FloatArray
from clearhop.terrain.block_cache import BlockCache
from clearhop.terrain.bounds import Bounds
from clearhop.terrain.copernicus import OPEN_SEA, Geocell, group_by_geocell
from clearhop.terrain.raster import UnusableTileError
from clearhop.terrain.tile import IndexArray, Source, Tile
from clearhop.terrain.tile_cache import TileCache
from clearhop.terrain.tile_index import TileIndex

logger = logging.getLogger(__name__)

Mask = NDArray[np.bool_]

# Where four grids of different spacing meet, a node can depend on each of the other three in turn.
MAX_SEAM_DEPTH = 3


@dataclass
class Samples:
    lats: FloatArray
    lngs: FloatArray
    # NaN where unknown: a void if the point is covered by a tile, otherwise a gap between tiles.
    elevations_m: FloatArray
    is_covered: Mask
    sources: list[Source] = field(default_factory=list)

    def store_elevations(
        self, indices: IndexArray, elevations_m: FloatArray, source: Source
    ) -> None:
        self.elevations_m[indices] = elevations_m
        self.is_covered[indices] = True
        if source not in self.sources and not np.isnan(elevations_m).all():
            self.sources.append(source)


class Sampler:
    """Serves one request, and records the Copernicus geocells that the request depends on."""

    def __init__(self, index: TileIndex, tile_cache: TileCache, block_cache: BlockCache) -> None:
        self._index = index
        self._tile_cache = tile_cache
        self._block_cache = block_cache
        self.required_geocells: set[Geocell] = set()
        self.missing_geocells: set[Geocell] = set()

    def sample_points(self, lats: FloatArray, lngs: FloatArray, depth: int = 0) -> Samples:
        samples = Samples(lats, lngs, np.full(lats.size, np.nan), np.zeros(lats.size, dtype=bool))
        for tile in self._index.find_tiles(Bounds.from_points(lats, lngs)):
            mask = np.isnan(samples.elevations_m) & tile.bounds.contains_points(lats, lngs)
            try:
                self._sample_tile(tile, samples, np.flatnonzero(mask), depth)
            except UnusableTileError as error:
                logger.warning("%s", error)
        indices = np.flatnonzero(np.isnan(samples.elevations_m))
        if indices.size:
            for geocell, mask in group_by_geocell(lats[indices], lngs[indices]):
                self._sample_geocell(geocell, samples, indices[mask], depth)
        return samples

    def _sample_geocell(
        self, geocell: Geocell, samples: Samples, indices: IndexArray, depth: int
    ) -> None:
        self.required_geocells.add(geocell)
        try:
            if tile := self._tile_cache.load_tile(geocell):
                self._sample_tile(tile, samples, indices, depth)
            elif self._tile_cache.is_open_sea(geocell):
                # A void in a local tile stays unknown: it is never 0.
                sea_indices = indices[~samples.is_covered[indices]]
                samples.store_elevations(sea_indices, np.zeros(sea_indices.size), OPEN_SEA)
            else:
                self.missing_geocells.add(geocell)
        except UnusableTileError as error:  # Damaged, or evicted while in use.
            logger.warning("%s", error)
            self._tile_cache.discard_tile(geocell)
            self.missing_geocells.add(geocell)

    def _sample_tile(self, tile: Tile, samples: Samples, indices: IndexArray, depth: int) -> None:
        if not indices.size:
            return
        rows, columns = tile.compute_grid_positions(samples.lats[indices], samples.lngs[indices])
        edge_distances = _compute_edge_distances(tile, rows, columns)
        if edge_distances.max() <= 0:
            node_rows, node_columns, weights = _compute_stencil(rows, columns)
            nodes_m = self._block_cache.read_nodes(tile, node_rows, node_columns)
            samples.store_elevations(indices, (nodes_m * weights).sum(axis=0), tile.source)
            return

        is_near = edge_distances < 1
        node_rows, node_columns, weights = _compute_stencil(rows[is_near], columns[is_near])
        nodes_m, has_node = self._read_nodes_across_seams(tile, node_rows, node_columns, depth)
        # Without a neighbor, the outer nodes extend to the edge of their own pixels and no further.
        is_covered = has_node.all(axis=0) | (edge_distances[is_near] <= 0.5)
        weighted_sums_m = (nodes_m * weights).sum(axis=0, where=has_node)[is_covered]
        weight_sums = weights.sum(axis=0, where=has_node)[is_covered]
        samples.store_elevations(
            indices[is_near][is_covered], weighted_sums_m / weight_sums, tile.source
        )

    def _read_nodes_across_seams(
        self, tile: Tile, rows: IndexArray, columns: IndexArray, depth: int
    ) -> tuple[FloatArray, Mask]:
        """Return the nodes' elevations, and the mask of the nodes that some tile covers."""
        is_covered = _compute_edge_distances(tile, rows, columns) <= 0
        is_outside = ~is_covered
        nodes_m = np.full(rows.shape, np.nan)
        nodes_m[is_covered] = self._block_cache.read_nodes(
            tile, rows[is_covered], columns[is_covered]
        )
        if is_outside.any() and depth < MAX_SEAM_DEPTH:
            lats, lngs = tile.compute_node_coordinates(rows[is_outside], columns[is_outside])
            neighbors = self.sample_points(lats, lngs, depth + 1)
            nodes_m[is_outside] = neighbors.elevations_m
            is_covered[is_outside] = neighbors.is_covered
        return nodes_m, is_covered


def _compute_edge_distances(
    tile: Tile, rows: FloatArray | IndexArray, columns: FloatArray | IndexArray
) -> FloatArray:
    """Return the distance beyond the tile's outer nodes, in node spacings; negative inside."""
    center_row, center_column = (tile.row_count - 1) / 2, (tile.column_count - 1) / 2
    distances: FloatArray = np.maximum(
        np.abs(rows - center_row) - center_row, np.abs(columns - center_column) - center_column
    )
    return distances


def _compute_stencil(
    rows: FloatArray, columns: FloatArray
) -> tuple[IndexArray, IndexArray, FloatArray]:
    """Return the rows, columns and weights of the four nodes around each point, shaped (4, n).

    With ceil in place of floor + 1, a node of zero weight is never read: it might be a void, or
    belong to a tile that would have to be downloaded.
    """
    top, bottom, left, right = np.floor(rows), np.ceil(rows), np.floor(columns), np.ceil(columns)
    row_weights = np.array([1 - (rows - top), rows - top])
    column_weights = np.array([1 - (columns - left), columns - left])
    return (
        np.array([top, top, bottom, bottom], dtype=np.intp),
        np.array([left, right, left, right], dtype=np.intp),
        (row_weights[:, np.newaxis] * column_weights).reshape(4, rows.size),
    )
