from uuid import UUID

from flask import current_app

from clearhop.auth.tokens import get_user_token_ids


def notify_links_changed(user_id: UUID, source_token_id: str) -> None:
    """Notify the user's devices, except the one that made the change. A room is a token id."""
    rooms = get_user_token_ids(user_id) - {source_token_id}
    # An empty list of rooms would broadcast to all users.
    if rooms:
        current_app.extensions["socketio"].emit("links_changed", to=list(rooms))
