"""Runs the production commands as subprocesses on loopback."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import psutil
import requests

from clearhop.config import EnvironmentSchema
from tests.support.database import create_temporary_database
from tests.support.environment import create_environment

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_S = 120


@dataclass(frozen=True)
class Server:
    url: str
    environment: Mapping[str, str]
    process: psutil.Process

    def measure_memory_mb(self) -> float:
        """Return the resident memory of gunicorn's worker processes."""
        return float(sum(child.memory_info().rss for child in self.process.children()) / 1e6)


def create_process_environment(environment: Mapping[str, str]) -> dict[str, str]:
    """Add `environment` to this process's variables, without inheriting any server setting."""
    setting_names = EnvironmentSchema().fields
    inherited = {name: value for name, value in os.environ.items() if name not in setting_names}
    return {**inherited, **environment}


@contextmanager
def run_module(
    arguments: Sequence[str], environment: Mapping[str, str], pass_fds: Sequence[int] = ()
) -> Iterator[psutil.Process]:
    """Run `python -m` with `arguments`, and kill it and its children afterwards."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=create_process_environment(environment),
        pass_fds=pass_fds,
    ) as popen:
        process = psutil.Process(popen.pid)
        try:
            yield process
        finally:
            for member in [process, *process.children(recursive=True)]:
                with suppress(psutil.NoSuchProcess):
                    member.kill()


def run_flask_command(environment: Mapping[str, str], *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "flask", "--app", "clearhop", *arguments],
        cwd=SERVER_DIRECTORY,
        env=create_process_environment(environment),
        check=True,
    )


def run_worker(environment: Mapping[str, str]) -> AbstractContextManager[psutil.Process]:
    return run_module(["celery", "--quiet", "--app", "clearhop.worker", "worker"], environment)


@contextmanager
def run_gunicorn(environment: Mapping[str, str]) -> Iterator[Server]:
    # gunicorn inherits the bound socket, so no other process can take the port in between.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["gunicorn", "--bind", f"fd://{listener.fileno()}", "--log-level", "warning"]
        with run_module(arguments, environment, pass_fds=[listener.fileno()]) as process:
            listener.close()
            requests.get(f"{url}/health", timeout=STARTUP_TIMEOUT_S)
            yield Server(url, environment, process)


@contextmanager
def run_server(**overrides: str) -> Iterator[Server]:
    """Run gunicorn on a migrated temporary database. `overrides` are environment variables."""
    with create_temporary_database() as database_url:
        environment = create_environment(database_url, **overrides)
        run_flask_command(environment, "db", "upgrade")
        with run_gunicorn(environment) as server:
            yield server
