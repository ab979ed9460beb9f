"""File operations that are safe while other processes change the same directory."""

import os
from pathlib import Path


def read_modification_time(path: Path) -> float | None:
    """Return the POSIX modification time, or None if `path` is absent or inaccessible."""
    try:
        return path.stat().st_mtime
    except OSError:
        return None


def commit_file(temporary_path: Path, target_path: Path) -> None:
    """Rename a finished file, so that `target_path` is never partial, even after a power loss."""
    with temporary_path.open("rb+") as file:
        os.fsync(file.fileno())
    target_path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path.replace(target_path)
