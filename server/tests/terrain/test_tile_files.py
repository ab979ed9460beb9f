"""The files that operators put in TERRAIN_DIRECTORY."""

import os
from zipfile import ZipFile

import numpy as np
import pytest
import rasterio

from clearhop.config import ConfigurationError, load_config
from tests.terrain.rasters import create_plane, create_transform, write_geotiff, write_hgt

GRID = create_transform(10, 20, 0.1)
FINE_GRID = create_transform(10, 20, 0.001)
# In UTM zone 31 N, latitude 0° and longitude 3° is at easting 500,000 m and northing 0 m.
UTM_31N = "EPSG:32631"


@pytest.mark.parametrize(
    "file_name", ["S29W072.hgt", "s29w072.HGT", "S29W072.hgt.zip", "S29W072.SRTMGL3.hgt.zip"]
)
def test_srtm_tile_is_located_by_its_name(create_terrain, tile_directory, file_name):
    write_hgt(tile_directory / file_name, -29, -72, create_plane(-29, -72))

    assert create_terrain().request_elevation(-28.9, -71.2).json == {
        "elevationM": 3000 + 90 + 400,
        "source": {"name": "SRTM", "resolutionM": 90},
    }


def test_geotiff_in_a_subdirectory_is_read(create_terrain, tile_directory):
    write_geotiff(tile_directory / "region" / "A.TIFF", [[120]], GRID)

    assert create_terrain().read_elevation_m(10, 20) == 120


def test_tile_added_while_running_is_read(create_terrain, tile_directory):
    os.utime(tile_directory, (0, 0))
    terrain = create_terrain()

    write_geotiff(tile_directory / "a.tif", [[120]], GRID)

    assert terrain.read_elevation_m(10, 20) == 120


def test_projected_tiles_are_interpolated_across_their_seam(create_terrain, tile_directory):
    for name, easting_m, value in [("west.tif", 499_997, 100), ("east.tif", 500_001, 200)]:
        transform = create_transform(1, easting_m, 2)
        write_geotiff(tile_directory / name, np.full((2, 2), value), transform, crs=UTM_31N)

    assert create_terrain().request_elevation(0, 3).json == {
        "elevationM": 150,
        "source": {"name": "Local terrain", "resolutionM": 2},
    }


@pytest.mark.parametrize(
    ("attribute", "value", "expected_m"),
    [("units", "ft", 304.8), ("scales", 0.1, 100), ("offsets", -200, 800)],
)
def test_band_metadata_converts_values_to_meters(
    create_terrain, tile_directory, attribute, value, expected_m
):
    with rasterio.open(write_geotiff(tile_directory / "a.tif", [[1000]], GRID), "r+") as dataset:
        setattr(dataset, attribute, [value])

    assert create_terrain().read_elevation_m(10, 20) == expected_m


def test_vertical_coordinate_system_in_feet_converts_to_meters(create_terrain, tile_directory):
    # EPSG:6360 is NAVD88 height in US survey feet.
    transform = create_transform(0, 500_000, 2)
    write_geotiff(tile_directory / "a.tif", [[1000]], transform, crs=f"{UTM_31N}+6360")

    assert create_terrain().read_elevation_m(0, 3) == 304.8


def test_source_name_tag_names_the_source(create_terrain, tile_directory):
    with rasterio.open(write_geotiff(tile_directory / "a.tif", [[120]], GRID), "r+") as dataset:
        dataset.update_tags(SOURCE_NAME="County lidar")

    assert create_terrain().request_elevation(10, 20).json["source"]["name"] == "County lidar"


def write_truncated_geotiff(path):
    write_geotiff(path, np.full((100, 100), 999), FINE_GRID, driver="COG", compress="none")
    os.truncate(path, path.stat().st_size // 20)


UNUSABLE_FILE_WRITERS = {
    "empty.tif": lambda path: path.touch(),
    "error-page.tif": lambda path: path.write_text("<html>Not found</html>"),
    "truncated.tif": write_truncated_geotiff,
    "no-crs.tif": lambda path: write_geotiff(path, [[999]], FINE_GRID, crs=None),
    "color.tif": lambda path: write_geotiff(path, np.ones((3, 1, 1)), FINE_GRID),
    "hillshade.tif": lambda path: write_geotiff(path, [[180]], FINE_GRID, dtype="uint8"),
    "feet-or-meters.tif": lambda path: write_geotiff(path, [[999]], FINE_GRID, crs="EPSG:2274"),
    "broken-link.tif": lambda path: path.symlink_to("absent.tif"),
    "N09E020.hgt": lambda path: path.write_bytes(bytes(1000)),
    "N09E019.hgt.zip": lambda path: path.write_bytes(b"PK"),
    "N10E020.hgt.zip": lambda path: ZipFile(path, "w").close(),
    "other-format.dt2": lambda path: path.write_bytes(b"UHL"),
}


@pytest.mark.parametrize("file_name", UNUSABLE_FILE_WRITERS)
def test_unusable_file_is_logged_by_name_and_skipped(
    create_terrain, tile_directory, caplog, file_name
):
    write_geotiff(tile_directory / "valid.tif", [[120]], GRID)
    UNUSABLE_FILE_WRITERS[file_name](tile_directory / file_name)

    assert create_terrain().read_elevation_m(10, 20) == 120
    assert file_name in caplog.text


def test_file_overwritten_with_another_area_is_not_read_for_the_old_one(
    create_terrain, tile_directory
):
    path = write_geotiff(tile_directory / "region" / "a.tif", [[120]], GRID)
    terrain = create_terrain()

    write_geotiff(path, [[999]], create_transform(50, 60, 0.1))

    assert terrain.request_elevation(10, 20).status_code == 404


def test_missing_terrain_directory_prevents_startup(environment, tmp_path):
    with pytest.raises(ConfigurationError, match=r"TERRAIN_DIRECTORY.*absent"):
        load_config({**environment, "TERRAIN_DIRECTORY": str(tmp_path / "absent")})
