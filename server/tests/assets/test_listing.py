import pytest
from sqlalchemy import select

from polyvane.assets.listing import store_listing
from polyvane.assets.tables import Asset
from polyvane.candles.source import CandleSourceError, ListedAsset

APPLE = ListedAsset(symbol="AAPL", ticker="AAPL", name="Apple")
TESLA = ListedAsset(symbol="TSLA", ticker="TSLA", name="Tesla")


async def store(factory, listed_assets):
    await factory.create_market("US")
    async with factory.engine.begin() as connection:
        await store_listing(connection, "US", listed_assets)


async def get_listed_flags(factory):
    return dict((await factory.execute(select(Asset.ticker, Asset.listed))).all())


async def test_asset_that_leaves_the_listing_stays_as_unlisted(factory):
    await store(factory, [APPLE, TESLA])
    await store(factory, [APPLE])

    assert await get_listed_flags(factory) == {"AAPL": True, "TSLA": False}


async def test_asset_that_returns_is_listed_again(factory):
    await store(factory, [APPLE, TESLA])
    await store(factory, [APPLE])
    await store(factory, [APPLE, TESLA])

    assert await get_listed_flags(factory) == {"AAPL": True, "TSLA": True}


async def test_renamed_asset_keeps_its_id(factory):
    await store(factory, [APPLE])
    asset_id = (await factory.execute(select(Asset.id))).scalar_one()
    await store(factory, [ListedAsset(symbol="AAPL", ticker="AAPL", name="Apple Inc.")])

    assert (await factory.execute(select(Asset.id, Asset.name))).all() == [(asset_id, "Apple Inc.")]


async def test_empty_listing_changes_nothing(factory):
    await store(factory, [APPLE])

    with pytest.raises(CandleSourceError, match="market_id='US' is empty"):
        await store(factory, [])

    assert await get_listed_flags(factory) == {"AAPL": True}
