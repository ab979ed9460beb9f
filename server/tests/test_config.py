import pytest

from clearhop import create_app
from clearhop.config import ConfigurationError, load_config

REQUIRED_VARIABLES = {"DATABASE_URL": "postgresql:///clearhop", "JWT_SECRET_KEY": "x" * 32}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite://"),
        ("JWT_SECRET_KEY", ""),
        ("JWT_SECRET_KEY", "short"),
        ("MAIL_PORT", "smtp"),
        ("RATE_LIMIT_DEFAULT", "many"),
    ],
)
def test_server_refuses_to_start_and_names_the_variable(name, value):
    with pytest.raises(ConfigurationError, match=name):
        create_app({**REQUIRED_VARIABLES, name: value})


def test_origins_are_split_at_commas():
    config = load_config({**REQUIRED_VARIABLES, "CORS_ORIGINS": "http://a.test,http://b.test"})

    assert config["CORS_ORIGINS"] == ["http://a.test", "http://b.test"]


def test_cross_origin_requests_are_not_allowed_by_default(client):
    response = client.get("/config", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers
