from typing import Any

import flask_smorest
import orjson
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from clearhop.errors import ValidationFailedError


class OrjsonParser(FlaskParser):
    """webargs' own decoder accepts NaN and lone surrogates, and overflows on deep nesting."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        if not req.is_json:
            raise ValidationFailedError({"Content-Type": ["Must be application/json."]})
        body = req.get_data()
        # Werkzeug refuses an excessive Content-Length, but truncates a chunked body.
        if req.content_length is None and len(body) == req.max_content_length:
            raise RequestEntityTooLarge
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ValidationFailedError({"body": [f"Invalid JSON: {error}."]}) from error


class JsonBlueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    """A blueprint whose routes take JSON bodies."""

    ARGUMENTS_PARSER = OrjsonParser()
