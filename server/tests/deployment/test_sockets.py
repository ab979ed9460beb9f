from contextlib import closing

import pytest
import websocket

from tests.support.database import refuse_connections
from tests.support.devices import TIMEOUT_S
from tests.support.links import create_link
from tests.support.processes import run_flask_command


def sign_out(device):
    device.send_request("POST", "/auth/sign-out").raise_for_status()


def test_save_and_delete_notify_the_users_other_device(deployment, email, connect_device):
    writer, reader = deployment.sign_in(email), deployment.sign_in(email)
    socket = connect_device(reader)
    link = create_link()

    writer.put_link(link)
    assert socket.wait_for_event() == "links_changed"

    writer.send_request("DELETE", f"/links/{link['id']}")
    assert socket.wait_for_event() == "links_changed"


def test_save_notifies_neither_its_device_nor_another_user(deployment, email, connect_device):
    devices = [deployment.sign_in(email), deployment.sign_in(f"other-{email}")]
    sockets = [connect_device(device) for device in devices]

    devices[0].put_link(create_link())
    # A notification would arrive before the disconnection.
    for device in devices:
        sign_out(device)

    assert [socket.wait_for_event() for socket in sockets] == ["disconnect", "disconnect"]


def test_sign_out_ends_the_socket_and_its_notifications(deployment, email, connect_device):
    writer, reader = deployment.sign_in(email), deployment.sign_in(email)
    socket = connect_device(reader)

    sign_out(reader)
    writer.put_link(create_link())

    assert socket.wait_for_event() == "disconnect"


def test_account_deletion_ends_the_sockets_of_other_devices(deployment, email, connect_device):
    socket = connect_device(deployment.sign_in(email))

    deployment.sign_in(email).send_request("DELETE", "/account")

    assert socket.wait_for_event() == "disconnect"


@pytest.mark.parametrize(
    "auth", [None, "token", {"token": None}, {"token": "a.b.c"}, {"token": "\ud800"}]
)
def test_socket_without_a_valid_token_is_refused(deployment, open_socket, auth):
    assert open_socket(deployment.server.url, auth).wait_for_event() == "refused: unauthorized"


def test_revoked_token_is_refused(deployment, email, open_socket):
    device = deployment.sign_in(email)
    sign_out(device)

    socket = open_socket(device.url, {"token": device.token})

    assert socket.wait_for_event() == "refused: unauthorized"


def test_origin_that_differs_from_the_proxied_host_is_accepted(deployment, email, open_socket):
    device = deployment.sign_in(email)

    socket = open_socket(device.url, {"token": device.token}, origin="https://api.example.com")

    assert socket.wait_for_event() == "connect"


def test_cloud_switch_ends_and_refuses_sockets(deployment, email, connect_device, open_socket):
    device = deployment.sign_in(email)
    socket = connect_device(device)

    run_flask_command(deployment.server.environment, "cloud", "disable")
    try:
        assert socket.wait_for_event() == "disconnect"
        new_socket = open_socket(device.url, {"token": device.token})
        assert new_socket.wait_for_event() == "refused: cloud_disabled"
    finally:
        run_flask_command(deployment.server.environment, "cloud", "enable")


def test_database_outage_is_not_reported_as_unauthorized(deployment, email, open_socket):
    device = deployment.sign_in(email)

    with refuse_connections(deployment.server.environment["DATABASE_URL"]):
        socket = open_socket(device.url, {"token": device.token})
        assert socket.wait_for_event() == "refused: service_unavailable"


def test_websocket_that_never_authenticates_is_closed(deployment):
    url = deployment.server.url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"

    with closing(websocket.create_connection(url, timeout=TIMEOUT_S)) as connection:
        connection.recv()
        with pytest.raises(websocket.WebSocketConnectionClosedException):
            connection.recv()
