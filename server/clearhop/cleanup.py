"""The periodic task that deletes rows which nothing reads any more."""

from celery import shared_task
from celery.schedules import crontab
from flask import Flask
from sqlalchemy import inspect, text

from clearhop.auth.codes import delete_expired_codes
from clearhop.auth.tokens import delete_expired_tokens
from clearhop.database import db


def delete_consumed_messages() -> None:
    """Celery's PostgreSQL transport only hides consumed messages. With Redis it has no table."""
    if inspect(db.session.connection()).has_table("kombu_message"):
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
        db.session.commit()


@shared_task
def delete_obsolete_rows() -> None:
    delete_expired_codes()
    delete_expired_tokens()
    delete_consumed_messages()


def schedule_cleanup(app: Flask) -> None:
    app.extensions["celery"].add_periodic_task(crontab(minute="*/15"), delete_obsolete_rows.s())
