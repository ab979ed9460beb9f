"""Ends sockets that are not, or no longer, authorized.

It polls the database because a token can be revoked, and cloud saving disabled, by another
process, with which this one shares nothing else unless `REDIS_URL` is set.
"""

import time
from collections.abc import Callable

from flask import Flask
from flask_socketio import disconnect

from clearhop.auth.tokens import filter_valid_token_ids
from clearhop.sockets.connections import Connection
from clearhop.status.services import is_cloud_enabled

POLL_INTERVAL_S = 2
AUTHENTICATION_TIMEOUT_S = 10


def close_unauthenticated_connections(connections: list[Connection]) -> None:
    """Socket.IO leaves it to a refused or disconnected client to close the WebSocket."""
    cutoff_s = time.monotonic() - AUTHENTICATION_TIMEOUT_S
    for connection in connections:
        if connection.subscription is None and connection.unsubscribed_since_s < cutoff_s:
            connection.close()


def disconnect_revoked_connections(connections: list[Connection]) -> None:
    subscriptions = list(filter(None, (connection.subscription for connection in connections)))
    if not subscriptions:
        return
    token_ids = {subscription.token_id for subscription in subscriptions}
    valid_token_ids = filter_valid_token_ids(token_ids) if is_cloud_enabled() else set()
    for subscription in subscriptions:
        if subscription.token_id not in valid_token_ids:
            disconnect(subscription.sid, namespace="/")


def run_watchdog(app: Flask, get_connections: Callable[[], list[Connection]]) -> None:
    while True:
        time.sleep(POLL_INTERVAL_S)
        connections = get_connections()
        close_unauthenticated_connections(connections)
        try:
            with app.app_context():
                disconnect_revoked_connections(connections)
        except Exception as error:
            # The thread must outlive a database outage.
            app.logger.error("Could not check the tokens of open sockets: %s", error)
