"""A market with a stub candle source, driven through the real pipeline."""

import asyncio
from datetime import timedelta

from sqlalchemy import select, text

from polyvane.alerts.tables import AlertRecord
from polyvane.analysis.pipeline import import_and_analyse
from polyvane.analysis.tables import AnalysisRun, AssetAnalysis, MarketIndex
from polyvane.assets.listing import get_asset_id
from polyvane.assets.tables import Asset
from polyvane.auth.tables import UserSession
from polyvane.candles.importer import import_candles
from polyvane.candles.source import Candle, ListedAsset
from polyvane.opinions.tables import ModelOpinion
from polyvane.push.tables import Device, QueuedPush
from tests.support.clock import TRADING_DATE
from tests.support.factory import build_market

PREVIOUS_DATE = TRADING_DATE - timedelta(days=1)


def build_candles(closes, last_date=TRADING_DATE, volume=1000.0):
    """Return one candle per calendar day up to `last_date`, each with a range of 2 around its close."""
    first_date = last_date - timedelta(days=len(closes) - 1)
    return [
        Candle(first_date + timedelta(days=index), close, close + 1, close - 1, close, volume)
        for index, close in enumerate(closes)
    ]


async def wait_until(check_condition):
    async with asyncio.timeout(120):
        while not await check_condition():  # noqa: ASYNC110 - the condition is in another process
            await asyncio.sleep(0.02)


async def terminate_lock_connection(factory):
    """End the session that holds the market's lock in the test database, as a database restart does."""
    statement = text(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_locks JOIN pg_database ON pg_database.oid = database"
        " WHERE locktype = 'advisory' AND datname = current_database()"
    )
    assert (await factory.execute(statement)).scalar_one()


class StubSource:
    def __init__(self):
        self.candles_by_symbol = {}
        self.listing_count = 0
        self.error = None

    async def list_assets(self):
        self.listing_count += 1
        return [ListedAsset(symbol, symbol, f"{symbol} Inc.") for symbol in self.candles_by_symbol]

    async def fetch_candles(self, symbol, *, through_date, candle_count):
        if self.error:
            raise self.error
        return [candle for candle in self.candles_by_symbol[symbol] if candle.date <= through_date]


class Scenario:
    def __init__(self, factory):
        self.factory = factory
        self.engine = factory.engine
        self.clock = factory.clock
        self.market = build_market()
        self.source = StubSource()

    def list_asset(self, ticker, closes=(100.0,) * 60, **candle_values):
        """Add or replace `ticker` in the source, and return its asset id."""
        self.source.candles_by_symbol[ticker] = build_candles(closes, **candle_values)
        return get_asset_id(self.market.id, ticker)

    async def analyse(self, models, through_date=TRADING_DATE):
        summary = await import_and_analyse(
            self.engine, self.market, self.source, models, through_date=through_date, clock=self.clock
        )
        return summary.run

    async def create_watcher(self, ticker, **item_values):
        """Create a user with one device who watches `ticker`, last notified of a Bullish rating."""
        await import_candles(self.engine, self.market, self.source, through_date=PREVIOUS_DATE)
        await self.factory.sign_in()
        await self.factory.execute(
            Device.__table__.insert().values(
                push_token="push-token",
                user_id="user-1",
                session_id=select(UserSession.id).scalar_subquery(),
                platform="ios",
                updated_at=self.clock(),
            )
        )
        item_values = {"last_notified_rating": "B"} | item_values
        await self.factory.create_watch_item(get_asset_id(self.market.id, ticker), **item_values)

    async def list_runs(self):
        return (await self.factory.execute(select(AnalysisRun).order_by(AnalysisRun.date))).all()

    async def list_market_indices(self):
        return (await self.factory.execute(select(MarketIndex).order_by(MarketIndex.date))).all()

    async def list_analyses(self):
        statement = (
            select(Asset.ticker, AssetAnalysis).join(AssetAnalysis).order_by(AssetAnalysis.date, Asset.ticker)
        )
        return (await self.factory.execute(statement)).all()

    async def list_analysed_tickers(self):
        return [analysis.ticker for analysis in await self.list_analyses()]

    async def list_opinions(self):
        return (await self.factory.execute(select(ModelOpinion).order_by(ModelOpinion.model_name))).all()

    async def wait_for_opinions(self, expected_count):
        async def has_opinions():
            return await self.factory.count_rows(ModelOpinion) >= expected_count

        await wait_until(has_opinions)

    async def count_alerts_and_pushes(self):
        return await self.factory.count_rows(AlertRecord), await self.factory.count_rows(QueuedPush)
