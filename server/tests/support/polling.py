import time
from collections.abc import Callable

WAIT_TIMEOUT_S = 120


def wait_until(predicate: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not predicate():
        assert time.monotonic() < deadline, f"Condition not met within {WAIT_TIMEOUT_S} s"
        time.sleep(0.05)
