import flask_migrate
import pytest

from clearhop import create_app
from clearhop.database import db
from clearhop.rate_limits import limiter
from tests.support.database import create_temporary_database
from tests.support.environment import create_environment


@pytest.fixture(scope="session")
def environment():
    """Server variables that name this run's own database."""
    with create_temporary_database() as database_url:
        yield create_environment(database_url)


@pytest.fixture(scope="session")
def migrated_app(environment):
    app = create_app(environment)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    """The application. Requests really commit, so the tables are emptied after each test."""
    yield migrated_app
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()
