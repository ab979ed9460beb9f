"""The sign-in email and its SMTP connection."""

import smtplib
import ssl
from datetime import timedelta

from flask import current_app
from flask_mail import Connection, Message

from clearhop.auth.codes import CODE_LIFETIME

SMTP_TIMEOUT_S = 10.0

SUBJECT_TEMPLATE = "{code} is your Clearhop sign-in code"
BODY_TEMPLATE = """\
Your Clearhop sign-in code is {code}

It works once, within {lifetime_minutes} minutes.

If you didn't ask for a code, you can ignore this email.
"""


class MailError(Exception):
    """A failed delivery. Celery logs it, so its message omits the address and the code."""


class SmtpConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        host: smtplib.SMTP
        if mail.use_ssl:
            host = smtplib.SMTP_SSL(
                mail.server, mail.port, timeout=SMTP_TIMEOUT_S, context=ssl.create_default_context()
            )
        else:
            host = smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_S)
        if mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


def send_code_email(email: str, code: str) -> None:
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    message = Message(
        subject=SUBJECT_TEMPLATE.format(code=code),
        body=BODY_TEMPLATE.format(code=code, lifetime_minutes=lifetime_minutes),
        recipients=[email],
    )
    try:
        with SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:  # The base class of SMTP, TLS and socket errors.
        raise MailError(repr(error).replace(email, "[address]").replace(code, "[code]")) from None
