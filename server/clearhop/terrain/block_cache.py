"""A memory-bounded LRU cache of decoded raster blocks, shared by all request threads."""

from threading import Lock

import numpy as np
from cachetools import LRUCache
from rasterio.windows import Window

from clearhop.geodesy import FloatArray
from clearhop.terrain.raster import Block, read_windows
from clearhop.terrain.tile import IndexArray, Tile

BLOCK_SIZE = 512  # Nodes along each side: 1 MiB of float32.


class BlockCache:
    def __init__(self, max_size_bytes: int) -> None:
        self._blocks: LRUCache[tuple[Tile, int], Block] = LRUCache(
            max_size_bytes, getsizeof=lambda block: block.nbytes
        )
        self._lock = Lock()

    def read_nodes(self, tile: Tile, rows: IndexArray, columns: IndexArray) -> FloatArray:
        """Return the elevations of nodes inside `tile`, NaN for voids. Raises UnusableTileError."""
        block_ids = rows // BLOCK_SIZE * _count_block_columns(tile) + columns // BLOCK_SIZE
        elevations_m = np.empty(rows.shape)
        unique_block_ids = np.flatnonzero(np.bincount(block_ids.ravel())).tolist()
        for block_id, block in self._load_blocks(tile, unique_block_ids).items():
            first_row, first_column = _compute_block_origin(tile, block_id)
            mask = block_ids == block_id
            elevations_m[mask] = block[rows[mask] - first_row, columns[mask] - first_column]
        return elevations_m

    def _load_blocks(self, tile: Tile, block_ids: list[int]) -> dict[int, Block]:
        with self._lock:
            blocks = {
                block_id: self._blocks[tile, block_id]
                for block_id in block_ids
                if (tile, block_id) in self._blocks
            }
        missing_ids = [block_id for block_id in block_ids if block_id not in blocks]
        if not missing_ids:
            return blocks
        # Decoding runs outside the lock, so that a cold request does not delay warm ones.
        windows = [_compute_block_window(tile, block_id) for block_id in missing_ids]
        decoded_blocks = read_windows(tile, windows)
        with self._lock:
            for block_id, block in zip(missing_ids, decoded_blocks, strict=True):
                blocks[block_id] = self._blocks[tile, block_id] = block
        return blocks


def _count_block_columns(tile: Tile) -> int:
    return (tile.column_count + BLOCK_SIZE - 1) // BLOCK_SIZE


def _compute_block_origin(tile: Tile, block_id: int) -> tuple[int, int]:
    block_row, block_column = divmod(block_id, _count_block_columns(tile))
    return block_row * BLOCK_SIZE, block_column * BLOCK_SIZE


def _compute_block_window(tile: Tile, block_id: int) -> Window:
    first_row, first_column = _compute_block_origin(tile, block_id)
    return Window(first_column, first_row, BLOCK_SIZE, BLOCK_SIZE)
