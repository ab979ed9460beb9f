from datetime import UTC, datetime

import flask_migrate
import pytest
import time_machine

from clearhop import create_app
from clearhop.database import db
from clearhop.rate_limits import limiter
from tests.support.database import create_temporary_database
from tests.support.environment import create_environment
from tests.support.smtp import run_smtp_sink


@pytest.fixture(scope="session")
def smtp_sink():
    with run_smtp_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def environment(smtp_sink):
    """Server variables that name this run's own database and SMTP sink."""
    with create_temporary_database() as database_url:
        yield create_environment(database_url, **smtp_sink.environment)


@pytest.fixture(scope="session")
def migrated_app(environment):
    app = create_app(environment)
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(migrated_app, smtp_sink):
    """The application. Tasks run inline. Requests commit, so tables are emptied afterwards."""
    celery = migrated_app.extensions["celery"]
    celery.set_default()
    celery.set_current()
    yield migrated_app
    smtp_sink.reset()
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock():
    """Freezes time at 2026-06-01T12:00:00Z. `clock.shift(delta)` advances it."""
    with time_machine.travel(datetime(2026, 6, 1, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def request_code(client, smtp_sink):
    def request_code(email):
        assert client.post("/auth/request-code", json={"email": email}).status_code == 202
        return smtp_sink.wait_for_delivery().code

    return request_code


@pytest.fixture
def sign_in(app, request_code):
    """Returns a function that signs in through the real routes and returns an authorized client."""

    def sign_in(email="user@example.com"):
        client = app.test_client()
        response = client.post("/auth/verify", json={"email": email, "code": request_code(email)})
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {response.json['accessToken']}"
        return client

    return sign_in


@pytest.fixture
def user_client(sign_in):
    return sign_in()
