"""The `flask terrain` commands."""

import math

import click
from flask.cli import AppGroup

from clearhop.terrain.copernicus import list_geocells
from clearhop.terrain.copernicus_client import DownloadError
from clearhop.terrain.service import get_terrain_service

LATITUDE = click.FloatRange(-90, 90)
LONGITUDE = click.FloatRange(-180, 180)
# A larger box, up to 4.5 GB or more, may be a mistake such as swapped --west and --east.
MAX_UNCONFIRMED_TILE_COUNT = 100

terrain_commands = AppGroup("terrain", help="Manage terrain tiles.")


@terrain_commands.command("download")
@click.option("--south", type=LATITUDE, required=True)
@click.option("--west", type=LONGITUDE, required=True)
@click.option("--north", type=LATITUDE, required=True)
@click.option("--east", type=LONGITUDE, required=True)
@click.option("--yes", is_flag=True, help="Download a large box without confirmation.")
def download_box(south: float, west: float, north: float, east: float, yes: bool) -> None:
    """Store the Copernicus tiles of a bounding box permanently.

    Edges are in degrees. An --east below --west crosses the antimeridian. Stored tiles are not
    downloaded again, so repeating the command resumes it.
    """
    if any(map(math.isnan, (south, west, north, east))) or south >= north or west == east:
        raise click.UsageError(
            f"The box is empty: --south ({south}) must be below --north ({north}), "
            f"and --west ({west}) must differ from --east ({east})."
        )
    geocells = list_geocells(west, south, east, north)
    if len(geocells) > MAX_UNCONFIRMED_TILE_COUNT and not yes:
        click.confirm(f"Download up to {len(geocells)} tiles of 10 to 45 MB each?", abort=True)

    downloads = get_terrain_service().downloads
    try:
        with click.progressbar(geocells, label="Downloading terrain", show_pos=True) as progress:
            tile_count = sum(downloads.pin_tile(geocell) for geocell in progress)
    except (DownloadError, OSError) as error:
        raise click.ClickException(f"{error}\nRun the command again to resume.") from error
    click.echo(f"Tiles stored: {tile_count}. Open sea: {len(geocells) - tile_count}.")
