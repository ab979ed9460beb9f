from flask import Flask

from clearhop.terrain.commands import terrain_commands
from clearhop.terrain.config import TerrainConfig
from clearhop.terrain.quota import consume_download_quota
from clearhop.terrain.service import TerrainService
from clearhop.terrain.tasks import enqueue_download


def init_terrain(app: Flask) -> None:
    config = TerrainConfig.from_settings(app.config)
    app.extensions["terrain"] = TerrainService(config, enqueue_download, consume_download_quota)
    app.cli.add_command(terrain_commands)
