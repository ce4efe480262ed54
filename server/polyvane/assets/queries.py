from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.analysis.history import select_history
from polyvane.analysis.indices import MIN_CANDLE_COUNT
from polyvane.analysis.tables import AssetAnalysis
from polyvane.assets.comparison import find_agreement, lock_opinions, sort_opinions
from polyvane.assets.rows import select_rated_assets
from polyvane.assets.schemas import (
    AnalysisResponse,
    AssetDetailResponse,
    CandleResponse,
    IndexValues,
    OpinionResponse,
    RatedAsset,
)
from polyvane.assets.tables import Asset
from polyvane.billing.entitlement import Tier
from polyvane.candles.queries import load_candle_windows
from polyvane.opinions.tables import ModelOpinion

CHART_CANDLE_COUNT = 120

SELECT_RATED_ASSET = select_rated_assets().where(Asset.id == bindparam("asset_id"))


async def has_asset(connection: AsyncConnection, asset_id: str) -> bool:
    return await connection.scalar(select(Asset.id).where(Asset.id == asset_id)) is not None


async def load_asset_detail(
    connection: AsyncConnection, asset_id: str, tier: Tier, model_names: Sequence[str]
) -> AssetDetailResponse:
    asset_row = (await connection.execute(SELECT_RATED_ASSET, {"asset_id": asset_id})).one()
    candle_windows = await load_candle_windows(
        connection, [asset_id], through_date=date.max, candle_count=CHART_CANDLE_COUNT
    )
    candles = [CandleResponse.model_validate(candle) for candle in candle_windows.get(asset_id, [])]
    asset = RatedAsset.model_validate(asset_row)

    analysis_rows = await connection.execute(
        select(AssetAnalysis)
        .where(AssetAnalysis.asset_id == asset_id)
        .order_by(AssetAnalysis.date.desc())
        .limit(2)
    )
    current_row, previous_row = analysis_rows.fetchone(), analysis_rows.fetchone()
    if current_row is None:
        return AssetDetailResponse(
            asset=asset,
            candles=candles,
            analysis=None,
            opinions=[],
            unrated_reason="short_history" if len(candles) < MIN_CANDLE_COUNT else "not_analysed",
        )

    opinions = sort_opinions(await list_opinions(connection, asset_id, current_row.run_id), model_names)
    return AssetDetailResponse(
        asset=asset,
        candles=candles,
        analysis=AnalysisResponse(
            **current_row._asdict(),
            agreement=find_agreement(opinions),
            previous=IndexValues.model_validate(previous_row) if previous_row else None,
        ),
        opinions=opinions if tier is Tier.SUBSCRIBER else lock_opinions(opinions),
        unrated_reason=None,
    )


async def list_opinions(connection: AsyncConnection, asset_id: str, run_id: int) -> list[OpinionResponse]:
    rows = await connection.execute(
        select(ModelOpinion)
        .where(ModelOpinion.run_id == run_id, ModelOpinion.asset_id == asset_id)
        .order_by(ModelOpinion.model_name)
    )
    return [OpinionResponse(**row._asdict(), locked=False) for row in rows]


async def list_asset_history(connection: AsyncConnection, asset_id: str) -> list[IndexValues]:
    rows = await connection.execute(select_history(AssetAnalysis, AssetAnalysis.asset_id == asset_id))
    return [IndexValues.model_validate(row) for row in rows]
