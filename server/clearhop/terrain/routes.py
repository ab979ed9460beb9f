from collections.abc import Callable
from http import HTTPStatus
from typing import Any

from flask import Response, jsonify
from flask_smorest import Blueprint

from clearhop.schemas import ErrorSchema
from clearhop.terrain.errors import DownloadPendingError
from clearhop.terrain.profile_json import serialize_points
from clearhop.terrain.schemas import (
    ElevationSchema,
    PointQuerySchema,
    ProfileQuerySchema,
    ProfileSchema,
    TerrainPendingSchema,
    TerrainSourceSchema,
)
from clearhop.terrain.service import Elevation, get_terrain_service

POLL_INTERVAL_S = 1

RETRY_AFTER_HEADER = {"Retry-After": {"description": "Seconds.", "schema": {"type": "integer"}}}
DOWNLOAD_RESPONSES = (
    (HTTPStatus.ACCEPTED, TerrainPendingSchema, "A tile is downloading. Repeat the request."),
    (HTTPStatus.TOO_MANY_REQUESTS, ErrorSchema, "`rate_limited`: too many downloads were started."),
    (HTTPStatus.SERVICE_UNAVAILABLE, ErrorSchema, "`terrain_unavailable`: a download failed."),
)

blueprint = Blueprint("terrain", __name__, description="Ground elevation above sea level.")
sources_schema = TerrainSourceSchema(many=True)


def document_download_responses(view: Callable[..., Any]) -> Callable[..., Any]:
    for status, schema, description in DOWNLOAD_RESPONSES:
        view = blueprint.alt_response(
            status, schema=schema, description=description, headers=RETRY_AFTER_HEADER
        )(view)
    return view


@blueprint.errorhandler(DownloadPendingError)
def handle_pending_download(_error: DownloadPendingError) -> Response:
    response = jsonify(TerrainPendingSchema().dump({"retry_after_s": POLL_INTERVAL_S}))
    response.status_code = HTTPStatus.ACCEPTED
    response.headers["Retry-After"] = str(POLL_INTERVAL_S)
    return response


@blueprint.get("/elevation")
@blueprint.arguments(PointQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ElevationSchema)
@blueprint.alt_response(
    HTTPStatus.NOT_FOUND,
    schema=ErrorSchema,
    description="`no_terrain_data`: a void or an uncovered point.",
)
@document_download_responses
def get_elevation(lat: float, lng: float) -> Elevation:
    """Get the ground elevation of a point."""
    return get_terrain_service().compute_elevation(lat, lng)


@blueprint.get("/profile")
@blueprint.arguments(ProfileQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ProfileSchema)
@document_download_responses
def get_profile(
    a_lat: float, a_lng: float, b_lat: float, b_lng: float, point_count: int
) -> Response:
    """Get the ground elevations along the great circle from A to B, at most 300 km apart."""
    profile = get_terrain_service().compute_profile(a_lat, a_lng, b_lat, b_lng, point_count)
    points = serialize_points(profile.distances_km, profile.elevations_m)
    return jsonify(points=points, sources=sources_schema.dump(profile.sources))
