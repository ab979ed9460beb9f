import numpy as np
import pytest

from tests.terrain.rasters import create_plane, create_plateau, create_transform, write_geotiff

PLATEAU = create_plateau(250)
BOX = "--south -17.8 --west -65.8 --north -17.2 --east -64.2"


@pytest.fixture
def run_download(app):
    return lambda options: app.test_cli_runner().invoke(args=f"terrain download {options}")


def test_downloaded_box_serves_land_and_sea_offline(terrain, source, run_download, create_terrain):
    source.add_tile(-18, -66, PLATEAU)

    result = run_download(BOX)

    offline = create_terrain(**source.settings | {"TERRAIN_DOWNLOAD_ENABLED": "false"})
    assert "Tiles stored: 1. Open sea: 1." in result.output
    assert [offline.read_elevation_m(-17.5, lng) for lng in (-65.5, -64.5)] == [250, 0]


def test_box_on_whole_degrees_downloads_only_the_tiles_inside(terrain, source, run_download):
    expected_path = source.add_tile(10, 20, PLATEAU)
    for south, west in [(9, 20), (11, 20), (10, 19), (10, 21)]:
        source.add_tile(south, west, PLATEAU)

    run_download("--south 10 --west 20 --north 11 --east 21")

    assert source.list_requested_tiles() == [expected_path]


def test_box_may_cross_the_antimeridian(terrain, source, run_download):
    expected_paths = {source.add_tile(-17, west, PLATEAU) for west in (179, -180)}
    source.add_tile(-17, 0, PLATEAU)

    run_download("--south -16.9 --west 179.5 --north -16.1 --east -179.5")

    assert set(source.list_requested_tiles()) == expected_paths


def test_failed_run_resumes_without_repeating_stored_tiles(terrain, source, run_download):
    first_path, second_path = (source.add_tile(-18, west, PLATEAU) for west in (-66, -65))
    source.statuses[second_path] = 500

    failed_result = run_download(BOX)
    source.statuses.clear()
    resumed_result = run_download(BOX)

    assert (failed_result.exit_code, resumed_result.exit_code) == (1, 0)
    assert "returned status 500" in failed_result.output
    assert source.list_requested_tiles() == [first_path, second_path, second_path]


def test_pinned_tile_is_never_evicted(create_terrain, source, run_download):
    for south in (-18, 10, 12, 14):
        source.add_tile(south, -66, PLATEAU, shape=(320, 320))
    terrain = create_terrain(**source.settings, TERRAIN_CACHE_SIZE_MB="1")
    terrain.read_elevation_m(-17.5, -65.5)
    run_download(BOX)

    for lat in (10.5, 12.5, 14.5):
        terrain.read_elevation_m(lat, -65.5)

    assert terrain.request_elevation(-17.5, -65.5).status_code == 200


def test_pinned_tile_wins_over_a_coarser_local_tile(
    create_terrain, tile_directory, source, run_download
):
    write_geotiff(tile_directory / "a.tif", np.full((2, 2), 9), create_transform(-17, -66, 1))
    source.add_tile(-18, -66, PLATEAU)
    terrain = create_terrain(**source.settings)

    run_download(BOX)

    assert terrain.read_elevation_m(-17.5, -65.5) == 250


def test_pinned_tile_joins_a_neighbor_downloaded_on_demand(terrain, source, run_download):
    plane = create_plane(-18, -66)
    expected_paths = [source.add_tile(south, -66, plane) for south in (-18, -19)]
    run_download(BOX)

    assert terrain.read_elevation_m(-17.99, -65.5) == pytest.approx(plane(-17.99, -65.5))
    assert source.list_requested_tiles() == expected_paths


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ("--south 11 --west 20 --north 10 --east 21", "--south (11.0) must be below"),
        ("--south nan --west 20 --north 10 --east 21", "--south (nan)"),
        ("--south 10 --west 20 --north 91 --east 21", "--north"),
        ("--south 10 --west 21 --north 11 --east 20", "Download up to 359 tiles"),
    ],
)
def test_invalid_or_unconfirmed_box_downloads_nothing(
    terrain, source, run_download, options, expected_text
):
    result = run_download(options)

    assert result.exit_code != 0
    assert expected_text in result.output
    assert source.requested_paths == []
