"""Clients of a running server, signed in through the real routes, worker and SMTP."""

import queue
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

import requests
import socketio

from tests.support.processes import Server, run_server, run_worker
from tests.support.smtp import SmtpSink, run_smtp_sink

TIMEOUT_S = 60


class Device:
    def __init__(self, url: str, token: str) -> None:
        self.url = url
        self.token = token
        self._http = requests.Session()
        # Ignores proxy variables, whose look-up would also dominate a benchmark's latency.
        self._http.trust_env = False
        self._http.headers["Authorization"] = f"Bearer {token}"

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        return self._http.request(method, self.url + path, timeout=TIMEOUT_S, **options)

    def put_link(self, link: dict[str, Any]) -> None:
        self.send_request("PUT", f"/links/{link['id']}", json=link).raise_for_status()

    def pull_links(self, since: str | None = None) -> Any:
        response = self.send_request("GET", "/links", params={"since": since})
        response.raise_for_status()
        return response.json()


class SocketClient:
    """Records events in order: `connect`, `refused: CODE`, `links_changed` and `disconnect`."""

    def __init__(self, url: str, auth: object, origin: str | None = None) -> None:
        self.events: queue.Queue[str] = queue.Queue()
        self._client = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            request_timeout=TIMEOUT_S,
            websocket_extra_options={"origin": origin},
        )
        self._client.on("connect", lambda: self.events.put("connect"))
        self._client.on("connect_error", self._record_refusal)
        self._client.on("links_changed", lambda: self.events.put("links_changed"))
        self._client.on("disconnect", lambda _reason: self.events.put("disconnect"))
        self._client.connect(url, auth=auth, transports=["websocket"], wait=False)

    def wait_for_event(self) -> str:
        return self.events.get(timeout=TIMEOUT_S)

    def close(self) -> None:
        self._client.disconnect()

    def _record_refusal(self, error: Any) -> None:
        self.events.put(f"refused: {error['message'] if isinstance(error, dict) else error}")


@dataclass(frozen=True)
class Deployment:
    server: Server
    smtp_sink: SmtpSink

    def sign_in(self, email: str) -> Device:
        url = self.server.url
        body = {"email": email}
        requests.post(f"{url}/auth/request-code", json=body, timeout=TIMEOUT_S).raise_for_status()
        body["code"] = self.smtp_sink.wait_for_delivery().code
        response = requests.post(f"{url}/auth/verify", json=body, timeout=TIMEOUT_S)
        response.raise_for_status()
        return Device(url, response.json()["accessToken"])


@contextmanager
def run_deployment(**overrides: str) -> Iterator[Deployment]:
    """Run gunicorn, the Celery worker and an SMTP sink. `overrides` are environment variables."""
    with (
        run_smtp_sink() as smtp_sink,
        run_server(**smtp_sink.environment, **overrides) as server,
        run_worker(server.environment),
    ):
        yield Deployment(server, smtp_sink)
