from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from clearhop.geodesy import compute_distance_km
from clearhop.schemas import CamelCaseSchema

MAX_PATH_LENGTH_KM = 300
DEFAULT_POINT_COUNT = 64
MAX_POINT_COUNT = 10_000

LATITUDE_RANGE = validate.Range(-90, 90)
LONGITUDE_RANGE = validate.Range(-180, 180)


class PointQuerySchema(CamelCaseSchema):
    lat = fields.Float(required=True, validate=LATITUDE_RANGE)
    lng = fields.Float(required=True, validate=LONGITUDE_RANGE)


class ProfileQuerySchema(CamelCaseSchema):
    a_lat = fields.Float(required=True, validate=LATITUDE_RANGE)
    a_lng = fields.Float(required=True, validate=LONGITUDE_RANGE)
    b_lat = fields.Float(required=True, validate=LATITUDE_RANGE)
    b_lng = fields.Float(required=True, validate=LONGITUDE_RANGE)
    point_count = fields.Integer(
        data_key="n",
        load_default=DEFAULT_POINT_COUNT,
        validate=validate.Range(2, MAX_POINT_COUNT),
        metadata={"description": "The number of evenly spaced points, including both ends."},
    )

    @validates_schema
    def validate_path_length(self, query: dict[str, float], **kwargs: Any) -> None:
        length_km = compute_distance_km(
            query["a_lat"], query["a_lng"], query["b_lat"], query["b_lng"]
        )
        if round(length_km, 3) > MAX_PATH_LENGTH_KM:
            raise ValidationError(
                f"The path from aLat, aLng to bLat, bLng is {length_km:.3f} km long; "
                f"the maximum is {MAX_PATH_LENGTH_KM} km."
            )


class TerrainSourceSchema(CamelCaseSchema):
    name = fields.String(required=True, metadata={"description": "Fit to show to users."})
    resolution_m = fields.Float(required=True, metadata={"description": "Nominal grid spacing."})


class ElevationSchema(CamelCaseSchema):
    elevation_m = fields.Float(required=True)
    source = fields.Nested(TerrainSourceSchema, required=True)


class ProfilePointSchema(CamelCaseSchema):
    dist_km = fields.Float(required=True, metadata={"description": "The distance from A."})
    elevation_m = fields.Float(
        required=True,
        allow_none=True,
        metadata={"description": "Null for a void or an uncovered point."},
    )


class ProfileSchema(CamelCaseSchema):
    points = fields.List(fields.Nested(ProfilePointSchema), required=True)
    sources = fields.List(
        fields.Nested(TerrainSourceSchema), required=True, metadata={"description": "Finest first."}
    )


class TerrainPendingSchema(CamelCaseSchema):
    retry_after_s = fields.Integer(
        required=True, metadata={"description": "Equal to the Retry-After header."}
    )
