import asyncio

import pytest

from polyvane.watchlist.tables import WatchItem


@pytest.fixture
async def headers(factory):
    return await factory.sign_in()


def get_asset_ids(response):
    return [item["assetId"] for item in response.json()["items"]]


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_put_answers_the_list_that_get_returns(scenario, client, headers):
    asset_ids = await scenario.create_assets(3)

    response = await scenario.put_watchlist(headers, asset_ids, muted_ids=asset_ids[:1])

    assert get_asset_ids(response) == asset_ids
    assert [item["alertOn"] for item in response.json()["items"]] == [False, True, True]
    assert response.json() == (await client.get("/watchlist", headers=headers)).json()


async def test_put_reorders_rows(scenario, headers):
    first_id, second_id, third_id = await scenario.create_assets(3)
    await scenario.put_watchlist(headers, [first_id, second_id, third_id])

    response = await scenario.put_watchlist(headers, [third_id, first_id, second_id], version=1)

    assert get_asset_ids(response) == [third_id, first_id, second_id]


async def test_put_removes_the_rows_that_it_omits(scenario, headers):
    first_id, second_id, third_id = await scenario.create_assets(3)
    await scenario.put_watchlist(headers, [first_id, second_id, third_id])

    response = await scenario.put_watchlist(headers, [third_id, first_id], version=1)

    assert get_asset_ids(response) == [third_id, first_id]


async def test_empty_list_clears_only_the_callers_watchlist(scenario, factory, headers, asset_id):
    await scenario.create_watcher(asset_id, "user-2")
    await scenario.put_watchlist(headers, [asset_id])

    response = await scenario.put_watchlist(headers, [], version=1)

    assert response.json() == {"version": 2, "limit": 5, "items": []}
    assert await factory.count_rows(WatchItem) == 1


async def test_sixth_asset_of_a_free_member_is_not_added(scenario, client, headers):
    """Acceptance check 7."""
    asset_ids = await scenario.create_assets(6)
    list_of_five = (await scenario.put_watchlist(headers, asset_ids[:5])).json()

    response = await scenario.put_watchlist(headers, asset_ids, version=1)

    assert get_error(response) == (403, "watchlist_limit")
    assert (await client.get("/watchlist", headers=headers)).json() == list_of_five


async def test_subscriber_can_watch_100_assets_and_no_more(scenario, factory):
    headers = await factory.sign_in_subscriber()
    asset_ids = await scenario.create_assets(101)

    assert (await scenario.put_watchlist(headers, asset_ids[:100])).status_code == 200
    assert get_error(await scenario.put_watchlist(headers, asset_ids, version=1)) == (403, "watchlist_limit")


async def test_concurrent_stars_cannot_exceed_the_limit(scenario, factory, headers):
    asset_ids = await scenario.create_assets(10)
    await scenario.put_watchlist(headers, asset_ids[:4])

    responses = await asyncio.gather(
        *(
            scenario.put_watchlist(headers, [*asset_ids[:4], asset_id], version=1)
            for asset_id in asset_ids[4:]
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409, 409]
    assert await factory.count_rows(WatchItem) == 5


async def test_stale_version_gets_409(scenario, headers, asset_id):
    await scenario.put_watchlist(headers, [asset_id])

    assert get_error(await scenario.put_watchlist(headers, [], version=0)) == (409, "stale_version")


@pytest.mark.parametrize("version", [-1, 2**31])
async def test_version_out_of_range_gets_422(scenario, headers, version):
    assert get_error(await scenario.put_watchlist(headers, [], version)) == (422, "invalid_request")


async def test_duplicate_asset_gets_422(scenario, headers, asset_id):
    assert get_error(await scenario.put_watchlist(headers, [asset_id, asset_id])) == (422, "duplicate_asset")


async def test_unknown_asset_gets_422(scenario, headers, asset_id):
    assert get_error(await scenario.put_watchlist(headers, [asset_id, "missing"])) == (422, "unknown_asset")


async def test_guest_gets_401(scenario):
    assert (await scenario.put_watchlist({}, [])).status_code == 401


async def test_star_takes_the_current_rating_as_baseline(scenario, headers, asset_id):
    await scenario.publish({asset_id: "SB"})

    await scenario.put_watchlist(headers, [asset_id])

    assert await scenario.get_baseline(asset_id) == "SB"


@pytest.mark.parametrize(("age_in_days", "expected_baseline"), [(14, "B"), (15, None)])
async def test_star_ignores_an_analysis_over_14_days_old(
    scenario, headers, asset_id, age_in_days, expected_baseline
):
    await scenario.publish({asset_id: "B"})
    await scenario.create_run(day=age_in_days)

    await scenario.put_watchlist(headers, [asset_id])

    assert await scenario.get_baseline(asset_id) == expected_baseline


async def test_reordering_and_switching_keep_the_baseline(scenario, factory, asset_id):
    headers = await scenario.create_watcher(asset_id, baseline="B")
    await scenario.publish({asset_id: "SB"})

    await scenario.put_watchlist(
        headers, [await factory.create_asset("MSFT"), asset_id], muted_ids=[asset_id]
    )

    assert await scenario.get_baseline(asset_id) == "B"
