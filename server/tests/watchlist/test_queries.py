import pytest
from sqlalchemy import event

from polyvane.watchlist.queries import list_watched_asset_ids


async def get_items(client, headers):
    return (await client.get("/watchlist", headers=headers)).raise_for_status().json()["items"]


async def count_queries(engine, coroutine):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    await coroutine
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_new_member_has_an_empty_list(client, factory):
    response = await client.get("/watchlist", headers=await factory.sign_in())

    assert response.json() == {"version": 0, "limit": 5, "items": []}


@pytest.mark.parametrize(("rating", "expected_direction_changed"), [("BE", True), ("SB", False)])
async def test_row_compares_the_two_latest_ratings(
    scenario, client, asset_id, rating, expected_direction_changed
):
    headers = await scenario.create_watcher(asset_id)
    await scenario.publish({asset_id: "B"}, day=-1)
    await scenario.publish({asset_id: rating})

    [item] = await get_items(client, headers)

    assert (item["previousRating"], item["asset"]["rating"]) == ("B", rating)
    assert item["directionChanged"] is expected_direction_changed


async def test_unrated_row_has_a_price_and_no_change(scenario, client, asset_id):
    [item] = await get_items(client, await scenario.create_watcher(asset_id, baseline=None))

    assert (item["asset"]["lastClose"], item["asset"]["rating"], item["directionChanged"]) == (
        100,
        None,
        False,
    )


async def test_delisted_asset_stays_on_the_list(scenario, client, factory):
    headers = await scenario.create_watcher(await factory.create_asset("GONE", listed=False))

    [item] = await get_items(client, headers)

    assert item["asset"]["listed"] is False


async def test_query_count_does_not_grow_with_the_list(scenario, client, factory, engine, asset_id):
    headers = await scenario.create_watcher(asset_id)
    one_row_query_count = await count_queries(engine, get_items(client, headers))
    await scenario.put_watchlist(headers, await scenario.create_assets(5))

    assert await count_queries(engine, get_items(client, headers)) == one_row_query_count > 0


async def test_watched_assets_of_a_market_are_listed_once(scenario, factory, engine, clock, asset_id):
    await factory.create_asset("UNWATCHED")
    await scenario.create_watcher(asset_id, "user-1", alert_on=False)
    await scenario.create_watcher(asset_id, "user-2", alert_on=False)
    await factory.create_watch_item(await factory.create_asset("005930", "KR"))

    async with engine.connect() as connection:
        assert await list_watched_asset_ids(connection, "US", clock()) == [asset_id]
