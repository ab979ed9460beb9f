import os
from collections.abc import Mapping

from flask import Flask, Response
from flask_cors import CORS
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from clearhop.api import create_api
from clearhop.auth.tokens import init_tokens
from clearhop.cleanup import schedule_cleanup
from clearhop.config import load_config
from clearhop.database import init_database
from clearhop.error_handlers import register_error_handlers
from clearhop.json_provider import OrjsonProvider
from clearhop.rate_limits import init_rate_limits
from clearhop.sockets.server import init_sockets
from clearhop.status.commands import cloud_commands
from clearhop.task_queue import init_task_queue
from clearhop.terrain.extension import init_terrain

# The largest valid link, with every character escaped, is about 550 kB.
MAX_BODY_SIZE_BYTES = 640 * 1024


def _disable_caching(response: Response) -> Response:
    """Keep `response` out of a phone's disk cache, where iOS also stores the request's token."""
    response.headers["Cache-Control"] = "no-store"
    return response


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Create the application from the variables in `environment`."""
    app = Flask("clearhop", static_folder=None)
    app.config.update(load_config(environment), MAX_CONTENT_LENGTH=MAX_BODY_SIZE_BYTES)
    app.json = OrjsonProvider(app)

    init_database(app)
    init_task_queue(app)
    schedule_cleanup(app)
    init_rate_limits(app)
    init_tokens(app)
    init_sockets(app)
    Mail(app)
    app.cli.add_command(cloud_commands)
    init_terrain(app)
    create_api(app)
    # After create_api, in order to replace flask-smorest's error handler.
    register_error_handlers(app)
    app.after_request(_disable_caching)

    if app.config["CORS_ORIGINS"]:
        CORS(app, expose_headers=["Retry-After"], max_age=600)
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
    return app
