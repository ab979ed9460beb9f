def test_unknown_route_returns_not_found(client):
    response = client.get("/missing")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
