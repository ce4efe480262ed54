import json
from contextlib import AsyncExitStack

import pytest
from structlog.testing import capture_logs

from dev.apns_server import ApnsServer
from dev.fcm_server import FcmServer
from polyvane.configuration.push import PushConfiguration
from polyvane.errors import PolyvaneError
from polyvane.push.delivery import deliver_due_pushes
from polyvane.push.senders import open_push_senders
from polyvane.push.tables import QueuedPush
from tests.support.http_server import serve_on_loopback


@pytest.fixture
async def configuration(clock, tmp_path):
    """Both channels, at the address of a server that has stopped."""
    apns_server = ApnsServer(clock)
    async with serve_on_loopback(apns_server.app) as base_url:
        return PushConfiguration(
            apns=apns_server.write_configuration(tmp_path, base_url),
            fcm=FcmServer(clock).write_configuration(tmp_path, base_url),
        )


async def get_startup_error(configuration, clock):
    async with AsyncExitStack() as stack:
        with pytest.raises(PolyvaneError) as error:
            await stack.enter_async_context(open_push_senders(configuration, clock))
    return str(error.value)


async def test_each_channel_that_is_off_is_logged(clock):
    with capture_logs() as events:
        async with open_push_senders(PushConfiguration(), clock) as senders:
            assert senders == {}

    assert [event["missing_table"] for event in events] == ["push.apns", "push.fcm"]


async def test_missing_apns_key_names_its_setting(configuration, clock):
    configuration.apns.private_key_path.unlink()

    assert "push.apns.private_key_path" in await get_startup_error(configuration, clock)


async def test_malformed_apns_key_names_its_setting(configuration, clock):
    configuration.apns.private_key_path.write_text("not a key")

    assert "push.apns.private_key_path" in await get_startup_error(configuration, clock)


async def test_rsa_key_is_no_apns_key(configuration, clock):
    account = json.loads(configuration.fcm.service_account_path.read_text())
    configuration.apns.private_key_path.write_text(account["private_key"])

    assert "as a P-256 private key" in await get_startup_error(configuration, clock)


async def test_missing_service_account_names_its_setting(configuration, clock):
    configuration.fcm.service_account_path.unlink()

    assert "push.fcm.service_account_path" in await get_startup_error(configuration, clock)


@pytest.mark.parametrize("content", ["not JSON", "{}", '{"private_key": "secret-value"}'])
async def test_malformed_service_account_names_its_setting_and_no_value(configuration, clock, content):
    configuration.fcm.service_account_path.write_text(content)

    error_message = await get_startup_error(configuration, clock)

    assert "push.fcm.service_account_path" in error_message
    assert "secret-value" not in error_message


async def test_unreachable_services_keep_their_pushes_queued(
    scenario, factory, engine, clock, configuration, asset_id
):
    await scenario.register_device(await scenario.create_watcher(asset_id), "android-token", "android")
    await scenario.publish({asset_id: "BE"})

    async with open_push_senders(configuration, clock) as senders:
        await deliver_due_pushes(engine, senders, clock)

    assert await factory.count_rows(QueuedPush) == 2
