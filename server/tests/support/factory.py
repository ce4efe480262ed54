"""Inserts rows with sensible defaults, so that a test states only the values that it is about."""

from datetime import time, timedelta
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from polyvane.analysis.tables import AnalysisRun, AssetAnalysis, RunState
from polyvane.assets.listing import get_asset_id
from polyvane.assets.tables import Asset
from polyvane.auth.sessions import create_session
from polyvane.billing.tables import Store, Subscription
from polyvane.configuration.markets import MarketDefinition
from polyvane.markets.registry import increment_market_revision
from polyvane.markets.tables import Market
from polyvane.ratings import get_rating
from polyvane.watchlist.tables import WatchItem
from tests.support.clock import TRADING_DATE

TOKEN_KEY = "test-token-key-0123456789abcdefghij"


def build_market(**values):
    defaults = {
        "id": "US",
        "name": "U.S. stocks",
        "timezone": "America/New_York",
        "close_time": "16:00",
        "currency": "USD",
    }
    return MarketDefinition(**(defaults | values))


class Factory:
    def __init__(self, engine, clock):
        self.engine = engine
        self.clock = clock

    async def execute(self, statement, parameters=None):
        """Run `statement` in its own transaction and return its buffered result."""
        async with self.engine.begin() as connection:
            return await connection.execute(statement, parameters)

    async def count_rows(self, table):
        return (await self.execute(select(func.count()).select_from(table))).scalar_one()

    async def create_market(self, market_id="US", **values):
        defaults = {
            "name": "U.S. stocks",
            "timezone": "America/New_York",
            "close_time": time(16),
            "currency": "USD",
            "active": True,
            "position": 0,
        }
        await self.execute(
            insert(Market).values(id=market_id, **(defaults | values)).on_conflict_do_nothing()
        )
        return market_id

    async def create_asset(self, ticker="AAPL", market_id="US", **values):
        """Return the id of a new asset, and create its market if needed."""
        await self.create_market(market_id)
        asset_id = get_asset_id(market_id, ticker)
        defaults = {
            "symbol": ticker,
            "name": f"{ticker} Inc.",
            "last_close": 100.0,
            "last_close_date": TRADING_DATE,
            "change_pct": 1.0,
        }
        async with self.engine.begin() as connection:
            await connection.execute(
                insert(Asset).values(id=asset_id, market_id=market_id, ticker=ticker, **(defaults | values))
            )
            await increment_market_revision(connection, market_id)
        return asset_id

    async def create_run(self, market_id="US", date=TRADING_DATE, state=RunState.DONE):
        """Return the id of the run of `market_id` and `date`, which is created if needed."""
        await self.create_market(market_id)
        statement = insert(AnalysisRun).values(
            market_id=market_id, date=date, state=state, started_at=self.clock()
        )
        upsert = statement.on_conflict_do_update(index_elements=["market_id", "date"], set_={"state": state})
        async with self.engine.begin() as connection:
            run_id = await connection.scalar(upsert.returning(AnalysisRun.id))
            await increment_market_revision(connection, market_id)
        return run_id

    async def create_analysis(self, asset_id, ai_opinion=50, date=TRADING_DATE, **values):
        """Publish an analysis without alerts, and return the id of its run."""
        market_id = (await self.execute(select(Asset.market_id).where(Asset.id == asset_id))).scalar_one()
        run_id = await self.create_run(market_id, date)
        await self.execute(self.build_analysis_insert(asset_id, run_id, ai_opinion, date, **values))
        return run_id

    def build_analysis_insert(self, asset_id, run_id, ai_opinion, date, **values):
        defaults = {
            "rating": get_rating(ai_opinion),
            "volume_index": 50,
            "trend_index": 50,
            "volatility_index": 50,
            "models_ok": 3,
            "change_pct": 1.0,
            "is_core": True,
            "analysed_at": self.clock(),
        }
        return insert(AssetAnalysis).values(
            asset_id=asset_id, date=date, run_id=run_id, ai_opinion=ai_opinion, **(defaults | values)
        )

    async def sign_in(self, user_id="user-1"):
        """Create the user if needed, and return the request headers of a new session."""
        async with self.engine.begin() as connection:
            token = await create_session(connection, user_id, TOKEN_KEY, self.clock())
        return {"Authorization": f"Bearer {token}"}

    async def create_subscription(self, user_id="user-1", **values):
        defaults = {
            "store": Store.APP_STORE,
            "purchase_id": uuid4().hex,
            "product_id": "polyvane.plus.monthly",
            "expires_at": self.clock() + timedelta(days=30),
            "will_renew": True,
        }
        await self.execute(insert(Subscription).values(user_id=user_id, **(defaults | values)))

    async def sign_in_subscriber(self, user_id="user-1"):
        headers = await self.sign_in(user_id)
        await self.create_subscription(user_id)
        return headers

    async def create_watch_item(self, asset_id, user_id="user-1", **values):
        """Append `asset_id` to the watchlist of an existing user."""
        item_count = select(func.count()).where(WatchItem.user_id == user_id).scalar_subquery()
        defaults = {"position": item_count, "alert_on": True}
        await self.execute(
            insert(WatchItem).values(user_id=user_id, asset_id=asset_id, **(defaults | values))
        )
