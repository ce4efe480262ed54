from collections import Counter
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.analysis.history import select_history
from polyvane.analysis.tables import AssetAnalysis, MarketIndex
from polyvane.assets.rows import newest_run_date, select_rated_assets
from polyvane.assets.schemas import RatedAsset
from polyvane.assets.tables import Asset
from polyvane.markets.schemas import (
    HighlightedAsset,
    MarketIndexResponse,
    MarketIndexValues,
    MarketResponse,
    RatingCount,
)
from polyvane.markets.tables import Market
from polyvane.ratings import Rating, is_direction_change

MAX_CHANGED_ASSET_COUNT = 20
MAX_STRONGEST_ASSET_COUNT = 5


async def list_active_markets(connection: AsyncConnection) -> list[MarketResponse]:
    rows = await connection.execute(select(Market).where(Market.active).order_by(Market.position))
    return [MarketResponse(**row._asdict() | {"close_time": f"{row.close_time:%H:%M}"}) for row in rows]


async def has_market(connection: AsyncConnection, market_id: str) -> bool:
    return await connection.scalar(select(Market.id).where(Market.id == market_id)) is not None


async def load_market_index(connection: AsyncConnection, market_id: str) -> MarketIndexResponse | None:
    """Return the current index with what Home shows beside it, or None before the first one."""
    index_rows = await connection.execute(
        select(MarketIndex, newest_run_date.label("newest_run_date"))
        .join(Market)
        .where(Market.id == market_id)
        .order_by(MarketIndex.date.desc())
        .limit(2)
    )
    current_row, previous_row = index_rows.fetchone(), index_rows.fetchone()
    if current_row is None:
        return None

    asset_rows = await list_analysed_core_assets(connection, current_row.run_id)
    rating_counts = Counter(row.run_rating for row in asset_rows)
    changed_rows = [row for row in asset_rows if is_direction_change(row.previous_rating, row.rating)]
    strongest_rows = sorted(asset_rows, key=lambda row: -abs(row.ai_opinion))
    return MarketIndexResponse(
        **current_row._asdict(),
        as_of=current_row.date if current_row.date < current_row.newest_run_date else None,
        previous=MarketIndexValues.model_validate(previous_row) if previous_row else None,
        asset_count=len(asset_rows),
        rating_counts=[
            RatingCount(rating=rating, asset_count=rating_counts[rating]) for rating in reversed(Rating)
        ],
        changed_assets=build_highlights(changed_rows[:MAX_CHANGED_ASSET_COUNT]),
        strongest_assets=build_highlights(strongest_rows[:MAX_STRONGEST_ASSET_COUNT]),
    )


async def list_analysed_core_assets(
    connection: AsyncConnection, run_id: int
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return the asset rows behind the market index of `run_id`, most traded first."""
    rows = await connection.execute(
        select_rated_assets()
        .add_columns(AssetAnalysis.ai_opinion, AssetAnalysis.rating.label("run_rating"))
        .join(AssetAnalysis, AssetAnalysis.asset_id == Asset.id)
        .where(AssetAnalysis.run_id == run_id, AssetAnalysis.is_core)
        .order_by(Asset.traded_value.desc(), Asset.ticker)
    )
    return rows.all()


def build_highlights(asset_rows: Sequence[Row[*tuple[Any, ...]]]) -> list[HighlightedAsset]:
    return [
        HighlightedAsset(
            asset=RatedAsset.model_validate(row),
            ai_opinion=row.ai_opinion,
            previous_rating=row.previous_rating,
        )
        for row in asset_rows
    ]


async def list_market_history(connection: AsyncConnection, market_id: str) -> list[MarketIndexValues]:
    rows = await connection.execute(select_history(MarketIndex, MarketIndex.market_id == market_id))
    return [MarketIndexValues.model_validate(row) for row in rows]
