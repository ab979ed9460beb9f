import secrets

from clearhop.config import EnvironmentSchema


def create_environment(database_url: str, **overrides: str) -> dict[str, str]:
    """Return server variables with tile downloads off and rate limits out of reach."""
    rate_limits = {
        name: "1000000/second"
        for name in EnvironmentSchema().fields
        if name.startswith("RATE_LIMIT_")
    }
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET_KEY": secrets.token_hex(32),
        "TERRAIN_DOWNLOAD_ENABLED": "false",
        **rate_limits,
        **overrides,
    }
