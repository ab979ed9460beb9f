"""Downloads through gunicorn, the PostgreSQL queue and real Celery workers."""

import requests

from tests.support.polling import WAIT_TIMEOUT_S, wait_until
from tests.support.processes import run_server, run_worker
from tests.terrain.rasters import create_plateau


def test_next_worker_completes_the_download_of_a_killed_one(source, tmp_path):
    source.add_tile(10, 20, create_plateau(250), shape=(320, 320))
    source.transfers_enabled.clear()
    cache_directory = tmp_path / "cache"

    with run_server(**source.settings, TERRAIN_CACHE_DIRECTORY=str(cache_directory)) as server:

        def request_elevation():
            return requests.get(f"{server.url}/elevation?lat=10.5&lng=20.5", timeout=WAIT_TIMEOUT_S)

        with run_worker(server.environment):
            wait_until(
                lambda: request_elevation().status_code == 202 and source.list_requested_tiles()
            )
        source.transfers_enabled.set()
        with run_worker(server.environment):
            wait_until(lambda: request_elevation().status_code == 200)

        assert request_elevation().json()["elevationM"] == 250
    assert len(list(cache_directory.rglob("*.tif"))) == 1
