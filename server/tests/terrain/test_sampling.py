"""Interpolation, voids and precedence, on rasters small enough to check by hand."""

import numpy as np
import pytest

from tests.terrain.harness import get_elevations
from tests.terrain.rasters import (
    SRTM_VOID,
    create_plateau,
    create_transform,
    write_copernicus_tile,
    write_geotiff,
)

# Nodes at latitudes 10.0, 9.9, ... and longitudes 20.0, 20.1, ...
GRID = create_transform(10, 20, 0.1)
COARSE_GRID = create_transform(11, 19, 1)


@pytest.mark.parametrize(
    ("lat", "lng", "expected_m"),
    [
        (10, 20, 100),
        (10, 20.1, 200),
        (9.9, 20, 300),
        (9.9, 20.1, 800),
        (10, 20.025, 125),
        (9.95, 20.05, 350),
        (9.975, 20.075, 300),
    ],
)
def test_elevation_is_bilinear_between_nodes(create_terrain, tile_directory, lat, lng, expected_m):
    write_geotiff(tile_directory / "a.tif", [[100, 200], [300, 800]], GRID)

    assert create_terrain().read_elevation_m(lat, lng) == expected_m


def test_tile_without_neighbor_covers_exactly_its_pixels(create_terrain, tile_directory):
    write_geotiff(tile_directory / "a.tif", [[100, 200], [300, 800]], GRID)
    terrain = create_terrain()

    assert terrain.read_elevation_m(10.049, 20.05) == 150
    assert terrain.request_elevation(10.051, 20.05).status_code == 404


@pytest.mark.parametrize("elevation_m", [-430, 0, 8849])
def test_elevations_from_the_dead_sea_to_everest_are_kept(
    create_terrain, tile_directory, elevation_m
):
    write_geotiff(tile_directory / "a.tif", np.full((2, 2), elevation_m), GRID, dtype="int16")

    assert create_terrain().read_elevation_m(9.95, 20.05) == elevation_m


@pytest.mark.parametrize(
    ("void", "nodata"),
    [(SRTM_VOID, SRTM_VOID), (0, 0), (np.nan, None), (-9999, None), (3e38, None)],
)
def test_point_beside_a_void_is_not_found(create_terrain, tile_directory, void, nodata):
    write_geotiff(tile_directory / "a.tif", [[100, 200], [300, void]], GRID, nodata=nodata)

    assert create_terrain().request_elevation(9.99, 20.01).json["code"] == "no_terrain_data"


def test_void_is_null_in_a_profile_up_to_the_next_valid_nodes(create_terrain, tile_directory):
    write_geotiff(tile_directory / "a.tif", [[100], [np.nan], [300]], GRID)

    response = create_terrain().request_profile((10, 20), (9.8, 20), 5)

    assert get_elevations(response) == [100, None, None, None, 300]


@pytest.mark.parametrize("fine_name", ["a.tif", "z.tif"])
def test_finest_tile_wins_whatever_its_name(create_terrain, tile_directory, fine_name):
    write_geotiff(tile_directory / "m.tif", np.full((3, 3), 50), COARSE_GRID)
    write_geotiff(tile_directory / fine_name, np.full((2, 2), 70), GRID)

    assert create_terrain().read_elevation_m(9.95, 20.05) == 70


def test_coarser_tile_fills_a_void_and_is_named_as_a_source(create_terrain, tile_directory):
    write_geotiff(tile_directory / "coarse.tif", np.full((3, 3), 50), COARSE_GRID)
    write_geotiff(tile_directory / "fine.tif", [[100], [np.nan], [300]], GRID)

    response = create_terrain().request_profile((10, 20), (9.8, 20), 3)

    assert get_elevations(response) == [100, 50, 300]
    assert [source["resolutionM"] for source in response.json["sources"]] == [10_800, 108_000]


def test_hidden_coarser_tile_is_not_named_as_a_source(create_terrain, tile_directory):
    write_geotiff(tile_directory / "coarse.tif", np.full((3, 3), 50), COARSE_GRID)
    write_geotiff(tile_directory / "fine.tif", [[100], [200], [300]], GRID)

    response = create_terrain().request_profile((10, 20), (9.8, 20))

    assert response.json["sources"] == [{"name": "Local terrain", "resolutionM": 10_800}]


def test_operator_tile_wins_over_the_sample_at_equal_resolution(create_terrain, tile_directory):
    transform = create_transform(36.3, -84.2, 3 / 3600)
    write_geotiff(tile_directory / "a.tif", np.full((2, 2), 7), transform)

    assert create_terrain().read_elevation_m(36.3, -84.2) == 7


def test_profile_follows_the_great_circle_rather_than_the_parallel(create_terrain, tile_directory):
    write_geotiff(tile_directory / "a.tif", [[1000] * 5, [0] * 5], create_transform(61, 10, 1))

    response = create_terrain().request_profile((60, 10), (60, 14), 3)

    # The vertex is at atan(tan 60° / cos 2°) = 60.01512°.
    assert get_elevations(response) == [0, 15.12, 0]


@pytest.mark.parametrize(("south", "pole_lat"), [(89, 90), (-90, -90)])
def test_pole_has_an_elevation(create_terrain, tile_directory, south, pole_lat):
    write_copernicus_tile(tile_directory / "a.tif", south, 0, create_plateau(2835))

    assert create_terrain().read_elevation_m(pole_lat, 0.5) == 2835


def test_profile_across_the_south_pole_has_no_gap(create_terrain, tile_directory):
    write_copernicus_tile(tile_directory / "a.tif", -90, 0, create_plateau(2800))
    write_copernicus_tile(tile_directory / "b.tif", -90, -180, create_plateau(2900))

    response = create_terrain().request_profile((-89.5, 0.5), (-89.5, -179.5), 1000)

    assert get_elevations(response) == [2800] * 500 + [2900] * 500
