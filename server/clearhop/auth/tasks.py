from uuid import UUID

from celery import shared_task
from sqlalchemy.exc import OperationalError

from clearhop.auth.codes import issue_code, mark_code_sent
from clearhop.auth.mail import MailError, send_code_email


@shared_task(autoretry_for=(MailError, OperationalError), retry_backoff=2, max_retries=7)
def send_sign_in_code(request_id: str) -> None:
    """Generate and email a code. Safe to repeat; neither code nor address enters the queue."""
    issued = issue_code(UUID(request_id))
    if issued is not None:
        send_code_email(issued.email, issued.code)
        mark_code_sent(UUID(request_id))
