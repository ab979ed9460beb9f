from flask import Response
from flask_jwt_extended import current_user

from clearhop.auth import rate_limits
from clearhop.auth.accounts import Session, create_session, delete_user
from clearhop.auth.codes import create_code_request
from clearhop.auth.decorators import token_required
from clearhop.auth.schemas import CodeRequestSchema, CodeVerificationSchema, SessionSchema
from clearhop.auth.tasks import send_sign_in_code
from clearhop.auth.tokens import BEARER_SECURITY, get_current_token_id, revoke_token
from clearhop.blueprint import JsonBlueprint
from clearhop.status.decorators import cloud_required

blueprint = JsonBlueprint("auth", __name__, description="Sign-in and accounts")


@blueprint.post("/auth/request-code")
@cloud_required
@rate_limits.limit_requests_per_client
@rate_limits.limit_requests_per_email
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(202)
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def request_code(email: str) -> Response:
    """Email a sign-in code, which replaces the address's previous one."""
    send_sign_in_code.delay(str(create_code_request(email)))
    return Response(status=202)


@blueprint.post("/auth/verify")
@cloud_required
@rate_limits.limit_failures_per_client
@rate_limits.limit_failures_per_email
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@blueprint.alt_response(400, "BAD_REQUEST")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
def verify_code(email: str, code: str) -> Session:
    """Exchange a code for an access token. The first sign-in creates the account."""
    return create_session(email, code)


@blueprint.post("/auth/sign-out")
@token_required
@blueprint.doc(security=BEARER_SECURITY)
@blueprint.response(204)
@blueprint.alt_response(401, "UNAUTHORIZED")
def sign_out() -> None:
    """Revoke the request's access token."""
    revoke_token(get_current_token_id())


@blueprint.delete("/account")
@token_required
@blueprint.doc(security=BEARER_SECURITY)
@blueprint.response(204)
@blueprint.alt_response(401, "UNAUTHORIZED")
def delete_account() -> None:
    """Delete the account with all of its links and access tokens."""
    delete_user(current_user.id)
