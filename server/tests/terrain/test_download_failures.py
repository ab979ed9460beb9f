import socket
from threading import Thread

import pytest
from kombu.exceptions import OperationalError

from clearhop.terrain import copernicus_client
from clearhop.terrain.jobs import RETRY_DELAY_S, STALL_TIMEOUT_S
from tests.support.polling import wait_until
from tests.terrain.rasters import create_plateau

POINT = (10.5, 20.5)
TILE_LIST_PATH = "/glo30/tileList.txt"


@pytest.fixture(autouse=True)
def tile_path(source):
    return source.add_tile(10, 20, create_plateau(250))


def assert_unavailable(response):
    assert (response.status_code, response.json["code"]) == (503, "terrain_unavailable")


def test_refused_connection_is_unavailable(create_terrain, source):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
        terrain = create_terrain(**source.settings | {"TERRAIN_GLO30_URL": url})

        assert_unavailable(terrain.poll_profile(POINT, (10.6, 20.6)))


@pytest.mark.parametrize("status", [206, 403, 404, 500])
def test_failed_tile_request_is_unavailable_rather_than_sea(terrain, source, tile_path, status):
    source.statuses[tile_path] = status

    assert_unavailable(terrain.poll_elevation(*POINT))


@pytest.mark.parametrize("bucket", ["glo30", "glo90"])
def test_sea_is_not_assumed_while_a_tile_list_is_missing(terrain, source, bucket):
    del source.resources[f"/{bucket}/tileList.txt"]

    assert_unavailable(terrain.poll_elevation(30.5, -40.5))


@pytest.mark.parametrize("content", [b"", b"<html>Sign in</html>", b"Copernicus_DSM_COG_10_N1"])
def test_invalid_tile_list_is_unavailable_rather_than_sea(terrain, source, content):
    source.resources[TILE_LIST_PATH] = content

    assert_unavailable(terrain.poll_elevation(*POINT))


def test_tile_list_interrupted_between_lines_is_unavailable_rather_than_sea(terrain, source):
    source.disconnect_offsets[TILE_LIST_PATH] = len(source.resources[TILE_LIST_PATH])
    source.add_tile(30, 40, create_plateau(250))

    assert_unavailable(terrain.poll_elevation(30.5, 40.5))


def test_interrupted_transfer_leaves_no_file(terrain, source, tile_path):
    source.disconnect_offsets[tile_path] = 3000

    assert_unavailable(terrain.poll_elevation(*POINT))
    assert terrain.list_stored_tiles() == []


def test_file_truncated_at_the_source_is_not_stored(terrain, source, tile_path):
    source.resources[tile_path] = source.resources[tile_path][:-1000]

    assert_unavailable(terrain.poll_elevation(*POINT))
    assert terrain.list_stored_tiles() == []


def test_tile_of_another_geocell_is_rejected(terrain, source, tile_path):
    source.resources[tile_path] = source.resources[source.add_tile(30, 40, create_plateau(9))]

    assert_unavailable(terrain.poll_elevation(*POINT))


def test_oversized_response_is_rejected(terrain, monkeypatch):
    monkeypatch.setattr(copernicus_client, "MAX_RESPONSE_SIZE_BYTES", 1000)

    assert_unavailable(terrain.poll_elevation(*POINT))


def test_failed_download_is_retried_after_a_delay(terrain, source, tile_path):
    source.statuses[tile_path] = 500
    terrain.poll_elevation(*POINT)
    source.statuses.clear()

    terrain.advance_time(RETRY_DELAY_S)

    assert terrain.read_elevation_m(*POINT) == 250


def test_stalled_transfer_is_unavailable_until_it_completes(terrain, source):
    source.transfers_enabled.clear()
    terrain.request_elevation(*POINT)
    worker = Thread(target=terrain.run_jobs)
    worker.start()
    wait_until(source.list_requested_tiles)

    terrain.advance_time(STALL_TIMEOUT_S)
    stalled_response = terrain.request_elevation(*POINT)
    source.transfers_enabled.set()
    worker.join()

    assert_unavailable(stalled_response)
    assert terrain.request_elevation(*POINT).status_code == 200


def test_job_that_no_worker_takes_is_unavailable(terrain):
    terrain.request_elevation(*POINT)

    terrain.advance_time(STALL_TIMEOUT_S)

    assert_unavailable(terrain.request_elevation(*POINT))


def test_job_queued_behind_a_progressing_one_stays_pending(terrain):
    terrain.request_elevation(30.5, 40.5)
    terrain.request_elevation(*POINT)
    terrain.queued_jobs.pop()
    terrain.advance_time(STALL_TIMEOUT_S)

    terrain.run_jobs()

    assert terrain.request_elevation(*POINT).status_code == 202


def test_job_lost_by_the_broker_is_queued_again(terrain):
    terrain.request_elevation(*POINT)
    terrain.queued_jobs.clear()

    terrain.advance_time(STALL_TIMEOUT_S + RETRY_DELAY_S)

    assert terrain.read_elevation_m(*POINT) == 250


def test_unreachable_broker_is_unavailable_on_every_request(terrain):
    terrain.broker_error = OperationalError("Connection refused")

    assert_unavailable(terrain.request_elevation(*POINT))
    assert_unavailable(terrain.request_elevation(*POINT))


def test_unusable_cache_directory_is_unavailable_and_not_disclosed(terrain, tmp_path):
    terrain.config.cache_directory.write_text("not a directory")

    response = terrain.request_elevation(*POINT)

    assert_unavailable(response)
    assert tmp_path.name not in response.text
