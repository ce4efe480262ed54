import pytest

from polyvane.alerts.tables import AlertRecord


@pytest.fixture
async def headers(scenario, asset_id):
    """A user with the digest on, whose watched asset is bullish."""
    headers = await scenario.create_watcher(asset_id, baseline="B")
    await scenario.update_user(digest_enabled=True)
    return headers


async def test_digest_names_the_market_and_no_asset(scenario, asset_id, headers):
    await scenario.publish({asset_id: "B"})

    [push] = await scenario.deliver()
    assert (push.title, push.body) == ("U.S. stocks", "Results are ready · Analysis for Jan 8")
    assert push.data == {
        "alertId": push.collapse_id,
        "kind": "results_ready",
        "marketId": "US",
        "assetId": None,
    }


async def test_digest_is_off_for_a_new_user(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id, baseline="B")

    await scenario.publish({asset_id: "B"})

    assert await factory.count_rows(AlertRecord) == 0


async def test_two_watched_assets_give_one_digest(scenario, factory, asset_id, headers):
    await factory.create_watch_item(await factory.create_asset("MSFT"))

    await scenario.publish({asset_id: "B"})

    assert len(await scenario.deliver()) == 1


async def test_digest_needs_a_watch_item_in_the_market(scenario, factory, headers):
    await scenario.publish({await factory.create_asset("005930", "KR"): "B"}, market_id="KR")

    assert await factory.count_rows(AlertRecord) == 0


async def test_repair_run_sends_no_second_digest(scenario, factory, asset_id, headers):
    await scenario.publish({asset_id: "B"})
    await scenario.deliver()

    await scenario.publish({await factory.create_asset("MSFT"): "B"})

    assert await scenario.deliver() == []


async def test_backfilled_date_sends_no_digest(scenario, factory, asset_id, headers):
    await scenario.create_run(day=1)

    await scenario.publish({asset_id: "B"})

    assert await factory.count_rows(AlertRecord) == 0


async def test_run_published_without_its_digest_sends_none(scenario, factory, headers):
    await scenario.publish({}, include_digest=False)

    assert await factory.count_rows(AlertRecord) == 0


async def test_master_switch_off_keeps_the_digest_in_the_inbox(scenario, factory, asset_id, headers):
    await scenario.update_user(push_enabled=False)

    await scenario.publish({asset_id: "B"})

    assert await factory.count_rows(AlertRecord) == 1
    assert await scenario.deliver() == []


async def test_inbox_lists_a_direction_change_above_its_digest(scenario, client, asset_id, headers):
    await scenario.publish({asset_id: "BE"})

    items = (await client.get("/alerts", headers=headers)).json()["items"]
    assert [item["kind"] for item in items] == ["direction_change", "results_ready"]
