import email
import queue
import re
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

DELIVERY_TIMEOUT_S = 120
REFUSED_DOMAIN = "refused.example.com"


@dataclass(frozen=True)
class Delivery:
    recipients: list[str]
    code: str


class SmtpSink:
    """An aiosmtpd handler that collects sign-in codes."""

    def __init__(self, port: int) -> None:
        self.environment = {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": str(port)}
        self.deliveries: queue.Queue[Delivery] = queue.Queue()
        # The number of further messages to refuse with a temporary error.
        self.failure_count = 0
        # The number of messages to REFUSED_DOMAIN so far.
        self.refusal_count = 0

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if envelope.rcpt_tos[0].endswith(REFUSED_DOMAIN):
            self.refusal_count += 1
            return f"550 <{envelope.rcpt_tos[0]}>: Recipient address rejected"
        if self.failure_count > 0:
            self.failure_count -= 1
            return "451 Temporary failure"
        body = str(email.message_from_bytes(envelope.original_content or b"").get_payload())
        [code] = re.findall(r"\b\d{6}\b", body)
        self.deliveries.put(Delivery(envelope.rcpt_tos, code))
        return "250 OK"

    def wait_for_delivery(self) -> Delivery:
        return self.deliveries.get(timeout=DELIVERY_TIMEOUT_S)

    def reset(self) -> None:
        self.deliveries = queue.Queue()
        self.failure_count = 0
        self.refusal_count = 0


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_smtp_sink(**smtp_options: Any) -> Iterator[SmtpSink]:
    port = find_free_port()
    sink = SmtpSink(port)
    controller = Controller(
        sink, "127.0.0.1", port, ready_timeout=DELIVERY_TIMEOUT_S, **smtp_options
    )
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
