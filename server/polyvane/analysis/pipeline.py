"""From a candle source to published results: import, find the trading date, run."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from polyvane.analysis.collection import ProgressCallback
from polyvane.analysis.lock import lock_market
from polyvane.analysis.run import RunSummary, attempt_run
from polyvane.candles.importer import ImportSummary, import_candles
from polyvane.candles.queries import find_trading_date
from polyvane.candles.source import CandleSource, CandleSourceError
from polyvane.clock import Clock
from polyvane.configuration.markets import MarketDefinition
from polyvane.opinions.chat_model import ChatModel


@dataclass(frozen=True)
class PipelineSummary:
    candle_import: ImportSummary
    run: RunSummary


async def import_market(
    lock_connection: AsyncConnection,
    market: MarketDefinition,
    source: CandleSource,
    *,
    through_date: date,
    on_progress: ProgressCallback | None = None,
) -> tuple[ImportSummary, date]:
    """Import the candles up to `through_date`, and return the summary and the newest trading date."""
    import_summary = await import_candles(
        lock_connection.engine, market, source, through_date=through_date, on_progress=on_progress
    )
    async with lock_connection.begin():
        trading_date = await find_trading_date(lock_connection, market.id, through_date=through_date)
    if trading_date is None:
        raise CandleSourceError(f"market_id={market.id!r} has no candle dated {through_date} or earlier")
    return import_summary, trading_date


async def import_and_analyse(
    engine: AsyncEngine,
    market: MarketDefinition,
    source: CandleSource,
    models: Sequence[ChatModel],
    *,
    through_date: date,
    clock: Clock,
    on_import_progress: ProgressCallback | None = None,
    on_run_progress: ProgressCallback | None = None,
) -> PipelineSummary:
    """Import and run the newest trading date up to `through_date`, which the caller knows to be closed."""
    async with lock_market(engine, market.id) as lock_connection:
        import_summary, trading_date = await import_market(
            lock_connection, market, source, through_date=through_date, on_progress=on_import_progress
        )
        run_summary = await attempt_run(
            lock_connection, market, models, trading_date, clock=clock, on_progress=on_run_progress
        )
    return PipelineSummary(import_summary, run_summary)
