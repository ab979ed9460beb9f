"""gunicorn reads this file when it starts in this directory.

Only worker hooks may import `clearhop`: otherwise workers would inherit the modules, and a reload
would keep old code.
"""

import os

from flask import Flask
from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

HTTP_THREAD_COUNT = 32
MAX_SOCKET_COUNT = int(os.environ.get("MAX_SOCKET_COUNT") or 250)

wsgi_app = "clearhop:create_app()"
worker_class = "gthread"
# Each open WebSocket occupies a thread. Threads start on demand.
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
worker_connections = threads + 1000
# Outlasts the usual 60 s of a proxy, which could otherwise reuse a connection as it closes.
keepalive = 75
# A WebSocket never finishes, so it would delay each shutdown by the default of 30 s.
graceful_timeout = 5
control_socket_disable = True


def on_starting(arbiter: Arbiter) -> None:
    if arbiter.num_workers > 1 and not os.environ.get("REDIS_URL"):
        raise RuntimeError(
            f"workers={arbiter.num_workers} requires REDIS_URL, "
            "through which processes share rate limits and socket notifications."
        )


def post_worker_init(_worker: Worker) -> None:
    from clearhop.climate.service import preload_climate_maps

    preload_climate_maps()


def worker_int(worker: Worker) -> None:
    """Close WebSockets on Ctrl-C and on reload: their threads would keep the process alive."""
    app = getattr(worker, "wsgi", None)
    if isinstance(app, Flask):
        app.extensions["socket_connections"].close_connections()
