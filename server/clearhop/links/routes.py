from datetime import datetime
from typing import Any

from flask import Response, jsonify
from flask_jwt_extended import current_user

from clearhop.auth.decorators import token_required
from clearhop.auth.tokens import BEARER_SECURITY, get_current_token_id
from clearhop.blueprint import JsonBlueprint
from clearhop.errors import ValidationFailedError
from clearhop.links.schemas import (
    DeleteQuerySchema,
    LinkContentSchema,
    LinkInputSchema,
    LinkPathSchema,
    PullQuerySchema,
    WriteQuerySchema,
    serialize_entry,
)
from clearhop.links.services import LinkWrite, apply_write, get_changes
from clearhop.sockets.notifications import notify_links_changed
from clearhop.status.decorators import cloud_required
from clearhop.timestamps import format_timestamp

blueprint = JsonBlueprint("links", __name__, description="Sync of saved links")

content_schema = LinkContentSchema()


@blueprint.get("/links")
@token_required
@cloud_required
@blueprint.doc(security=BEARER_SECURITY)
@blueprint.arguments(PullQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, "LinkChanges")
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
def get_links(since: datetime | None = None) -> Response:
    """Return the links and tombstones that changed after `since`."""
    changes = get_changes(current_user, since)
    return jsonify(
        links=[serialize_entry(entry) for entry in changes.entries],
        cursor=format_timestamp(changes.cursor),
    )


@blueprint.put("/links/<link_id>")
@token_required
@cloud_required
@blueprint.doc(security=BEARER_SECURITY)
@blueprint.arguments(LinkPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(WriteQuerySchema, location="query", as_kwargs=True)
@blueprint.arguments(LinkInputSchema())
@blueprint.response(200, "LinkEntry")
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(409, "CONFLICT")
def put_link(
    link: dict[str, Any], link_id: str, base_updated_at: datetime | None = None
) -> Response:
    """Create or replace a link. Returns the stored entry, which differs if the write lost."""
    if link["id"] != link_id:
        raise ValidationFailedError({"id": [f"Must equal the id in the path, {link_id}."]})
    content = content_schema.dump(link)
    return handle_write(LinkWrite(link_id, content, link["updated_at"], base_updated_at))


@blueprint.delete("/links/<link_id>")
@token_required
@cloud_required
@blueprint.doc(security=BEARER_SECURITY)
@blueprint.arguments(LinkPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(DeleteQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, "LinkEntry")
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(409, "CONFLICT")
def delete_link(
    link_id: str, deleted_at: datetime | None = None, base_updated_at: datetime | None = None
) -> Response:
    """Store a tombstone. Returns the stored entry, which differs if the deletion lost."""
    return handle_write(LinkWrite(link_id, None, deleted_at, base_updated_at))


def handle_write(write: LinkWrite) -> Response:
    result = apply_write(current_user.id, write)
    if result.is_applied:
        notify_links_changed(current_user.id, source_token_id=get_current_token_id())
    return jsonify(serialize_entry(result.entry))
