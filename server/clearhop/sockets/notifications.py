from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from flask import current_app

from clearhop.auth.tokens import get_user_token_ids

# Socket.IO publishes to Redis without a timeout, which must not block a request.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="notifications")


def notify_links_changed(user_id: UUID, source_token_id: str) -> None:
    """Notify the user's devices, except the one that made the change. A room is a token id."""
    rooms = get_user_token_ids(user_id) - {source_token_id}
    # An empty list of rooms would broadcast to all users.
    if rooms:
        _executor.submit(current_app.extensions["socketio"].emit, "links_changed", to=list(rooms))
