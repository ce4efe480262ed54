"""The life cycle of a run's row: queued, running, then done, partial or failed."""

from collections.abc import Mapping
from datetime import date, datetime

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.analysis.tables import AnalysisRun, AssetAnalysis, RunState
from polyvane.markets.registry import increment_market_revision
from polyvane.opinions.tables import ModelOpinion, OpinionStatus

UNFINISHED_STATES = (RunState.QUEUED, RunState.RUNNING)


def get_final_state(*, has_analysis: bool, has_failed_opinion: bool) -> RunState:
    if not has_analysis:
        return RunState.FAILED
    return RunState.PARTIAL if has_failed_opinion else RunState.DONE


async def queue_run(connection: AsyncConnection, market_id: str, trading_date: date, now: datetime) -> int:
    """Start an attempt of the run of `market_id` and `trading_date`, and return the run's id."""
    values = {"state": RunState.QUEUED, "attempted_at": now, "finished_at": None}
    statement = (
        insert(AnalysisRun)
        .values(market_id=market_id, date=trading_date, started_at=now, attempt_count=1, **values)
        .on_conflict_do_update(
            index_elements=[AnalysisRun.market_id, AnalysisRun.date],
            set_={**values, "attempt_count": AnalysisRun.attempt_count + 1},
        )
        .returning(AnalysisRun.id)
    )
    run_id = (await connection.execute(statement)).scalar_one()
    await increment_market_revision(connection, market_id)
    return run_id


async def mark_run_running(connection: AsyncConnection, run_id: int) -> None:
    await connection.execute(
        update(AnalysisRun).where(AnalysisRun.id == run_id).values(state=RunState.RUNNING)
    )


async def calculate_run_state(connection: AsyncConnection, run_id: int) -> RunState:
    """Return the final state that the stored analyses and opinions of `run_id` give."""
    statement = select(
        exists().where(AssetAnalysis.run_id == run_id),
        exists().where(ModelOpinion.run_id == run_id, ModelOpinion.status == OpinionStatus.FAILED),
    )
    has_analysis, has_failed_opinion = (await connection.execute(statement)).one()
    return get_final_state(has_analysis=has_analysis, has_failed_opinion=has_failed_opinion)


async def finish_run(
    connection: AsyncConnection,
    run_id: int,
    *,
    is_complete: bool,
    skipped_asset_counts: Mapping[str, int],
    now: datetime,
) -> RunState:
    state = await calculate_run_state(connection, run_id)
    await connection.execute(
        update(AnalysisRun)
        .where(AnalysisRun.id == run_id)
        .values(
            state=state,
            finished_at=now,
            is_complete=is_complete,
            skipped_asset_counts=dict(skipped_asset_counts),
        )
    )
    return state


async def finish_interrupted_runs(connection: AsyncConnection, market_id: str, now: datetime) -> None:
    """Give a final state to the runs that a crash left unfinished. `connection` holds the market's lock."""
    statement = select(AnalysisRun.id).where(
        AnalysisRun.market_id == market_id, AnalysisRun.state.in_(UNFINISHED_STATES)
    )
    for run_id in (await connection.scalars(statement)).all():
        await finish_run(connection, run_id, is_complete=False, skipped_asset_counts={}, now=now)
        await increment_market_revision(connection, market_id)
