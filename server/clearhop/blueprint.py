from typing import Any

import flask_smorest
import orjson
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from clearhop.errors import ValidationFailedError


class OrjsonParser(FlaskParser):
    """webargs' own decoder accepts NaN and lone surrogates, and overflows on deep nesting."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        if not req.is_json:
            raise ValidationFailedError({"Content-Type": ["Must be application/json."]})
        try:
            return orjson.loads(req.get_data())
        except orjson.JSONDecodeError as error:
            raise ValidationFailedError({"body": [f"Invalid JSON: {error}."]}) from error


class JsonBlueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    """A blueprint whose routes take JSON bodies."""

    ARGUMENTS_PARSER = OrjsonParser()
