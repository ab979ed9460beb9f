import runpy
from types import SimpleNamespace

import pytest

from tests.support.processes import SERVER_DIRECTORY


@pytest.fixture
def settings(monkeypatch):
    monkeypatch.delenv("MAX_SOCKET_COUNT", raising=False)
    monkeypatch.delenv("REDIS_URL", raising=False)
    return runpy.run_path(SERVER_DIRECTORY / "gunicorn.conf.py")


def test_threads_remain_for_http_at_the_apps_socket_limit(app, settings):
    assert settings["threads"] - app.config["MAX_SOCKET_COUNT"] == settings["HTTP_THREAD_COUNT"]


def test_several_processes_are_refused_without_redis(settings):
    with pytest.raises(RuntimeError, match="workers=2 requires REDIS_URL"):
        settings["on_starting"](SimpleNamespace(num_workers=2))
