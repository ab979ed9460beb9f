"""Tracks and bounds this process's WebSocket connections, each of which occupies a thread."""

import socket
import threading
import time
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass, field
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import ServiceUnavailable

CONNECTION_ENVIRON_KEY = "clearhop.connection"


@dataclass(frozen=True)
class Subscription:
    sid: str
    token_id: str


@dataclass(eq=False)
class Connection:
    # None on a WSGI server other than gunicorn.
    transport: socket.socket | None
    # None until the client has authenticated, and after it has been disconnected.
    subscription: Subscription | None = None
    unsubscribed_since_s: float = field(default_factory=time.monotonic)

    def unsubscribe(self) -> None:
        self.unsubscribed_since_s = time.monotonic()
        self.subscription = None

    def close(self) -> None:
        if self.transport is not None:
            # The client may have closed it already.
            with suppress(OSError):
                self.transport.shutdown(socket.SHUT_RDWR)


class ConnectionMiddleware:
    """Refuses connections beyond `max_count`, so that threads always remain for HTTP."""

    def __init__(self, wsgi_app: WSGIApplication, max_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._max_count = max_count
        self._connections: set[Connection] = set()
        self._lock = threading.Lock()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self._wsgi_app(environ, start_response)

        connection = Connection(environ.get("gunicorn.socket"))
        if not self._try_add(connection):
            return ServiceUnavailable("Too many open sockets.")(environ, start_response)
        try:
            # Returns only when the WebSocket has closed.
            return self._wsgi_app({**environ, CONNECTION_ENVIRON_KEY: connection}, start_response)
        finally:
            with self._lock:
                self._connections.remove(connection)

    def get_connections(self) -> list[Connection]:
        with self._lock:
            return list(self._connections)

    def close_connections(self) -> None:
        for connection in self.get_connections():
            connection.close()

    def _try_add(self, connection: Connection) -> bool:
        with self._lock:
            has_capacity = len(self._connections) < self._max_count
            if has_capacity:
                self._connections.add(connection)
            return has_capacity
