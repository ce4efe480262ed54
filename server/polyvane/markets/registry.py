"""Keeps the `markets` table in step with the configuration and with the data of each market."""

from collections.abc import Sequence

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.configuration.markets import MarketDefinition
from polyvane.markets.tables import Market


async def store_markets(connection: AsyncConnection, markets: Sequence[MarketDefinition]) -> None:
    """Store all configured `markets` in order, and deactivate the ones that are no longer configured."""
    for position, market in enumerate(markets):
        values = {
            "name": market.name,
            "timezone": market.timezone.key,
            "close_time": market.close_time,
            "currency": market.currency,
            "active": market.active,
            "position": position,
        }
        await connection.execute(
            insert(Market)
            .values(id=market.id, **values)
            .on_conflict_do_update(
                index_elements=[Market.id], set_={**values, "revision": Market.revision + 1}
            )
        )
    await connection.execute(
        update(Market)
        .where(Market.active, Market.id.not_in([market.id for market in markets]))
        .values(active=False, revision=Market.revision + 1)
    )


async def increment_market_revision(connection: AsyncConnection, market_id: str) -> None:
    """Invalidate the API's cached responses when the transaction of `connection` commits.

    Call it last in the transaction, because it locks the market's row until the commit.
    """
    await connection.execute(
        update(Market).where(Market.id == market_id).values(revision=Market.revision + 1)
    )
