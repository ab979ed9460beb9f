"""The deployment with `REDIS_URL` set."""

import shutil
import socket
import subprocess
from contextlib import closing

import pytest
import redis
import requests

from tests.support.devices import TIMEOUT_S, Device, run_deployment
from tests.support.links import create_link
from tests.support.polling import wait_until
from tests.support.processes import run_gunicorn
from tests.support.smtp import REFUSED_DOMAIN, find_free_port


class RedisServer:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}/0"
        self.start()

    def start(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port)], cwd=self._directory
        )
        wait_until(self._is_ready)

    def close(self):
        self._process.kill()
        self._process.wait()

    def _is_ready(self):
        try:
            return redis.from_url(self.url).ping()
        except redis.ConnectionError:
            return False


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    if shutil.which("redis-server") is None:
        pytest.skip("redis-server is not installed")
    with closing(RedisServer(tmp_path_factory.mktemp("redis"))) as server:
        yield server


@pytest.fixture(scope="module")
def redis_deployment(redis_server):
    with run_deployment(REDIS_URL=redis_server.url) as deployment:
        yield deployment


def test_save_notifies_a_socket_of_another_process(redis_deployment, email, connect_device):
    writer, reader = redis_deployment.sign_in(email), redis_deployment.sign_in(email)
    reader_socket = connect_device(reader)

    with run_gunicorn(redis_deployment.server.environment) as other_server:
        Device(other_server.url, writer.token).put_link(create_link())

        assert reader_socket.wait_for_event() == "links_changed"


def test_worker_with_a_scheduled_retry_outlasts_a_redis_restart(
    redis_server, redis_deployment, email
):
    smtp_sink = redis_deployment.smtp_sink
    url = f"{redis_deployment.server.url}/auth/request-code"
    # Retry delays are random and may be 0. With several tasks, some retry is always scheduled.
    for index in range(8):
        requests.post(url, json={"email": f"{index}@{REFUSED_DOMAIN}"}, timeout=TIMEOUT_S)
    wait_until(lambda: smtp_sink.refusal_count >= 16)

    redis_server.close()
    redis_server.start()

    assert redis_deployment.sign_in(email).pull_links()["links"] == []


def test_save_succeeds_while_redis_does_not_respond(deployment, email):
    writer, reader = deployment.sign_in(email), deployment.sign_in(email)
    link = create_link()

    with socket.create_server(("127.0.0.1", 0)) as listener:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}/0"
        with run_gunicorn({**deployment.server.environment, "REDIS_URL": redis_url}) as server:
            Device(server.url, writer.token).put_link(link)

    assert [entry["id"] for entry in reader.pull_links()["links"]] == [link["id"]]
