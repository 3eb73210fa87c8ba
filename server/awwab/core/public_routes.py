from collections.abc import Callable
from typing import TypeVar

ViewT = TypeVar("ViewT", bound=Callable[..., object])

PUBLIC_ATTRIBUTE = "is_public"


def allow_without_session(view: ViewT) -> ViewT:
    """Exempts a route from the session check that every other route gets."""
    setattr(view, PUBLIC_ATTRIBUTE, True)
    return view


def is_public_view(view: Callable[..., object]) -> bool:
    return hasattr(view, PUBLIC_ATTRIBUTE)
