import pytest
import requests
import socketio

from tests.support.devices import TIMEOUT_S, Device
from tests.support.processes import run_gunicorn

PREVIEW_ORIGIN = "http://localhost:8082"


@pytest.fixture(scope="module")
def server(deployment):
    settings = {
        "CORS_ORIGINS": PREVIEW_ORIGIN,
        "MAX_SOCKET_COUNT": "2",
        "RATE_LIMIT_DEFAULT": "1/hour",
        "TRUSTED_PROXY_COUNT": "1",
    }
    with run_gunicorn({**deployment.server.environment, **settings}) as server:
        yield server


def test_rate_limit_uses_the_address_that_the_trusted_proxy_appended(server):
    statuses = [
        requests.get(
            f"{server.url}/config", headers={"X-Forwarded-For": addresses}, timeout=TIMEOUT_S
        ).status_code
        for addresses in ("127.0.0.2", "127.0.0.3", "127.0.0.4, 127.0.0.2")
    ]

    assert statuses == [200, 200, 429]


def test_configured_origin_may_read_retry_after(server):
    headers = {"Origin": PREVIEW_ORIGIN}

    response = requests.get(f"{server.url}/health", headers=headers, timeout=TIMEOUT_S)

    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_socket_beyond_the_limit_is_refused_while_http_works(
    deployment, server, email, connect_device
):
    device = Device(server.url, deployment.sign_in(email).token)
    connect_device(device)
    connect_device(device)

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_device(device)
    assert device.pull_links()["links"] == []


def test_oversized_chunked_body_is_refused(server):
    response = requests.post(
        f"{server.url}/auth/request-code",
        data=iter([b" " * 660_000]),
        headers={"Content-Type": "application/json"},
        timeout=TIMEOUT_S,
    )

    assert response.json()["code"] == "payload_too_large"
