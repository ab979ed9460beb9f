"""Rate limiting, counted in Redis if `REDIS_URL` is set and otherwise in process memory."""

from collections.abc import Callable

from flask import Flask, current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from clearhop.redis_options import REDIS_TIMEOUT_OPTIONS


def create_limit_provider(config_key: str) -> Callable[[], str]:
    """Defer reading a limit, since routes are decorated before an app exists."""
    return lambda: str(current_app.config[config_key])


# The default limit applies per route and client address.
limiter = Limiter(get_remote_address, default_limits=[create_limit_provider("RATE_LIMIT_DEFAULT")])


def init_rate_limits(app: Flask) -> None:
    redis_url = app.config["REDIS_URL"]
    app.config.update(
        RATELIMIT_STORAGE_URI=redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        # While Redis is down, each process counts for itself instead of failing every request.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=redis_url is not None,
    )
    limiter.init_app(app)
