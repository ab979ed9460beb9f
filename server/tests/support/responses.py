def get_error(response):
    """Return the status and the error code of a test client's response."""
    return response.status_code, response.json["code"]
