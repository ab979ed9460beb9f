import os

import pytest

from clearhop.terrain import block_cache
from clearhop.terrain.config import BYTES_PER_MB
from clearhop.terrain.raster import read_windows
from tests.terrain.harness import get_elevations
from tests.terrain.rasters import create_plateau


@pytest.fixture
def terrain(create_terrain, source):
    """A cache with room for two of the four 410 kB tiles from 20° E to 24° E."""
    for west in range(20, 24):
        source.add_tile(10, west, create_plateau(250), shape=(320, 320))
    return create_terrain(**source.settings, TERRAIN_CACHE_SIZE_MB="1")


def test_cache_stays_within_its_size(terrain):
    for lng in (20.5, 21.5, 22.5, 23.5):
        terrain.read_elevation_m(10.5, lng)

    assert sum(path.stat().st_size for path in terrain.list_stored_tiles()) <= BYTES_PER_MB


def test_least_recently_used_tile_is_evicted(terrain):
    for lng in (20.5, 21.5, 20.5, 22.5):
        terrain.read_elevation_m(10.5, lng)

    statuses = [terrain.request_elevation(10.5, lng).status_code for lng in (20.5, 21.5, 22.5)]

    assert statuses == [200, 202, 200]


def test_path_that_needs_more_than_the_cache_completes(terrain, source):
    response = terrain.poll_profile((10.5, 20.5), (10.5, 22.5))

    assert get_elevations(response) == [250] * 64
    assert len(source.list_requested_tiles()) == 3


def test_tile_evicted_during_a_request_is_pending_rather_than_a_gap(terrain, monkeypatch):
    def evict_and_read_windows(tile, windows):
        tile.path.unlink()
        return read_windows(tile, windows)

    terrain.request_elevation(10.5, 20.5)
    terrain.run_jobs()
    monkeypatch.setattr(block_cache, "read_windows", evict_and_read_windows)

    response = terrain.request_profile((10.4, 20.4), (10.5, 20.5))

    assert (response.status_code, len(terrain.queued_jobs)) == (202, 1)


def test_tile_damaged_on_disk_is_downloaded_again(terrain):
    terrain.request_elevation(10.5, 20.5)
    terrain.run_jobs()

    os.truncate(terrain.list_stored_tiles()[0], 5000)

    assert terrain.read_elevation_m(10.5, 20.5) == 250


def test_damaged_catalog_is_downloaded_again(terrain):
    terrain.config.cache_directory.mkdir()
    (terrain.config.cache_directory / "catalog.json").write_text('{"version": 1, "tile')

    assert terrain.read_elevation_m(10.5, 20.5) == 250


def test_cached_tile_is_served_after_a_restart_without_downloads(terrain, create_terrain):
    terrain.read_elevation_m(10.5, 20.5)

    assert create_terrain().request_elevation(10.5, 20.5).json["elevationM"] == 250
