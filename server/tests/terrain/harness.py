"""Drives the terrain routes, with an in-memory queue in place of Celery's broker."""

import os

from clearhop.terrain.config import TerrainConfig, TerrainEnvironmentSchema
from clearhop.terrain.quota import consume_download_quota
from clearhop.terrain.service import TerrainService
from clearhop.terrain.tasks import download_tile

MAX_POLL_COUNT = 100


def get_elevations(profile_response):
    return [point["elevationM"] for point in profile_response.json["points"]]


class TerrainHarness:
    def __init__(self, app, settings):
        self.app = app
        self.config = TerrainConfig.from_settings(TerrainEnvironmentSchema().load(settings))
        self.queued_jobs = []
        self.broker_error = None
        self.service = TerrainService(self.config, self._enqueue_job, consume_download_quota)

    def request_elevation(self, lat, lng, client_address="127.0.0.1"):
        return self.app.test_client().get(
            "/elevation",
            query_string={"lat": lat, "lng": lng},
            environ_base={"REMOTE_ADDR": client_address},
        )

    def request_profile(self, a, b, point_count=64):
        query = {"aLat": a[0], "aLng": a[1], "bLat": b[0], "bLng": b[1], "n": point_count}
        return self.app.test_client().get("/profile", query_string=query)

    def poll_elevation(self, lat, lng):
        return self._poll_route(lambda: self.request_elevation(lat, lng))

    def poll_profile(self, a, b, point_count=64):
        return self._poll_route(lambda: self.request_profile(a, b, point_count))

    def read_elevation_m(self, lat, lng):
        return self.poll_elevation(lat, lng).json["elevationM"]

    def run_jobs(self):
        with self.app.app_context():
            while self.queued_jobs:
                download_tile.run(*self.queued_jobs.pop(0))

    def advance_time(self, duration_s):
        """Age the jobs' files as if `duration_s` had passed."""
        for path in (self.config.cache_directory / "jobs").rglob("*"):
            modified_at = path.stat().st_mtime - duration_s
            os.utime(path, (modified_at, modified_at))

    def list_stored_tiles(self):
        return sorted(self.config.cache_directory.rglob("*.tif"))

    def _enqueue_job(self, *arguments):
        if self.broker_error:
            raise self.broker_error
        self.queued_jobs.append(arguments)

    def _poll_route(self, send_request):
        for _ in range(MAX_POLL_COUNT):
            response = send_request()
            if response.status_code != 202:
                return response
            self.run_jobs()
        raise AssertionError(f"Still 202 after {MAX_POLL_COUNT} requests")
