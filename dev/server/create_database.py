"""Creates the database that `DATABASE_URL` names, unless it exists."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_S = 5


def create_database(url: str) -> None:
    name = str(conninfo_to_dict(url)["dbname"])
    with psycopg.connect(
        url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
    ) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if cursor.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


if __name__ == "__main__":
    try:
        # libpq does not know SQLAlchemy's driver suffix.
        create_database(os.environ["DATABASE_URL"].replace("+psycopg://", "://", 1))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"The database is unavailable. Start PostgreSQL or set DATABASE_URL. ({reason})")
