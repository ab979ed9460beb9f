"""The SQLAlchemy extension, the declarative base and the migrations."""

from datetime import UTC, datetime
from pathlib import Path
from typing import Any, ClassVar

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Dialect, MetaData, Text, TypeDecorator, make_url
from sqlalchemy.orm import DeclarativeBase

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECT_TIMEOUT_S = 5

ENGINE_OPTIONS = {
    # Replaces pooled connections that a database restart or failover has closed.
    "pool_pre_ping": True,
    "connect_args": {"connect_timeout": CONNECT_TIMEOUT_S},
    # Keeps email addresses and link content out of logged exceptions.
    "hide_parameters": True,
}


class UtcDateTime(TypeDecorator[datetime]):
    """Loads times in UTC.

    psycopg uses the database's time zone, in which Python's comparison and addition go wrong
    during the hour that daylight saving time repeats.
    """

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {datetime: UtcDateTime, str: Text}


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def create_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = create_engine_url(app.config["DATABASE_URL"])
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {**ENGINE_OPTIONS, "pool_size": 10, "max_overflow": 0}
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
