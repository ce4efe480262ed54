"""Reads stored candles."""

import datetime
from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import ARRAY, Date, Executable, any_, func, literal, select, true
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.sql.selectable import LateralFromClause

from polyvane.assets.tables import Asset
from polyvane.candles.source import CANDLE_WINDOW_SIZE, Candle
from polyvane.candles.tables import StoredCandle
from polyvane.configuration.markets import MarketDefinition
from polyvane.database import bind_text_array

TRADED_VALUE_CANDLE_COUNT = 20
TRADING_DATE_CANDIDATE_COUNT = 10
CANDLE_COLUMNS = [StoredCandle.__table__.c[name] for name in Candle._fields]


def select_newest_candles(through_date: datetime.date, candle_count: int) -> LateralFromClause:
    """Return a subquery of each `Asset` row's newest candles. It reads `candle_count` index entries."""
    return (
        select(*CANDLE_COLUMNS)
        .where(StoredCandle.asset_id == Asset.id, StoredCandle.date <= through_date)
        .order_by(StoredCandle.date.desc())
        .limit(candle_count)
        .lateral()
    )


async def find_trading_date(
    connection: AsyncConnection, market_id: str, *, through_date: datetime.date
) -> datetime.date | None:
    """Return the newest date that at least half as many listed assets hold as the best-covered recent one."""
    candles = select_newest_candles(through_date, TRADING_DATE_CANDIDATE_COUNT)
    result = await connection.execute(
        select(candles.c.date, func.count())
        .join_from(Asset, candles, true())
        .where(Asset.market_id == market_id, Asset.listed)
        .group_by(candles.c.date)
        .order_by(candles.c.date.desc())
        .limit(TRADING_DATE_CANDIDATE_COUNT)
    )
    asset_counts: dict[datetime.date, int] = dict(result.all())
    best_count = max(asset_counts.values(), default=0)
    return max((date for date, count in asset_counts.items() if 2 * count >= best_count), default=None)


async def list_core_asset_ids(
    connection: AsyncConnection, market: MarketDefinition, trading_date: datetime.date
) -> list[str]:
    """Return the listed assets with the highest mean traded value as of `trading_date`, highest first."""
    candles = select_newest_candles(trading_date, TRADED_VALUE_CANDLE_COUNT)
    asset_ids = await connection.scalars(
        select(Asset.id)
        .join(candles, true())
        .where(Asset.market_id == market.id, Asset.listed)
        .group_by(Asset.id)
        .order_by(func.avg(candles.c.close * candles.c.volume).desc(), Asset.symbol)
        .limit(market.core_asset_count)
    )
    return list(asset_ids)


async def load_candle_windows(
    connection: AsyncConnection,
    asset_ids: Sequence[str],
    *,
    through_date: datetime.date,
    candle_count: int = CANDLE_WINDOW_SIZE,
) -> dict[str, list[Candle]]:
    """Return each asset's newest `candle_count` candles, oldest first. Every id is a key of the result."""
    candles = select_newest_candles(through_date, candle_count)
    statement = (
        select(Asset.id, *candles.c)
        .join_from(Asset, candles, true())
        .where(Asset.id == any_(bind_text_array(asset_ids)))
        .order_by(Asset.id, candles.c.date)
    )
    return await group_candles(connection, statement, asset_ids)


async def load_candles_since(
    connection: AsyncConnection, first_dates: Mapping[str, datetime.date]
) -> dict[str, list[Candle]]:
    """Return the candles of each asset id in `first_dates` from its date on, oldest first."""
    bounds = (
        func.unnest(bind_text_array(first_dates), literal(list(first_dates.values()), ARRAY(Date)))
        .table_valued("asset_id", "first_date")
        .render_derived()
    )
    # The ordered lateral subquery keeps the plan on the index while the table's statistics are outdated.
    candles = (
        select(*CANDLE_COLUMNS)
        .where(StoredCandle.asset_id == bounds.c.asset_id, StoredCandle.date >= bounds.c.first_date)
        .order_by(StoredCandle.date)
        .lateral()
    )
    statement = (
        select(bounds.c.asset_id, *candles.c)
        .join_from(bounds, candles, true())
        .order_by(bounds.c.asset_id, candles.c.date)
    )
    return await group_candles(connection, statement, first_dates)


async def group_candles(
    connection: AsyncConnection, statement: Executable, asset_ids: Iterable[str]
) -> dict[str, list[Candle]]:
    """Run `statement`, whose rows are an asset id followed by the fields of `Candle`."""
    candles_by_asset_id: dict[str, list[Candle]] = {asset_id: [] for asset_id in asset_ids}
    for row in (await connection.execute(statement)).all():
        candles_by_asset_id[row[0]].append(Candle._make(row[1:]))
    return candles_by_asset_id


async def load_last_candle_dates(
    connection: AsyncConnection, market_id: str
) -> dict[str, datetime.date | None]:
    """Return the date of the newest stored candle by symbol, for every listed asset."""
    last_date = select(func.max(StoredCandle.date)).where(StoredCandle.asset_id == Asset.id).scalar_subquery()
    result = await connection.execute(
        select(Asset.symbol, last_date)
        .where(Asset.market_id == market_id, Asset.listed)
        .order_by(Asset.symbol)
    )
    return dict(result.all())


async def list_liquid_symbols(connection: AsyncConnection, market_id: str, symbol_count: int) -> list[str]:
    """Return the most traded symbols among the listed assets with the newest candles."""
    symbols = await connection.scalars(
        select(Asset.symbol)
        .where(Asset.market_id == market_id, Asset.listed, Asset.last_close_date.is_not(None))
        .order_by(Asset.last_close_date.desc(), Asset.traded_value.desc(), Asset.symbol)
        .limit(symbol_count)
    )
    return list(symbols)
