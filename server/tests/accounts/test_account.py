from datetime import timedelta

import pytest
from sqlalchemy import insert

from polyvane.accounts.tables import User
from polyvane.alerts.tables import AlertKind, AlertRecord
from polyvane.auth.tables import UserSession
from polyvane.push.tables import Device
from polyvane.watchlist.tables import WatchItem
from tests.auth.sign_in_flow import SignInFlow


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_guest_has_no_account(client, method):
    assert (await client.request(method, "/account", json={})).status_code == 401


async def test_new_account_is_free(client, factory):
    account = (await client.get("/account", headers=await factory.sign_in())).json()

    assert (account["tier"], account["subscription"]) == ("free", None)


async def test_new_account_has_push_on_and_the_digest_off(client, factory):
    account = (await client.get("/account", headers=await factory.sign_in())).json()

    assert (account["pushEnabled"], account["digestEnabled"]) == (True, False)


async def test_account_shows_the_subscription_that_lasts_longest(client, factory, clock):
    headers = await factory.sign_in_subscriber()
    await factory.create_subscription(product_id="yearly", expires_at=clock() + timedelta(days=365))

    account = (await client.get("/account", headers=headers)).json()

    assert (account["tier"], account["subscription"]["productId"]) == ("subscriber", "yearly")


async def test_update_keeps_absent_and_null_fields(client, factory):
    headers = await factory.sign_in()
    await client.patch("/account", json={"pushEnabled": False, "digestEnabled": True}, headers=headers)

    account = (await client.patch("/account", json={"pushEnabled": None}, headers=headers)).json()

    assert (account["pushEnabled"], account["digestEnabled"]) == (False, True)


async def test_update_leaves_other_accounts_alone(client, factory):
    other_headers = await factory.sign_in("user-2")

    await client.patch("/account", json={"pushEnabled": False}, headers=await factory.sign_in())

    assert (await client.get("/account", headers=other_headers)).json()["pushEnabled"] is True


async def test_disclaimer_time_is_copied_to_the_account(client, factory):
    headers = await factory.sign_in()

    await client.patch(
        "/account", json={"disclaimerAcceptedAt": "2027-01-02T09:00:00+09:00"}, headers=headers
    )

    account = (await client.get("/account", headers=headers)).json()
    assert account["disclaimerAcceptedAt"] == "2027-01-02T00:00:00Z"


@pytest.mark.parametrize("accepted_at", ["0001-01-01T00:00:00+09:00", "9999-12-31T23:59:59-09:00"])
async def test_disclaimer_time_out_of_range_is_refused(client, factory, accepted_at):
    headers = await factory.sign_in()

    response = await client.patch("/account", json={"disclaimerAcceptedAt": accepted_at}, headers=headers)

    assert response.status_code == 422


async def test_deletion_revokes_every_session_at_once(client, factory):
    headers, other_headers = await factory.sign_in(), await factory.sign_in()

    assert (await client.delete("/account", headers=headers)).status_code == 204

    assert (await client.get("/account", headers=other_headers)).status_code == 401


async def test_deletion_removes_the_data_of_that_account_only(client, factory, clock):
    asset_id, run_id = await factory.create_asset(), await factory.create_run()
    for user_id in ("kept", "deleted"):
        headers = await factory.sign_in(user_id)
        await factory.create_watch_item(asset_id, user_id)
        await client.put("/devices", json={"pushToken": user_id, "platform": "android"}, headers=headers)
        alert = {"user_id": user_id, "run_id": run_id, "kind": AlertKind.RESULTS_READY, "created_at": clock()}
        await factory.execute(insert(AlertRecord).values(alert))

    await client.delete("/account", headers=headers)

    tables = (User, UserSession, WatchItem, AlertRecord, Device)
    assert [await factory.count_rows(table) for table in tables] == [1, 1, 1, 1, 1]


async def test_signing_in_after_deletion_shows_an_empty_watchlist(client, factory, mailer):
    flow = SignInFlow(client, mailer)
    headers = await flow.sign_in()
    user_id = (await client.get("/account", headers=headers)).json()["id"]
    await factory.create_watch_item(await factory.create_asset(), user_id)
    await client.delete("/account", headers=headers)

    watchlist = (await client.get("/watchlist", headers=await flow.sign_in())).json()

    assert watchlist["items"] == []
