"""How the Copernicus DEM is tiled and named in its AWS Open Data buckets."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearhop.geodesy import FloatArray
from clearhop.terrain.tile import Source

# A point within floating-point noise of a whole degree counts as on it (about 1 mm).
GEOCELL_TOLERANCE_DEG = 1e-8


class Geocell(NamedTuple):
    """One degree by one degree, identified by its south-west corner."""

    south: int
    west: int

    @property
    def name(self) -> str:
        """The form used in tile names, such as N54_00_W165_00."""
        lat_text = f"{'N' if self.south >= 0 else 'S'}{abs(self.south):02}"
        lng_text = f"{'E' if self.west >= 0 else 'W'}{abs(self.west):03}"
        return f"{lat_text}_00_{lng_text}_00"


@dataclass(frozen=True)
class Product:
    source: Source
    tile_name_prefix: str

    def format_tile_name(self, geocell: Geocell) -> str:
        return f"{self.tile_name_prefix}_{geocell.name}_DEM"

    def is_tile_name(self, name: str) -> bool:
        pattern = rf"{self.tile_name_prefix}_[NS]\d\d_00_[EW]\d\d\d_00_DEM"
        return re.fullmatch(pattern, name) is not None


GLO_30 = Product(Source("Copernicus GLO-30", 30), "Copernicus_DSM_COG_10")
GLO_90 = Product(Source("Copernicus GLO-90", 90), "Copernicus_DSM_COG_30")
PRODUCTS = (GLO_30, GLO_90)  # In order of preference.
OPEN_SEA = Source("Open sea", GLO_30.source.resolution_m)


def find_product(geocell: Geocell, tile_names: frozenset[str]) -> Product | None:
    """Return the finest product that `tile_names` lists for `geocell`, or None for open sea."""
    return next(
        (product for product in PRODUCTS if product.format_tile_name(geocell) in tile_names), None
    )


def group_by_geocell(
    lats: FloatArray, lngs: FloatArray
) -> Iterator[tuple[Geocell, NDArray[np.bool_]]]:
    """Yield each geocell with the mask of its points. A tile holds its north and west edges."""
    souths = np.clip(np.ceil(lats - GEOCELL_TOLERANCE_DEG) - 1, -90, 89).astype(int)
    wests = np.floor(lngs + GEOCELL_TOLERANCE_DEG).astype(int)
    geocell_ids = souths * 360 + (wests + 180) % 360
    for geocell_id in np.unique(geocell_ids).tolist():
        south, column = divmod(geocell_id, 360)
        yield Geocell(south, column - 180), geocell_ids == geocell_id


def list_geocells(west: float, south: float, east: float, north: float) -> list[Geocell]:
    """List the geocells that a box overlaps. If east < west, the box crosses the antimeridian."""
    unwrapped_east = east if east >= west else east + 360
    wests = {(lng + 180) % 360 - 180 for lng in range(math.floor(west), math.ceil(unwrapped_east))}
    return [
        Geocell(lat, lng)
        for lat in range(math.floor(south), math.ceil(north))
        for lng in sorted(wests)
    ]
