"""Configuration from environment variables."""

from collections.abc import Mapping
from typing import Any

import limits
from marshmallow import EXCLUDE, ValidationError, fields, validate
from webargs.fields import DelimitedList

from clearhop.terrain.config import TerrainEnvironmentSchema

# RFC 7518, section 3.2: an HS256 key is at least as long as the hash.
MIN_SECRET_KEY_LENGTH = 32


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def validate_rate_limit(value: str) -> None:
    try:
        limits.parse_many(value)
    except ValueError as error:
        raise ValidationError(f"Expected a rate such as '10/minute', got {value!r}.") from error


def create_rate_limit_field(default: str) -> fields.String:
    return fields.String(load_default=default, validate=validate_rate_limit)


class EnvironmentSchema(TerrainEnvironmentSchema):
    """Every variable that the server reads. Each becomes a key of `app.config`."""

    DATABASE_URL = fields.String(
        required=True,
        validate=validate.Regexp(
            r"postgres(ql)?(\+psycopg)?://", error="Must be a postgresql:// URL."
        ),
    )
    JWT_SECRET_KEY = fields.String(
        required=True, validate=validate.Length(min=MIN_SECRET_KEY_LENGTH)
    )
    REDIS_URL = fields.String(load_default=None)

    CORS_ORIGINS = DelimitedList(fields.String(), load_default=list)
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=0, validate=validate.Range(min=0))
    MAX_SOCKET_COUNT = fields.Integer(load_default=250, validate=validate.Range(min=0))

    MAIL_SERVER = fields.String(load_default="localhost")
    MAIL_PORT = fields.Integer(load_default=25)
    MAIL_USE_TLS = fields.Boolean(load_default=False)
    MAIL_USE_SSL = fields.Boolean(load_default=False)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)
    MAIL_DEFAULT_SENDER = fields.String(load_default="Clearhop <clearhop@localhost>")

    RATE_LIMIT_DEFAULT = create_rate_limit_field("3000/minute")
    # An import of 500 links across a large country needs hundreds of tiles at once.
    RATE_LIMIT_TERRAIN_DOWNLOADS = create_rate_limit_field("600/hour;2400/day")
    RATE_LIMIT_CODE_REQUESTS_PER_EMAIL = create_rate_limit_field("5/10 minutes;20/day")
    RATE_LIMIT_CODE_REQUESTS_PER_CLIENT = create_rate_limit_field("60/hour")
    RATE_LIMIT_CODE_FAILURES_PER_EMAIL = create_rate_limit_field("20/day")
    RATE_LIMIT_CODE_FAILURES_PER_CLIENT = create_rate_limit_field("60/hour")


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Parse `environment`. An empty variable counts as unset."""
    variables = {name: value for name, value in environment.items() if value != ""}
    try:
        config: dict[str, Any] = EnvironmentSchema().load(variables, unknown=EXCLUDE)
    except ValidationError as error:
        raise ConfigurationError(f"Invalid environment variables: {error.messages}") from None
    return config
