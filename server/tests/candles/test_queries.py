import pytest

from polyvane.assets.listing import get_asset_id
from polyvane.candles.queries import find_trading_date, list_core_asset_ids, load_candle_windows
from tests.candles.builders import MemorySource, build_candles, days_before
from tests.support.clock import TRADING_DATE
from tests.support.factory import build_market

CURRENT = build_candles(30)
LATE = CURRENT[:-1]


@pytest.fixture
async def connection(engine):
    async with engine.connect() as connection:
        yield connection


async def test_trading_date_is_the_newest_date_that_half_of_the_assets_hold(run_import, connection):
    await run_import(MemorySource(A=CURRENT, B=CURRENT, C=LATE, D=LATE))
    assert await find_trading_date(connection, "US", through_date=TRADING_DATE) == TRADING_DATE


async def test_date_that_fewer_than_half_hold_is_not_the_trading_date(run_import, connection):
    await run_import(MemorySource(A=CURRENT, B=LATE, C=LATE))
    assert await find_trading_date(connection, "US", through_date=TRADING_DATE) == days_before(1)


async def test_assets_without_one_of_the_10_newest_dates_do_not_count(run_import, connection):
    await run_import(MemorySource(A=CURRENT, B=CURRENT[:-10], C=CURRENT[:-10]))
    assert await find_trading_date(connection, "US", through_date=TRADING_DATE) == TRADING_DATE


async def test_delisted_assets_do_not_hold_the_trading_date_back(run_import, connection):
    await run_import(MemorySource(A=LATE, B=LATE, C=LATE))
    await run_import(MemorySource(A=CURRENT))
    assert await find_trading_date(connection, "US", through_date=TRADING_DATE) == TRADING_DATE


async def test_trading_date_has_no_age_limit(run_import, connection):
    await run_import(MemorySource(A=build_candles(3, days_before(900))))
    assert await find_trading_date(connection, "US", through_date=TRADING_DATE) == days_before(900)


async def test_trading_date_is_not_after_through_date(run_import, connection):
    await run_import(MemorySource(A=CURRENT))
    assert await find_trading_date(connection, "US", through_date=days_before(20)) == days_before(20)


async def test_market_without_candles_has_no_trading_date(connection):
    assert await find_trading_date(connection, "US", through_date=TRADING_DATE) is None


async def test_core_assets_are_the_most_traded(run_import, connection):
    await run_import(MemorySource(A=build_candles(5, volume=1), B=build_candles(5, volume=2), C=CURRENT))
    asset_ids = await list_core_asset_ids(connection, build_market(core_asset_count=2), TRADING_DATE)
    assert asset_ids == [get_asset_id("US", "C"), get_asset_id("US", "B")]


async def test_core_assets_of_a_past_date_ignore_later_volume(run_import, connection):
    await run_import(
        MemorySource(A=build_candles(5, days_before(1), 1) + build_candles(1, volume=1e9), B=CURRENT)
    )
    asset_ids = await list_core_asset_ids(connection, build_market(core_asset_count=1), days_before(1))
    assert asset_ids == [get_asset_id("US", "B")]


async def test_delisted_asset_is_not_core(run_import, connection):
    await run_import(MemorySource(A=CURRENT, B=CURRENT))
    await run_import(MemorySource(B=CURRENT))
    assert await list_core_asset_ids(connection, build_market(), TRADING_DATE) == [get_asset_id("US", "B")]


async def test_window_ends_at_through_date(run_import, connection):
    await run_import(MemorySource(A=CURRENT))
    asset_id = get_asset_id("US", "A")
    windows = await load_candle_windows(connection, [asset_id], through_date=days_before(1), candle_count=3)
    assert windows == {asset_id: CURRENT[-4:-1]}


async def test_asset_without_candles_has_an_empty_window(connection):
    assert await load_candle_windows(connection, ["unknown"], through_date=TRADING_DATE) == {"unknown": []}
