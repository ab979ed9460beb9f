import pytest

from tests.support.link_requests import delete_link, pull_changes, put_link
from tests.support.links import create_link

EARLIER = "2020-01-01T00:00:00.000Z"
LATER = "2025-06-01T00:00:00.000Z"


@pytest.fixture
def owned_link(user_client):
    return put_link(user_client, create_link(name="Private")).json


@pytest.fixture
def other_client(sign_in):
    return sign_in("other@example.com")


@pytest.mark.usefixtures("owned_link")
def test_pull_omits_links_of_other_users(other_client):
    assert pull_changes(other_client)["links"] == []


@pytest.mark.parametrize("updated_at", [EARLIER, LATER])
def test_put_with_another_users_id_creates_a_separate_link(
    user_client, other_client, owned_link, updated_at
):
    entry = put_link(other_client, {**owned_link, "name": "Other", "updatedAt": updated_at}).json

    assert entry["name"] == "Other"
    assert entry["ownerId"] != owned_link["ownerId"]
    assert pull_changes(user_client)["links"] == [owned_link]


@pytest.mark.parametrize("deleted_at", [EARLIER, LATER])
def test_delete_with_another_users_id_neither_deletes_nor_reveals_the_link(
    user_client, other_client, owned_link, deleted_at
):
    entry = delete_link(other_client, owned_link, deletedAt=deleted_at).json

    assert entry == {"id": owned_link["id"], "updatedAt": deleted_at, "deletedAt": deleted_at}
    assert pull_changes(user_client)["links"] == [owned_link]


def test_account_deletion_keeps_another_users_link_with_the_same_id(
    user_client, other_client, owned_link
):
    put_link(other_client, owned_link)

    other_client.delete("/account")

    assert pull_changes(user_client)["links"] == [owned_link]
