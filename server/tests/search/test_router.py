from datetime import timedelta

from tests.support.clock import TRADING_DATE


async def search(client, query, **parameters):
    return (await client.get("/search", params={"q": query, **parameters})).json()


async def test_ticker_search_returns_price_change_and_rating(client, factory):
    asset_id = await factory.create_asset("AAPL", last_close=231.42, change_pct=1.24)
    await factory.create_analysis(asset_id, ai_opinion=55)

    [row] = await search(client, "AAPL")

    assert (row["id"], row["lastClose"], row["changePct"], row["rating"]) == (asset_id, 231.42, 1.24, "B")


async def test_korean_stock_row_is_titled_with_its_local_name(client, factory):
    await factory.create_asset("005930", market_id="KR", name_local="삼성전자")

    [row] = await search(client, "삼성", market="KR")

    assert row["title"] == "삼성전자"


async def test_unknown_name_returns_no_rows(client, factory):
    await factory.create_asset("AAPL")

    assert await search(client, "zzzz") == []


async def test_ties_are_ordered_by_traded_value(client, factory):
    await factory.create_asset("AA", traded_value=1)
    await factory.create_asset("AB", traded_value=2)

    assert [row["ticker"] for row in await search(client, "a")] == ["AB", "AA"]


async def test_delisted_asset_is_not_found(client, factory):
    await factory.create_asset("AAPL", listed=False)

    assert await search(client, "AAPL") == []


async def test_asset_of_an_inactive_market_is_not_found(client, factory):
    await factory.create_market("US", active=False)
    await factory.create_asset("AAPL")

    assert await search(client, "AAPL") == []


async def test_asset_listed_after_an_earlier_search_is_found(client, factory):
    await factory.create_asset("MSFT")
    await search(client, "AAPL")
    await factory.create_asset("AAPL")

    assert len(await search(client, "AAPL")) == 1


async def test_rating_14_days_older_than_the_newest_run_carries_its_date(client, factory):
    await factory.create_analysis(await factory.create_asset("AAPL"), date=TRADING_DATE - timedelta(days=14))
    await factory.create_run(date=TRADING_DATE)

    [row] = await search(client, "AAPL")

    assert (row["rating"], row["ratingAsOf"]) == ("B", "2026-12-25")


async def test_rating_15_days_older_than_the_newest_run_counts_as_none(client, factory):
    await factory.create_analysis(await factory.create_asset("AAPL"), date=TRADING_DATE - timedelta(days=15))
    await factory.create_run(date=TRADING_DATE)

    [row] = await search(client, "AAPL")

    assert (row["rating"], row["ratingAsOf"]) == (None, None)


async def test_query_over_100_characters_is_refused(client):
    response = await client.get("/search", params={"q": "a" * 101})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
