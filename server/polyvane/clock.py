"""The current time, as a dependency that entry points and tests pass in."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_utc_now() -> datetime:
    return datetime.now(UTC)
