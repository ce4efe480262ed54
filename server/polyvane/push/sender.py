"""The interface between the outbox and a platform's push service."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol

from polyvane.push.messages import PushMessage


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    # A temporary failure: the push stays in the outbox.
    DEFERRED = "deferred"
    # A permanent failure of this push. The token stays, because the configuration may be at fault.
    REFUSED = "refused"
    # The token will never work again, so its device is removed.
    UNREGISTERED = "unregistered"


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    # The service's error code, for the logs.
    reason: str = ""
    # For DEFERRED: the shortest delay that the service allows before the next attempt.
    retry_after: timedelta = timedelta(0)
    # For UNREGISTERED: when the token stopped working, if the service reports it.
    unregistered_at: datetime | None = None


class PushSender(Protocol):
    async def send(self, message: PushMessage) -> PushResult:
        """Send `message` once. Calls run concurrently, and an exception defers the push."""
        ...
