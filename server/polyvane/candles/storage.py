"""Writes candles and the `Asset` columns that derive from them."""

import datetime
from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, Text, cast, column, delete, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.assets.tables import Asset
from polyvane.candles.queries import TRADED_VALUE_CANDLE_COUNT, select_newest_candles
from polyvane.candles.source import Candle
from polyvane.candles.tables import StoredCandle


async def delete_candles(
    connection: AsyncConnection, asset_ids: Sequence[str], *, through_date: datetime.date
) -> None:
    await connection.execute(
        delete(StoredCandle).where(StoredCandle.asset_id.in_(asset_ids), StoredCandle.date <= through_date)
    )


async def store_candles(
    connection: AsyncConnection, candles_by_asset_id: Mapping[str, Sequence[Candle]]
) -> None:
    """Insert or overwrite the candles, and bring their assets' prices and traded values up to date."""
    rows = [
        {"asset_id": asset_id, **candle._asdict()}
        for asset_id, candles in candles_by_asset_id.items()
        for candle in candles
    ]
    # One JSON parameter spares the driver from adapting each value, which dominates a first import.
    records = (
        func.json_to_recordset(cast(literal(to_json(rows).decode(), Text), JSON))
        .table_valued(*(column(source.name, source.type) for source in StoredCandle.__table__.c))
        .render_derived(with_types=True)
    )
    upsert = insert(StoredCandle).from_select(records.c.keys(), select(records))
    await connection.execute(
        upsert.on_conflict_do_update(
            index_elements=[StoredCandle.asset_id, StoredCandle.date],
            set_={name: upsert.excluded[name] for name in Candle._fields if name != "date"},
        )
    )
    await update_derived_columns(connection, list(candles_by_asset_id))


async def update_derived_columns(connection: AsyncConnection, asset_ids: Sequence[str]) -> None:
    candles = select_newest_candles(datetime.date.max, TRADED_VALUE_CANDLE_COUNT)
    summary = (
        select(
            Asset.id,
            func.max(candles.c.date).label("last_date"),
            func.array_agg(candles.c.close).aggregate_order_by(candles.c.date.desc()).label("closes"),
            func.avg(candles.c.close * candles.c.volume).label("traded_value"),
        )
        .join(candles, true())
        .where(Asset.id.in_(asset_ids))
        .group_by(Asset.id)
        .subquery()
    )
    # PostgreSQL arrays start at 1, and an index past the end gives NULL.
    last_close, previous_close = summary.c.closes[1], summary.c.closes[2]
    await connection.execute(
        update(Asset)
        .where(Asset.id == summary.c.id)
        .values(
            last_close=last_close,
            last_close_date=summary.c.last_date,
            change_pct=100 * (last_close - previous_close) / previous_close,
            traded_value=summary.c.traded_value,
        )
    )
