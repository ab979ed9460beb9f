"""The HTTP routes and their OpenAPI description."""

from flask import Flask
from flask_smorest import Api

from clearhop.auth.routes import blueprint as auth_blueprint
from clearhop.auth.tokens import SECURITY_SCHEME_NAME
from clearhop.climate.routes import blueprint as climate_blueprint
from clearhop.links.routes import blueprint as links_blueprint
from clearhop.links.schemas import register_link_components
from clearhop.schemas import ErrorSchema
from clearhop.status.routes import blueprint as status_blueprint
from clearhop.terrain.routes import blueprint as terrain_blueprint

BLUEPRINTS = (
    status_blueprint,
    auth_blueprint,
    links_blueprint,
    terrain_blueprint,
    climate_blueprint,
)


class ClearhopApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    """Register every route on `app`. Needs no configuration."""
    api = ClearhopApi(
        app, spec_kwargs={"title": "Clearhop", "version": "1", "openapi_version": "3.1.0"}
    )
    api.spec.components.security_scheme(
        SECURITY_SCHEME_NAME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    register_link_components(api.spec)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    return api
