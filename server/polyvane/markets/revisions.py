"""Tells the API's caches whether any market's data has changed."""

import asyncio

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.markets.tables import Market

# Revisions only grow, so their sum changes whenever any market's data does.
SELECT_REVISION_SUM = select(func.coalesce(func.sum(Market.revision), 0))


class RevisionReader:
    """Lets the requests that arrive during one query share the next one."""

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._started_query_count = 0
        self._revision = 0
        self._revision_query_number = 0

    async def load_revision(self, engine: AsyncEngine) -> int:
        """Return the result of a query that starts after this call, so that no earlier commit is missed."""
        min_query_number = self._started_query_count + 1
        async with self._lock:
            if self._revision_query_number < min_query_number:
                self._started_query_count += 1
                async with engine.connect() as connection:
                    self._revision = int((await connection.execute(SELECT_REVISION_SUM)).scalar_one())
                self._revision_query_number = self._started_query_count
            return self._revision
