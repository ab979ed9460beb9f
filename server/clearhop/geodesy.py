"""Great-circle geometry on a sphere. Angles are in degrees."""

import math

import numpy as np
from numpy.typing import NDArray

# IUGG mean radius, as in the app.
EARTH_RADIUS_KM = 6371.0088

FloatArray = NDArray[np.float64]


def compute_distance_km(a_lat: float, a_lng: float, b_lat: float, b_lng: float) -> float:
    """Return the great-circle distance between A and B."""
    return EARTH_RADIUS_KM * _compute_central_angle_rad(a_lat, a_lng, b_lat, b_lng)


def sample_great_circle(
    a_lat: float, a_lng: float, b_lat: float, b_lng: float, point_count: int
) -> tuple[FloatArray, FloatArray]:
    """Return the latitudes and longitudes of `point_count` evenly spaced points from A to B.

    The first point is exactly A and the last exactly B. A and B must not be antipodal.
    """
    central_angle_rad = _compute_central_angle_rad(a_lat, a_lng, b_lat, b_lng)
    fractions = np.arange(point_count) / (point_count - 1)
    # Spherical linear interpolation. Its common divisor is omitted: only directions are used.
    b_weights = np.sin(fractions * central_angle_rad) if central_angle_rad > 0 else fractions
    a_weights = b_weights[::-1]
    x, y, z = (
        a_weights * a_component + b_weights * b_component
        for a_component, b_component in zip(
            _compute_unit_vector(a_lat, a_lng), _compute_unit_vector(b_lat, b_lng), strict=True
        )
    )
    lats = np.degrees(np.arctan2(z, np.sqrt(x * x + y * y)))
    lngs = np.degrees(np.arctan2(y, x))
    lats[0], lngs[0] = a_lat, a_lng
    lats[-1], lngs[-1] = b_lat, b_lng
    return lats, lngs


def _compute_central_angle_rad(a_lat: float, a_lng: float, b_lat: float, b_lng: float) -> float:
    chord = math.dist(_compute_unit_vector(a_lat, a_lng), _compute_unit_vector(b_lat, b_lng))
    return 2 * math.asin(min(1.0, chord / 2))


def _compute_unit_vector(lat: float, lng: float) -> tuple[float, float, float]:
    lat_rad, lng_rad = math.radians(lat), math.radians(lng)
    return (
        math.cos(lat_rad) * math.cos(lng_rad),
        math.cos(lat_rad) * math.sin(lng_rad),
        math.sin(lat_rad),
    )
