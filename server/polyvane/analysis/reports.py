"""What happened in runs, and why, for the operator."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.analysis.tables import AnalysisRun, AssetAnalysis, RunState
from polyvane.opinions.tables import ModelOpinion, OpinionStatus
from polyvane.ratings import Rating


@dataclass
class ModelReport:
    rating_counts: Counter[Rating] = field(default_factory=Counter)
    failure_reason_counts: Counter[str] = field(default_factory=Counter)
    prompt_token_count: int = 0
    completion_token_count: int = 0


@dataclass(frozen=True)
class RunReport:
    market_id: str
    trading_date: date
    state: RunState
    attempt_count: int
    analysis_count: int
    skipped_asset_counts: dict[str, int]
    reports_by_model_name: dict[str, ModelReport]


async def list_recent_run_ids(connection: AsyncConnection, market_id: str | None, limit: int) -> list[int]:
    """Return the most recently attempted runs first, of one market or of all."""
    statement = select(AnalysisRun.id).order_by(AnalysisRun.attempted_at.desc(), AnalysisRun.id.desc())
    if market_id is not None:
        statement = statement.where(AnalysisRun.market_id == market_id)
    return list(await connection.scalars(statement.limit(limit)))


async def load_model_reports(connection: AsyncConnection, run_id: int) -> dict[str, ModelReport]:
    group_columns = (
        ModelOpinion.model_name,
        ModelOpinion.status,
        ModelOpinion.rating,
        ModelOpinion.failure_reason,
    )
    statement = (
        select(
            *group_columns,
            func.count().label("opinion_count"),
            func.sum(ModelOpinion.prompt_token_count).label("prompt_token_count"),
            func.sum(ModelOpinion.completion_token_count).label("completion_token_count"),
        )
        .where(ModelOpinion.run_id == run_id)
        .group_by(*group_columns)
        .order_by(*group_columns)
    )
    reports: dict[str, ModelReport] = {}
    for row in await connection.execute(statement):
        report = reports.setdefault(row.model_name, ModelReport())
        if row.status == OpinionStatus.OK:
            report.rating_counts[row.rating] += row.opinion_count
        else:
            report.failure_reason_counts[row.failure_reason] += row.opinion_count
        report.prompt_token_count += row.prompt_token_count or 0
        report.completion_token_count += row.completion_token_count or 0
    return reports


async def load_run_report(connection: AsyncConnection, run_id: int) -> RunReport:
    analysis_count = select(func.count()).where(AssetAnalysis.run_id == run_id).scalar_subquery()
    statement = select(AnalysisRun, analysis_count.label("analysis_count")).where(AnalysisRun.id == run_id)
    run = (await connection.execute(statement)).one()
    return RunReport(
        market_id=run.market_id,
        trading_date=run.date,
        state=run.state,
        attempt_count=run.attempt_count,
        analysis_count=run.analysis_count,
        skipped_asset_counts=run.skipped_asset_counts,
        reports_by_model_name=await load_model_reports(connection, run_id),
    )
