from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.responses import HTMLResponse

from dev.fcm_server import FcmServer, build_fcm_error
from polyvane.configuration.push import PushConfiguration
from polyvane.push.sender import PushOutcome, PushResult
from polyvane.push.senders import open_push_senders
from polyvane.push.tables import Platform
from tests.support.http_server import serve_on_loopback


@pytest.fixture
def server(clock):
    return FcmServer(clock)


@pytest.fixture
async def sender(server, clock, tmp_path):
    async with serve_on_loopback(server.app) as base_url:
        configuration = PushConfiguration(fcm=server.write_configuration(tmp_path, base_url))
        async with open_push_senders(configuration, clock) as senders:
            yield senders[Platform.ANDROID]


async def test_payload_has_the_shape_that_the_app_reads(server, sender, message):
    assert await sender.send(message) == PushResult(PushOutcome.ACCEPTED)

    assert server.messages == [
        {
            "token": "0a1b2c",
            "notification": {"title": "삼성전자 · Korean stocks", "body": "Bullish → Bearish"},
            "data": {"body": '{"alertId": "42", "assetId": null}', "tag": "42"},
            "android": {
                "priority": "HIGH",
                "ttl": "86400s",
                "notification": {"channel_id": "alerts", "tag": "42"},
            },
        }
    ]


async def test_revoked_access_token_is_replaced(server, sender, message):
    await sender.send(message)
    server.token_server.expiry_times_by_token.clear()

    assert (await sender.send(message)).outcome is PushOutcome.ACCEPTED


async def test_second_401_defers_the_push(server, sender, message):
    server.queued_responses += [build_fcm_error(401, "UNAUTHENTICATED")] * 2

    assert (await sender.send(message)).outcome is PushOutcome.DEFERRED


async def test_refused_assertion_defers_pushes_until_it_is_accepted(server, sender, message):
    known_key = server.token_server.signing_key
    server.token_server.signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    assert (await sender.send(message)).outcome is PushOutcome.DEFERRED

    server.token_server.signing_key = known_key

    assert (await sender.send(message)).outcome is PushOutcome.ACCEPTED


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ((404, "NOT_FOUND", "UNREGISTERED"), PushOutcome.UNREGISTERED),
        ((404, "NOT_FOUND"), PushOutcome.REFUSED),
        ((400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", "message.token"), PushOutcome.UNREGISTERED),
        ((400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", "message.data"), PushOutcome.REFUSED),
        ((403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH"), PushOutcome.REFUSED),
        ((500, "INTERNAL", "INTERNAL"), PushOutcome.DEFERRED),
        ((503, "UNAVAILABLE", "UNAVAILABLE"), PushOutcome.DEFERRED),
    ],
    ids=str,
)
async def test_documented_error_has_its_outcome(server, sender, message, error, expected_outcome):
    server.queued_responses.append(build_fcm_error(*error))

    assert (await sender.send(message)).outcome is expected_outcome


@pytest.mark.parametrize(("headers", "expected_seconds"), [({"retry-after": "120"}, 120), ({}, 60)])
async def test_exceeded_quota_waits_for_retry_after(server, sender, message, headers, expected_seconds):
    response = build_fcm_error(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED")
    response.headers.update(headers)
    server.queued_responses.append(response)

    result = await sender.send(message)

    assert result == PushResult(PushOutcome.DEFERRED, "QUOTA_EXCEEDED", timedelta(seconds=expected_seconds))


async def test_html_502_defers_the_push(server, sender, message):
    server.queued_responses.append(HTMLResponse("<h1>Bad Gateway</h1>", 502))

    assert await sender.send(message) == PushResult(PushOutcome.DEFERRED, "HTTP 502")
