"""One attempt at the run of a market and trading date, on the stored candles."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from polyvane.analysis.collection import OpinionCollector, ProgressCallback
from polyvane.analysis.eligibility import SkipReason
from polyvane.analysis.lock import lock_market
from polyvane.analysis.publishing import publish_results
from polyvane.analysis.run_state import finish_run, mark_run_running, queue_run
from polyvane.analysis.selection import plan_run
from polyvane.analysis.tables import AssetAnalysis, RunState
from polyvane.clock import Clock
from polyvane.configuration.markets import MarketDefinition
from polyvane.markets.registry import increment_market_revision
from polyvane.opinions.chat_model import ChatModel
from polyvane.opinions.tables import ModelOpinion


@dataclass(frozen=True)
class RunSummary:
    """`state` is the whole run's. The other values describe this attempt."""

    run_id: int
    trading_date: date
    state: RunState
    new_opinion_count: int
    new_analysis_count: int
    skipped_tickers: dict[SkipReason, list[str]]


async def delete_unconfigured_opinions(
    connection: AsyncConnection, run_id: int, model_names: Sequence[str]
) -> None:
    """Delete the unpublished opinions of models that left the configuration since an earlier attempt."""
    is_published = exists().where(
        AssetAnalysis.run_id == run_id, AssetAnalysis.asset_id == ModelOpinion.asset_id
    )
    await connection.execute(
        delete(ModelOpinion).where(
            ModelOpinion.run_id == run_id, ModelOpinion.model_name.not_in(model_names), ~is_published
        )
    )


async def attempt_run(
    lock_connection: AsyncConnection,
    market: MarketDefinition,
    models: Sequence[ChatModel],
    trading_date: date,
    *,
    clock: Clock,
    on_progress: ProgressCallback | None = None,
) -> RunSummary:
    """Start or resume the run. `lock_connection` comes from `lock_market` and has no open transaction."""
    model_names = [model.name for model in models]
    async with lock_connection.begin():
        run_id = await queue_run(lock_connection, market.id, trading_date, clock())

    async with lock_connection.begin():
        await delete_unconfigured_opinions(lock_connection, run_id, model_names)
        plan = await plan_run(lock_connection, market, trading_date, model_names, clock())
        await mark_run_running(lock_connection, run_id)

    collected = await OpinionCollector(lock_connection, run_id, plan, models, on_progress).collect_opinions()

    async with lock_connection.begin():
        now = clock()
        asset_ids = await publish_results(lock_connection, run_id, plan, collected.indices_by_asset_id, now)
        lacks_opinions = len(asset_ids) < len(collected.indices_by_asset_id)
        lacks_candles = SkipReason.MISSING_CANDLE in collected.skipped_tickers
        state = await finish_run(
            lock_connection,
            run_id,
            is_complete=not (lacks_opinions or lacks_candles),
            skipped_asset_counts={
                reason.value: len(tickers) for reason, tickers in collected.skipped_tickers.items()
            },
            now=now,
        )
        await increment_market_revision(lock_connection, market.id)

    return RunSummary(
        run_id=run_id,
        trading_date=trading_date,
        state=state,
        new_opinion_count=collected.opinion_count,
        new_analysis_count=len(asset_ids),
        skipped_tickers=collected.skipped_tickers,
    )


async def run_analysis(
    engine: AsyncEngine,
    market: MarketDefinition,
    models: Sequence[ChatModel],
    trading_date: date,
    *,
    clock: Clock,
    on_progress: ProgressCallback | None = None,
) -> RunSummary:
    """Analyse the stored candles of `trading_date`, which the caller knows to be closed."""
    async with lock_market(engine, market.id) as lock_connection:
        return await attempt_run(
            lock_connection, market, models, trading_date, clock=clock, on_progress=on_progress
        )
