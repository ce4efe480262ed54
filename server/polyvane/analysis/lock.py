"""The advisory lock that keeps two processes from importing or analysing one market at once."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from polyvane.errors import PolyvaneError


class MarketBusyError(PolyvaneError):
    """Another process holds the market's lock."""


@asynccontextmanager
async def lock_market(engine: AsyncEngine, market_id: str) -> AsyncIterator[AsyncConnection]:
    """Yield the connection that holds the lock of `market_id`, or raise `MarketBusyError`.

    PostgreSQL releases the lock when that connection ends. A run makes all its writes on it, so a run
    that has lost the lock can no longer write. Never use it again after an error: it would reconnect
    without the lock.
    """
    lock_key = func.hashtextextended(f"market_run/{market_id}", 0)
    async with engine.connect() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_lock(lock_key))):
            raise MarketBusyError(f"Another process is running market_id={market_id!r}; try again later")
        try:
            # By default PostgreSQL keeps the session of a host that lost power, and its lock, for 2 hours.
            await connection.execute(select(func.set_config("tcp_keepalives_idle", "60", False)))
            await connection.commit()
            yield connection
        finally:
            # A connection keeps its lock when it returns to the pool.
            if not connection.invalidated:
                await connection.rollback()
                await connection.execute(select(func.pg_advisory_unlock(lock_key)))
