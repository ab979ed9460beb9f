"""The per-client limit on started downloads. Requests that start none do not count."""

import time

import limits
from flask import current_app
from flask_limiter.util import get_remote_address

from clearhop.errors import RateLimitedError
from clearhop.rate_limits import limiter


def consume_download_quota() -> None:
    identifiers = ("terrain_downloads", get_remote_address())
    for limit in limits.parse_many(current_app.config["RATE_LIMIT_TERRAIN_DOWNLOADS"]):
        if not limiter.limiter.hit(limit, *identifiers):
            reset_time = limiter.limiter.get_window_stats(limit, *identifiers).reset_time
            raise RateLimitedError(
                f"Terrain download limit exceeded: {limit}.", retry_after_s=reset_time - time.time()
            )
