import requests

from tests.support.database import refuse_connections
from tests.support.devices import TIMEOUT_S, Device
from tests.support.links import create_link
from tests.support.processes import run_gunicorn, run_server, run_worker
from tests.support.smtp import run_smtp_sink


def test_sign_in_works_after_a_database_outage(deployment, email):
    device = deployment.sign_in(email)
    with refuse_connections(deployment.server.environment["DATABASE_URL"]):
        assert device.send_request("GET", "/links").status_code == 503

    assert deployment.sign_in(email).pull_links()["links"] == []


def test_acknowledged_link_outlasts_a_killed_server(deployment, email):
    device = deployment.sign_in(email)
    link = create_link()

    with run_gunicorn(deployment.server.environment) as server:
        Device(server.url, device.token).put_link(link)

    assert [entry["id"] for entry in device.pull_links()["links"]] == [link["id"]]


def test_code_requested_while_the_worker_is_down_is_sent_when_it_starts(email):
    with run_smtp_sink() as smtp_sink, run_server(**smtp_sink.environment) as server:
        requests.post(f"{server.url}/auth/request-code", json={"email": email}, timeout=TIMEOUT_S)

        with run_worker(server.environment):
            assert smtp_sink.wait_for_delivery().recipients == [email]
