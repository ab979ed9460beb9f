"""Sends generated valid and invalid requests to every route of the committed `openapi.json`."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from clearhop.openapi import OPENAPI_PATH
from tests.support.link_requests import delete_link, put_link
from tests.support.links import create_complete_link, create_link

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def headers(user_client):
    """Authorizes as a user who has a link and a tombstone."""
    put_link(user_client, create_complete_link())
    delete_link(user_client, create_link())
    return {"Authorization": user_client.environ_base["HTTP_AUTHORIZATION"]}


@schema.parametrize()
@settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, app, headers):
    # The schema cannot express that the ids in the path and in the body are equal.
    if isinstance(case.body, dict) and "id" in case.body:
        case.body["id"] = case.path_parameters.get("link_id")

    case.call_and_validate(app=app, headers=headers, checks=CHECKS)
