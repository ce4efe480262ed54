import pytest

from polyvane.watchlist.queries import list_watched_asset_ids


@pytest.fixture
async def asset_ids(scenario):
    return await scenario.create_assets(7)


@pytest.fixture
async def headers(scenario, factory, clock, asset_ids):
    """A former subscriber who watches all of `asset_ids`."""
    headers = await factory.sign_in_subscriber()
    await scenario.put_watchlist(headers, asset_ids)
    clock.advance(days=31)
    return headers


def get_paused_ids(response):
    return [item["assetId"] for item in response.raise_for_status().json()["items"] if item["paused"]]


async def test_rows_after_the_fifth_are_paused(client, headers, asset_ids):
    assert get_paused_ids(await client.get("/watchlist", headers=headers)) == asset_ids[5:]


async def test_new_subscription_resumes_every_row(client, factory, headers):
    await factory.create_subscription()

    assert get_paused_ids(await client.get("/watchlist", headers=headers)) == []


async def test_reordering_chooses_the_paused_rows(scenario, headers, asset_ids):
    response = await scenario.put_watchlist(headers, asset_ids[::-1], version=1)

    assert get_paused_ids(response) == [asset_ids[1], asset_ids[0]]


async def test_removal_that_leaves_the_list_over_the_limit_is_allowed(scenario, headers, asset_ids):
    assert get_paused_ids(await scenario.put_watchlist(headers, asset_ids[1:], version=1)) == asset_ids[6:]


async def test_addition_is_refused_even_when_the_list_gets_shorter(scenario, headers, asset_ids, asset_id):
    response = await scenario.put_watchlist(headers, [asset_id, *asset_ids[:5]], version=1)

    assert response.status_code == 403


async def test_paused_rows_get_no_asset_analysed(engine, clock, headers, asset_ids):
    async with engine.connect() as connection:
        assert await list_watched_asset_ids(connection, "US", clock()) == sorted(asset_ids[:5])
