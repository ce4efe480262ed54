import pytest
from sqlalchemy import delete, select, update

from polyvane.auth.tables import UserSession
from polyvane.push.devices import MAX_DEVICES_PER_USER
from polyvane.push.tables import Device, QueuedPush


async def test_token_belongs_to_its_last_registrant(scenario, factory):
    await scenario.register_device(await factory.sign_in("user-1"), "token")

    await scenario.register_device(await factory.sign_in("user-2"), "token")

    assert (await factory.execute(select(Device.user_id))).scalars().all() == ["user-2"]


async def test_new_owner_removes_the_pushes_queued_for_the_token(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id, "user-1")
    await scenario.publish({asset_id: "BE"})

    await scenario.register_device(await factory.sign_in("user-2"), "user-1-token")

    assert await factory.count_rows(QueuedPush) == 0


async def test_push_that_outlived_a_change_of_owner_is_not_sent(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id, "user-1")
    await scenario.publish({asset_id: "BE"})
    await factory.sign_in("user-2")

    await factory.execute(update(Device).values(user_id="user-2"))

    assert await scenario.deliver() == []


async def test_registering_again_keeps_the_queued_pushes(scenario, factory, asset_id):
    await scenario.create_watcher(asset_id)
    await scenario.publish({asset_id: "BE"})

    await scenario.register_device(await factory.sign_in(), "user-1-token")

    assert len(await scenario.deliver()) == 1


async def test_device_beyond_the_limit_replaces_the_oldest(scenario, factory, clock):
    headers = await factory.sign_in()
    tokens = [f"token-{index}" for index in range(MAX_DEVICES_PER_USER + 1)]

    for token in tokens:
        clock.advance(seconds=1)
        await scenario.register_device(headers, token)

    assert set((await factory.execute(select(Device.push_token))).scalars()) == set(tokens[1:])


async def test_registration_during_sign_out_gets_401(scenario, client, factory, engine):
    headers = await factory.sign_in()
    body = {"pushToken": "token", "platform": "ios"}

    async with engine.begin() as connection:
        await connection.execute(delete(UserSession))
        registering = await scenario.start_blocked(client.put("/devices", json=body, headers=headers))

    assert (await registering).status_code == 401


@pytest.mark.parametrize(
    ("push_token", "platform"),
    [("", "ios"), ("a\x00", "ios"), ("토큰", "ios"), ("a" * 1025, "ios"), ("a", "web")],
)
async def test_invalid_registration_gets_422(client, factory, push_token, platform):
    body = {"pushToken": push_token, "platform": platform}

    assert (await client.put("/devices", json=body, headers=await factory.sign_in())).status_code == 422


async def test_guest_gets_401(client):
    assert (await client.put("/devices", json={"pushToken": "token", "platform": "ios"})).status_code == 401
