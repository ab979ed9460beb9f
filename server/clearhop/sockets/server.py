from flask import Flask, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from clearhop.auth.errors import UnauthorizedError
from clearhop.auth.tokens import filter_valid_token_ids
from clearhop.error_handlers import CONNECTION_ERRORS
from clearhop.errors import ApiError, ErrorCode
from clearhop.sockets.connections import CONNECTION_ENVIRON_KEY, ConnectionMiddleware, Subscription
from clearhop.sockets.watchdog import run_watchdog
from clearhop.status.services import require_cloud_enabled

# Clients send nothing but their token.
MAX_MESSAGE_SIZE_BYTES = 4096


def authenticate_socket(auth: object) -> str:
    """Return the id of the token in `auth`, the client's `{"token": ...}` payload."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise UnauthorizedError
    try:
        token_id: str = decode_token(token)["jti"]
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError from error
    if not filter_valid_token_ids([token_id]):
        raise UnauthorizedError
    return token_id


def subscribe_socket(auth: object = None) -> None:
    try:
        token_id = authenticate_socket(auth)
        require_cloud_enabled()
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    except CONNECTION_ERRORS as error:
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    join_room(token_id)
    sid = request.sid  # type: ignore[attr-defined]
    request.environ[CONNECTION_ENVIRON_KEY].subscription = Subscription(sid, token_id)


def unsubscribe_socket(_reason: str) -> None:
    request.environ[CONNECTION_ENVIRON_KEY].unsubscribe()


def init_sockets(app: Flask) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="threading",
        message_queue=app.config["REDIS_URL"],
        # Long polling would need sticky sessions across processes.
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_SIZE_BYTES,
        # Disables the Origin check. It protects cookies, of which there are none, and behind a
        # proxy it would refuse React Native, which sends the server's public address as Origin.
        cors_allowed_origins=[],
    )
    socketio.on_event("connect", subscribe_socket)
    socketio.on_event("disconnect", unsubscribe_socket)

    middleware = ConnectionMiddleware(app.wsgi_app, app.config["MAX_SOCKET_COUNT"])
    app.wsgi_app = middleware  # type: ignore[method-assign]
    app.extensions["socket_connections"] = middleware
    socketio.start_background_task(run_watchdog, app, middleware.get_connections)
