"""Each test holds one transaction open while the other starts, so that the interleaving is exact."""

import pytest
from sqlalchemy import delete

from polyvane.accounts.tables import User
from polyvane.auth.tables import UserSession
from polyvane.push.tables import QueuedPush
from polyvane.watchlist.editing import replace_watchlist
from polyvane.watchlist.schemas import WatchlistEntry, WatchlistUpdate

DELETE_ACCOUNT = delete(User).where(User.id == "user-1")
SIGN_OUT = delete(UserSession).where(UserSession.user_id == "user-1")


@pytest.mark.parametrize("digest_enabled", [False, True])
async def test_account_deletion_in_progress_does_not_abort_publishing(
    scenario, engine, asset_id, digest_enabled
):
    await scenario.create_watcher(asset_id, "user-1")
    await scenario.create_watcher(asset_id, "user-2")
    await scenario.update_user("user-1", digest_enabled=digest_enabled)

    async with engine.begin() as connection:
        await connection.execute(DELETE_ACCOUNT)
        publishing = await scenario.start_blocked(scenario.publish({asset_id: "BE"}))
    await publishing

    assert [push.push_token for push in await scenario.deliver()] == ["user-2-token"]


async def test_sign_out_in_progress_costs_the_push_and_keeps_the_record(scenario, engine, asset_id):
    await scenario.create_watcher(asset_id)

    async with engine.begin() as connection:
        await connection.execute(SIGN_OUT)
        await scenario.publish({asset_id: "BE"})

    assert await scenario.list_changes() == [(asset_id, "B", "BE")]
    assert await scenario.deliver() == []


@pytest.mark.parametrize("removal", [DELETE_ACCOUNT, SIGN_OUT], ids=["deletion", "sign-out"])
async def test_removal_during_publishing_removes_the_new_push(scenario, factory, engine, asset_id, removal):
    await scenario.create_watcher(asset_id)
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        removing = await scenario.start_blocked(factory.execute(removal))
    await removing

    assert await factory.count_rows(QueuedPush) == 0


async def test_device_registered_again_during_publishing_gets_the_push(scenario, engine, asset_id):
    headers = await scenario.create_watcher(asset_id)
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        await scenario.register_device(headers, "user-1-token")

    assert len(await scenario.deliver()) == 1


async def test_star_during_publishing_takes_the_new_rating_as_baseline(scenario, factory, engine, asset_id):
    headers = await factory.sign_in()
    await scenario.publish({asset_id: "B"}, day=-1)
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        starring = await scenario.start_blocked(scenario.put_watchlist(headers, [asset_id]))
    await starring

    assert await scenario.get_baseline(asset_id) == "BE"


async def test_star_in_progress_when_publishing_starts_gets_the_alert(scenario, factory, engine, asset_id):
    await factory.sign_in()
    await scenario.publish({asset_id: "B"}, day=-1)
    watchlist = WatchlistUpdate(version=0, items=[WatchlistEntry(asset_id=asset_id, alert_on=True)])

    async with engine.begin() as connection:
        await replace_watchlist(connection, "user-1", watchlist, limit=5)
        publishing = await scenario.start_blocked(scenario.publish({asset_id: "BE"}))
    await publishing

    assert await scenario.list_changes() == [(asset_id, "B", "BE")]


async def test_reorder_during_publishing_keeps_the_new_baseline(scenario, factory, engine, asset_id):
    other_id = await factory.create_asset("MSFT")
    headers = await scenario.create_watcher(asset_id)
    await factory.create_watch_item(other_id)
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        reordering = await scenario.start_blocked(scenario.put_watchlist(headers, [other_id, asset_id]))

    assert (await reordering).status_code == 200
    assert await scenario.get_baseline(asset_id) == "BE"


async def test_star_in_another_market_does_not_wait_for_publishing(scenario, factory, engine, asset_id):
    await factory.create_market("KR")
    korean_id = await factory.create_asset("005930", market_id="KR")
    headers = await scenario.create_watcher(asset_id)
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        response = await scenario.put_watchlist(headers, [asset_id, korean_id])

    assert response.status_code == 200


async def test_removal_of_a_star_waits_for_publishing(scenario, engine, asset_id):
    headers = await scenario.create_watcher(asset_id)
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        removing = await scenario.start_blocked(scenario.put_watchlist(headers, []))

    assert (await removing).json()["items"] == []


async def test_edit_that_waits_too_long_for_publishing_gets_503(
    scenario, factory, engine, asset_id, monkeypatch
):
    monkeypatch.setattr("polyvane.watchlist.lock.EDIT_LOCK_TIMEOUT", "10ms")
    headers = await factory.sign_in()
    run_id = await scenario.create_run()

    async with engine.begin() as connection:
        await scenario.publish_on(connection, run_id, {asset_id: "BE"})
        response = await scenario.put_watchlist(headers, [asset_id])

    assert response.status_code == 503
