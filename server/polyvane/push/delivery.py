"""Sends the outbox's due pushes. No transaction stays open while a push service is called."""

import asyncio
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_exponential

from polyvane.clock import Clock
from polyvane.database import DATABASE_OUTAGE_ERRORS
from polyvane.push.devices import delete_unregistered_device
from polyvane.push.outbox import (
    CLAIM_DURATION,
    PUSH_LIFETIME,
    ClaimedPush,
    claim_due_pushes,
    delete_locked_push,
    delete_pushes,
    reschedule_pushes,
)
from polyvane.push.sender import PushOutcome, PushResult, PushSender
from polyvane.push.tables import Platform, QueuedPush

logger = structlog.get_logger(__name__)

BATCH_SIZE = 100
# While one batch waits for the database, another waits for the push service.
CONCURRENT_BATCH_COUNT = 2
# Ends every attempt well before another worker may claim its push.
SEND_TIMEOUT = CLAIM_DURATION / 4
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)

Attempt = tuple[ClaimedPush, PushResult]


async def deliver_due_pushes(
    engine: AsyncEngine, senders: Mapping[Platform, PushSender], clock: Clock
) -> int:
    """Send the due pushes of each platform in `senders`, and return how many were accepted."""
    tasks = [
        asyncio.create_task(drain_platform(engine, platform, sender, clock))
        for platform, sender in senders.items()
        for _ in range(CONCURRENT_BATCH_COUNT)
    ]
    # A database error in one task is raised only after the others have recorded what they sent.
    await asyncio.gather(*tasks, return_exceptions=True)
    return sum(task.result() for task in tasks)


async def delete_expired_pushes(engine: AsyncEngine, now: datetime) -> None:
    """Delete the pushes that no service accepted within their lifetime. Their alerts stay in the inbox."""
    async with engine.begin() as connection:
        expired_ids = await delete_pushes(connection, QueuedPush.expires_at <= now)
    if expired_ids:
        logger.warning("pushes_expired", push_count=len(expired_ids))


async def drain_platform(engine: AsyncEngine, platform: Platform, sender: PushSender, clock: Clock) -> int:
    accepted_count = 0
    while True:
        claimed_at = clock()
        async with engine.begin() as connection:
            pushes = await claim_due_pushes(connection, platform, claimed_at, BATCH_SIZE)
        if not pushes:
            return accepted_count

        results = await asyncio.gather(*(send_push(sender, push) for push in pushes))
        attempts = list(zip(pushes, results, strict=True))
        await settle_attempts(engine, attempts, clock())
        async with engine.begin() as connection:
            await delete_unregistered_devices(connection, attempts, claimed_at)
        log_failures(platform, results)

        accepted_count += sum(result.outcome is PushOutcome.ACCEPTED for result in results)
        # During an outage the backlog waits for the next call, so that it cannot delay the other platform.
        if all(result.outcome is PushOutcome.DEFERRED for result in results):
            return accepted_count


async def send_push(sender: PushSender, push: ClaimedPush) -> PushResult:
    if not push.is_deliverable:
        return PushResult(PushOutcome.REFUSED, "recipient_changed")
    try:
        async with asyncio.timeout(SEND_TIMEOUT.total_seconds()):
            return await sender.send(push.message)
    except Exception as error:
        # One failure must not discard its batch's results. The message is left out: it can hold the token.
        return PushResult(PushOutcome.DEFERRED, type(error).__name__)


def calculate_retry_delay(attempt_count: int, retry_after: timedelta) -> timedelta:
    """Return an exponential backoff of up to `MAX_RETRY_DELAY`, or `retry_after` if that is longer."""
    multiplier = min(2 ** (attempt_count - 1), MAX_RETRY_DELAY // FIRST_RETRY_DELAY)
    delay: timedelta = FIRST_RETRY_DELAY * multiplier
    return min(max(delay, retry_after), PUSH_LIFETIME)


# A batch that a database restart left unsettled would be sent again once its claim ends.
@retry(
    retry=retry_if_exception_type(DATABASE_OUTAGE_ERRORS),
    wait=wait_exponential(multiplier=0.1, max=5),
    stop=stop_after_delay(CLAIM_DURATION / 2),
    reraise=True,
)
async def settle_attempts(engine: AsyncEngine, attempts: Sequence[Attempt], now: datetime) -> None:
    finished_ids = []
    deferred_ids_by_delay = defaultdict(list)
    for push, result in attempts:
        if result.outcome is PushOutcome.DEFERRED:
            deferred_ids_by_delay[calculate_retry_delay(push.attempt_count, result.retry_after)].append(
                push.id
            )
        else:
            finished_ids.append(push.id)
    async with engine.begin() as connection:
        deleted_ids = await delete_pushes(connection, QueuedPush.id.in_(finished_ids))
        for delay, push_ids in deferred_ids_by_delay.items():
            await reschedule_pushes(connection, push_ids, now + delay)
    # A claim that raced with this batch's locks its rows without claiming them. They must not stay queued.
    for push_id in set(finished_ids) - deleted_ids:
        async with engine.begin() as connection:
            await delete_locked_push(connection, push_id)


async def delete_unregistered_devices(
    connection: AsyncConnection, attempts: Sequence[Attempt], claimed_at: datetime
) -> None:
    for push, result in attempts:
        if result.outcome is PushOutcome.UNREGISTERED:
            unregistered_at = result.unregistered_at or claimed_at
            await delete_unregistered_device(connection, push.message.push_token, unregistered_at)


def log_failures(platform: Platform, results: Sequence[PushResult]) -> None:
    for (outcome, reason), push_count in Counter(
        (result.outcome, result.reason) for result in results
    ).items():
        if outcome is not PushOutcome.ACCEPTED:
            logger.warning(
                "pushes_not_accepted",
                platform=platform.value,
                outcome=outcome.value,
                reason=reason,
                push_count=push_count,
            )
