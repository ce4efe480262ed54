"""The start-up steps that commands share."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.configuration.markets import MarketDefinition
from polyvane.database import create_database_engine
from polyvane.markets.registry import store_markets
from polyvane.migrations.runner import require_current_schema


@asynccontextmanager
async def open_database(
    database_url: str, markets: Sequence[MarketDefinition] | None = None
) -> AsyncIterator[AsyncEngine]:
    """Yield an engine on a current schema. A command that writes passes the configured `markets` to store."""
    engine = create_database_engine(database_url)
    try:
        await require_current_schema(engine)
        if markets is not None:
            async with engine.begin() as connection:
                await store_markets(connection, markets)
        yield engine
    finally:
        await engine.dispose()
