"""Schemas and fields that all resources share."""

from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, ValidationError, fields

from clearhop.errors import ErrorCode
from clearhop.timestamps import UNIX_EPOCH, format_timestamp, truncate_to_milliseconds


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSchema(Schema):
    """Uses camelCase keys in JSON for fields that set no `data_key`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 time with an offset, normalized to UTC milliseconds."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        try:
            time = super()._deserialize(value, *args, **kwargs).astimezone(UTC)
        except OverflowError as error:
            raise ValidationError("The year is out of range.") from error
        if time < UNIX_EPOCH:
            raise ValidationError("Must not be before 1970.")
        return truncate_to_milliseconds(time)

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_timestamp(value)


class ErrorSchema(CamelCaseSchema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(
        required=True, metadata={"description": "For developers. Clients branch on `code`."}
    )
    errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        metadata={"description": "With `validation_failed`: messages by dotted parameter path."},
    )
    server_time = Timestamp(metadata={"description": "With `clock_ahead`."})
