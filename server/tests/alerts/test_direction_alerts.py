import pytest
from sqlalchemy import func, insert
from sqlalchemy.exc import IntegrityError

from polyvane.alerts.publishing import create_run_alerts
from polyvane.alerts.tables import AlertRecord
from polyvane.push.tables import QueuedPush


async def test_bullish_to_bearish_creates_one_record_and_one_push(scenario, client, asset_id):
    """Acceptance check 9."""
    headers = await scenario.create_watcher(asset_id, baseline="B")

    await scenario.publish({asset_id: "BE"})

    [alert] = (await client.get("/alerts", headers=headers)).json()["items"]
    [push] = await scenario.deliver()
    assert (alert["fromRating"], alert["toRating"]) == ("B", "BE")
    assert push.body == "Bullish → Bearish · AI Opinion Index −34"


async def test_bearish_to_strong_bearish_sends_no_push(scenario, asset_id):
    """Acceptance check 10."""
    await scenario.create_watcher(asset_id, baseline="B")
    await scenario.publish({asset_id: "BE"})
    await scenario.deliver()

    await scenario.publish({asset_id: "SBE"}, day=1)

    assert await scenario.deliver() == []
    assert await scenario.list_changes() == [(asset_id, "B", "BE")]


async def test_first_analysis_sets_the_baseline_silently(scenario, asset_id):
    await scenario.create_watcher(asset_id, baseline=None)

    await scenario.publish({asset_id: "BE"})

    assert await scenario.list_changes() == []
    assert await scenario.get_baseline(asset_id) == "BE"


@pytest.mark.parametrize(("gap_in_days", "expected_record_count"), [(14, 1), (15, 0)])
async def test_analysis_over_14_days_older_is_no_baseline(
    scenario, asset_id, gap_in_days, expected_record_count
):
    await scenario.create_watcher(asset_id, baseline=None)
    await scenario.publish({asset_id: "B"})

    await scenario.publish({asset_id: "BE"}, day=gap_in_days)

    assert len(await scenario.list_changes()) == expected_record_count
    assert await scenario.get_baseline(asset_id) == "BE"


async def test_row_with_its_switch_off_follows_the_change_without_a_record(scenario, asset_id):
    await scenario.create_watcher(asset_id, alert_on=False)

    await scenario.publish({asset_id: "BE"})

    assert await scenario.list_changes() == []
    assert await scenario.get_baseline(asset_id) == "BE"


async def test_paused_row_follows_the_change_without_a_record(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id, position=5)
    await factory.create_subscription(expires_at=scenario.clock())

    await scenario.publish({asset_id: "BE"})

    assert await scenario.list_changes() == []
    assert await scenario.get_baseline(asset_id) == "BE"


async def test_sixth_row_of_a_subscriber_gets_a_record(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id, position=5)
    await factory.create_subscription()

    await scenario.publish({asset_id: "BE"})

    assert await scenario.list_changes() == [(asset_id, "B", "BE")]


async def test_master_switch_off_creates_a_record_and_no_push(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id)
    await scenario.update_user(push_enabled=False)

    await scenario.publish({asset_id: "BE"})

    assert await scenario.list_changes() == [(asset_id, "B", "BE")]
    assert await factory.count_rows(QueuedPush) == 0


async def test_user_without_a_device_gets_the_record(scenario, factory, asset_id):
    await factory.sign_in()
    await factory.create_watch_item(asset_id, last_notified_rating="B")

    await scenario.publish({asset_id: "N"})

    assert await scenario.list_changes() == [(asset_id, "B", "N")]


async def test_each_device_gets_the_push(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id)
    await scenario.register_device(await factory.sign_in(), "tablet-token")

    await scenario.publish({asset_id: "BE"})

    assert sorted(push.push_token for push in await scenario.deliver()) == ["tablet-token", "user-1-token"]


async def test_backfilled_date_neither_alerts_nor_moves_the_baseline(scenario, asset_id):
    await scenario.create_watcher(asset_id, baseline=None)
    await scenario.publish({asset_id: "B"})

    await scenario.publish({asset_id: "BE"}, day=-1)

    assert await scenario.list_changes() == []
    assert await scenario.get_baseline(asset_id) == "B"


async def test_repair_run_alerts_only_for_the_repaired_asset(scenario, factory, asset_id):
    repaired_id = await factory.create_asset("MSFT")
    await scenario.create_watcher(asset_id)
    await factory.create_watch_item(repaired_id, last_notified_rating="N")
    await scenario.publish({asset_id: "BE"})

    await scenario.publish({repaired_id: "B"})

    assert await scenario.list_changes() == [(asset_id, "B", "BE"), (repaired_id, "N", "B")]


async def test_repeated_publishing_creates_no_second_push(scenario, engine, asset_id):
    await scenario.create_watcher(asset_id)
    await scenario.publish({asset_id: "BE"})
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await create_run_alerts(
            connection, run_id=run_id, asset_ids=[asset_id], include_digest=True, now=scenario.clock()
        )

    assert len(await scenario.deliver()) == 1


async def test_run_that_lost_its_connection_alerts_once_when_repeated(scenario, engine, asset_id):
    await scenario.create_watcher(asset_id)
    run_id = await scenario.create_run()
    async with engine.connect() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        await connection.invalidate()

    await scenario.publish({asset_id: "BE"})

    assert await scenario.list_changes() == [(asset_id, "B", "BE")]
    assert len(await scenario.deliver()) == 1


@pytest.mark.parametrize("kind", ["direction_change", "results_ready"])
async def test_database_refuses_a_second_record_for_the_same_run(scenario, factory, asset_id, kind):
    await factory.sign_in()
    statement = insert(AlertRecord).values(
        user_id="user-1",
        run_id=await scenario.create_run(),
        asset_id=asset_id if kind == "direction_change" else None,
        kind=kind,
        created_at=func.now(),
    )
    await factory.execute(statement)

    with pytest.raises(IntegrityError):
        await factory.execute(statement)
