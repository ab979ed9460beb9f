from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from clearhop.status.services import require_cloud_enabled

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def cloud_required(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Refuse requests to `view` while cloud saving is disabled."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        require_cloud_enabled()
        return view(*args, **kwargs)

    return call_view
