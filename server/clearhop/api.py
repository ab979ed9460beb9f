"""The HTTP routes and their OpenAPI description."""

from flask import Flask
from flask_smorest import Api

from clearhop.schemas import ErrorSchema

BLUEPRINTS = ()


class ClearhopApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    """Register every route on `app`. Needs no configuration."""
    api = ClearhopApi(
        app, spec_kwargs={"title": "Clearhop", "version": "1", "openapi_version": "3.1.0"}
    )
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    return api
