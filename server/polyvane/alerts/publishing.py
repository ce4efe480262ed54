"""Creates a run's alerts and queues their pushes, with a fixed number of statements."""

from collections.abc import Collection
from datetime import datetime
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    case,
    exists,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from polyvane.accounts.tables import User
from polyvane.alerts.tables import AlertKind, AlertRecord
from polyvane.analysis.tables import AnalysisRun, AssetAnalysis
from polyvane.assets.rows import MAX_ANALYSIS_AGE
from polyvane.assets.tables import Asset
from polyvane.database import bind_text_array
from polyvane.push.outbox import build_push_insert
from polyvane.ratings import RATING_DIRECTIONS
from polyvane.watchlist.limits import is_watch_item_unpaused
from polyvane.watchlist.lock import lock_watch_items_for_publishing
from polyvane.watchlist.tables import WatchItem

later_run = aliased(AnalysisRun)
SELECT_RUN = select(
    AnalysisRun.market_id,
    exists()
    .where(later_run.market_id == AnalysisRun.market_id, later_run.date > AnalysisRun.date)
    .label("has_later_run"),
).where(AnalysisRun.id == bindparam("run_id"))


async def create_run_alerts(
    connection: AsyncConnection,
    *,
    run_id: int,
    asset_ids: Collection[str],
    include_digest: bool,
    now: datetime,
) -> None:
    """Create the alerts of `run_id` in its publishing transaction, after its analyses are inserted.

    `asset_ids` are the assets whose analysis this transaction inserted. Edits of the market's watch items
    wait from this call until the commit.
    """
    run = (await connection.execute(SELECT_RUN, {"run_id": run_id})).one()
    await lock_watch_items_for_publishing(connection, run.market_id)
    # The digest gets the lower id, so that the inbox lists the direction changes above it.
    if include_digest and not run.has_later_run:
        await create_digest_alerts(connection, run_id, run.market_id, now)
    await create_direction_alerts(connection, run_id, asset_ids, now)


async def create_direction_alerts(
    connection: AsyncConnection, run_id: int, asset_ids: Collection[str], now: datetime
) -> None:
    changes = select_baseline_changes(select_current_ratings(run_id, asset_ids), now)
    updated_baselines = (
        update(WatchItem)
        .where(WatchItem.user_id == changes.c.user_id, WatchItem.asset_id == changes.c.asset_id)
        .values(last_notified_rating=changes.c.to_rating)
        .cte("updated_baselines")
    )
    records = select(changes.c.user_id, changes.c.asset_id, changes.c.from_rating, changes.c.to_rating).where(
        changes.c.needs_record
    )
    new_alerts = insert_alerts(records, AlertKind.DIRECTION_CHANGE, run_id, now)
    await connection.execute(build_push_insert(new_alerts, now).add_cte(updated_baselines))


async def create_digest_alerts(
    connection: AsyncConnection, run_id: int, market_id: str, now: datetime
) -> None:
    """Create a `results_ready` record for each watcher of `market_id` who has the digest on."""
    watcher_ids = select(WatchItem.user_id).join(Asset).where(Asset.market_id == market_id)
    records = lock_users(
        select(User.id.label("user_id")).where(User.digest_enabled, User.id.in_(watcher_ids))
    )
    new_alerts = insert_alerts(records, AlertKind.RESULTS_READY, run_id, now)
    await connection.execute(build_push_insert(new_alerts, now))


def select_current_ratings(run_id: int, asset_ids: Collection[str]) -> CTE:
    """Select the run's analyses of `asset_ids` that no later analysis supersedes."""
    other = aliased(AssetAnalysis)
    other_dates = select(func.max(other.date)).where(other.asset_id == AssetAnalysis.asset_id)
    previous_date = other_dates.where(other.date < AssetAnalysis.date).scalar_subquery()
    return (
        select(
            AssetAnalysis.asset_id,
            AssetAnalysis.rating,
            (AssetAnalysis.date - previous_date > MAX_ANALYSIS_AGE.days)
            .is_(True)
            .label("is_baseline_expired"),
        )
        .where(
            AssetAnalysis.run_id == run_id,
            AssetAnalysis.asset_id == any_(bind_text_array(asset_ids)),
            AssetAnalysis.date == other_dates.scalar_subquery(),
        )
        .cte("current_ratings")
        # Evaluates the subqueries once per asset instead of once per watch item.
        .prefix_with("MATERIALIZED")
    )


def select_baseline_changes(ratings: CTE, now: datetime) -> CTE:
    """Select the watch items whose `last_notified_rating` changes, and whether each gets a record."""
    baseline = WatchItem.last_notified_rating
    lacks_baseline = baseline.is_(None) | ratings.c.is_baseline_expired
    statement = (
        select(
            WatchItem.user_id,
            WatchItem.asset_id,
            baseline.label("from_rating"),
            ratings.c.rating.label("to_rating"),
            (~lacks_baseline & WatchItem.alert_on & is_watch_item_unpaused(now)).label("needs_record"),
        )
        .join(ratings, ratings.c.asset_id == WatchItem.asset_id)
        .join(User, User.id == WatchItem.user_id)
        .where(lacks_baseline | (get_direction(baseline) != get_direction(ratings.c.rating)))
    )
    return lock_users(statement).cte("baseline_changes")


def get_direction(rating: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return case({key.value: direction.value for key, direction in RATING_DIRECTIONS.items()}, value=rating)


def lock_users(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Leave out the accounts that a concurrent transaction deletes, and make later deletions wait.

    A deletion locks the user before the user's other rows. The same order here rules out a deadlock.
    """
    return statement.with_for_update(read=True, key_share=True, of=User)


def insert_alerts(records: Select[*tuple[Any, ...]], kind: AlertKind, run_id: int, now: datetime) -> CTE:
    """Insert the rows of `records` that do not exist yet, and return their `id` and `user_id`."""
    rows = records.add_columns(
        literal(kind.value).label("kind"), literal(run_id).label("run_id"), literal(now).label("created_at")
    )
    return (
        insert(AlertRecord)
        .from_select(rows.selected_columns.keys(), rows)
        .on_conflict_do_nothing()
        .returning(AlertRecord.id, AlertRecord.user_id)
        .cte("new_alerts")
    )
