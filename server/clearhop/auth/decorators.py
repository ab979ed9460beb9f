from flask import request
from flask_jwt_extended import verify_jwt_in_request

from clearhop.auth.errors import UnauthorizedError
from clearhop.guards import create_guard


def require_token() -> None:
    # No JWT contains a comma, and Flask-JWT-Extended raises IndexError for a header such as ", ,".
    if "," in request.headers.get("Authorization", ""):
        raise UnauthorizedError
    verify_jwt_in_request()


token_required = create_guard(require_token)
