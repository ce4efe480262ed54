import pytest

from polyvane.assets.tables import Asset
from polyvane.candles.probe import fetch_newest_candle_date
from polyvane.candles.source import CandleSourceError, SourceUnavailableError
from tests.candles.builders import MemorySource, build_candles, days_before
from tests.support.clock import TRADING_DATE
from tests.support.factory import build_market


async def run_probe(engine, source):
    return await fetch_newest_candle_date(engine, build_market(), source, through_date=TRADING_DATE)


async def test_probe_requests_the_five_most_traded_assets(engine, run_import):
    source = MemorySource(**{f"S{rank}": build_candles(2, volume=rank) for rank in range(1, 8)})
    await run_import(source, days_before(1))
    source.requests.clear()
    assert await run_probe(engine, source) == TRADING_DATE
    assert source.requests == [("S7", 1), ("S6", 1), ("S5", 1), ("S4", 1), ("S3", 1)]


async def test_probe_on_a_holiday_returns_the_previous_trading_day(engine):
    assert await run_probe(engine, MemorySource(A=build_candles(5, days_before(1)))) == days_before(1)


async def test_probe_stores_nothing(engine, factory):
    await run_probe(engine, MemorySource(A=build_candles(5)))
    assert await factory.count_rows(Asset) == 0


async def test_probe_continues_past_a_failing_asset(engine):
    source = MemorySource(A=CandleSourceError("no file"), B=build_candles(1))
    assert await run_probe(engine, source) == TRADING_DATE


async def test_probe_fails_when_every_asset_fails(engine):
    with pytest.raises(CandleSourceError, match="no file"):
        await run_probe(engine, MemorySource(A=CandleSourceError("no file")))


async def test_probe_stops_when_the_source_is_unavailable(engine):
    with pytest.raises(SourceUnavailableError):
        await run_probe(engine, MemorySource(A=SourceUnavailableError("banned"), B=build_candles(1)))
