"""The routes on the bundled sample tile."""

import numpy as np
import pytest

from clearhop.terrain.schemas import ProfileSchema
from tests.terrain.harness import get_elevations

SITE_A = {"lat": 36.26667, "lng": -84.16667}
SITE_B = {"lat": 36.37167, "lng": -84.1275}
SAMPLE_LINK = {"aLat": 36.26667, "aLng": -84.16667, "bLat": 36.37167, "bLng": -84.1275}


@pytest.fixture(autouse=True)
def offline_terrain(create_terrain):
    """Isolates the tests from tiles that a development server has downloaded."""
    return create_terrain()


def test_cross_mountain_has_its_published_height_of_1077_m(client):
    response = client.get("/elevation?lat=36.19833&lng=-84.23056")

    assert response.json == {
        "elevationM": pytest.approx(1077, abs=3),
        "source": {"name": "SRTM", "resolutionM": 90},
    }


def test_sample_link_has_ground_of_460_and_412_m(client):
    elevations_m = get_elevations(client.get("/profile", query_string=SAMPLE_LINK))

    assert (round(elevations_m[0]), round(elevations_m[-1])) == (460, 412)


def test_profile_has_64_evenly_spaced_points_by_default(client):
    points = client.get("/profile", query_string=SAMPLE_LINK).json["points"]

    distances_km = [point["distKm"] for point in points]
    assert distances_km == pytest.approx(np.linspace(0, 12.19, 64), abs=0.005)


@pytest.mark.parametrize("point_count", [2, 407, 10_000])
def test_profile_ends_equal_the_elevations_of_the_sites(client, point_count):
    expected = [
        client.get("/elevation", query_string=site).json["elevationM"] for site in (SITE_A, SITE_B)
    ]

    response = client.get("/profile", query_string={**SAMPLE_LINK, "n": point_count})

    assert get_elevations(response)[:: point_count - 1] == expected


def test_profile_with_gaps_conforms_to_its_schema(client):
    body = client.get("/profile", query_string={**SAMPLE_LINK, "bLat": 37}).json

    assert body["points"][-1]["elevationM"] is None
    assert ProfileSchema().dump(ProfileSchema().load(body)) == body


def test_uncovered_point_is_not_found(offline_terrain):
    response = offline_terrain.request_elevation(0, 0)

    assert (response.status_code, response.json["code"]) == (404, "no_terrain_data")


def test_uncovered_profile_has_only_nulls_and_no_source(offline_terrain):
    response = offline_terrain.request_profile((0, 0), (0, 1), 3)

    assert (get_elevations(response), response.json["sources"]) == ([None] * 3, [])


@pytest.mark.parametrize(
    ("path", "parameter", "value"),
    [
        ("/elevation", "lat", "NaN"),
        ("/elevation", "lat", "90.001"),
        ("/elevation", "lat", ""),
        ("/elevation", "lng", "-180.001"),
        ("/elevation", "lng", None),
        ("/profile", "aLat", "north"),
        ("/profile", "aLng", "181"),
        ("/profile", "bLat", "-91"),
        ("/profile", "bLng", "Infinity"),
        ("/profile", "n", "1"),
        ("/profile", "n", "10001"),
        ("/profile", "n", "2.5"),
    ],
)
def test_invalid_parameter_is_refused_by_name(client, path, parameter, value):
    valid_query = SITE_A if path == "/elevation" else SAMPLE_LINK

    response = client.get(path, query_string={**valid_query, parameter: value})

    assert (response.status_code, list(response.json["errors"])) == (422, [parameter])


def test_path_over_300_km_is_refused_with_its_length(offline_terrain):
    # One degree is 111.195 km.
    response = offline_terrain.request_profile((0, 0), (0, 2.7))

    assert response.status_code == 422
    assert "bLat, bLng is 300.227 km long" in response.json["message"]


def test_path_just_under_300_km_is_accepted(offline_terrain):
    assert offline_terrain.request_profile((0, 0), (0, 2.697)).status_code == 200
