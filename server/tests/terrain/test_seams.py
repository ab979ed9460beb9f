"""Tiles that sample one sloping plane must reproduce it across their seams."""

from itertools import product

import numpy as np
import pytest

from clearhop.geodesy import sample_great_circle
from tests.terrain.harness import get_elevations
from tests.terrain.rasters import (
    create_plane,
    create_plateau,
    create_transform,
    write_copernicus_tile,
    write_geotiff,
    write_hgt,
)

POINT_COUNT = 201
# The shapes of the south-west, south-east, north-west and north-east tiles around a corner.
EQUAL_SHAPES = [(36, 36)] * 4
CORNERS = [
    pytest.param(34, -118, EQUAL_SHAPES, id="north-west"),
    pytest.param(-29, 24, EQUAL_SHAPES, id="south-east"),
    pytest.param(0, 0, EQUAL_SHAPES, id="equator and prime meridian"),
    pytest.param(-17, 180, EQUAL_SHAPES, id="antimeridian"),
    pytest.param(50, 8, [(36, 36), (36, 36), (36, 24), (36, 24)], id="wider columns to the north"),
    pytest.param(
        -50, -72, [(36, 24), (36, 24), (36, 36), (36, 36)], id="wider columns to the south"
    ),
    pytest.param(41, 44, [(36, 36), (36, 36), (12, 12), (36, 36)], id="one coarse tile"),
    pytest.param(41, 44, [(12, 12), (12, 12), (36, 36), (12, 12)], id="one fine tile"),
    pytest.param(60, 44, [(12, 8), (36, 24), (36, 18), (12, 6)], id="four spacings"),
]


def list_corner_geocells(lat, lng):
    return [
        (south, (west + 180) % 360 - 180) for south, west in product((lat - 1, lat), (lng - 1, lng))
    ]


def assert_plane_around_corner(terrain, lat, lng):
    """Compare west-to-east profiles, from south of the corner to north of it, with the plane."""
    west, east = (lng + 179.8) % 360 - 180, (lng + 180.2) % 360 - 180
    for path_lat in lat + np.linspace(-0.1, 0.1, 21):
        lats, lngs = sample_great_circle(path_lat, west, path_lat, east, POINT_COUNT)
        response = terrain.poll_profile((path_lat, west), (path_lat, east), POINT_COUNT)
        expected_m = create_plane(lat, lng)(lats, lngs).tolist()
        assert get_elevations(response) == pytest.approx(expected_m, abs=0.01)


@pytest.mark.parametrize(("lat", "lng", "shapes"), CORNERS)
def test_four_local_tiles_join_without_error(create_terrain, tile_directory, lat, lng, shapes):
    for (south, west), shape in zip(list_corner_geocells(lat, lng), shapes, strict=True):
        path = tile_directory / f"{south}_{west}.tif"
        write_copernicus_tile(path, south, west, create_plane(lat, lng), shape)

    assert_plane_around_corner(create_terrain(), lat, lng)


@pytest.mark.parametrize(("lat", "lng", "shapes"), CORNERS)
def test_four_downloaded_tiles_join_without_error(terrain, source, lat, lng, shapes):
    for (south, west), shape in zip(list_corner_geocells(lat, lng), shapes, strict=True):
        bucket = "glo30" if shape[0] == 36 else "glo90"
        source.add_tile(south, west, create_plane(lat, lng), bucket=bucket, shape=shape)

    assert_plane_around_corner(terrain, lat, lng)


def test_srtm_tiles_join_each_other_and_downloaded_tiles(create_terrain, tile_directory, source):
    plane = create_plane(42, 2)
    write_hgt(tile_directory / "N41E001.hgt", 41, 1, plane)
    write_hgt(tile_directory / "N42E001.hgt", 42, 1, plane)
    source.add_tile(42, 2, plane)
    a, b = (41.99, 1.98), (42.06, 2.01)

    response = create_terrain(**source.settings).poll_profile(a, b, 1000)

    # SRTM stores whole meters.
    expected_m = plane(*sample_great_circle(*a, *b, 1000)).tolist()
    assert get_elevations(response) == pytest.approx(expected_m, abs=0.5)


@pytest.mark.parametrize(("lat", "lng"), [(10.05, 20.5), (10.5, 20.95)])
def test_absent_edge_of_a_coastal_tile_is_at_sea_level(terrain, source, lat, lng):
    source.add_tile(10, 20, create_plateau(80), shape=(10, 10))

    assert terrain.read_elevation_m(lat, lng) == 40


def test_profile_across_an_island_has_no_gap_at_either_coast(terrain, source):
    source.add_tile(10, 20, create_plateau(80))

    response = terrain.poll_profile((9.9, 19.9), (11.1, 21.1), 2001)

    assert None not in get_elevations(response)
    assert get_elevations(response)[::1000] == [0, 80, 0]


def test_void_across_a_seam_is_a_void(create_terrain, tile_directory):
    write_copernicus_tile(tile_directory / "a.tif", 10, 20, create_plateau(80), (10, 10))
    write_copernicus_tile(tile_directory / "b.tif", 10, 21, create_plateau(np.nan), (10, 10))

    assert create_terrain().request_elevation(10.5, 20.92).status_code == 404


@pytest.mark.parametrize("lng", [180, -180])
def test_global_raster_joins_itself_at_the_antimeridian(create_terrain, tile_directory, lng):
    write_geotiff(tile_directory / "a.tif", [[100, 0, 0, 300]], create_transform(0, -135, 1, 90))

    assert create_terrain().read_elevation_m(0, lng) == 200


def test_raster_with_longitudes_above_180_covers_the_west(create_terrain, tile_directory):
    write_geotiff(tile_directory / "a.tif", [[100, 200, 300]], create_transform(0, 179, 1))

    assert create_terrain().read_elevation_m(0, -179.5) == 250
