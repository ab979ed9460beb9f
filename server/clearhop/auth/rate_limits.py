"""Route decorators that limit code requests and failed attempts, per address and per client."""

from flask import request
from flask_limiter.util import get_remote_address
from marshmallow import EXCLUDE, ValidationError
from werkzeug import Response

from clearhop.auth.errors import InvalidCodeError
from clearhop.auth.schemas import CodeRequestSchema
from clearhop.rate_limits import create_limit_provider, limiter


def get_email_key() -> str:
    """Return the body's normalized address. A request without one counts against its client."""
    try:
        body = CodeRequestSchema().load(request.get_json(silent=True) or {}, unknown=EXCLUDE)
    except ValidationError:
        return get_remote_address()
    return str(body["email"])


def is_failed_attempt(response: Response) -> bool:
    return response.status_code == InvalidCodeError.status


limit_requests_per_client = limiter.limit(
    create_limit_provider("RATE_LIMIT_CODE_REQUESTS_PER_CLIENT")
)
limit_requests_per_email = limiter.limit(
    create_limit_provider("RATE_LIMIT_CODE_REQUESTS_PER_EMAIL"), key_func=get_email_key
)
limit_failures_per_client = limiter.limit(
    create_limit_provider("RATE_LIMIT_CODE_FAILURES_PER_CLIENT"),
    deduct_when=is_failed_attempt,
    override_defaults=False,
)
limit_failures_per_email = limiter.limit(
    create_limit_provider("RATE_LIMIT_CODE_FAILURES_PER_EMAIL"),
    key_func=get_email_key,
    deduct_when=is_failed_attempt,
    override_defaults=False,
)
