"""Replaces a user's watchlist, within its version and the tier's limit."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from http import HTTPStatus
from typing import NamedTuple

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.accounts.tables import User
from polyvane.api.errors import ApiError
from polyvane.assets.rows import select_rated_assets
from polyvane.assets.tables import Asset
from polyvane.ratings import Rating
from polyvane.watchlist.lock import lock_watch_items_for_editing
from polyvane.watchlist.schemas import WatchlistUpdate
from polyvane.watchlist.tables import WatchItem


class ItemSettings(NamedTuple):
    """The columns of a `WatchItem` that its owner edits."""

    position: int
    alert_on: bool


async def replace_watchlist(
    connection: AsyncConnection, user_id: str, watchlist: WatchlistUpdate, limit: int
) -> None:
    """Store `watchlist`, or raise `ApiError`, after which the caller must roll back."""
    asset_ids = [entry.asset_id for entry in watchlist.items]
    require_distinct_assets(asset_ids)
    await increment_version(connection, user_id, watchlist.version)

    stored_items = await load_items(connection, user_id)
    new_items = {
        entry.asset_id: ItemSettings(position, entry.alert_on)
        for position, entry in enumerate(watchlist.items)
    }
    added_ids = new_items.keys() - stored_items.keys()
    # A list that a lapsed subscription left over the limit can still be reordered and shortened.
    if added_ids and len(asset_ids) > limit:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "watchlist_limit",
            f"The list adds an asset and has item_count={len(asset_ids)}, above limit={limit}.",
        )

    # Only these rows are written, so an edit never waits for a run in the market of another row.
    removed_ids = stored_items.keys() - new_items.keys()
    changed_items = dict(new_items.items() - stored_items.items())
    await lock_watch_items_for_editing(connection, [*removed_ids, *changed_items])
    baselines = await load_baselines(connection, added_ids)
    await connection.execute(
        delete(WatchItem).where(WatchItem.user_id == user_id, WatchItem.asset_id.in_(removed_ids))
    )
    if changed_items:
        await store_items(connection, user_id, changed_items, baselines)


def require_distinct_assets(asset_ids: Sequence[str]) -> None:
    for asset_id, count in Counter(asset_ids).items():
        if count > 1:
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "duplicate_asset",
                f"assetId={asset_id!r} appears {count} times.",
            )


async def increment_version(connection: AsyncConnection, user_id: str, base_version: int) -> None:
    """Lock the user's row, so that only one of the concurrent edits based on `base_version` succeeds."""
    result = await connection.execute(
        update(User)
        .where(User.id == user_id, User.watchlist_version == base_version)
        .values(watchlist_version=User.watchlist_version + 1)
    )
    if result.rowcount == 0:
        raise ApiError(
            HTTPStatus.CONFLICT, "stale_version", f"version={base_version} is not the list's current version."
        )


async def load_items(connection: AsyncConnection, user_id: str) -> dict[str, ItemSettings]:
    rows = await connection.execute(select(WatchItem).where(WatchItem.user_id == user_id))
    return {row.asset_id: ItemSettings(row.position, row.alert_on) for row in rows}


async def load_baselines(connection: AsyncConnection, asset_ids: Collection[str]) -> dict[str, Rating | None]:
    """Return the rating that the first alert of each newly starred asset will be compared with."""
    rows = await connection.execute(select_rated_assets().where(Asset.id.in_(asset_ids)))
    baselines = {row.id: None if row.is_rating_expired else row.rating for row in rows}
    for asset_id in asset_ids:
        if asset_id not in baselines:
            raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "unknown_asset", f"Unknown assetId={asset_id!r}.")
    return baselines


async def store_items(
    connection: AsyncConnection,
    user_id: str,
    items: Mapping[str, ItemSettings],
    baselines: Mapping[str, Rating | None],
) -> None:
    """Write `items`, which are keyed by asset id. A row that exists keeps its `last_notified_rating`."""
    statement = insert(WatchItem)
    upsert = statement.on_conflict_do_update(
        index_elements=[WatchItem.user_id, WatchItem.asset_id],
        set_={"position": statement.excluded.position, "alert_on": statement.excluded.alert_on},
    )
    rows = [
        {
            "user_id": user_id,
            "asset_id": asset_id,
            "last_notified_rating": baselines.get(asset_id),
            **settings._asdict(),
        }
        for asset_id, settings in items.items()
    ]
    await connection.execute(upsert, rows)
