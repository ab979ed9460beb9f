from datetime import timedelta

from sqlalchemy import text

from clearhop.cleanup import delete_obsolete_rows
from clearhop.database import db
from tests.support.responses import get_error


def query_values(app, statement):
    with app.app_context():
        return db.session.scalars(text(statement)).all()


def test_only_expired_codes_are_deleted(app, request_code, clock):
    request_code("expired@example.com")
    clock.shift(timedelta(minutes=10))
    request_code("current@example.com")

    delete_obsolete_rows()

    assert query_values(app, "SELECT email FROM sign_in_codes") == ["current@example.com"]


def test_attempt_limit_outlasts_the_cleanup(client, request_code, clock):
    code = request_code("user@example.com")
    body = {"email": "user@example.com", "code": "111111" if code == "000000" else "000000"}
    clock.shift(timedelta(minutes=9))
    for _ in range(5):
        client.post("/auth/verify", json=body)
    clock.shift(timedelta(minutes=2))

    delete_obsolete_rows()

    assert get_error(client.post("/auth/verify", json=body)) == (429, "too_many_attempts")


def test_only_expired_tokens_are_deleted(app, sign_in, clock):
    sign_in()
    clock.shift(timedelta(days=90))
    current_client = sign_in()

    delete_obsolete_rows()

    assert query_values(app, "SELECT count(*) FROM access_tokens") == [1]
    assert current_client.get("/links").status_code == 200


def test_only_consumed_queue_messages_are_deleted(app):
    with (
        app.extensions["celery"].connection_for_write() as connection,
        connection.SimpleQueue("cleanup_test") as queue,
    ):
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()

    delete_obsolete_rows()

    assert query_values(app, "SELECT DISTINCT visible FROM kombu_message") == [True]


def test_cleanup_is_scheduled(app):
    schedule = app.extensions["celery"].conf.beat_schedule

    assert delete_obsolete_rows.name in [entry["task"] for entry in schedule.values()]
