import socket
import ssl
from datetime import timedelta

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask_mail import Mail

from clearhop.auth.codes import create_code_request
from clearhop.auth.mail import MailError, send_code_email
from clearhop.auth.tasks import send_sign_in_code
from tests.support.smtp import REFUSED_DOMAIN, Delivery, run_smtp_sink

EMAIL = "user@example.com"


@pytest.fixture
def create_request_id(app):
    def create_request_id():
        with app.app_context():
            return str(create_code_request(EMAIL))

    return create_request_id


@pytest.fixture
def send_email(app, monkeypatch):
    def send_email(**settings):
        monkeypatch.setitem(app.extensions, "mail", Mail().init_mail({**app.config, **settings}))
        with app.app_context():
            send_code_email(EMAIL, "123456")

    return send_email


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_sink(certificate_authority):
    def check_login(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"mailer", b"secret"))

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    with run_smtp_sink(
        tls_context=context, require_starttls=True, auth_required=True, authenticator=check_login
    ) as sink:
        yield sink


def test_code_is_sent_only_to_the_requested_address(client, smtp_sink):
    client.post("/auth/request-code", json={"email": "first.last+tag@example.com"})

    assert smtp_sink.wait_for_delivery().recipients == ["first.last+tag@example.com"]


def test_code_is_delivered_after_temporary_smtp_failures(client, smtp_sink, request_code):
    smtp_sink.failure_count = 2

    response = client.post("/auth/verify", json={"email": EMAIL, "code": request_code(EMAIL)})

    assert response.status_code == 200


def test_smtp_refusal_is_reported_with_its_reason_but_not_the_address(app):
    with app.app_context():
        request_id = create_code_request(f"user@{REFUSED_DOMAIN}")

    traceback = send_sign_in_code.delay(str(request_id)).traceback

    assert "Recipient address rejected" in traceback
    assert REFUSED_DOMAIN not in traceback


def test_repeated_task_sends_one_email(create_request_id, smtp_sink):
    request_id = create_request_id()

    send_sign_in_code.delay(request_id)
    send_sign_in_code.delay(request_id)

    assert smtp_sink.deliveries.qsize() == 1


def test_task_of_a_superseded_request_sends_nothing(create_request_id, smtp_sink):
    request_id = create_request_id()
    create_request_id()

    assert send_sign_in_code.delay(request_id).successful()
    assert smtp_sink.deliveries.empty()


def test_task_of_an_expired_request_sends_nothing(create_request_id, smtp_sink, clock):
    request_id = create_request_id()
    clock.shift(timedelta(minutes=10))

    assert send_sign_in_code.delay(request_id).successful()
    assert smtp_sink.deliveries.empty()


def test_silent_smtp_server_times_out(send_email, monkeypatch):
    monkeypatch.setattr("clearhop.auth.mail.SMTP_TIMEOUT_S", 0.05)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(MailError, match=r"SMTPServerDisconnected.*timed out"),
    ):
        send_email(MAIL_PORT=listener.getsockname()[1])


def test_email_is_sent_with_starttls_and_login(
    send_email, tls_sink, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_email(
            **tls_sink.environment,
            MAIL_USE_TLS=True,
            MAIL_USERNAME="mailer",
            MAIL_PASSWORD="secret",
        )

    assert tls_sink.wait_for_delivery() == Delivery([EMAIL], "123456")


def test_untrusted_smtp_certificate_is_refused(send_email, tls_sink):
    with pytest.raises(MailError, match="SSLCertVerificationError"):
        send_email(**tls_sink.environment, MAIL_USE_TLS=True)
