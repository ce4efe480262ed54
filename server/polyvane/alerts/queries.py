"""The inbox. Every statement is restricted to the alerts of `user_id`."""

from typing import Any

from sqlalchemy import Row, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.alerts.schemas import AlertPage, AlertResponse
from polyvane.alerts.tables import AlertRecord
from polyvane.analysis.tables import AnalysisRun
from polyvane.assets.schemas import NamedAsset
from polyvane.assets.tables import Asset
from polyvane.markets.tables import Market

PAGE_SIZE = 30

SELECT_ALERTS = (
    select(
        AlertRecord,
        AnalysisRun.market_id,
        AnalysisRun.date,
        Market.name.label("market_name"),
        Asset.ticker,
        Asset.name,
        Asset.name_local,
    )
    .join(AnalysisRun, AnalysisRun.id == AlertRecord.run_id)
    .join(Market, Market.id == AnalysisRun.market_id)
    .outerjoin(Asset, Asset.id == AlertRecord.asset_id)
    .order_by(AlertRecord.created_at.desc(), AlertRecord.id.desc())
)


async def load_alert_page(
    connection: AsyncConnection, user_id: str, after_id: int | None
) -> AlertPage | None:
    """Return the newest alerts that follow `after_id`, or None when the user has no such alert."""
    is_own = AlertRecord.user_id == user_id
    statement = SELECT_ALERTS.where(is_own).limit(PAGE_SIZE + 1)
    if after_id is not None:
        created_at = await connection.scalar(
            select(AlertRecord.created_at).where(is_own, AlertRecord.id == after_id)
        )
        if created_at is None:
            return None
        statement = statement.where(tuple_(AlertRecord.created_at, AlertRecord.id) < (created_at, after_id))
    rows = (await connection.execute(statement)).all()
    items = [build_alert_response(row) for row in rows[:PAGE_SIZE]]
    unread_count = await connection.execute(select(func.count()).where(is_own, ~AlertRecord.read))
    return AlertPage(
        items=items,
        next_cursor=items[-1].id if len(rows) > PAGE_SIZE else None,
        unread_count=unread_count.scalar_one(),
    )


def build_alert_response(row: Row[*tuple[Any, ...]]) -> AlertResponse:
    values = row._asdict()
    asset = NamedAsset.model_validate(values | {"id": row.asset_id}) if row.asset_id else None
    return AlertResponse.model_validate(values | {"asset": asset})


async def mark_alert_read(connection: AsyncConnection, user_id: str, alert_id: int) -> bool:
    """Return whether `user_id` has the alert `alert_id`, which is now read."""
    result = await connection.execute(
        update(AlertRecord)
        .where(AlertRecord.user_id == user_id, AlertRecord.id == alert_id)
        .values(read=True)
    )
    return result.rowcount > 0


async def mark_all_alerts_read(connection: AsyncConnection, user_id: str) -> None:
    await connection.execute(
        update(AlertRecord).where(AlertRecord.user_id == user_id, ~AlertRecord.read).values(read=True)
    )
