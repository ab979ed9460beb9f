import pytest

from tests.terrain.fake_source import run_fake_source
from tests.terrain.harness import TerrainHarness


@pytest.fixture
def tile_directory(tmp_path):
    directory = tmp_path / "local tiles"
    directory.mkdir()
    return directory


@pytest.fixture
def create_terrain(app, tile_directory, tmp_path, monkeypatch):
    """Return a function that starts the app's terrain service anew, by default offline."""

    def create_harness(**overrides):
        settings = {
            "TERRAIN_DIRECTORY": str(tile_directory),
            "TERRAIN_CACHE_DIRECTORY": str(tmp_path / "cache"),
            "TERRAIN_DOWNLOAD_ENABLED": "false",
        }
        harness = TerrainHarness(app, settings | overrides)
        monkeypatch.setitem(app.extensions, "terrain", harness.service)
        return harness

    return create_harness


@pytest.fixture
def source(tmp_path):
    with run_fake_source(tmp_path / "source") as fake_source:
        yield fake_source


@pytest.fixture
def terrain(create_terrain, source):
    """A terrain service that downloads from `source`."""
    return create_terrain(**source.settings)
