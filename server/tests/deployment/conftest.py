"""These tests run gunicorn and the Celery worker as processes."""

from contextlib import ExitStack, closing
from uuid import uuid4

import pytest

from tests.support.devices import SocketClient, run_deployment


@pytest.fixture(scope="session")
def deployment():
    with run_deployment() as deployment:
        yield deployment


@pytest.fixture
def email():
    return f"{uuid4()}@example.com"


@pytest.fixture
def open_socket():
    with ExitStack() as stack:
        yield lambda *args, **kwargs: stack.enter_context(closing(SocketClient(*args, **kwargs)))


@pytest.fixture
def connect_device(open_socket):
    def connect_device(device, **options):
        socket = open_socket(device.url, {"token": device.token}, **options)
        assert socket.wait_for_event() == "connect"
        return socket

    return connect_device
