"""One scheduled check of a market: probe for a new bar, import, and run what is due."""

from collections.abc import Sequence

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from polyvane.analysis.lock import MarketBusyError, lock_market
from polyvane.analysis.pipeline import import_market
from polyvane.analysis.run import RunSummary, attempt_run
from polyvane.analysis.run_state import UNFINISHED_STATES, finish_interrupted_runs
from polyvane.analysis.tables import AnalysisRun, RunState
from polyvane.candles.probe import fetch_newest_candle_date
from polyvane.candles.source import CandleSource
from polyvane.clock import Clock
from polyvane.configuration.markets import MarketDefinition
from polyvane.opinions.chat_model import ChatModel
from polyvane.worker.schedule import LatestRun, get_due_work, is_new_trading_date, should_attempt_run

logger = structlog.get_logger(__name__)


async def find_latest_run(lock_connection: AsyncConnection, market_id: str) -> LatestRun | None:
    statement = (
        select(
            AnalysisRun.date.label("trading_date"),
            AnalysisRun.attempt_count,
            AnalysisRun.attempted_at,
            AnalysisRun.is_complete,
            # The caller holds the market's lock, so no process is still working on an unfinished run.
            AnalysisRun.state.in_(UNFINISHED_STATES).label("is_interrupted"),
        )
        .where(AnalysisRun.market_id == market_id)
        .order_by(AnalysisRun.date.desc())
        .limit(1)
    )
    async with lock_connection.begin():
        row = (await lock_connection.execute(statement)).one_or_none()
    return LatestRun(**row._asdict()) if row else None


def log_run(market_id: str, summary: RunSummary) -> None:
    log = logger.error if summary.state == RunState.FAILED else logger.info
    log(
        "run_finished",
        market_id=market_id,
        trading_date=summary.trading_date.isoformat(),
        state=summary.state.value,
        new_analysis_count=summary.new_analysis_count,
        new_opinion_count=summary.new_opinion_count,
        skipped_asset_count=sum(map(len, summary.skipped_tickers.values())),
    )


async def run_due_work(
    lock_connection: AsyncConnection,
    market: MarketDefinition,
    source: CandleSource,
    models: Sequence[ChatModel],
    clock: Clock,
) -> None:
    latest_run = await find_latest_run(lock_connection, market.id)
    due_work = get_due_work(market, latest_run, clock())
    should_import = due_work.should_repeat
    if due_work.should_probe and not should_import:
        newest_date = await fetch_newest_candle_date(
            lock_connection.engine, market, source, through_date=due_work.through_date
        )
        should_import = is_new_trading_date(newest_date, latest_run)
    if not should_import:
        return
    _, trading_date = await import_market(lock_connection, market, source, through_date=due_work.through_date)
    if should_attempt_run(trading_date, latest_run, due_work):
        logger.info("run_started", market_id=market.id, trading_date=trading_date.isoformat())
        log_run(market.id, await attempt_run(lock_connection, market, models, trading_date, clock=clock))


async def check_market(
    engine: AsyncEngine,
    market: MarketDefinition,
    source: CandleSource,
    models: Sequence[ChatModel],
    clock: Clock,
) -> None:
    """Do what is due for `market`. Deciding under its lock keeps two workers from repeating each other."""
    try:
        async with lock_market(engine, market.id) as lock_connection:
            await run_due_work(lock_connection, market, source, models, clock)
            async with lock_connection.begin():
                await finish_interrupted_runs(lock_connection, market.id, clock())
    except MarketBusyError:
        logger.info("market_locked_by_another_process", market_id=market.id)
