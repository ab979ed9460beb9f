"""gunicorn reads this file when it starts in this directory."""

import os

from clearhop.config import load_config

HTTP_THREAD_COUNT = 32

wsgi_app = "clearhop:create_app()"
worker_class = "gthread"
# Each open WebSocket occupies a thread. Threads start on demand.
threads = load_config(os.environ)["MAX_SOCKET_COUNT"] + HTTP_THREAD_COUNT
worker_connections = threads + 1000
# A WebSocket never finishes, so it would delay each shutdown by the default of 30 s.
graceful_timeout = 5
control_socket_disable = True
