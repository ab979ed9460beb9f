"""Writes `openapi.json` without a database or secrets: `python -m clearhop.openapi`."""

import json
from pathlib import Path

import click
from flask import Flask

from clearhop.api import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@click.command()
@click.option("--check", is_flag=True, help="Write nothing, and fail if the file is stale.")
def write_openapi(check: bool) -> None:
    """Generate openapi.json from the route schemas."""
    document = json.dumps(create_api(Flask(__name__)).spec.to_dict(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise click.ClickException(f"{OPENAPI_PATH.name} is stale. Run `npm run generate`.")


if __name__ == "__main__":
    write_openapi()
