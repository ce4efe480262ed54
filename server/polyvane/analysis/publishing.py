"""Turns the stored opinions of a run into analyses, a market index and alerts, in one transaction."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import asdict
from datetime import datetime

from sqlalchemy import any_, exists, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.alerts.publishing import create_run_alerts
from polyvane.analysis.indices import AssetIndices
from polyvane.analysis.scoring import (
    MIN_OK_OPINION_COUNT,
    AssetScores,
    WeightedRating,
    calculate_ai_opinion,
    calculate_market_scores,
)
from polyvane.analysis.selection import RunPlan
from polyvane.analysis.tables import AnalysisRun, AssetAnalysis, MarketIndex
from polyvane.database import bind_text_array
from polyvane.opinions.tables import ModelOpinion, OpinionStatus
from polyvane.ratings import get_rating


async def load_ok_ratings(connection: AsyncConnection, run_id: int) -> defaultdict[str, list[WeightedRating]]:
    statement = select(ModelOpinion.asset_id, ModelOpinion.rating, ModelOpinion.confidence).where(
        ModelOpinion.run_id == run_id, ModelOpinion.status == OpinionStatus.OK
    )
    ratings_by_asset_id = defaultdict(list)
    for row in await connection.execute(statement):
        ratings_by_asset_id[row.asset_id].append(WeightedRating(row.rating, row.confidence))
    return ratings_by_asset_id


async def insert_analyses(
    connection: AsyncConnection,
    run_id: int,
    plan: RunPlan,
    indices_by_asset_id: Mapping[str, AssetIndices],
    now: datetime,
) -> list[str]:
    """Insert an analysis for each asset with enough ok opinions, and return the ids of those assets."""
    ratings_by_asset_id = await load_ok_ratings(connection, run_id)
    core_asset_ids = set(plan.core_asset_ids)
    rows = []
    for asset_id, indices in indices_by_asset_id.items():
        ratings = ratings_by_asset_id[asset_id]
        if len(ratings) < MIN_OK_OPINION_COUNT:
            continue
        ai_opinion = calculate_ai_opinion(ratings)
        rows.append(
            {
                "asset_id": asset_id,
                "date": plan.trading_date,
                "run_id": run_id,
                "ai_opinion": ai_opinion,
                "rating": get_rating(ai_opinion),
                "models_ok": len(ratings),
                "is_core": asset_id in core_asset_ids,
                "analysed_at": now,
                **asdict(indices),
            }
        )
    if rows:
        await connection.execute(insert(AssetAnalysis), rows)
    return [row["asset_id"] for row in rows]


async def update_core_membership(connection: AsyncConnection, run_id: int, plan: RunPlan) -> None:
    """Apply the plan's core assets to the analyses of earlier attempts.

    Late candles can make an asset a core asset between attempts. If a star had it analysed before, it
    would otherwise stay out of the market index, and so the star would have moved the index.
    """
    is_core = AssetAnalysis.asset_id == any_(bind_text_array(plan.core_asset_ids))
    await connection.execute(
        update(AssetAnalysis)
        .where(AssetAnalysis.run_id == run_id, AssetAnalysis.is_core.is_distinct_from(is_core))
        .values(is_core=is_core)
    )


async def store_market_index(connection: AsyncConnection, run_id: int, plan: RunPlan, now: datetime) -> None:
    """Store the index of the run's analysed core assets, if it has any. An unchanged index keeps its time."""
    statement = select(*(AssetAnalysis.__table__.c[name] for name in AssetScores._fields)).where(
        AssetAnalysis.run_id == run_id, AssetAnalysis.is_core
    )
    assets = [AssetScores(*row) for row in await connection.execute(statement)]
    if not assets:
        return
    scores = asdict(calculate_market_scores(assets))
    stored_scores = tuple_(*(MarketIndex.__table__.c[name] for name in scores))
    await connection.execute(
        insert(MarketIndex)
        .values(market_id=plan.market.id, date=plan.trading_date, run_id=run_id, analysed_at=now, **scores)
        .on_conflict_do_update(
            index_elements=[MarketIndex.market_id, MarketIndex.date],
            set_={**scores, "analysed_at": now},
            where=stored_scores != tuple_(*scores.values()),
        )
    )


async def has_results_from_date(connection: AsyncConnection, plan: RunPlan) -> bool:
    """Return whether the market has an analysis of the plan's date or of a later one."""
    has_results = exists().where(
        AssetAnalysis.run_id == AnalysisRun.id,
        AnalysisRun.market_id == plan.market.id,
        AnalysisRun.date >= plan.trading_date,
    )
    return (await connection.execute(select(has_results))).scalar_one()


async def publish_results(
    connection: AsyncConnection,
    run_id: int,
    plan: RunPlan,
    indices_by_asset_id: Mapping[str, AssetIndices],
    now: datetime,
) -> list[str]:
    """Publish in the transaction of `connection`, and return the ids of the newly analysed assets."""
    # Neither a repaired run nor a backfilled date announces that results are ready.
    include_digest = not await has_results_from_date(connection, plan)
    await update_core_membership(connection, run_id, plan)
    asset_ids = await insert_analyses(connection, run_id, plan, indices_by_asset_id, now)
    await store_market_index(connection, run_id, plan, now)
    if asset_ids:
        await create_run_alerts(
            connection, run_id=run_id, asset_ids=asset_ids, include_digest=include_digest, now=now
        )
    return asset_ids
