import jwt
import pytest
from sqlalchemy import select

from polyvane.accounts.queries import delete_user
from polyvane.accounts.tables import User
from polyvane.auth.cleanup import delete_expired_sign_in_data
from polyvane.auth.tables import AuthorizationCode, SignInCode, UserSession
from polyvane.push.tables import Device
from tests.alerts.scenario import Scenario


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (90, 401)])
async def test_session_lasts_ninety_days(client, factory, clock, elapsed_days, expected_status):
    headers = await factory.sign_in()
    clock.advance(days=elapsed_days)

    assert (await client.get("/account", headers=headers)).status_code == expected_status


async def test_sign_in_during_the_deletion_of_its_account_gets_a_new_account(client, engine, factory):
    await factory.sign_in("user-1")
    async with engine.begin() as connection:
        await connection.execute(select(User).with_for_update())
        sign_in_task = await Scenario(factory, client).start_blocked(factory.sign_in("user-1"))
        await delete_user(connection, "user-1")

    assert (await client.get("/account", headers=await sign_in_task)).status_code == 200


async def test_sign_out_revokes_only_that_session(client, factory):
    headers, other_headers = await factory.sign_in(), await factory.sign_in()

    assert (await client.post("/auth/signout", headers=headers)).status_code == 204

    assert (await client.get("/account", headers=headers)).status_code == 401
    assert (await client.get("/account", headers=other_headers)).status_code == 200


async def test_sign_out_removes_the_device(client, factory):
    headers = await factory.sign_in()
    device = {"pushToken": "a" * 64, "platform": "ios"}
    (await client.put("/devices", json=device, headers=headers)).raise_for_status()

    await client.post("/auth/signout", headers=headers)

    assert await factory.count_rows(Device) == 0


async def test_invalid_token_is_refused_on_a_public_route(client):
    response = await client.get("/markets", headers={"Authorization": "Bearer invalid"})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("another-key-" * 3), "HS256"), (None, "none")]
)
async def test_token_without_our_signature_is_refused(client, factory, key, algorithm):
    token = (await factory.sign_in())["Authorization"].removeprefix("Bearer ")
    forged_token = jwt.encode(jwt.decode(token, options={"verify_signature": False}), key, algorithm)

    response = await client.get("/account", headers={"Authorization": f"Bearer {forged_token}"})

    assert response.status_code == 401


async def test_sign_in_link_is_not_a_session_token(flow, client):
    request_token = (await flow.open_email_page()).url.params["request"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {request_token}"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("table", "lifetime_minutes"), [(AuthorizationCode, 5), (SignInCode, 60), (UserSession, 90 * 24 * 60)]
)
async def test_cleanup_deletes_rows_only_once_they_expire(
    flow, factory, engine, clock, table, lifetime_minutes
):
    await flow.get_authorization_code()
    await factory.sign_in()
    row_counts = []

    for minutes in (lifetime_minutes - 1, 1):
        clock.advance(minutes=minutes)
        await delete_expired_sign_in_data(engine, clock())
        row_counts.append(await factory.count_rows(table))

    assert row_counts == [1, 0]
