from datetime import timedelta

import pytest

from tests.support.responses import get_error

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def set_limit(app, monkeypatch):
    return lambda name, rate: monkeypatch.setitem(app.config, f"RATE_LIMIT_{name}", rate)


def post_request(client, email, client_ip="127.0.0.1"):
    environ = {"REMOTE_ADDR": client_ip}
    return client.post("/auth/request-code", json={"email": email}, environ_base=environ)


def post_wrong_code(client, email, client_ip="127.0.0.1"):
    body = {"email": email, "code": "000000"}
    return client.post("/auth/verify", json=body, environ_base={"REMOTE_ADDR": client_ip})


def test_requests_for_one_address_are_limited_across_clients(client, set_limit):
    set_limit("CODE_REQUESTS_PER_EMAIL", "1/hour")
    post_request(client, "a@example.com", "127.0.0.2")

    assert get_error(post_request(client, " A@example.com", "127.0.0.3")) == RATE_LIMITED
    assert post_request(client, "b@example.com", "127.0.0.2").status_code == 202


def test_requests_of_one_client_are_limited_across_addresses(client, set_limit):
    set_limit("CODE_REQUESTS_PER_CLIENT", "1/hour")
    post_request(client, "a@example.com")

    assert get_error(post_request(client, "b@example.com")) == RATE_LIMITED
    assert post_request(client, "b@example.com", "127.0.0.2").status_code == 202


def test_failures_for_one_address_are_limited_across_clients(client, set_limit):
    set_limit("CODE_FAILURES_PER_EMAIL", "1/hour")
    post_wrong_code(client, "a@example.com", "127.0.0.2")

    assert get_error(post_wrong_code(client, "a@example.com", "127.0.0.3")) == RATE_LIMITED
    assert post_wrong_code(client, "b@example.com", "127.0.0.2").status_code == 400


def test_failures_of_one_client_are_limited_across_addresses(client, set_limit):
    set_limit("CODE_FAILURES_PER_CLIENT", "1/hour")
    post_wrong_code(client, "a@example.com")

    assert get_error(post_wrong_code(client, "b@example.com")) == RATE_LIMITED


def test_each_request_counts_once(client, set_limit):
    set_limit("CODE_REQUESTS_PER_EMAIL", "3/hour")

    statuses = [post_request(client, "a@example.com").status_code for _ in range(4)]

    assert statuses == [202, 202, 202, 429]


def test_successful_sign_in_is_not_counted_as_a_failure(client, set_limit, sign_in):
    set_limit("CODE_FAILURES_PER_CLIENT", "1/hour")
    sign_in()

    assert post_wrong_code(client, "a@example.com").status_code == 400


def test_retry_after_is_the_remainder_of_the_window(client, set_limit, clock):
    set_limit("CODE_REQUESTS_PER_EMAIL", "1/hour")
    post_request(client, "a@example.com")
    clock.shift(timedelta(minutes=20))

    response = post_request(client, "a@example.com")

    assert int(response.headers["Retry-After"]) == pytest.approx(2400, abs=1)


def test_forwarded_header_does_not_evade_the_default_limit(client, set_limit):
    set_limit("DEFAULT", "1/hour")
    client.get("/config")

    response = client.get("/config", headers={"X-Forwarded-For": "127.0.0.2"})

    assert get_error(response) == RATE_LIMITED


def test_health_check_is_not_limited(client, set_limit):
    set_limit("DEFAULT", "1/hour")
    client.get("/health")

    assert client.get("/health").status_code == 200
