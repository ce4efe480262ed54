"""Reads watchlists."""

from datetime import datetime

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.accounts.tables import User
from polyvane.assets.rows import select_rated_assets
from polyvane.assets.tables import Asset
from polyvane.ratings import is_direction_change
from polyvane.watchlist.limits import is_watch_item_unpaused
from polyvane.watchlist.schemas import WatchlistResponse
from polyvane.watchlist.tables import WatchItem

SELECT_VERSION = select(User.watchlist_version).where(User.id == bindparam("user_id"))

SELECT_ROWS = (
    select_rated_assets()
    .add_columns(WatchItem.position, WatchItem.alert_on)
    .join(WatchItem, WatchItem.asset_id == Asset.id)
    .where(WatchItem.user_id == bindparam("user_id"))
    .order_by(WatchItem.position)
)


async def load_watchlist(connection: AsyncConnection, user_id: str, limit: int) -> WatchlistResponse:
    """Return the watchlist of `user_id`, in which the rows beyond `limit` are paused."""
    # The version is read first: an edit between the two queries then costs the client a 409, whereas a
    # newer version on older rows would let it overwrite that edit.
    version = await connection.scalar(SELECT_VERSION, {"user_id": user_id})
    result = await connection.execute(SELECT_ROWS, {"user_id": user_id})
    # Plain dictionaries are faster to build and to validate than SQLAlchemy's row mappings.
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
    items = [
        {
            "asset_id": row["id"],
            "alert_on": row["alert_on"],
            "asset": row,
            "previous_rating": row["previous_rating"],
            "direction_changed": is_direction_change(row["previous_rating"], row["rating"]),
            "paused": row["position"] >= limit,
        }
        for row in rows
    ]
    values = {"version": version or 0, "limit": limit, "items": items}
    return WatchlistResponse.model_validate(values, by_alias=False, by_name=True)


async def list_watched_asset_ids(connection: AsyncConnection, market_id: str, now: datetime) -> list[str]:
    """Return the assets of `market_id` that are in at least one unpaused watchlist row."""
    is_watched = exists().where(WatchItem.asset_id == Asset.id, is_watch_item_unpaused(now))
    statement = select(Asset.id).where(Asset.market_id == market_id, is_watched).order_by(Asset.id)
    return list(await connection.scalars(statement))
