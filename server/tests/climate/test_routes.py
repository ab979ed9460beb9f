import math
import subprocess
import sys

import pytest

from tests.support.processes import SERVER_DIRECTORY


def request_climate(client, lat, lng):
    return client.get("/climate", query_string={"lat": lat, "lng": lng})


# ITU-R Study Group 3 validation examples for P.837-7.
@pytest.mark.parametrize(
    ("lat", "lng", "expected_mm_h"),
    [(3.133, 101.7, 99.1481136), (51.5, -0.14, 26.48052), (25.78, -80.22, 78.2982928), (23, 30, 0)],
)
def test_rain_rate_agrees_with_the_itu_examples(client, lat, lng, expected_mm_h):
    body = request_climate(client, lat, lng).json

    assert body["rainRateMmH"] == pytest.approx(expected_mm_h, abs=1e-6)


# Computed with ITU-Rpy 0.5.2.
@pytest.mark.parametrize(
    ("lat", "lng", "rain_rate_mm_h", "gradient", "roughness_m"),
    [
        pytest.param(46.5, 8, 28.209, -185.576333, 775.1, id="Alps"),
        pytest.param(25, 52, 14.696, -1026.152444, 2.8, id="Persian Gulf"),
        pytest.param(-23.5, -46.6, 63.1236, -284.026, 233.5, id="south-west"),
        pytest.param(-16.8, -179.95, 97.53136, -96.021836, 97.03, id="antimeridian"),
    ],
)
def test_climate_agrees_with_the_itu_maps(client, lat, lng, rain_rate_mm_h, gradient, roughness_m):
    expected = {
        "rainRateMmH": rain_rate_mm_h,
        "refractivityGradient": gradient,
        "terrainRoughnessM": roughness_m,
    }

    assert request_climate(client, lat, lng).json == pytest.approx(expected, abs=1e-6)


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180), (0, 0), (0, -1e-20)])
def test_edges_of_the_maps_have_finite_values(client, lat, lng):
    values = request_climate(client, lat, lng).json.values()

    assert [math.isfinite(value) for value in values] == [True] * 3


@pytest.mark.parametrize(
    ("lat", "lng", "parameter"), [("NaN", 0, "lat"), (91, 0, "lat"), (0, None, "lng")]
)
def test_invalid_parameter_is_refused_by_name(client, lat, lng, parameter):
    response = request_climate(client, lat, lng)

    assert (response.status_code, list(response.json["errors"])) == (422, [parameter])


def run_in_new_process(script):
    return subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True)


def test_importing_the_server_does_not_import_itur():
    assert run_in_new_process("import sys, clearhop; print('itur' in sys.modules)") == "False\n"


def test_gunicorn_worker_loads_the_maps_without_a_request():
    script = """
import runpy, sys, threading
runpy.run_path("gunicorn.conf.py")["post_worker_init"](None)
for thread in set(threading.enumerate()) - {threading.main_thread()}:
    thread.join()
print("itur" in sys.modules)
"""

    assert run_in_new_process(script) == "True\n"


def test_concurrent_first_lookups_give_the_same_result():
    script = """
from concurrent.futures import ThreadPoolExecutor
from clearhop.climate.service import look_up_climate
print(len(set(ThreadPoolExecutor(8).map(look_up_climate, [46.5] * 8, [8] * 8))))
"""

    assert run_in_new_process(script) == "1\n"
