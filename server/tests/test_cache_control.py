import pytest


@pytest.mark.parametrize("path", ["/links", "/config", "/missing"])
def test_response_forbids_caching(user_client, path):
    assert user_client.get(path).headers["Cache-Control"] == "no-store"
