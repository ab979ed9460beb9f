from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from clearhop.database import db
from tests.support.links import create_link
from tests.support.responses import get_error

UNAUTHORIZED = (401, "unauthorized")
ACCOUNT_DELETED = (401, "account_deleted")
LINK_PATH = f"/links/{create_link()['id']}"


def get_claims(client):
    token = client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/links"),
        ("PUT", LINK_PATH),
        ("DELETE", LINK_PATH),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/account"),
    ],
    ids=["pull", "put", "delete", "sign-out", "account"],
)
def test_route_requires_a_token(client, method, path):
    assert get_error(client.open(path, method=method)) == UNAUTHORIZED


@pytest.mark.parametrize(
    "header",
    ["", "Bearer", "Bearer x", "Bearer a.b.c", "Bearer a b", "Bearer é", "Basic eDp5", ", ,"],
)
def test_malformed_authorization_header_gets_401(client, header):
    assert get_error(client.get("/links", headers={"Authorization": header})) == UNAUTHORIZED


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_gets_401(client, user_client, key, algorithm):
    token = jwt.encode(get_claims(user_client), key, algorithm)

    response = client.get("/links", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == UNAUTHORIZED


@pytest.mark.parametrize(("offset_s", "expected_status"), [(-1, 200), (0, 401)])
def test_token_expires_after_90_days(clock, sign_in, offset_s, expected_status):
    client = sign_in()
    clock.shift(timedelta(days=90, seconds=offset_s))

    assert client.get("/links").status_code == expected_status


def test_sign_out_revokes_only_its_own_token(sign_in):
    first_client, second_client = sign_in(), sign_in()

    assert first_client.post("/auth/sign-out").status_code == 204

    assert get_error(first_client.get("/links")) == UNAUTHORIZED
    assert second_client.get("/links").status_code == 200


def test_account_deletion_revokes_every_token_for_good(sign_in):
    first_client, second_client = sign_in(), sign_in()

    assert first_client.delete("/account").status_code == 204
    sign_in()

    assert get_error(first_client.get("/links")) == ACCOUNT_DELETED
    assert get_error(second_client.get("/links")) == ACCOUNT_DELETED


def test_account_deletion_leaves_no_rows(app, user_client):
    link = create_link()
    assert user_client.put(f"/links/{link['id']}", json=link).status_code == 200

    user_client.delete("/account")

    with app.app_context():
        for table in db.metadata.sorted_tables:
            assert db.session.scalar(select(func.count()).select_from(table)) == 0, table.name
