"""Keeps one process's search index current with the database."""

import asyncio

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.assets.tables import Asset
from polyvane.markets.tables import Market
from polyvane.search.index import SearchableAsset, SearchIndex

# Revisions only grow, so their sum changes whenever any market's data does.
SELECT_REVISION_SUM = select(func.sum(Market.revision))

SELECT_SEARCHABLE_ASSETS = (
    select(Asset.id, Asset.market_id, Asset.ticker, Asset.name, Asset.name_local, Asset.coin)
    .join(Market)
    .where(Asset.listed, Market.active)
    .order_by(Asset.traded_value.desc(), Asset.ticker, Market.position)
)


class SearchCatalog:
    def __init__(self) -> None:
        self._index = SearchIndex([])
        self._revision_sum: int | None = None
        self._rebuild_lock = asyncio.Lock()

    async def get_index(self, connection: AsyncConnection) -> SearchIndex:
        revision_sum = await connection.scalar(SELECT_REVISION_SUM)
        async with self._rebuild_lock:
            if revision_sum != self._revision_sum:
                assets = [SearchableAsset(*row) for row in await connection.execute(SELECT_SEARCHABLE_ASSETS)]
                # A thread lets other requests proceed while ten thousand names are indexed.
                self._index = await asyncio.to_thread(SearchIndex, assets)
                self._revision_sum = revision_sum
        return self._index
