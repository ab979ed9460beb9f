"""The inputs of a link. They mirror the app's `lib/link/schema.ts`.

An optional field is absent, never null, and gets no default. Like zod, `Length` counts code points.
"""

from typing import Any

from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Length, OneOf, Range

from clearhop.geodesy import compute_distance_km
from clearhop.links import limits
from clearhop.links.fields import Number, TrimmedString, UuidString
from clearhop.schemas import CamelCaseSchema, Timestamp

NAME_LENGTH = Length(1, limits.MAX_NAME_LENGTH)


class CoordinatesSchema(CamelCaseSchema):
    lat = Number(required=True, validate=limits.LAT)
    lng = Number(required=True, validate=limits.LNG)


class DatasheetGainSchema(CamelCaseSchema):
    gain_dbi = Number(required=True, validate=limits.GAIN_DBI)
    antenna_diameter_m = Number(required=True, validate=limits.ANTENNA_DIAMETER_M)
    freq_ghz = Number(required=True, validate=limits.FREQ_GHZ, data_key="freqGHz")


class LandmarkSchema(CoordinatesSchema):
    name = TrimmedString(required=True, validate=NAME_LENGTH)


class MeasurementSchema(CamelCaseSchema):
    id = UuidString(required=True)
    measured_at = Timestamp(required=True)
    rx_dbm = Number(required=True, validate=limits.MEASURED_RX_DBM)
    expected_rx_dbm = Number(required=True, allow_none=True)
    note = fields.String(required=True, validate=Length(max=limits.MAX_NOTE_LENGTH))


class SiteSchema(CoordinatesSchema):
    name = fields.String(required=True, validate=Length(max=limits.MAX_NAME_LENGTH))
    ground_elev_m = Number(required=True, allow_none=True, validate=limits.GROUND_ELEV_M)
    elev_source = fields.String(required=True, validate=OneOf(["auto", "manual"]))
    antenna_height_m = Number(required=True, validate=limits.ANTENNA_HEIGHT_M)
    antenna_diameter_m = Number(required=True, validate=limits.ANTENNA_DIAMETER_M)
    efficiency_pct = Number(required=True, validate=limits.EFFICIENCY_PCT)
    accuracy_m = Number(validate=Range(min=0))
    manual_elevation_position = fields.Nested(CoordinatesSchema)
    datasheet_gain = fields.Nested(DatasheetGainSchema)
    landmark = fields.Nested(LandmarkSchema)
    measurements = fields.List(
        fields.Nested(MeasurementSchema), validate=Length(max=limits.MAX_MEASUREMENT_COUNT)
    )


class ObstacleSchema(CoordinatesSchema):
    id = UuidString(required=True)
    kind = fields.String(required=True, validate=OneOf(["trees", "building", "other"]))
    height_m = Number(required=True, validate=limits.OBSTACLE_HEIGHT_M)


class RadioModeSchema(CamelCaseSchema):
    modulation = TrimmedString(required=True, validate=Length(1, limits.MAX_MODULATION_LENGTH))
    capacity_mbps = Number(required=True, validate=limits.CAPACITY_MBPS)
    rx_threshold_dbm = Number(required=True, validate=limits.RX_THRESHOLD_DBM)
    max_tx_power_dbm = Number(validate=limits.TX_POWER_DBM)


class RadioSchema(CamelCaseSchema):
    name = TrimmedString(required=True, validate=NAME_LENGTH)
    modes = fields.List(
        fields.Nested(RadioModeSchema),
        required=True,
        validate=Length(1, limits.MAX_RADIO_MODE_COUNT),
    )


class LinkClimateSchema(CamelCaseSchema):
    rain_rate_mm_h = Number(required=True, validate=limits.RAIN_RATE_MM_H)
    refractivity_gradient = Number(required=True, validate=limits.REFRACTIVITY_GRADIENT)
    terrain_roughness_m = Number(required=True, validate=limits.TERRAIN_ROUGHNESS_M)


class ManualClimateSchema(CamelCaseSchema):
    rain_rate_mm_h = Number(validate=limits.RAIN_RATE_MM_H)
    refractivity_gradient = Number(validate=limits.REFRACTIVITY_GRADIENT)
    terrain_roughness_m = Number(validate=limits.TERRAIN_ROUGHNESS_M)


class LinkPlanSchema(CamelCaseSchema):
    site_a = fields.Nested(SiteSchema, required=True)
    site_b = fields.Nested(SiteSchema, required=True)
    freq_ghz = Number(required=True, validate=limits.FREQ_GHZ, data_key="freqGHz")
    tx_power_dbm = Number(required=True, validate=limits.TX_POWER_DBM)
    extra_loss_db = Number(required=True, validate=limits.EXTRA_LOSS_DB)
    clearance_margin_m = Number(validate=limits.CLEARANCE_MARGIN_M)
    clutter_height_m = Number(validate=limits.CLUTTER_HEIGHT_M)
    obstacles = fields.List(
        fields.Nested(ObstacleSchema), validate=Length(max=limits.MAX_OBSTACLE_COUNT)
    )
    polarization = fields.String(validate=OneOf(["horizontal", "vertical"]))
    rx_threshold_dbm = Number(validate=limits.RX_THRESHOLD_DBM)
    target_availability_pct = Number(validate=limits.TARGET_AVAILABILITY_PCT)
    radio = fields.Nested(RadioSchema)
    climate = fields.Nested(LinkClimateSchema)
    manual_climate = fields.Nested(ManualClimateSchema)
    manual_climate_position = fields.Nested(CoordinatesSchema)

    @validates_schema
    def validate_path_length(self, plan: dict[str, Any], **_kwargs: Any) -> None:
        site_a, site_b = plan["site_a"], plan["site_b"]
        length_km = compute_distance_km(site_a["lat"], site_a["lng"], site_b["lat"], site_b["lng"])
        if length_km * 1000 < limits.MIN_PATH_LENGTH_M:
            raise ValidationError(
                f"Must be at least {limits.MIN_PATH_LENGTH_M} m from siteA.", "site_b"
            )
