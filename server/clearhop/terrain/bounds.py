"""Latitude and longitude boxes that may cross the antimeridian."""

from typing import NamedTuple, Self

import numpy as np
from numpy.typing import NDArray

from clearhop.geodesy import FloatArray


def wrap_longitudes(lngs: FloatArray, center_lng: float = 0) -> FloatArray:
    """Shift each longitude by whole turns to within 180° of `center_lng`."""
    turn_counts: FloatArray = np.rint((lngs - center_lng) / 360)
    return lngs - 360 * turn_counts


class Bounds(NamedTuple):
    """A box as its center and half sizes, a form in which the antimeridian is no special case."""

    center_lat: float
    center_lng: float
    half_height_deg: float
    half_width_deg: float

    @classmethod
    def from_edges(cls, west: float, south: float, east: float, north: float) -> Self:
        """Build a box that runs eastward from `west`, across the antimeridian if east < west."""
        width_deg = east - west if east >= west else east - west + 360
        return cls((south + north) / 2, west + width_deg / 2, (north - south) / 2, width_deg / 2)

    @classmethod
    def from_points(cls, lats: FloatArray, lngs: FloatArray) -> Self:
        lngs = wrap_longitudes(lngs, lngs[0])
        return cls.from_edges(lngs.min(), lats.min(), lngs.max(), lats.max())

    def contains_points(self, lats: FloatArray, lngs: FloatArray) -> NDArray[np.bool_]:
        return (np.abs(lats - self.center_lat) <= self.half_height_deg) & (
            np.abs(wrap_longitudes(lngs - self.center_lng)) <= self.half_width_deg
        )

    def intersects_boxes(self, boxes: FloatArray) -> NDArray[np.bool_]:
        """Test against `boxes`, an array with one `Bounds` in each row."""
        lats, lngs, half_heights_deg, half_widths_deg = boxes.T
        lat_gaps_deg: FloatArray = np.abs(lats - self.center_lat) - half_heights_deg
        lng_gaps_deg: FloatArray = np.abs(wrap_longitudes(lngs - self.center_lng)) - half_widths_deg
        return (lat_gaps_deg <= self.half_height_deg) & (lng_gaps_deg <= self.half_width_deg)
