"""Keeps one process's search index current with the database."""

import asyncio

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.assets.tables import Asset
from polyvane.markets.revisions import RevisionReader
from polyvane.markets.tables import Market
from polyvane.search.index import SearchableAsset, SearchIndex

SELECT_SEARCHABLE_ASSETS = (
    select(Asset.id, Asset.market_id, Asset.ticker, Asset.name, Asset.name_local, Asset.coin)
    .join(Market)
    .where(Asset.listed, Market.active)
    .order_by(Asset.traded_value.desc(), Asset.ticker, Market.position)
)


class SearchCatalog:
    def __init__(self) -> None:
        self._revision_reader = RevisionReader()
        self._index = SearchIndex([])
        self._index_revision: int | None = None
        self._rebuild_lock = asyncio.Lock()

    async def get_index(self, engine: AsyncEngine) -> SearchIndex:
        revision = await self._revision_reader.load_revision(engine)
        # An import changes the revision with every batch, and searches must not queue behind its rebuilds.
        if self._rebuild_lock.locked() and self._index_revision is not None:
            return self._index
        async with self._rebuild_lock:
            if revision != self._index_revision:
                self._index = await build_index(engine)
                self._index_revision = revision
        return self._index


async def build_index(engine: AsyncEngine) -> SearchIndex:
    async with engine.connect() as connection:
        assets = [SearchableAsset(*row) for row in await connection.execute(SELECT_SEARCHABLE_ASSETS)]
    # A thread lets other requests proceed while ten thousand names are indexed.
    return await asyncio.to_thread(SearchIndex, assets)
