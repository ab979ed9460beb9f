"""A loopback HTTP server with the layout of the two Copernicus buckets."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import Event, Thread

from werkzeug import Request, Response
from werkzeug.serving import make_server

from tests.terrain.rasters import write_copernicus_tile

NAME_PREFIXES = {"glo30": "Copernicus_DSM_COG_10", "glo90": "Copernicus_DSM_COG_30"}


class FakeSource:
    def __init__(self, directory: Path):
        self._directory = directory
        self.settings = {}
        self.resources = {f"/{bucket}/tileList.txt": b"" for bucket in NAME_PREFIXES}
        self.statuses = {}
        # The connection closes after this many bytes of a resource, despite its Content-Length.
        self.disconnect_offsets = {}
        self.requested_paths = []
        # While cleared, each tile's transfer stops halfway.
        self.transfers_enabled = Event()
        self.transfers_enabled.set()

    def add_tile(self, south, west, surface, *, bucket="glo30", shape=(36, 36)):
        """Publish a tile, and return the path of its URL."""
        lat_text = f"N{south:02}" if south >= 0 else f"S{-south:02}"
        lng_text = f"E{west:03}" if west >= 0 else f"W{-west:03}"
        name = f"{NAME_PREFIXES[bucket]}_{lat_text}_00_{lng_text}_00_DEM"
        file_path = write_copernicus_tile(self._directory / "tile.tif", south, west, surface, shape)
        url_path = f"/{bucket}/{name}/{name}.tif"
        self.resources[url_path] = file_path.read_bytes()
        self.resources[f"/{bucket}/tileList.txt"] += f"{name}\r\n".encode()
        return url_path

    def list_requested_tiles(self):
        return [path for path in self.requested_paths if path.endswith(".tif")]

    def handle_request(self, request):
        self.requested_paths.append(request.path)
        if request.path not in self.resources:
            return Response(status=404)
        return Response(
            self._stream_resource(request.path),
            status=self.statuses.get(request.path, 200),
            headers={"Content-Length": str(len(self.resources[request.path]))},
        )

    def _stream_resource(self, path):
        content = self.resources[path][: self.disconnect_offsets.get(path)]
        yield content[: len(content) // 2]
        if path.endswith(".tif"):
            self.transfers_enabled.wait()
        yield content[len(content) // 2 :]


@contextmanager
def run_fake_source(directory: Path) -> Iterator[FakeSource]:
    source = FakeSource(directory)
    server = make_server("127.0.0.1", 0, Request.application(source.handle_request), threaded=True)
    source.settings = {
        "TERRAIN_DOWNLOAD_ENABLED": "true",
        "TERRAIN_GLO30_URL": f"http://127.0.0.1:{server.port}/glo30",
        "TERRAIN_GLO90_URL": f"http://127.0.0.1:{server.port}/glo90/",
    }
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield source
    finally:
        source.transfers_enabled.set()
        server.shutdown()
        thread.join()
