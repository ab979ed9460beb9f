import threading

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.link_requests import delete_link, pull_changes, put_link
from tests.support.links import create_link


def test_cursor_of_an_empty_account_misses_nothing(user_client):
    changes = pull_changes(user_client)
    link = put_link(user_client, create_link()).json

    assert changes["links"] == []
    assert pull_changes(user_client, since=changes["cursor"])["links"] == [link]


def test_pull_without_changes_is_empty_and_keeps_the_cursor(user_client):
    put_link(user_client, create_link())
    cursor = pull_changes(user_client)["cursor"]

    assert pull_changes(user_client, since=cursor) == {"links": [], "cursor": cursor}


def test_repeated_write_is_not_a_change(user_client):
    link = put_link(user_client, create_link()).json
    cursor = pull_changes(user_client)["cursor"]

    put_link(user_client, link)

    assert pull_changes(user_client, since=cursor)["links"] == []


def test_late_offline_edit_reaches_the_other_device(sign_in):
    offline_client, other_client = sign_in(), sign_in()
    link = put_link(offline_client, create_link(updatedAt="2020-01-01T00:00:00.000Z")).json
    cursor = pull_changes(other_client)["cursor"]
    edited_link = {**link, "updatedAt": "2020-01-02T00:00:00.000Z"}

    put_link(offline_client, edited_link)

    assert pull_changes(other_client, since=cursor)["links"] == [edited_link]


def test_delete_reaches_the_other_device(sign_in):
    first_client, second_client = sign_in(), sign_in()
    link = put_link(first_client, create_link()).json
    cursor = pull_changes(second_client)["cursor"]

    tombstone = delete_link(first_client, link).json

    assert pull_changes(second_client, since=cursor)["links"] == [tombstone]


@pytest.mark.parametrize("clock_step_s", [0, -60])
def test_cursor_increases_when_the_server_clock_does_not(clock, sign_in, clock_step_s):
    client = sign_in()
    clock.shift(60)
    put_link(client, create_link())
    clock.shift(clock_step_s)

    link = put_link(client, create_link()).json

    assert pull_changes(client, since="2026-06-01T12:01:00.000Z") == {
        "links": [link],
        "cursor": "2026-06-01T12:01:00.001Z",
    }


def test_pulls_during_concurrent_writes_return_every_link_once(user_client):
    def put_links():
        for _ in range(10):
            put_link(user_client, create_link())

    changes = pull_changes(user_client)
    writers = threading.Thread(target=run_concurrently, args=(put_links, 4))
    writers.start()
    pulled_ids = []
    is_writing = True
    while is_writing:
        is_writing = writers.is_alive()
        changes = pull_changes(user_client, since=changes["cursor"])
        pulled_ids += [link["id"] for link in changes["links"]]

    assert len(pulled_ids) == len(set(pulled_ids)) == 40


@pytest.mark.parametrize("since", ["", "yesterday", "2025-03-01T12:00:00"])
def test_invalid_cursor_is_refused(user_client, since):
    assert pull_changes(user_client, since=since)["errors"].keys() == {"since"}
