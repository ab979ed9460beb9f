import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url, text

from clearhop.database import create_engine_url

BASE_DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///clearhop"


def execute_admin_statement(statement: str) -> None:
    """Execute `statement` in the maintenance database of the cluster that `DATABASE_URL` names."""
    url = create_engine_url(BASE_DATABASE_URL).set(database="postgres")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(statement))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database with a unique name, and drop it afterwards."""
    name = f"clearhop_test_{secrets.token_hex(6)}"
    execute_admin_statement(f"CREATE DATABASE {name}")
    try:
        # Exposes code that assumes a database in UTC.
        execute_admin_statement(f"ALTER DATABASE {name} SET timezone = 'Europe/London'")
        yield make_url(BASE_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        execute_admin_statement(f"DROP DATABASE {name} WITH (FORCE)")


def terminate_connections(database_url: str) -> None:
    name = make_url(database_url).database
    execute_admin_statement(
        f"SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '{name}'"
        " AND backend_type = 'client backend'"
    )


@contextmanager
def refuse_connections(database_url: str) -> Iterator[None]:
    """Simulate an outage of a temporary database."""
    name = make_url(database_url).database
    execute_admin_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        terminate_connections(database_url)
        yield
    finally:
        execute_admin_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
