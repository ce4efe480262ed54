from datetime import timedelta

from sqlalchemy import insert

from polyvane.analysis.tables import MarketIndex, RunState
from polyvane.markets.registry import store_markets
from tests.support.clock import NOW, TRADING_DATE
from tests.support.factory import build_market

PREVIOUS_DATE = TRADING_DATE - timedelta(days=1)


async def configure_markets(engine, *markets):
    async with engine.begin() as connection:
        await store_markets(connection, markets)


async def create_market_index(factory, date=TRADING_DATE, fear_greed=50):
    indices = {"ai_opinion": 0, "volume_index": 50, "trend_index": 50, "volatility_index": 50}
    run_id = await factory.create_run(date=date)
    await factory.execute(
        insert(MarketIndex).values(
            market_id="US", date=date, run_id=run_id, fear_greed=fear_greed, analysed_at=NOW, **indices
        )
    )


async def create_rated_asset(factory, ticker, previous_ai_opinion, ai_opinion, is_core=True):
    asset_id = await factory.create_asset(ticker)
    await factory.create_analysis(asset_id, previous_ai_opinion, PREVIOUS_DATE, is_core=is_core)
    await factory.create_analysis(asset_id, ai_opinion, TRADING_DATE, is_core=is_core)


async def get_index(client):
    return (await client.get("/markets/US/index")).json()


async def test_markets_follow_the_configured_order(client, engine):
    await configure_markets(engine, build_market(id="US"), build_market(id="KR", close_time="15:30"))

    markets = (await client.get("/markets")).json()

    assert [(market["id"], market["closeTime"]) for market in markets] == [("US", "16:00"), ("KR", "15:30")]


async def test_market_removed_from_the_configuration_is_hidden(client, engine):
    await configure_markets(engine, build_market(id="US"), build_market(id="KR"))
    await configure_markets(engine, build_market(id="KR"))

    assert [market["id"] for market in (await client.get("/markets")).json()] == ["KR"]


async def test_index_is_null_before_the_first_run(client, factory):
    await factory.create_market()

    assert await get_index(client) is None


async def test_unknown_market_is_not_found(client):
    assert (await client.get("/markets/XX/index")).status_code == 404


async def test_index_is_the_newest_one_with_its_predecessor(client, factory):
    await create_market_index(factory, TRADING_DATE, fear_greed=66)
    await create_market_index(factory, PREVIOUS_DATE, fear_greed=62)

    index = await get_index(client)

    assert (index["fearGreed"], index["zone"], index["previous"]["fearGreed"]) == (66, "greed", 62)


async def test_index_carries_its_date_after_a_later_run_failed(client, factory):
    await create_market_index(factory, PREVIOUS_DATE)
    await get_index(client)
    await factory.create_run(date=TRADING_DATE, state=RunState.FAILED)

    assert (await get_index(client))["asOf"] == "2027-01-07"


async def test_rating_spread_counts_only_core_assets(client, factory):
    await create_rated_asset(factory, "AAPL", 0, 70)
    await create_rated_asset(factory, "STARRED", 0, -70, is_core=False)
    await create_market_index(factory)

    counts = [(entry["rating"], entry["assetCount"]) for entry in (await get_index(client))["ratingCounts"]]

    assert counts == [("SBE", 0), ("BE", 0), ("N", 0), ("B", 0), ("SB", 1)]


async def test_changed_assets_leave_out_a_change_within_one_direction(client, factory):
    await create_rated_asset(factory, "TURNED", 30, -30)
    await create_rated_asset(factory, "STRONGER", 30, 70)
    await create_market_index(factory)

    [highlight] = (await get_index(client))["changedAssets"]

    assert (highlight["asset"]["ticker"], highlight["previousRating"]) == ("TURNED", "B")


async def test_strongest_assets_are_furthest_from_zero_first(client, factory):
    await create_rated_asset(factory, "MILD", 0, 30)
    await create_rated_asset(factory, "EXTREME", 0, -90)
    await create_market_index(factory)

    highlights = (await get_index(client))["strongestAssets"]

    assert [highlight["aiOpinion"] for highlight in highlights] == [-90, 30]


async def test_history_is_refused_to_a_guest(client, factory):
    await factory.create_market()

    assert (await client.get("/markets/US/history")).status_code == 403


async def test_history_covers_90_days_oldest_first(client, factory):
    for age in (0, 89, 90):
        await create_market_index(factory, TRADING_DATE - timedelta(days=age))

    response = await client.get("/markets/US/history", headers=await factory.sign_in_subscriber())

    assert [point["date"] for point in response.json()] == ["2026-10-11", "2027-01-08"]
