from tests.support.database import refuse_connections, terminate_connections
from tests.support.link_requests import pull_changes, put_link
from tests.support.links import create_link
from tests.support.responses import get_error

SERVICE_UNAVAILABLE = (503, "service_unavailable")


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_health_check_succeeds(client):
    assert client.get("/health").json == {"status": "ok"}


def test_terminated_connections_are_replaced_without_an_error(user_client, environment):
    link = put_link(user_client, create_link()).json

    terminate_connections(environment["DATABASE_URL"])

    assert pull_changes(user_client)["links"] == [link]


def test_write_interrupted_by_a_lost_connection_can_be_repeated(
    user_client, environment, monkeypatch
):
    link = create_link()
    with monkeypatch.context() as patch:
        patch.setattr(
            "clearhop.links.services.check_link_limit",
            lambda _owner_id: terminate_connections(environment["DATABASE_URL"]),
        )
        assert get_error(put_link(user_client, link)) == SERVICE_UNAVAILABLE

    assert put_link(user_client, link).json["name"] == link["name"]


def test_outage_fails_the_health_check(client, environment):
    with refuse_connections(environment["DATABASE_URL"]):
        assert get_error(client.get("/health")) == SERVICE_UNAVAILABLE


def test_outage_does_not_sign_the_user_out(user_client, environment):
    with refuse_connections(environment["DATABASE_URL"]):
        assert get_error(user_client.get("/links")) == SERVICE_UNAVAILABLE

    assert user_client.get("/links").status_code == 200
