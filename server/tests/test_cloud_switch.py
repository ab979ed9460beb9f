import pytest

from tests.support.link_requests import delete_link, pull_changes, put_link
from tests.support.links import create_link
from tests.support.responses import get_error

CLOUD_DISABLED = (403, "cloud_disabled")


@pytest.fixture
def run_cloud_command(app):
    return lambda command: app.test_cli_runner().invoke(args=["cloud", command]).output


def test_cloud_is_enabled_by_default(client, run_cloud_command):
    assert client.get("/config").json == {"cloudEnabledRemote": True}
    assert run_cloud_command("status") == "Cloud saving is enabled.\n"


def test_config_reports_the_switch(client, run_cloud_command):
    assert run_cloud_command("disable") == "Cloud saving is disabled.\n"
    assert client.get("/config").json == {"cloudEnabledRemote": False}


def test_switch_stops_sign_in(client, request_code, run_cloud_command):
    body = {"email": "user@example.com"}
    code = request_code(body["email"])
    run_cloud_command("disable")

    assert get_error(client.post("/auth/request-code", json=body)) == CLOUD_DISABLED
    assert get_error(client.post("/auth/verify", json={**body, "code": code})) == CLOUD_DISABLED


def test_switch_stops_sync(user_client, run_cloud_command):
    run_cloud_command("disable")

    assert get_error(user_client.get("/links")) == CLOUD_DISABLED
    assert get_error(put_link(user_client, create_link())) == CLOUD_DISABLED
    assert get_error(delete_link(user_client, create_link())) == CLOUD_DISABLED


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_switch_allows_sign_out_and_account_deletion(user_client, run_cloud_command, method, path):
    run_cloud_command("disable")

    assert user_client.open(path, method=method).status_code == 204


def test_switch_allows_terrain(client, run_cloud_command):
    run_cloud_command("disable")

    assert client.get("/profile?aLat=0&aLng=0&bLat=0&bLng=0.1").status_code == 200


def test_links_and_tokens_outlast_the_switch(user_client, run_cloud_command):
    link = put_link(user_client, create_link()).json

    run_cloud_command("disable")
    run_cloud_command("enable")

    assert pull_changes(user_client)["links"] == [link]
