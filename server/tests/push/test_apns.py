import asyncio
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from starlette.responses import HTMLResponse

from dev.apns_server import ApnsServer, build_apns_error
from polyvane.configuration.push import PushConfiguration
from polyvane.push.delivery import deliver_due_pushes
from polyvane.push.sender import PushOutcome, PushResult
from polyvane.push.senders import open_push_senders
from polyvane.push.tables import Platform
from tests.support.http_server import serve_on_loopback


@pytest.fixture
def server(clock):
    return ApnsServer(clock)


@pytest.fixture
async def sender(server, clock, tmp_path):
    async with serve_on_loopback(server.app) as base_url:
        configuration = PushConfiguration(apns=server.write_configuration(tmp_path, base_url))
        async with open_push_senders(configuration, clock) as senders:
            yield senders[Platform.IOS]


async def test_payload_has_the_shape_that_the_app_reads(server, sender, message):
    assert await sender.send(message) == PushResult(PushOutcome.ACCEPTED)

    [notification] = server.notifications
    assert notification.payload == {
        "aps": {
            "alert": {"title": "삼성전자 · Korean stocks", "body": "Bullish → Bearish"},
            "sound": "default",
        },
        "body": {"alertId": "42", "assetId": None},
    }


async def test_request_carries_the_token_collapse_id_and_expiry(server, sender, message):
    await sender.send(message)

    [notification] = server.notifications
    assert notification.device_token == "0a1b2c"
    assert notification.headers["apns-collapse-id"] == "42"
    assert int(notification.headers["apns-expiration"]) == message.expires_at.timestamp()


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(39, 1), (40, 2)])
async def test_provider_token_is_reused_for_40_minutes(
    server, sender, message, clock, elapsed_minutes, expected_token_count
):
    await sender.send(message)
    clock.advance(minutes=elapsed_minutes)

    await sender.send(message)

    assert len(server.issue_times_by_token) == expected_token_count


async def test_expired_provider_token_is_replaced_once_for_concurrent_sends(server, sender, message):
    await sender.send(message)
    server.issue_times_by_token = dict.fromkeys(server.issue_times_by_token, 0)

    results = await asyncio.gather(*(sender.send(message) for _ in range(5)))

    assert {result.outcome for result in results} == {PushOutcome.ACCEPTED}
    assert len(server.issue_times_by_token) == 2


async def test_second_expired_provider_token_defers_the_push(server, sender, message):
    server.queued_responses += [build_apns_error(403, "ExpiredProviderToken")] * 2

    assert (await sender.send(message)).outcome is PushOutcome.DEFERRED


async def test_key_that_apns_does_not_know_is_refused(server, sender, message):
    server.signing_key = ec.generate_private_key(ec.SECP256R1())

    assert await sender.send(message) == PushResult(PushOutcome.REFUSED, "InvalidProviderToken")


@pytest.mark.parametrize("reason", ["Unregistered", "ExpiredToken"])
async def test_410_reports_when_the_token_stopped_working(server, sender, message, clock, reason):
    server.queued_responses.append(build_apns_error(410, reason, timestamp=int(clock().timestamp() * 1000)))

    assert await sender.send(message) == PushResult(PushOutcome.UNREGISTERED, reason, unregistered_at=clock())


@pytest.mark.parametrize(
    ("status", "reason", "expected_outcome", "expected_delay_minutes"),
    [
        (400, "BadDeviceToken", PushOutcome.REFUSED, 0),
        (400, "DeviceTokenNotForTopic", PushOutcome.REFUSED, 0),
        (403, "BadEnvironmentKeyIdInToken", PushOutcome.REFUSED, 0),
        (413, "PayloadTooLarge", PushOutcome.REFUSED, 0),
        (429, "TooManyRequests", PushOutcome.DEFERRED, 0),
        (429, "TooManyProviderTokenUpdates", PushOutcome.DEFERRED, 0),
        (500, "InternalServerError", PushOutcome.DEFERRED, 15),
        (503, "ServiceUnavailable", PushOutcome.DEFERRED, 15),
    ],
)
async def test_documented_error_has_its_outcome(
    server, sender, message, status, reason, expected_outcome, expected_delay_minutes
):
    server.queued_responses.append(build_apns_error(status, reason))

    result = await sender.send(message)

    assert result == PushResult(expected_outcome, reason, timedelta(minutes=expected_delay_minutes))


async def test_error_page_of_a_proxy_defers_the_push(server, sender, message):
    server.queued_responses.append(HTMLResponse("<h1>Forbidden</h1>", 403))

    assert await sender.send(message) == PushResult(PushOutcome.DEFERRED, "HTTP 403")


async def test_alert_arrives_once_after_an_outage(scenario, server, sender, engine, clock, asset_id):
    await scenario.create_watcher(asset_id)
    await scenario.publish({asset_id: "BE"})
    server.queued_responses += [build_apns_error(503, "ServiceUnavailable")] * 2

    for _ in range(4):
        await deliver_due_pushes(engine, {Platform.IOS: sender}, clock)
        clock.advance(minutes=15)

    assert [notification.device_token for notification in server.notifications] == ["user-1-token"]
