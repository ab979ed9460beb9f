from flask_smorest import Blueprint

from clearhop.rate_limits import limiter
from clearhop.status.schemas import ConfigSchema, HealthSchema
from clearhop.status.services import check_database_connection, is_cloud_enabled

blueprint = Blueprint("status", __name__, description="Server state")


@blueprint.get("/config")
@blueprint.response(200, ConfigSchema)
def get_config() -> dict[str, bool]:
    """Return whether cloud saving is enabled."""
    return {"cloud_enabled_remote": is_cloud_enabled()}


@blueprint.get("/health")
@limiter.exempt
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def get_health() -> dict[str, str]:
    """Check that the server can reach its database."""
    check_database_connection()
    return {"status": "ok"}
