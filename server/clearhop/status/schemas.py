from marshmallow import fields, validate

from clearhop.schemas import CamelCaseSchema


class ConfigSchema(CamelCaseSchema):
    cloud_enabled_remote = fields.Boolean(required=True)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))
