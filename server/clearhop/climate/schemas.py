from marshmallow import fields

from clearhop.schemas import CamelCaseSchema


class ClimateSchema(CamelCaseSchema):
    rain_rate_mm_h = fields.Float(
        required=True,
        metadata={"description": "R0.01: the rain rate exceeded for 0.01 % of an average year."},
    )
    refractivity_gradient = fields.Float(
        required=True,
        metadata={"description": "dN1: N-units/km in the lowest 65 m, not exceeded for 1 %."},
    )
    terrain_roughness_m = fields.Float(
        required=True,
        metadata={"description": "sa: the standard deviation of heights in a 110 km square."},
    )
