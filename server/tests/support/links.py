"""Request bodies in the shape that the app sends."""

from typing import Any
from uuid import uuid4

CREATED_AT = "2025-03-01T12:00:00.000Z"


def create_site(**overrides: Any) -> dict[str, Any]:
    return {
        "name": "Hill",
        "lat": 47.1,
        "lng": 8.1,
        "groundElevM": 460,
        "elevSource": "auto",
        "antennaHeightM": 30,
        "antennaDiameterM": 0.6,
        "efficiencyPct": 55,
        **overrides,
    }


def create_link(**overrides: Any) -> dict[str, Any]:
    """Return a link with only the required fields."""
    return {
        "id": str(uuid4()),
        "name": "Hill to Tower",
        "siteA": create_site(),
        "siteB": create_site(name="Tower", lat=47.2, groundElevM=None),
        "freqGHz": 18,
        "txPowerDbm": 20,
        "extraLossDb": 0,
        "createdAt": CREATED_AT,
        "updatedAt": CREATED_AT,
        **overrides,
    }


def create_measurement(**overrides: Any) -> dict[str, Any]:
    return {
        "id": str(uuid4()),
        "measuredAt": CREATED_AT,
        "rxDbm": -43.5,
        "expectedRxDbm": -42.123456789012344,
        "note": " After rain ",
        **overrides,
    }


def create_complete_link(**overrides: Any) -> dict[str, Any]:
    """Return a link with every optional field."""
    site = create_site(
        accuracyM=6,
        manualElevationPosition={"lat": 47.1, "lng": 8.1},
        datasheetGain={"gainDbi": 38.6, "antennaDiameterM": 0.6, "freqGHz": 18},
        landmark={"name": "Church", "lat": 47.15, "lng": 8.11},
        measurements=[create_measurement()],
    )
    mode = {"modulation": "QPSK", "capacityMbps": 80, "rxThresholdDbm": -85, "maxTxPowerDbm": 23}
    climate = {"rainRateMmH": 32.5, "refractivityGradient": -250, "terrainRoughnessM": 120}
    return create_link(
        siteA=site,
        clearanceMarginM=2,
        clutterHeightM=15,
        obstacles=[{"id": str(uuid4()), "kind": "trees", "lat": 47.15, "lng": 8.1, "heightM": 25}],
        polarization="vertical",
        rxThresholdDbm=-70,
        targetAvailabilityPct=99.99,
        radio={"name": "18 GHz radio", "modes": [mode]},
        climate=climate,
        manualClimate=dict(climate),
        manualClimatePosition={"lat": 47.2, "lng": 8.2},
        **overrides,
    )
