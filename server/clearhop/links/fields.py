"""Fields that match zod's rules, so that the app accepts every link that the server stores."""

from typing import Any

from marshmallow import fields, validate

# What `String.prototype.trim` removes (ECMA-262). `str.strip` uses a different set.
ECMASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)

# RFC 9562: versions 1 to 8, the nil UUID and the max UUID.
UUID_PATTERN = (
    "^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}"
    "|0{8}-0{4}-0{4}-0{4}-0{12}"
    "|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$"
)
UUID_LENGTH = 36


class Number(fields.Float):
    """A finite JSON number. `Float` would also accept a numeric string."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            raise self.make_error("invalid")
        return super()._deserialize(value, *args, **kwargs)


class TrimmedString(fields.String):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).strip(ECMASCRIPT_WHITESPACE)


class UuidString(fields.String):
    """A UUID that keeps its letter case, because the app compares ids as strings."""

    def __init__(self, *, required: bool) -> None:
        # Python's `$` also matches before a final newline, which the length check excludes.
        validators = [
            validate.Regexp(UUID_PATTERN, error="Not a valid UUID."),
            validate.Length(equal=UUID_LENGTH),
        ]
        super().__init__(required=required, validate=validators)
