"""Fills the dev database by running the real pipeline on past and future trading days."""

import asyncio
from datetime import date, datetime, timedelta

from rich.progress import Progress, track
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.accounts import create_demo_account, mark_old_demo_alerts_read
from dev.candles import DemoCandleSource
from dev.environment import DevEnvironment, MarketFeed
from polyvane.analysis.pipeline import import_and_analyse
from polyvane.analysis.run import run_analysis
from polyvane.analysis.tables import AnalysisRun
from polyvane.assets.tables import Asset
from polyvane.billing.entitlement import Tier
from polyvane.candles.importer import import_candles, run_concurrently
from polyvane.candles.queries import find_trading_date
from polyvane.candles.tables import StoredCandle
from polyvane.clock import Clock, get_utc_now
from polyvane.configuration.markets import MarketDefinition
from polyvane.markets.calendar import get_close_datetime, get_latest_closed_date
from polyvane.worker.jobs import MAX_CONCURRENT_CHECK_COUNT

# When a past run appears to have finished.
PUBLICATION_DELAY = timedelta(minutes=34)


def create_fixed_clock(now: datetime) -> Clock:
    return lambda: now


async def list_unanalysed_dates(
    engine: AsyncEngine, market_id: str, through_date: date, day_count: int
) -> list[date]:
    """Return the dates without a finished run among the `day_count` days that end on the trading date."""
    async with engine.connect() as connection:
        trading_date = await find_trading_date(connection, market_id, through_date=through_date)
        if trading_date is None:
            return []
        candle_dates = (
            select(StoredCandle.date)
            .join(Asset)
            .where(Asset.market_id == market_id)
            .where(StoredCandle.date.between(trading_date - timedelta(days=day_count - 1), trading_date))
        )
        finished_dates = select(AnalysisRun.date).where(
            AnalysisRun.market_id == market_id, AnalysisRun.finished_at.is_not(None)
        )
        return list(await connection.scalars(candle_dates.except_(finished_dates)))


async def build_history(environment: DevEnvironment, day_count: int) -> None:
    """Import every market and analyse the last `day_count` days, except those that already have a run."""
    engine, now = environment.engine, get_utc_now()
    pending_dates: list[tuple[MarketDefinition, list[date]]] = []
    for market, source in track(environment.feeds, "Importing candles", transient=True):
        through_date = get_latest_closed_date(market, now)
        await import_candles(engine, market, source, through_date=through_date)
        if trading_dates := await list_unanalysed_dates(engine, market.id, through_date, day_count):
            pending_dates.append((market, sorted(trading_dates)))
    if not pending_dates:
        return

    # The accounts exist before the runs, so their alerts are the ones that the runs really create.
    async with engine.begin() as connection:
        for tier in Tier:
            await create_demo_account(connection, tier, now)

    concurrency_limit = asyncio.Semaphore(MAX_CONCURRENT_CHECK_COUNT)

    async def analyse_market(market: MarketDefinition, trading_dates: list[date], progress: Progress) -> None:
        async with concurrency_limit:
            for trading_date in progress.track(trading_dates, description=f"Analysing {market.name}"):
                published_at = min(get_close_datetime(market, trading_date) + PUBLICATION_DELAY, now)
                await run_analysis(
                    engine, market, environment.models, trading_date, clock=create_fixed_clock(published_at)
                )

    with Progress() as progress:
        await run_concurrently(analyse_market(market, dates, progress) for market, dates in pending_dates)
    async with engine.begin() as connection:
        await mark_old_demo_alerts_read(connection, now)


async def find_next_trading_date(engine: AsyncEngine, feed: MarketFeed) -> date:
    """Return the day after a demo market's newest run. A real source has no future, so it only catches up."""
    latest_closed_date = get_latest_closed_date(feed.market, get_utc_now())
    if not isinstance(feed.source, DemoCandleSource):
        return latest_closed_date
    async with engine.connect() as connection:
        newest_run_date = await connection.scalar(
            select(func.max(AnalysisRun.date)).where(AnalysisRun.market_id == feed.market.id)
        )
    return feed.source.get_next_trading_date(newest_run_date or latest_closed_date)


async def run_next_trading_day(environment: DevEnvironment) -> None:
    for feed in environment.feeds:
        await import_and_analyse(
            environment.engine,
            feed.market,
            feed.source,
            environment.models,
            through_date=await find_next_trading_date(environment.engine, feed),
            clock=get_utc_now,
        )
