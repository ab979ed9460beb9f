"""The state of tile downloads, shared between processes through files beside the tiles.

A job is a marker file `<geocell>.<state>` whose modification time is that of its last progress.
A running job also holds a file lock, which the operating system releases if the worker is killed.
Every state therefore ends without the worker's help, and no tile stays stuck.
"""

import shutil
import time
from collections.abc import Callable, Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import StrEnum, auto
from pathlib import Path

from filelock import FileLock, Timeout

from clearhop.terrain.copernicus import Geocell
from clearhop.terrain.errors import TerrainUnavailableError
from clearhop.terrain.files import read_modification_time

# A job without progress for this long counts as failed: the source hangs, or no worker runs.
STALL_TIMEOUT_S = 6
# How long a failure is reported before a request may start the job again.
RETRY_DELAY_S = 10
# A job that is still queued after this long, while others progress, has been lost by the broker.
QUEUE_TIMEOUT_S = 60
# Half of a worker's threads, so that downloads do not delay sign-in mail.
MAX_ACTIVE_JOB_COUNT = 4


class JobState(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    FAILED = auto()


@dataclass(frozen=True)
class RunningJob:
    temporary_directory: Path
    heartbeat_paths: tuple[Path, ...]

    def report_progress(self) -> None:
        for path in self.heartbeat_paths:
            path.touch()


class JobStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._marker_directory = directory / "markers"
        # Shows that a worker is alive, though possibly busy with another job.
        self._heartbeat_path = directory / "heartbeat"

    def claim_next_job(
        self, geocells: Collection[Geocell], consume_quota: Callable[[], None]
    ) -> Geocell | None:
        """Mark one of `geocells` that has no job as queued, for the caller to enqueue.

        Returns None if all have a job, or if too many jobs are active. Raises
        TerrainUnavailableError if one has failed. `consume_quota` may raise to refuse the job.
        """
        with self._lock_markers():
            states = self._read_states()
            if any(states.get(geocell.name) is JobState.FAILED for geocell in geocells):
                raise TerrainUnavailableError(
                    "The terrain download failed or made no progress.", retry_after_s=RETRY_DELAY_S
                )
            unclaimed_geocells = [geocell for geocell in geocells if geocell.name not in states]
            active_count = sum(state is not JobState.FAILED for state in states.values())
            if not unclaimed_geocells or active_count >= MAX_ACTIVE_JOB_COUNT:
                return None
            consume_quota()
            geocell = min(unclaimed_geocells)
            self._get_marker_path(geocell, JobState.QUEUED).touch()
            return geocell

    def is_queued(self, geocell: Geocell) -> bool:
        return self._get_marker_path(geocell, JobState.QUEUED).exists()

    def set_state(self, geocell: Geocell, state: JobState | None) -> None:
        with self._lock_markers():
            for other_state in JobState:
                self._get_marker_path(geocell, other_state).unlink(missing_ok=True)
            if state is not None:
                self._get_marker_path(geocell, state).touch()

    @contextmanager
    def run_job(self, geocell: Geocell) -> Iterator[RunningJob]:
        """Wait for exclusive access to `geocell`. An exception marks the job as failed."""
        job = RunningJob(
            self._get_temporary_directory(geocell.name),
            (self._get_marker_path(geocell, JobState.RUNNING), self._heartbeat_path),
        )
        with FileLock(self._get_lock_path(geocell.name)):
            self.set_state(geocell, JobState.RUNNING)
            final_state: JobState | None = JobState.FAILED
            try:
                job.temporary_directory.mkdir(parents=True, exist_ok=True)
                yield job
                final_state = None
            finally:
                shutil.rmtree(job.temporary_directory, ignore_errors=True)
                self.set_state(geocell, final_state)

    def _read_states(self) -> dict[str, JobState]:
        """Return each job's effective state by geocell name, and remove the expired jobs."""
        states = {}
        for marker_path in self._marker_directory.iterdir():
            if state := self._evaluate_marker(marker_path):
                states[marker_path.stem] = state
            else:
                marker_path.unlink()
                shutil.rmtree(self._get_temporary_directory(marker_path.stem), ignore_errors=True)
        return states

    def _evaluate_marker(self, marker_path: Path) -> JobState | None:
        age_s = _read_age_s(marker_path)
        match marker_path.suffix.removeprefix("."):
            case JobState.RUNNING if self._is_locked(marker_path.stem):
                return JobState.RUNNING if age_s < STALL_TIMEOUT_S else JobState.FAILED
            case JobState.FAILED if age_s < RETRY_DELAY_S:
                return JobState.FAILED
            case JobState.QUEUED if age_s < QUEUE_TIMEOUT_S:
                idle_s = min(age_s, _read_age_s(self._heartbeat_path))
                if idle_s < STALL_TIMEOUT_S + RETRY_DELAY_S:
                    return JobState.QUEUED if idle_s < STALL_TIMEOUT_S else JobState.FAILED
        return None

    def _is_locked(self, geocell_name: str) -> bool:
        try:
            with FileLock(self._get_lock_path(geocell_name), blocking=False):
                return False
        except Timeout:
            return True

    @contextmanager
    def _lock_markers(self) -> Iterator[None]:
        self._marker_directory.mkdir(parents=True, exist_ok=True)
        with FileLock(self._get_lock_path("markers")):
            yield

    def _get_marker_path(self, geocell: Geocell, state: JobState) -> Path:
        return self._marker_directory / f"{geocell.name}.{state}"

    def _get_lock_path(self, name: str) -> Path:
        return self._directory / f"{name}.lock"

    def _get_temporary_directory(self, geocell_name: str) -> Path:
        return self._directory / "partial" / geocell_name


def _read_age_s(path: Path) -> float:
    return time.time() - (read_modification_time(path) or 0)
