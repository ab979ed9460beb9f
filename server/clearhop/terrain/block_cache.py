"""A memory-bounded LRU cache of decoded raster blocks, shared by all request threads."""

from collections.abc import Iterator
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
        for block_id, block in self._load_blocks(tile, _list_unique_ids(block_ids)):
            first_row, first_column = _compute_block_origin(tile, block_id)
            mask = block_ids == block_id
            elevations_m[mask] = block[rows[mask] - first_row, columns[mask] - first_column]
        return elevations_m

    def _load_blocks(self, tile: Tile, block_ids: list[int]) -> Iterator[tuple[int, Block]]:
        """Yield blocks one by one, so that a path over a fine raster never holds all at once."""
        missing_ids = []
        for block_id in block_ids:
            with self._lock:
                cached_block = self._blocks.get((tile, block_id))
            if cached_block is None:
                missing_ids.append(block_id)
            else:
                yield block_id, cached_block
        if not missing_ids:
            return
        # Decoding runs outside the lock, so that a cold request does not delay warm ones.
        windows = [_compute_block_window(tile, block_id) for block_id in missing_ids]
        for block_id, block in zip(missing_ids, read_windows(tile, windows), strict=True):
            with self._lock:
                self._blocks[tile, block_id] = block
            yield block_id, block


def _list_unique_ids(block_ids: IndexArray) -> list[int]:
    # Nodes along a path come in long runs of one block. Dropping the repeats first saves a sort.
    flat_ids = block_ids.ravel()
    return sorted({*flat_ids[:1].tolist(), *flat_ids[1:][flat_ids[1:] != flat_ids[:-1]].tolist()})


def _count_block_columns(tile: Tile) -> int:
    return (tile.column_count + BLOCK_SIZE - 1) // BLOCK_SIZE


def _compute_block_origin(tile: Tile, block_id: int) -> tuple[int, int]:
    block_row, block_column = divmod(block_id, _count_block_columns(tile))
    return block_row * BLOCK_SIZE, block_column * BLOCK_SIZE


def _compute_block_window(tile: Tile, block_id: int) -> Window:
    first_row, first_column = _compute_block_origin(tile, block_id)
    return Window(first_column, first_row, BLOCK_SIZE, BLOCK_SIZE)
