"""Stores a market's listing."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID, uuid5

from sqlalchemy import all_, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.assets.tables import Asset
from polyvane.candles.source import CandleSourceError, ListedAsset
from polyvane.database import bind_text_array
from polyvane.markets.registry import increment_market_revision

ASSET_ID_NAMESPACE = UUID("6f1d0c52-8a0e-4c57-9a55-3b1f6f6e7d21")
LISTING_COLUMNS = ("ticker", "name", "name_local", "coin", "listed")


def get_asset_id(market_id: str, symbol: str) -> str:
    return uuid5(ASSET_ID_NAMESPACE, f"{market_id}/{symbol}").hex


async def store_listing(
    connection: AsyncConnection, market_id: str, listed_assets: Sequence[ListedAsset]
) -> None:
    """Make `listed_assets` the listed assets of `market_id`. Assets that left keep their data."""
    if not listed_assets:
        raise CandleSourceError(f"The listing of market_id={market_id!r} is empty; the stored one stays")
    rows = [
        {"id": get_asset_id(market_id, asset.symbol), "market_id": market_id, "listed": True, **asdict(asset)}
        for asset in listed_assets
    ]
    upsert = insert(Asset)
    new_values = {name: upsert.excluded[name] for name in LISTING_COLUMNS}
    stored_values = tuple_(*(Asset.__table__.c[name] for name in LISTING_COLUMNS))
    await connection.execute(
        upsert.on_conflict_do_update(
            index_elements=[Asset.id],
            set_=new_values,
            where=stored_values.is_distinct_from(tuple_(*new_values.values())),
        ),
        rows,
    )
    listed_ids = bind_text_array(row["id"] for row in rows)
    await connection.execute(
        update(Asset)
        .where(Asset.market_id == market_id, Asset.listed, Asset.id != all_(listed_ids))
        .values(listed=False)
    )
    await increment_market_revision(connection, market_id)
