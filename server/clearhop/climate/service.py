"""Looks values up in the ITU-R digital maps that the itur package ships."""

from dataclasses import dataclass
from threading import Lock, Thread

import numpy as np

RAIN_EXCEEDANCE_PCT = 0.01
REFRACTIVITY_GRADIENT_PCT = 1

# itur loads each map into module state on first use, and exposes it before it is complete.
_itur_lock = Lock()


@dataclass(frozen=True)
class Climate:
    rain_rate_mm_h: float  # R0.01, from ITU-R P.837-7.
    refractivity_gradient: float  # dN1 in N-units/km, from ITU-R P.453.
    terrain_roughness_m: float  # sa, as defined in ITU-R P.530-17.


def look_up_climate(lat: float, lng: float) -> Climate:
    with _itur_lock:
        # Imported here because itur and its maps cost seconds and 200 MB, which Celery workers and
        # command-line runs never need.
        from itur.models import itu453, itu530, itu837

        # The dN1 of P.530 is the gradient in the lowest 65 m. itur's DN1 is that of the lowest km.
        gradient = itu453.DN65(lat, lng, REFRACTIVITY_GRADIENT_PCT)
        rain_rate = itu837.rainfall_rate(lat, lng, RAIN_EXCEEDANCE_PCT)
        # itur has no public function for this map, which is one reason for its pinned version.
        roughness_m = itu530._ITU530_17_.s_a(np.array([lat]), np.array([lng % 360]))
    return Climate(
        rain_rate_mm_h=float(rain_rate.value),
        refractivity_gradient=float(gradient.value),
        terrain_roughness_m=float(roughness_m[0]),
    )


def preload_climate_maps() -> None:
    """Load the maps in the background. On a busy machine that outlasts the app's timeout."""
    Thread(target=look_up_climate, args=(0, 0), name="climate-maps", daemon=True).start()
