"""Render the preview map's relief image from the bundled sample terrain.

Run from the repository root: `poetry -C server run python ../dev/server/render_relief.py`.
"""

from pathlib import Path

import numpy as np
import rasterio
from numpy.typing import NDArray
from rasterio.enums import Resampling

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
TERRAIN_PATH = ROOT_DIRECTORY / "server/clearhop/terrain/sample/jacksboro.tif"
OUTPUT_PATH = ROOT_DIRECTORY / "dev/fakes/map/relief.jpg"

UPSAMPLING_FACTOR = 4
PIXEL_SIZE_M = 90 / UPSAMPLING_FACTOR
RAMP_ELEVATIONS_M = (305, 311, 380, 550, 1050)
RAMP_COLORS = ((36, 72, 92), (58, 90, 54), (82, 108, 66), (70, 112, 62), (118, 128, 88))


def compute_brightness(elevations_m: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return Lambertian shading for light from the north-west, with 1 for level ground."""
    southward_slope, eastward_slope = np.gradient(elevations_m, PIXEL_SIZE_M)
    normal_length = np.sqrt(1 + southward_slope**2 + eastward_slope**2)
    shading = (1 + 1.1 * (southward_slope + eastward_slope)) / normal_length
    return np.asarray(np.clip(shading, 0.35, 1.7))


def render_relief() -> None:
    with rasterio.open(TERRAIN_PATH) as terrain:
        height, width = terrain.height * UPSAMPLING_FACTOR, terrain.width * UPSAMPLING_FACTOR
        transform = terrain.transform * rasterio.Affine.scale(1 / UPSAMPLING_FACTOR)
        elevations_m = terrain.read(
            1, out_shape=(height, width), out_dtype="float64", resampling=Resampling.lanczos
        )

    bands = [np.interp(elevations_m, RAMP_ELEVATIONS_M, ramp) for ramp in np.transpose(RAMP_COLORS)]
    pixels = np.clip(np.stack(bands) * compute_brightness(elevations_m), 0, 255).astype("uint8")
    profile = {"width": width, "height": height, "count": 3, "transform": transform}
    # Without PAM, GDAL writes no .aux.xml file beside the image.
    with (
        rasterio.Env(GDAL_PAM_ENABLED=False),
        rasterio.open(OUTPUT_PATH, "w", driver="JPEG", dtype="uint8", **profile) as image,
    ):
        image.write(pixels)


if __name__ == "__main__":
    render_relief()
