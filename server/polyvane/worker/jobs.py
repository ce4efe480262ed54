"""The worker's jobs and how often each runs."""

import asyncio
from collections.abc import Mapping, Sequence
from functools import partial

import structlog
from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy.ext.asyncio import AsyncEngine
from tenacity import RetryCallState, retry, retry_if_exception_type, stop_after_attempt, wait_exponential

from polyvane.auth.cleanup import delete_expired_sign_in_data
from polyvane.billing.renewals import refresh_subscriptions
from polyvane.billing.stores import Stores
from polyvane.candles.source import CandleSource
from polyvane.clock import Clock
from polyvane.configuration.markets import MarketDefinition
from polyvane.database import DATABASE_OUTAGE_ERRORS
from polyvane.opinions.chat_model import ChatModel
from polyvane.push.delivery import delete_expired_pushes, deliver_due_pushes
from polyvane.push.sender import PushSender
from polyvane.push.tables import Platform
from polyvane.worker.market_check import check_market
from polyvane.worker.schedule import create_check_trigger
from polyvane.worker.scheduler import Job

logger = structlog.get_logger(__name__)

# A check holds one pooled connection for its lock and needs more for its work.
MAX_CONCURRENT_CHECK_COUNT = 6


def log_interrupted_check(retry_state: RetryCallState) -> None:
    market, _ = retry_state.args
    logger.error(
        "database_unavailable",
        job=f"check_market/{market.id}",
        retry_delay_seconds=retry_state.upcoming_sleep,
    )


# A run that a database restart interrupts resumes within seconds, not at the next check. The delays
# double from 2 seconds to a minute and add up to about 5 minutes.
retry_while_database_is_unavailable = retry(
    retry=retry_if_exception_type(DATABASE_OUTAGE_ERRORS),
    before_sleep=log_interrupted_check,
    wait=wait_exponential(multiplier=2, max=60),
    stop=stop_after_attempt(10),
    reraise=True,
)


def create_market_jobs(
    engine: AsyncEngine,
    market_sources: Sequence[tuple[MarketDefinition, CandleSource]],
    models: Sequence[ChatModel],
    clock: Clock,
) -> list[Job]:
    concurrency_limit = asyncio.Semaphore(MAX_CONCURRENT_CHECK_COUNT)

    @retry_while_database_is_unavailable
    async def check_within_limit(market: MarketDefinition, source: CandleSource) -> None:
        async with concurrency_limit:
            await check_market(engine, market, source, models, clock)

    return [
        Job(
            f"check_market/{market.id}",
            create_check_trigger(market),
            partial(check_within_limit, market, source),
        )
        for market, source in market_sources
    ]


def create_periodic_jobs(
    engine: AsyncEngine, senders: Mapping[Platform, PushSender], stores: Stores, clock: Clock
) -> list[Job]:
    return [
        Job("deliver_pushes", IntervalTrigger(seconds=2), lambda: deliver_due_pushes(engine, senders, clock)),
        Job(
            "refresh_subscriptions",
            IntervalTrigger(minutes=1),
            lambda: refresh_subscriptions(engine, stores, clock),
        ),
        Job(
            "delete_expired_pushes",
            IntervalTrigger(minutes=5),
            lambda: delete_expired_pushes(engine, clock()),
        ),
        Job(
            "delete_expired_sign_in_data",
            IntervalTrigger(minutes=5),
            lambda: delete_expired_sign_in_data(engine, clock()),
        ),
    ]
