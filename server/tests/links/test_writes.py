from unittest.mock import ANY

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.link_requests import delete_link, pull_changes, put_link
from tests.support.links import create_complete_link, create_link
from tests.support.responses import get_error

EARLIER = "2025-03-01T11:59:59.999Z"
STORED = "2025-03-01T12:00:00.000Z"
LATER = "2025-03-01T12:00:00.001Z"
LATEST = "2025-03-01T12:00:00.002Z"


@pytest.fixture
def stored_link(user_client):
    return put_link(user_client, create_link(updatedAt=STORED)).json


def edit_link(link, updated_at):
    return {**link, "name": "Edited", "updatedAt": updated_at}


def create_tombstone(link, deleted_at):
    return {"id": link["id"], "updatedAt": deleted_at, "deletedAt": deleted_at}


@pytest.mark.parametrize("create", [create_link, create_complete_link])
def test_link_is_stored_exactly_as_sent(user_client, create):
    link = create()
    expected = {**link, "ownerId": ANY, "deletedAt": None}

    assert put_link(user_client, link).json == expected
    assert pull_changes(user_client)["links"] == [expected]


def test_device_fields_are_ignored(user_client, stored_link):
    link = create_link()

    response = put_link(
        user_client, {**link, "ownerId": "other", "syncState": "pending", "deletedAt": None}
    )

    assert response.json == {**link, "ownerId": stored_link["ownerId"], "deletedAt": None}


def test_later_write_wins(user_client, stored_link):
    edited_link = edit_link(stored_link, LATER)

    assert put_link(user_client, edited_link).json == edited_link
    assert pull_changes(user_client)["links"] == [edited_link]


@pytest.mark.parametrize("updated_at", [EARLIER, STORED, "2025-03-01T12:00:00.000999Z"])
def test_write_in_the_same_or_an_earlier_millisecond_loses(user_client, stored_link, updated_at):
    assert put_link(user_client, edit_link(stored_link, updated_at)).json == stored_link
    assert pull_changes(user_client)["links"] == [stored_link]


def test_write_based_on_the_stored_version_wins(user_client, stored_link):
    edited_link = edit_link(stored_link, LATER)

    assert put_link(user_client, edited_link, baseUpdatedAt=STORED).json == edited_link


def test_later_write_based_on_another_version_loses(user_client, stored_link):
    response = put_link(user_client, edit_link(stored_link, LATER), baseUpdatedAt=EARLIER)

    assert response.json == stored_link


def test_base_version_matches_in_the_hour_that_daylight_saving_repeats(user_client):
    link = put_link(user_client, create_link(updatedAt="2025-10-26T01:30:00.000Z")).json
    edited_link = edit_link(link, "2025-10-27T00:00:00.000Z")

    assert put_link(user_client, edited_link, baseUpdatedAt=link["updatedAt"]).json == edited_link


def test_base_version_does_not_block_creation(user_client):
    link = create_link()

    put_link(user_client, link, baseUpdatedAt="1970-01-01T00:00:00.000Z")

    assert [entry["id"] for entry in pull_changes(user_client)["links"]] == [link["id"]]


def test_one_of_several_concurrent_writes_on_one_base_version_wins(user_client, stored_link):
    edits = [edit_link(stored_link, f"2025-03-02T12:00:0{index}.000Z") for index in range(6)]

    winners = run_concurrently(
        lambda: put_link(user_client, edits.pop(), baseUpdatedAt=STORED).json["updatedAt"], 6
    )

    assert len(set(winners)) == 1
    assert STORED not in winners


def test_delete_leaves_a_tombstone_without_content(user_client, stored_link):
    tombstone = create_tombstone(stored_link, LATER)

    assert delete_link(user_client, stored_link, deletedAt=LATER).json == tombstone
    assert pull_changes(user_client)["links"] == [tombstone]


@pytest.mark.parametrize("deleted_at", [EARLIER, STORED])
def test_delete_that_is_not_later_loses(user_client, stored_link, deleted_at):
    assert delete_link(user_client, stored_link, deletedAt=deleted_at).json == stored_link


def test_delete_based_on_another_version_loses(user_client, stored_link):
    response = delete_link(user_client, stored_link, deletedAt=LATER, baseUpdatedAt=EARLIER)

    assert response.json == stored_link


@pytest.mark.usefixtures("clock")
def test_delete_without_a_time_wins_against_a_fast_clock(sign_in):
    client = sign_in()
    link = put_link(client, create_link(updatedAt="2026-06-01T12:04:00.000Z")).json

    assert delete_link(client, link).json == create_tombstone(link, "2026-06-01T12:04:00.001Z")


def test_repeated_delete_without_a_time_changes_nothing(user_client, stored_link):
    tombstone = delete_link(user_client, stored_link).json

    assert delete_link(user_client, stored_link).json == tombstone


def test_stale_write_after_a_delete_returns_the_tombstone(user_client, stored_link):
    delete_link(user_client, stored_link, deletedAt=LATEST)

    response = put_link(user_client, edit_link(stored_link, LATER))

    assert response.json == create_tombstone(stored_link, LATEST)


def test_creation_that_arrives_after_its_delete_loses(user_client):
    link = create_link(updatedAt=STORED)
    delete_link(user_client, link, deletedAt=LATER)

    assert put_link(user_client, link).json == create_tombstone(link, LATER)


def test_later_write_restores_a_deleted_link(user_client, stored_link):
    delete_link(user_client, stored_link, deletedAt=LATER)
    edited_link = edit_link(stored_link, LATEST)

    assert put_link(user_client, edited_link).json == edited_link


@pytest.mark.usefixtures("clock")
def test_time_five_minutes_ahead_is_accepted(sign_in):
    response = put_link(sign_in(), create_link(updatedAt="2026-06-01T12:05:00.000Z"))

    assert response.status_code == 200


@pytest.mark.usefixtures("clock")
def test_time_further_ahead_is_refused_with_the_server_time(sign_in):
    response = put_link(sign_in(), create_link(updatedAt="2026-06-01T12:05:00.001Z"))

    assert get_error(response) == (409, "clock_ahead")
    assert response.json["serverTime"] == "2026-06-01T12:00:00.000Z"


@pytest.mark.usefixtures("clock")
def test_delete_an_hour_ahead_is_refused(sign_in):
    response = delete_link(sign_in(), create_link(), deletedAt="2026-06-01T13:00:00.000Z")

    assert get_error(response) == (409, "clock_ahead")
