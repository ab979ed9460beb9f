"""Parameters, bodies and responses of the `/links` routes."""

from typing import Any

from apispec import APISpec
from marshmallow import Schema, fields
from marshmallow.validate import OneOf

from clearhop.links.fields import TrimmedString, UuidString
from clearhop.links.models import LinkEntry
from clearhop.links.plan_schemas import NAME_LENGTH, LinkPlanSchema
from clearhop.schemas import CamelCaseSchema, Timestamp
from clearhop.timestamps import format_timestamp

IGNORED = {"description": "Ignored."}


def create_null_field(*, required: bool) -> fields.Raw:
    return fields.Raw(
        required=required, allow_none=True, validate=OneOf([None], error="Must be null.")
    )


class LinkContentSchema(LinkPlanSchema):
    """The fields that `LinkEntry.content` stores."""

    name = TrimmedString(required=True, validate=NAME_LENGTH)
    created_at = Timestamp(required=True)


class LinkVersionSchema(CamelCaseSchema):
    id = UuidString(required=True)
    updated_at = Timestamp(required=True)


class LinkInputSchema(LinkContentSchema, LinkVersionSchema):
    owner_id = fields.String(allow_none=True, metadata=IGNORED)
    sync_state = fields.String(
        validate=OneOf(["local", "pending", "synced", "deleted"]), metadata=IGNORED
    )
    deleted_at = create_null_field(required=False)


class LinkSchema(LinkContentSchema, LinkVersionSchema):
    owner_id = fields.UUID(required=True)
    deleted_at = create_null_field(required=True)


class TombstoneSchema(LinkVersionSchema):
    deleted_at = Timestamp(required=True)


class LinkPathSchema(Schema):
    link_id = UuidString(required=True)


class PullQuerySchema(CamelCaseSchema):
    since = Timestamp(metadata={"description": "The previous `cursor`. Omit it to get everything."})


class WriteQuerySchema(CamelCaseSchema):
    base_updated_at = Timestamp(
        metadata={
            "description": "The `updatedAt` of the stored version that the client last saw. "
            "If the stored version has another, nothing is written."
        }
    )


class DeleteQuerySchema(WriteQuerySchema):
    deleted_at = Timestamp(
        metadata={"description": "Competes like `updatedAt`. If omitted, the deletion is latest."}
    )


def register_link_components(spec: APISpec) -> None:
    """Document the responses. They are composed here because marshmallow has no union type."""
    spec.components.schema("Link", schema=LinkSchema)
    spec.components.schema("Tombstone", schema=TombstoneSchema)
    spec.components.schema("LinkEntry", {"oneOf": ["Link", "Tombstone"]})
    spec.components.schema(
        "LinkChanges",
        {
            "type": "object",
            "properties": {
                "links": {"type": "array", "items": "LinkEntry"},
                "cursor": {"type": "string", "format": "date-time"},
            },
            "required": ["links", "cursor"],
            "additionalProperties": False,
        },
    )


def serialize_entry(entry: LinkEntry) -> dict[str, Any]:
    """Return a `Link` or `Tombstone`. The content was serialized when it was written."""
    updated_at = format_timestamp(entry.updated_at)
    version = {"id": entry.id, "updatedAt": updated_at}
    if entry.content is None:
        return {**version, "deletedAt": updated_at}
    return {**version, **entry.content, "ownerId": str(entry.owner_id), "deletedAt": None}
