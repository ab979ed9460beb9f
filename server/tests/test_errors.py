import pytest

from tests.support.responses import get_error


def post_body(client, body):
    return client.post("/auth/request-code", data=body, content_type="application/json")


def test_unknown_route_gets_not_found(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_wrong_method_gets_the_allowed_methods(client):
    response = client.get("/auth/verify")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", b'{"email": NaN}', b'{"email": "\\ud800"}', b"[" * 100_000],
    ids=["empty", "truncated", "not UTF-8", "NaN", "lone surrogate", "deep nesting"],
)
def test_malformed_json_is_refused(client, body):
    response = post_body(client, body)

    assert get_error(response) == (422, "validation_failed")
    assert response.json["errors"].keys() == {"body"}


def test_form_body_is_refused_by_its_content_type(client):
    response = client.post("/auth/request-code", data={"email": "user@example.com"})

    assert response.json["message"] == "Content-Type: Must be application/json."


def test_validation_message_names_the_parameter(client):
    assert post_body(client, "{}").json["message"] == "email: Missing data for required field."


def test_oversized_body_is_refused(client):
    assert get_error(post_body(client, b" " * 1_000_000)) == (413, "payload_too_large")


def test_unexpected_exception_reveals_no_details(client, monkeypatch):
    def raise_error():
        raise RuntimeError("secret")

    monkeypatch.setattr("clearhop.status.routes.is_cloud_enabled", raise_error)

    response = client.get("/config")

    assert get_error(response) == (500, "internal_error")
    assert "secret" not in response.text
