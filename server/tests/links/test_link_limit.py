import pytest
from sqlalchemy import text

from clearhop.database import db
from tests.support.concurrency import run_concurrently
from tests.support.link_requests import delete_link, pull_changes, put_link
from tests.support.links import create_link
from tests.support.responses import get_error

LIMIT_REACHED = (409, "link_limit_reached")
LATER = "2025-06-01T00:00:00.000Z"

COPY_LINK = text("""
    INSERT INTO link_entries (owner_id, id, updated_at, cursor, content)
    SELECT owner_id, gen_random_uuid(), updated_at, cursor, content
    FROM link_entries, generate_series(2, :link_count)
""")


@pytest.fixture
def fill_account(app, user_client):
    """Returns a function that stores `link_count` links and returns one of them."""

    def fill_account(link_count):
        link = put_link(user_client, create_link()).json
        with app.app_context():
            db.session.execute(COPY_LINK, {"link_count": link_count})
            db.session.commit()
        return link

    return fill_account


def test_link_501_is_refused(user_client, fill_account):
    fill_account(500)

    assert get_error(put_link(user_client, create_link())) == LIMIT_REACHED


def test_concurrent_creation_at_499_links_stores_one(user_client, fill_account):
    fill_account(499)

    statuses = run_concurrently(lambda: put_link(user_client, create_link()).status_code, 8)

    assert sorted(statuses) == [200] + [409] * 7
    assert len(pull_changes(user_client)["links"]) == 500


def test_limit_does_not_block_an_edit(user_client, fill_account):
    edited_link = {**fill_account(500), "updatedAt": LATER}

    assert put_link(user_client, edited_link).json == edited_link


def test_tombstones_do_not_count(user_client, fill_account):
    delete_link(user_client, fill_account(500))

    assert put_link(user_client, create_link()).status_code == 200


def test_restoring_a_deleted_link_counts_as_creation(user_client, fill_account):
    fill_account(500)
    link = create_link(updatedAt=LATER)
    delete_link(user_client, link, deletedAt="2025-01-01T00:00:00.000Z")

    assert get_error(put_link(user_client, link)) == LIMIT_REACHED


def test_limit_is_per_user(sign_in, fill_account):
    fill_account(500)

    assert put_link(sign_in("other@example.com"), create_link()).status_code == 200
