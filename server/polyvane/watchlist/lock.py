"""The locks, one per market, that order watchlist edits and the publishing of alerts.

Without them, an asset starred during publishing would keep the superseded rating as its baseline, and an
edit and a run that update the same rows in different orders would deadlock.
"""

from collections.abc import Collection

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.assets.tables import Asset

# A waiting request holds a pooled connection, so it answers 503 instead, and the app replays the edit.
EDIT_LOCK_TIMEOUT = "3s"


def get_lock_key(market_id: str) -> ColumnElement[int]:
    return func.hashtextextended(f"watch_items/{market_id}", 0)


async def lock_watch_items_for_publishing(connection: AsyncConnection, market_id: str) -> None:
    """Wait for the edits in progress in `market_id`, and block new ones until the transaction ends."""
    await connection.execute(select(func.pg_advisory_xact_lock(get_lock_key(market_id))))


async def lock_watch_items_for_editing(connection: AsyncConnection, asset_ids: Collection[str]) -> None:
    """Wait for the runs that are publishing in the markets of `asset_ids`. Edits do not block each other."""
    await connection.execute(select(func.set_config("lock_timeout", EDIT_LOCK_TIMEOUT, True)))
    # Every edit takes its locks in the same order, which rules out a deadlock.
    market_ids = await connection.scalars(
        select(Asset.market_id).where(Asset.id.in_(asset_ids)).distinct().order_by(Asset.market_id)
    )
    for market_id in market_ids:
        await connection.execute(select(func.pg_advisory_xact_lock_shared(get_lock_key(market_id))))
