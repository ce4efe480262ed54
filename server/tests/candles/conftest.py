import datetime

import pytest

from polyvane.assets.listing import get_asset_id
from polyvane.candles import http_client
from polyvane.candles.importer import import_candles
from polyvane.candles.queries import load_candle_windows
from tests.support.clock import TRADING_DATE
from tests.support.factory import build_market


@pytest.fixture(autouse=True)
def disable_retry_delay(monkeypatch):
    monkeypatch.setattr(http_client, "RETRY_DELAY_SECONDS", 0)


@pytest.fixture
async def run_import(engine, factory):
    await factory.create_market()

    async def run(source, through_date=TRADING_DATE, **options):
        return await import_candles(engine, build_market(), source, through_date=through_date, **options)

    return run


@pytest.fixture
def load_stored_candles(engine):
    async def load(symbol):
        asset_id = get_asset_id("US", symbol)
        async with engine.connect() as connection:
            windows = await load_candle_windows(
                connection, [asset_id], through_date=datetime.date.max, candle_count=10_000
            )
        return windows[asset_id]

    return load
