import numpy as np
import pytest
from pyproj import Geod

from clearhop.geodesy import compute_distance_km, sample_great_circle

# The expected values come from GeographicLib, through pyproj.
SPHERE = Geod(a=6_371_008.8, f=0)

PATHS = [
    pytest.param(0, 0, 0, 1, id="equator"),
    pytest.param(47, 8, 47.00009, 8, id="10 m"),
    pytest.param(-45, -70, -45, -71, id="south-west"),
    pytest.param(-16.8, 179.6, -16.2, -179.7, id="antimeridian"),
    pytest.param(89.5, 10, 89.4, -170, id="north pole"),
]


@pytest.mark.parametrize(("a_lat", "a_lng", "b_lat", "b_lng"), [*PATHS, (0, 0, 0, 180)])
def test_distance_agrees_with_geographiclib_within_1_mm(a_lat, a_lng, b_lat, b_lng):
    expected_km = SPHERE.inv(a_lng, a_lat, b_lng, b_lat)[2] / 1000

    assert compute_distance_km(a_lat, a_lng, b_lat, b_lng) == pytest.approx(expected_km, abs=1e-6)


@pytest.mark.parametrize(("a_lat", "a_lng", "b_lat", "b_lng"), PATHS)
def test_sampled_points_agree_with_geographiclib_within_1_mm(a_lat, a_lng, b_lat, b_lng):
    expected = np.array(SPHERE.npts(a_lng, a_lat, b_lng, b_lat, 9, initial_idx=0, terminus_idx=0))

    lats, lngs = sample_great_circle(a_lat, a_lng, b_lat, b_lng, 9)

    assert SPHERE.inv(lngs, lats, *expected.T)[2].max() < 0.001


def test_path_of_zero_length_repeats_its_point():
    lats, lngs = sample_great_circle(10, 20, 10, 20, 3)

    assert [*lats, *lngs] == pytest.approx([10, 10, 10, 20, 20, 20])
