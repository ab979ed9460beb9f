from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from clearhop.auth.models import SignInCode
from clearhop.database import db
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error

EMAIL = "user@example.com"
INVALID_CODE = (400, "invalid_code")
TOO_MANY_ATTEMPTS = (429, "too_many_attempts")


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def create_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def fail_attempts(client, code, attempt_count):
    for _ in range(attempt_count):
        assert get_error(verify_code(client, create_wrong_code(code))) == INVALID_CODE


def test_emailed_code_returns_a_session(client, request_code):
    session = verify_code(client, request_code(EMAIL)).json

    assert session.keys() == {"userId", "email", "accessToken"}
    assert session["email"] == EMAIL
    assert UUID(session["userId"]).version == 4


def test_address_is_trimmed_and_lower_cased(client, request_code):
    first = verify_code(client, request_code(EMAIL)).json

    second = verify_code(client, request_code(" User@Example.COM "), "USER@example.com\n").json

    assert (second["userId"], second["email"]) == (first["userId"], EMAIL)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "user",
        "user@example.com\nBcc: other@example.com",
        "user@example.com, other@example.com",
        '"user"@example.com',
        "üser@example.com",
        "a" * 250 + "@example.com",
        None,
        7,
    ],
)
def test_invalid_address_is_refused(client, email):
    response = client.post("/auth/request-code", json={"email": email})

    assert response.json["errors"].keys() == {"email"}


def test_responses_do_not_reveal_whether_an_account_exists(client, sign_in, request_code):
    sign_in(EMAIL)

    existing, unknown = (
        verify_code(client, create_wrong_code(request_code(email)), email)
        for email in (EMAIL, "unknown@example.com")
    )

    assert (existing.status_code, existing.json) == (unknown.status_code, unknown.json)


def test_code_works_only_once(client, request_code):
    code = request_code(EMAIL)
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == INVALID_CODE


def test_concurrent_use_of_one_code_succeeds_once(app, request_code):
    code = request_code(EMAIL)

    statuses = run_concurrently(lambda: verify_code(app.test_client(), code).status_code, 8)

    assert sorted(statuses) == [200] + [400] * 7


def test_code_of_another_address_is_refused(client, request_code):
    code = request_code("other@example.com")

    assert get_error(verify_code(client, code)) == INVALID_CODE


@pytest.mark.parametrize(("age_s", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(client, request_code, clock, age_s, expected_status):
    code = request_code(EMAIL)
    clock.shift(age_s)

    assert verify_code(client, code).status_code == expected_status


def test_resend_replaces_the_previous_code(client, request_code, monkeypatch):
    random_numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(random_numbers))
    request_code(EMAIL)
    request_code(EMAIL)

    assert get_error(verify_code(client, "000042")) == INVALID_CODE
    assert verify_code(client, "000043").status_code == 200


def test_code_is_not_stored_in_plain_text(app, request_code):
    code = request_code(EMAIL)

    with app.app_context():
        assert code.encode() not in db.session.scalar(select(SignInCode.code_hash))


def test_stored_hash_depends_on_the_secret_key(app, client, request_code, monkeypatch):
    code = request_code(EMAIL)
    monkeypatch.setitem(app.config, "JWT_SECRET_KEY", "x" * 32)

    assert get_error(verify_code(client, code)) == INVALID_CODE


def test_fifth_attempt_can_succeed(client, request_code):
    code = request_code(EMAIL)
    fail_attempts(client, code, 4)

    assert verify_code(client, code).status_code == 200


@pytest.mark.usefixtures("clock")
def test_sixth_attempt_is_refused_even_with_the_right_code(client, request_code):
    code = request_code(EMAIL)
    fail_attempts(client, code, 5)

    response = verify_code(client, code)

    assert get_error(response) == TOO_MANY_ATTEMPTS
    assert response.headers["Retry-After"] == "600"


def test_attempt_limit_holds_across_a_resend(client, request_code):
    fail_attempts(client, request_code(EMAIL), 3)
    code = request_code(EMAIL)
    fail_attempts(client, code, 2)

    assert get_error(verify_code(client, code)) == TOO_MANY_ATTEMPTS


def test_attempt_limit_holds_for_concurrent_attempts(app, request_code):
    wrong_code = create_wrong_code(request_code(EMAIL))

    errors = run_concurrently(lambda: get_error(verify_code(app.test_client(), wrong_code)), 8)

    assert sorted(errors) == [INVALID_CODE] * 5 + [TOO_MANY_ATTEMPTS] * 3


def test_new_code_works_ten_minutes_after_the_last_failure(client, request_code, clock):
    fail_attempts(client, request_code(EMAIL), 5)
    clock.shift(timedelta(minutes=10))

    assert verify_code(client, request_code(EMAIL)).status_code == 200
