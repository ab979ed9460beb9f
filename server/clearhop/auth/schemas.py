from typing import Any

from marshmallow import fields, validate

from clearhop.auth.codes import CODE_LENGTH
from clearhop.schemas import CamelCaseSchema

# RFC 5321, section 4.5.3.1.3, less the angle brackets.
MAX_EMAIL_LENGTH = 254


class NormalizedEmail(fields.Email):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).strip().lower()


class CodeRequestSchema(CamelCaseSchema):
    email = NormalizedEmail(
        required=True,
        validate=[
            validate.Length(max=MAX_EMAIL_LENGTH),
            # Mail software rewrites other addresses, which could redirect the code.
            validate.Regexp(r"^[!#-~]+$", error="Must be printable ASCII without quotes."),
        ],
        metadata={"description": "Trimmed and lower-cased."},
    )


class CodeVerificationSchema(CodeRequestSchema):
    code = fields.String(
        required=True,
        validate=validate.Regexp(
            rf"^[0-9]{{{CODE_LENGTH}}}$", error=f"Must be {CODE_LENGTH} digits."
        ),
    )


class SessionSchema(CamelCaseSchema):
    user_id = fields.UUID(required=True)
    email = fields.String(required=True)
    access_token = fields.String(required=True)
