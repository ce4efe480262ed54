"""Reads watchlists."""

from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.assets.tables import Asset
from polyvane.watchlist.limits import is_watch_item_unpaused
from polyvane.watchlist.tables import WatchItem


async def list_watched_asset_ids(connection: AsyncConnection, market_id: str, now: datetime) -> list[str]:
    """Return the assets of `market_id` that are in at least one unpaused watchlist row."""
    is_watched = exists().where(WatchItem.asset_id == Asset.id, is_watch_item_unpaused(now))
    statement = select(Asset.id).where(Asset.market_id == market_id, is_watched).order_by(Asset.id)
    return list(await connection.scalars(statement))
