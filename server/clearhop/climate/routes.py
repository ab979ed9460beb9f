from http import HTTPStatus

from flask_smorest import Blueprint

from clearhop.climate.schemas import ClimateSchema
from clearhop.climate.service import Climate, look_up_climate
from clearhop.terrain.schemas import PointQuerySchema

blueprint = Blueprint("climate", __name__, description="Climate inputs of ITU-R P.530.")


@blueprint.get("/climate")
@blueprint.arguments(PointQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ClimateSchema)
def get_climate(lat: float, lng: float) -> Climate:
    """Get the values of the ITU-R climate maps at a point."""
    return look_up_climate(lat, lng)
