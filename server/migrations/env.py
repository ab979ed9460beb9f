"""Alembic environment. `flask db` runs it inside an application context."""

from alembic import context

from clearhop.database import db


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL transport creates for itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=db.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
