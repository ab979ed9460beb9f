import tracemalloc
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from clearhop.terrain.block_cache import BlockCache
from clearhop.terrain.config import BYTES_PER_MB
from clearhop.terrain.raster import open_tile
from tests.terrain.rasters import create_transform, write_geotiff

# 5.5 MB in nine blocks, of which five are partial.
VALUES = np.random.default_rng(1).integers(0, 9000, (1100, 1300))
ROWS, COLUMNS = np.meshgrid([0, 511, 512, 1023, 1024, 1099], [0, 511, 512, 1023, 1024, 1299])


@pytest.fixture
def tile(tmp_path):
    return open_tile(write_geotiff(tmp_path / "a.tif", VALUES, create_transform(10, 20, 0.001)))


def test_concurrent_reads_under_eviction_return_the_raster_values(tile):
    cache = BlockCache(2 * BYTES_PER_MB)

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(lambda _: cache.read_nodes(tile, ROWS, COLUMNS), range(8)))

    np.testing.assert_array_equal(results, [VALUES[ROWS, COLUMNS]] * 8)


def test_cached_blocks_are_served_without_the_file(tile):
    cache = BlockCache(8 * BYTES_PER_MB)
    cache.read_nodes(tile, ROWS, COLUMNS)

    tile.path.unlink()

    np.testing.assert_array_equal(cache.read_nodes(tile, ROWS, COLUMNS), VALUES[ROWS, COLUMNS])


def test_retained_memory_stays_within_the_bound(tile):
    cache = BlockCache(2 * BYTES_PER_MB)

    tracemalloc.start()
    cache.read_nodes(tile, ROWS, COLUMNS)
    retained_bytes, _ = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert retained_bytes < 2.2 * BYTES_PER_MB
