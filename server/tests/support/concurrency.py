import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

Result = TypeVar("Result")


def run_concurrently(operation: Callable[[], Result], thread_count: int) -> list[Result]:
    """Call `operation` on `thread_count` threads, which start together."""
    barrier = threading.Barrier(thread_count)

    def run_operation(_index: int) -> Result:
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_operation, range(thread_count)))
