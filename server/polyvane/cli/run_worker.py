"""`polyvane run-worker`."""

import asyncio
import signal
from contextlib import AsyncExitStack

import structlog
import uvloop

from polyvane.billing.stores import open_stores
from polyvane.candles.sources import open_candle_source
from polyvane.cli.startup import open_database
from polyvane.clock import get_utc_now
from polyvane.configuration.file import Configuration, load_configuration
from polyvane.logs import configure_logging
from polyvane.opinions.chat_model import open_chat_models
from polyvane.push.senders import open_push_senders
from polyvane.settings import Settings, load_settings
from polyvane.worker.jobs import create_market_jobs, create_periodic_jobs
from polyvane.worker.scheduler import run_jobs

logger = structlog.get_logger(__name__)


async def run_until_signalled(database_url: str, configuration: Configuration) -> None:
    stop_event = asyncio.Event()
    async with AsyncExitStack() as stack:
        models = await stack.enter_async_context(open_chat_models(configuration.models))
        senders = await stack.enter_async_context(open_push_senders(configuration.push, get_utc_now))
        stores = await stack.enter_async_context(open_stores(configuration.billing, get_utc_now))
        engine = await stack.enter_async_context(open_database(database_url, configuration.markets))
        # A source stays open between checks, because it remembers an exchange's ban.
        market_sources = [
            (market, await stack.enter_async_context(open_candle_source(market.source)))
            for market in configuration.markets
            if market.active
        ]
        for signal_number in (signal.SIGTERM, signal.SIGINT):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
        jobs = [
            *create_market_jobs(engine, market_sources, models, get_utc_now),
            *create_periodic_jobs(engine, senders, stores, get_utc_now),
        ]
        logger.info("worker_started", jobs=[job.name for job in jobs])
        await run_jobs(jobs, stop_event)
    logger.info("worker_stopped")


def run_worker() -> None:
    """Run the scheduled analyses, push delivery, subscription renewals and clean-up."""
    configure_logging()
    settings = load_settings(Settings)
    uvloop.run(run_until_signalled(settings.database_url, load_configuration(settings.configuration_path)))
