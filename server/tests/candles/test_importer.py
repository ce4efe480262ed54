import pytest
from sqlalchemy import select

from polyvane.assets.tables import Asset
from polyvane.candles import importer
from polyvane.candles.source import Candle, CandleSourceError, SourceUnavailableError
from polyvane.candles.tables import StoredCandle
from polyvane.markets.tables import Market
from tests.candles.builders import MemorySource, build_candles, days_before, halve_prices
from tests.support.clock import TRADING_DATE

HISTORY = build_candles(700)


async def load_asset(factory, symbol="AAPL"):
    return (await factory.execute(select(Asset.__table__).where(Asset.symbol == symbol))).one()


async def test_first_import_stores_the_window_with_its_margin(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY))
    assert await load_stored_candles("AAPL") == HISTORY[-190:]


async def test_candle_after_through_date_is_not_stored(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY), days_before(1))
    assert (await load_stored_candles("AAPL"))[-1].date == days_before(1)


async def test_prices_keep_every_digit(run_import, load_stored_candles):
    candle = Candle(TRADING_DATE, 0.00001462, 0.1 + 0.2, 1e-9, 142_350_000.0, 1.2345678901234567e15)
    await run_import(MemorySource(AAPL=[candle]))
    assert await load_stored_candles("AAPL") == [candle]


async def test_asset_gets_its_last_close_and_change(run_import, factory):
    candles = [Candle(days_before(1), 80, 80, 80, 80, 1), Candle(TRADING_DATE, 90, 90, 90, 90, 1)]
    await run_import(MemorySource(AAPL=candles))
    asset = await load_asset(factory)
    assert (asset.last_close, asset.last_close_date, asset.change_pct) == (90, TRADING_DATE, 12.5)


async def test_asset_with_one_candle_has_no_change(run_import, factory):
    await run_import(MemorySource(AAPL=HISTORY[-1:]))
    assert (await load_asset(factory)).change_pct is None


async def test_traded_value_is_the_mean_over_20_candles(run_import, factory):
    await run_import(MemorySource(AAPL=HISTORY))
    assert (await load_asset(factory)).traded_value == 1_990_500


async def test_nightly_import_requests_the_new_days_and_7_more(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY), days_before(2))
    source = MemorySource(AAPL=HISTORY)
    await run_import(source)
    assert source.requests == [("AAPL", 9)]
    assert await load_stored_candles("AAPL") == HISTORY[-192:]


async def test_split_replaces_all_stored_candles(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY), days_before(5))
    await run_import(MemorySource(AAPL=halve_prices(HISTORY)))
    assert await load_stored_candles("AAPL") == halve_prices(HISTORY)[-190:]


async def test_candle_that_the_source_removed_is_deleted(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY))
    await run_import(MemorySource(AAPL=HISTORY[:-3] + HISTORY[-2:]))
    assert HISTORY[-3] not in await load_stored_candles("AAPL")


async def test_source_that_lags_deletes_nothing(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY))
    await run_import(MemorySource(AAPL=HISTORY[:-2]))
    assert await load_stored_candles("AAPL") == HISTORY[-190:]


async def test_long_outage_leaves_no_gap(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY), days_before(400))
    await run_import(MemorySource(AAPL=HISTORY))
    assert await load_stored_candles("AAPL") == HISTORY[-590:]


async def test_stored_candles_that_the_source_no_longer_reaches_are_dropped(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY), days_before(400))
    await run_import(MemorySource(AAPL=HISTORY[-100:]))
    assert await load_stored_candles("AAPL") == HISTORY[-100:]


async def test_backfill_stores_its_own_window_and_joins_the_later_candles(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY))
    await run_import(MemorySource(AAPL=HISTORY), days_before(300))
    assert await load_stored_candles("AAPL") == HISTORY[-490:]


async def test_backfill_keeps_the_last_close(run_import, factory):
    await run_import(MemorySource(AAPL=HISTORY))
    await run_import(MemorySource(AAPL=HISTORY), days_before(30))
    asset = await load_asset(factory)
    assert (asset.last_close, asset.last_close_date) == (2000, TRADING_DATE)


async def test_backfill_after_a_split_adjusts_the_later_candles_too(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY))
    await run_import(MemorySource(AAPL=halve_prices(HISTORY)), days_before(30))
    assert await load_stored_candles("AAPL") == halve_prices(HISTORY)[-220:]


async def test_backfill_refuses_a_split_that_it_cannot_apply_to_later_candles(
    run_import, load_stored_candles
):
    await run_import(MemorySource(AAPL=HISTORY, MSFT=HISTORY))
    summary = await run_import(MemorySource(AAPL=halve_prices(HISTORY[:-30]), MSFT=HISTORY), days_before(30))
    assert "Run without --date first" in summary.failures["AAPL"]
    assert await load_stored_candles("AAPL") == HISTORY[-190:]


async def test_failing_asset_does_not_stop_the_others(run_import, load_stored_candles):
    summary = await run_import(MemorySource(AAPL=CandleSourceError("no file"), MSFT=HISTORY))
    assert (summary.asset_count, summary.failures) == (2, {"AAPL": "no file"})
    assert await load_stored_candles("MSFT") == HISTORY[-190:]


async def test_asset_without_a_closed_candle_is_not_a_failure(run_import):
    assert (await run_import(MemorySource(AAPL=[]))).failures == {}


async def test_market_fails_when_every_asset_fails(run_import):
    with pytest.raises(CandleSourceError, match=r"Every asset of market_id='US' failed.*no file"):
        await run_import(MemorySource(AAPL=CandleSourceError("no file")))


async def test_unavailable_source_stops_the_market(run_import, factory):
    source = MemorySource(
        A=SourceUnavailableError("banned"), **{f"S{index}": HISTORY for index in range(200)}
    )
    with pytest.raises(SourceUnavailableError, match="banned"):
        await run_import(source)
    assert await factory.count_rows(StoredCandle) == 0


@pytest.mark.parametrize("listing_error", [None, CandleSourceError("timeout")], ids=["empty", "failed"])
async def test_unusable_listing_keeps_the_assets_listed(run_import, factory, listing_error):
    await run_import(MemorySource(AAPL=HISTORY))
    source = MemorySource()
    source.listing_error = listing_error
    with pytest.raises(CandleSourceError):
        await run_import(source)
    assert (await load_asset(factory)).listed


async def test_delisted_asset_keeps_its_candles_and_is_not_requested(run_import, load_stored_candles):
    await run_import(MemorySource(AAPL=HISTORY, MSFT=HISTORY))
    source = MemorySource(MSFT=HISTORY)
    await run_import(source)
    assert source.requests == [("MSFT", 7)]
    assert await load_stored_candles("AAPL") == HISTORY[-190:]


async def test_progress_follows_each_batch(run_import, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_ASSET_COUNT", 1)
    progress = []
    await run_import(MemorySource(A=[], B=[], C=[]), on_progress=lambda *counts: progress.append(counts))
    assert progress == [(1, 3), (2, 3), (3, 3)]


async def test_new_candles_increment_the_revision_once_more_than_the_listing(run_import, factory):
    await run_import(MemorySource(AAPL=HISTORY))
    assert (await factory.execute(select(Market.revision))).scalar_one() == 2
