import asyncio

from polyvane.search.catalog import SearchCatalog


async def test_search_during_a_rebuild_uses_the_previous_index(engine, factory, monkeypatch):
    catalog = SearchCatalog()
    previous_index = await catalog.get_index(engine)
    await factory.create_asset("AAPL")
    rebuild_started = asyncio.Event()

    async def build_forever(engine):
        rebuild_started.set()
        await asyncio.Event().wait()

    monkeypatch.setattr("polyvane.search.catalog.build_index", build_forever)
    rebuilding = asyncio.create_task(catalog.get_index(engine))
    await rebuild_started.wait()

    assert await catalog.get_index(engine) is previous_index
    rebuilding.cancel()
