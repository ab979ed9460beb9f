from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import numpy as np
import pytest

from clearhop.config import EnvironmentSchema
from clearhop.errors import RateLimitedError
from clearhop.terrain.jobs import MAX_ACTIVE_JOB_COUNT
from clearhop.terrain.quota import consume_download_quota
from tests.terrain.harness import get_elevations
from tests.terrain.rasters import create_plateau, create_transform, write_geotiff

PLATEAU = create_plateau(250)


def test_point_is_pending_until_its_tile_is_downloaded(terrain, source):
    source.add_tile(54, -165, PLATEAU, shape=(3600, 4))

    pending_response = terrain.request_elevation(54.5, -164.5)
    terrain.run_jobs()

    assert (pending_response.status_code, pending_response.headers["Retry-After"]) == (202, "1")
    assert terrain.request_elevation(54.5, -164.5).json == {
        "elevationM": 250,
        "source": {"name": "Copernicus GLO-30", "resolutionM": 30},
    }


@pytest.mark.parametrize(("lat", "lng"), [(54.5, -164.5), (55, -165), (54.999, -164.999)])
def test_only_the_glo30_tile_that_holds_the_nodes_is_requested(terrain, source, lat, lng):
    source.add_tile(54, -165, PLATEAU, bucket="glo90")
    for south, west in [(54, -165), (55, -165), (54, -166), (55, -166)]:
        source.add_tile(south, west, PLATEAU)

    terrain.poll_elevation(lat, lng)

    name = "Copernicus_DSM_COG_10_N54_00_W165_00_DEM"
    assert source.list_requested_tiles() == [f"/glo30/{name}/{name}.tif"]


def test_glo90_serves_where_glo30_has_no_tile(terrain, source):
    source.add_tile(40, 44, PLATEAU, bucket="glo90", shape=(1200, 4))

    response = terrain.poll_elevation(40.2, 44.5)

    assert response.json["source"] == {"name": "Copernicus GLO-90", "resolutionM": 90}


def test_geocell_in_neither_list_is_open_sea(terrain, source):
    source.add_tile(10, 20, PLATEAU)

    body = terrain.poll_elevation(30.5, -40.5).json

    assert (body["elevationM"], body["source"]["name"]) == (0, "Open sea")


def test_point_on_a_local_tile_starts_no_download(terrain):
    response = terrain.request_elevation(36.26667, -84.16667)

    assert (response.status_code, terrain.queued_jobs) == (200, [])


def test_local_elevation_is_unchanged_by_a_download_around_it(terrain, source):
    source.add_tile(36, -85, PLATEAU, shape=(3600, 36))

    response = terrain.poll_profile((36.26667, -84.16667), (36.8, -84.5), 2)

    assert get_elevations(response) == pytest.approx([460, 250], abs=0.5)


class TestLocalVoid:
    @pytest.fixture
    def terrain(self, create_terrain, tile_directory, source):
        write_geotiff(tile_directory / "a.tif", [[np.nan]], create_transform(10.5, 20.5, 0.1))
        return create_terrain(**source.settings)

    def test_is_filled_from_a_downloaded_tile(self, terrain, source):
        source.add_tile(10, 20, PLATEAU)

        assert terrain.read_elevation_m(10.5, 20.5) == 250

    def test_is_not_filled_with_sea(self, terrain, source):
        source.add_tile(50, 60, PLATEAU)

        assert terrain.poll_elevation(10.5, 20.5).status_code == 404

    def test_stays_a_void_if_the_download_fails(self, terrain, source):
        source.statuses[source.add_tile(10, 20, PLATEAU)] = 500

        assert terrain.poll_elevation(10.5, 20.5).status_code == 404


def test_concurrent_requests_queue_one_job(terrain):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: terrain.request_elevation(10.5, 20.5), range(16)))

    assert len(terrain.queued_jobs) == 1


def test_job_delivered_to_several_workers_downloads_once(terrain, source):
    source.add_tile(10, 20, PLATEAU)
    terrain.request_elevation(10.5, 20.5)
    [job] = terrain.queued_jobs

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: terrain.service.downloads.cache_tile(*job), range(4)))

    assert len(source.list_requested_tiles()) == 1


def test_path_over_many_tiles_downloads_them_in_batches(terrain, source):
    for west in range(10, 20):
        source.add_tile(79, west, PLATEAU)
    a, b = (79.5, 10.5), (79.5, 19.5)

    terrain.request_profile(a, b)

    assert len(terrain.queued_jobs) == MAX_ACTIVE_JOB_COUNT
    assert get_elevations(terrain.poll_profile(a, b)) == [250] * 64


def test_tile_lists_are_fetched_once(terrain, source):
    source.add_tile(10, 20, PLATEAU)

    terrain.poll_profile((10.5, 19.5), (10.5, 21.5))

    assert source.requested_paths.count("/glo30/tileList.txt") == 1


def test_tile_lists_of_a_previous_source_are_not_used(terrain, source, create_terrain):
    source.add_tile(10, 20, PLATEAU)
    terrain.poll_elevation(30.5, 40.5)
    other_url = source.settings["TERRAIN_GLO30_URL"] + "/other"

    restarted = create_terrain(**source.settings | {"TERRAIN_GLO30_URL": other_url})

    assert restarted.request_elevation(30.5, 40.5).status_code == 202


def test_default_quota_allows_an_import_of_500_links_on_separate_tiles(app, monkeypatch):
    name = "RATE_LIMIT_TERRAIN_DOWNLOADS"
    monkeypatch.setitem(app.config, name, EnvironmentSchema().fields[name].load_default)
    download_count = 0

    with app.test_request_context(), suppress(RateLimitedError):
        while download_count < 500:
            consume_download_quota()
            download_count += 1

    assert download_count == 500


class TestRateLimit:
    @pytest.fixture(autouse=True)
    def exhaust_quota(self, app, terrain, source, monkeypatch):
        monkeypatch.setitem(app.config, "RATE_LIMIT_TERRAIN_DOWNLOADS", "1/hour")
        source.add_tile(10, 20, PLATEAU)
        source.add_tile(12, 20, PLATEAU)
        terrain.request_elevation(10.5, 20.5)

    def test_refuses_a_further_download_on_either_route(self, terrain):
        response = terrain.request_profile((12.4, 20.4), (12.5, 20.5))

        assert (response.status_code, response.json["code"]) == (429, "rate_limited")
        assert 0 < int(response.headers["Retry-After"]) <= 3600
        assert len(terrain.queued_jobs) == 1

    def test_allows_polling_a_started_download(self, terrain):
        assert terrain.request_elevation(10.5, 20.5).status_code == 202

    def test_allows_100_profiles_on_a_cached_tile_and_open_sea(self, terrain):
        terrain.run_jobs()

        responses = [terrain.request_profile((10.5, 20.5), (10.5, 21.5)) for _ in range(100)]

        assert {response.status_code for response in responses} == {200}

    def test_does_not_affect_another_client(self, terrain):
        terrain.request_elevation(12.5, 20.5)

        assert terrain.request_elevation(12.5, 20.5, client_address="127.0.0.2").status_code == 202
