from collections.abc import Callable
from functools import wraps
from typing import Any

View = Callable[..., Any]


def create_guard(check: Callable[[], None]) -> Callable[[View], View]:
    """Return a route decorator that first calls `check`, which raises to refuse the request."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            check()
            return view(*args, **kwargs)

        return call_view

    return decorate_view
