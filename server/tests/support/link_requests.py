"""Requests to the `/links` routes through Flask's test client."""


def put_link(client, link, **query):
    return client.put(f"/links/{link['id']}", json=link, query_string=query)


def delete_link(client, link, **query):
    return client.delete(f"/links/{link['id']}", query_string=query)


def pull_changes(client, **query):
    return client.get("/links", query_string=query).json
