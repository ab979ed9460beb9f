"""The terrain settings. docs/terrain.md describes each."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Self

from marshmallow import Schema, ValidationError, fields, validate

from clearhop.terrain.copernicus import GLO_30, GLO_90, Product

BYTES_PER_MB = 1024 * 1024
SAMPLE_DIRECTORY = Path(__file__).parent / "sample"
DEFAULT_CACHE_DIRECTORY = Path(__file__).parents[2] / "instance" / "terrain"


def _validate_directory(value: str) -> None:
    if not Path(value).expanduser().is_dir():
        raise ValidationError(f"{value!r} is not a directory.")


def _create_url_field(default: str) -> fields.Url:
    return fields.Url(load_default=default, schemes={"http", "https"}, require_tld=False)


class TerrainEnvironmentSchema(Schema):
    TERRAIN_DIRECTORY = fields.String(load_default=None, validate=_validate_directory)
    TERRAIN_MEMORY_CACHE_SIZE_MB = fields.Integer(load_default=256, validate=validate.Range(min=1))
    TERRAIN_DOWNLOAD_ENABLED = fields.Boolean(load_default=True)
    TERRAIN_GLO30_URL = _create_url_field("https://copernicus-dem-30m.s3.amazonaws.com")
    TERRAIN_GLO90_URL = _create_url_field("https://copernicus-dem-90m.s3.amazonaws.com")
    TERRAIN_CACHE_DIRECTORY = fields.String(load_default=str(DEFAULT_CACHE_DIRECTORY))
    TERRAIN_CACHE_SIZE_MB = fields.Integer(load_default=5120, validate=validate.Range(min=1))


@dataclass(frozen=True)
class TerrainConfig:
    # In order of precedence among tiles of equal resolution.
    tile_directories: tuple[Path, ...]
    memory_cache_size_bytes: int
    is_download_enabled: bool
    source_urls: Mapping[Product, str]
    cache_directory: Path
    disk_cache_size_bytes: int

    @classmethod
    def from_settings(cls, settings: Mapping[str, Any]) -> Self:
        """Convert the values that `TerrainEnvironmentSchema` has loaded."""
        directories = filter(None, [settings["TERRAIN_DIRECTORY"], SAMPLE_DIRECTORY])
        return cls(
            tile_directories=tuple(Path(path).expanduser().absolute() for path in directories),
            memory_cache_size_bytes=settings["TERRAIN_MEMORY_CACHE_SIZE_MB"] * BYTES_PER_MB,
            is_download_enabled=settings["TERRAIN_DOWNLOAD_ENABLED"],
            source_urls={
                GLO_30: settings["TERRAIN_GLO30_URL"].rstrip("/"),
                GLO_90: settings["TERRAIN_GLO90_URL"].rstrip("/"),
            },
            cache_directory=Path(settings["TERRAIN_CACHE_DIRECTORY"]).expanduser().absolute(),
            disk_cache_size_bytes=settings["TERRAIN_CACHE_SIZE_MB"] * BYTES_PER_MB,
        )
