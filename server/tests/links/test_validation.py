"""Expected limits are read from the app's source, so that the two cannot drift apart."""

import json
import math
import re
from functools import reduce
from operator import getitem
from pathlib import Path

import pytest

from tests.support.link_requests import pull_changes, put_link
from tests.support.links import create_complete_link, create_link, create_measurement, create_site

APP_LIMITS = (Path(__file__).parents[3] / "lib/link/limits.ts").read_text()

QUANTITY_BY_PATH = {
    "siteA.lat": "lat",
    "siteB.lng": "lng",
    "siteA.groundElevM": "groundElevM",
    "siteA.antennaHeightM": "antennaHeightM",
    "siteA.antennaDiameterM": "antennaDiameterM",
    "siteA.efficiencyPct": "efficiencyPct",
    "siteA.datasheetGain.gainDbi": "gainDbi",
    "siteA.measurements.0.rxDbm": "measuredRxDbm",
    "freqGHz": "freqGHz",
    "txPowerDbm": "txPowerDbm",
    "extraLossDb": "extraLossDb",
    "clearanceMarginM": "clearanceMarginM",
    "clutterHeightM": "clutterHeightM",
    "obstacles.0.heightM": "obstacleHeightM",
    "rxThresholdDbm": "rxThresholdDbm",
    "targetAvailabilityPct": "targetAvailabilityPct",
    "radio.modes.0.capacityMbps": "capacityMbps",
    "radio.modes.0.maxTxPowerDbm": "txPowerDbm",
    "climate.rainRateMmH": "rainRateMmH",
    "climate.refractivityGradient": "refractivityGradient",
    "manualClimate.terrainRoughnessM": "terrainRoughnessM",
}


def read_app_range(quantity):
    match = re.search(rf"\b{quantity}: {{ min: (\S+), max: (\S+) }}", APP_LIMITS)
    return float(match[1]), float(match[2])


def read_app_constant(name):
    return int(re.search(rf"\b{name} = (\w+);", APP_LIMITS)[1])


def parse_path(path):
    return [int(key) if key.isdigit() else key for key in path.split(".")]


@pytest.fixture
def get_invalid_paths(user_client):
    """Returns a function that puts a link with `value` at `path` and lists the refused paths."""

    def get_invalid_paths(path, value):
        link = create_complete_link()
        url = f"/links/{link['id']}"
        *parent_keys, key = parse_path(path)
        reduce(getitem, parent_keys, link)[key] = value
        response = user_client.put(url, json=link)
        return [] if response.status_code == 200 else list(response.json["errors"])

    return get_invalid_paths


@pytest.mark.parametrize(("path", "quantity"), QUANTITY_BY_PATH.items())
def test_number_has_the_apps_range(get_invalid_paths, path, quantity):
    minimum, maximum = read_app_range(quantity)

    assert get_invalid_paths(path, minimum) == []
    assert get_invalid_paths(path, maximum) == []
    assert get_invalid_paths(path, math.nextafter(minimum, -math.inf)) == [path]
    assert get_invalid_paths(path, math.nextafter(maximum, math.inf)) == [path]


@pytest.mark.parametrize(
    ("path", "constant"),
    [
        ("name", "MAX_NAME_LENGTH"),
        ("siteA.name", "MAX_NAME_LENGTH"),
        ("radio.modes.0.modulation", "MAX_MODULATION_LENGTH"),
        ("siteA.measurements.0.note", "MAX_NOTE_LENGTH"),
    ],
)
def test_text_has_the_apps_length_limit_in_code_points(get_invalid_paths, path, constant):
    text = "\N{SATELLITE ANTENNA}" * read_app_constant(constant)

    assert get_invalid_paths(path, text) == []
    assert get_invalid_paths(path, text + "a") == [path]


@pytest.mark.parametrize(
    ("path", "constant"),
    [
        ("obstacles", "MAX_OBSTACLE_COUNT"),
        ("radio.modes", "MAX_RADIO_MODE_COUNT"),
        ("siteA.measurements", "MAX_MEASUREMENT_COUNT"),
    ],
)
def test_list_has_the_apps_length_limit(get_invalid_paths, path, constant):
    [item] = reduce(getitem, parse_path(path), create_complete_link())
    items = [item] * read_app_constant(constant)

    assert get_invalid_paths(path, items) == []
    assert get_invalid_paths(path, [*items, item]) == [path]


@pytest.mark.parametrize(
    ("path", "value"),
    [
        ("id", "00000000-0000-4000-8000-000000000000"),
        ("name", ""),
        ("name", " \ufeff\u00a0"),
        ("name", 7),
        ("freqGHz", "18"),
        ("freqGHz", True),
        ("clutterHeightM", None),
        ("polarization", "circular"),
        ("radio.modes", []),
        ("siteA", []),
        ("siteA.landmark", None),
        ("siteA.elevSource", "gps"),
        ("obstacles.0.id", "00000000-0000-0000-0000-000000000001"),
        ("obstacles.0.id", "00000000-0000-4000-8000-000000000000\n"),
        ("createdAt", "2025-03-01T12:00:00"),
        ("createdAt", "0001-01-01T00:00:00+01:00"),
        ("updatedAt", "1969-12-31T23:59:59Z"),
        ("deletedAt", "2025-03-01T12:00:00.000Z"),
        ("unknownField", 1),
    ],
)
def test_invalid_value_is_refused_by_its_path(get_invalid_paths, path, value):
    assert get_invalid_paths(path, value) == [path]


# One degree of latitude is 111,195 m, so these offsets from site A are 9.90 m and 10.01 m.
@pytest.mark.parametrize(("lat", "expected_paths"), [(47.100089, ["siteB"]), (47.10009, [])])
def test_sites_must_be_ten_metres_apart(get_invalid_paths, lat, expected_paths):
    assert get_invalid_paths("siteB.lat", lat) == expected_paths


def test_path_id_must_be_a_uuid(user_client):
    assert user_client.delete("/links/1").json["errors"].keys() == {"link_id"}


def test_time_is_normalized_to_utc_milliseconds(user_client):
    link = create_link(createdAt="2025-03-01T14:00:00.123456+02:00")

    assert put_link(user_client, link).json["createdAt"] == "2025-03-01T12:00:00.123Z"


@pytest.mark.parametrize("name", ["'); DROP TABLE users; --", "<b>Đà Nẵng</b>", "a\x00b", "\x1f"])
def test_name_is_stored_verbatim(user_client, name):
    put_link(user_client, create_link(name=name))

    assert [link["name"] for link in pull_changes(user_client)["links"]] == [name]


def test_link_with_the_most_text_fits_the_body_limit(user_client):
    note = "\N{SATELLITE ANTENNA}" * read_app_constant("MAX_NOTE_LENGTH")
    measurements = [create_measurement(note=note)] * read_app_constant("MAX_MEASUREMENT_COUNT")
    link = create_link(
        siteA=create_site(measurements=measurements),
        siteB=create_site(lat=48, measurements=measurements),
    )

    # json.dumps escapes each of these characters as 12 bytes.
    response = user_client.put(
        f"/links/{link['id']}", data=json.dumps(link), content_type="application/json"
    )

    assert response.status_code == 200
