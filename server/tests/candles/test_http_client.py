import asyncio
import time
from contextlib import asynccontextmanager

import httpx2
import pytest
from starlette.applications import Starlette
from starlette.responses import Response
from starlette.routing import Route

from polyvane.candles import http_client
from polyvane.candles.http_client import SourceHttpClient
from polyvane.candles.source import CandleSourceError, SourceUnavailableError
from tests.support.http_server import serve_on_loopback


@asynccontextmanager
async def open_client(*responses, max_requests_per_second=10_000):
    """Yield a function that fetches once, and the request times. The last of `responses` repeats."""
    request_times = []

    async def handle_request(request):
        request_times.append(time.monotonic())
        response = responses[min(len(request_times), len(responses)) - 1]
        return response or await asyncio.Event().wait()

    app = Starlette(routes=[Route("/", handle_request)])
    async with serve_on_loopback(app) as base_url, httpx2.AsyncClient() as client:
        source_client = SourceHttpClient(client, max_requests_per_second)
        yield (
            lambda: source_client.fetch(f"{base_url}/?key=secret", location="prices", parse=bytes),
            request_times,
        )


async def test_server_error_is_retried():
    async with open_client(Response(status_code=503), Response(b"ok")) as (fetch, _):
        assert await fetch() == b"ok"


async def test_request_fails_after_four_attempts():
    async with open_client(Response(status_code=500)) as (fetch, request_times):
        with pytest.raises(CandleSourceError, match=r"^prices answered HTTP 500 \(4 attempts\)$"):
            await fetch()
    assert len(request_times) == 4


async def test_ten_consecutive_failures_make_the_source_unavailable():
    async with open_client(Response(status_code=500)) as (fetch, _):
        errors = await asyncio.gather(*(fetch() for _ in range(10)), return_exceptions=True)
    assert sum(isinstance(error, SourceUnavailableError) for error in errors) == 1


async def test_retry_waits_for_retry_after():
    rate_limited = Response(status_code=429, headers={"Retry-After": "1"})
    async with open_client(rate_limited, Response()) as (fetch, request_times):
        await fetch()
    assert request_times[1] - request_times[0] >= 1


async def test_rate_limit_spans_separate_calls():
    async with open_client(Response(), max_requests_per_second=20) as (fetch, request_times):
        start_time = time.monotonic()
        for _ in range(4):
            await fetch()
    assert request_times[-1] - start_time >= 0.14


@pytest.mark.parametrize("status", [418, 429])
async def test_ban_refuses_later_calls_without_a_request(status):
    async with open_client(Response(status_code=status, headers={"Retry-After": "600"})) as (
        fetch,
        request_times,
    ):
        with pytest.raises(SourceUnavailableError, match="banned for 600 s"):
            await fetch()
        with pytest.raises(SourceUnavailableError, match="banned for another"):
            await fetch()
    assert len(request_times) == 1


async def test_unanswered_request_times_out(monkeypatch):
    monkeypatch.setattr(http_client, "TIMEOUT_SECONDS", 0.02)
    async with open_client(None) as (fetch, _):
        with pytest.raises(CandleSourceError, match="The request for prices failed: TimeoutError"):
            await fetch()


async def test_body_past_the_limit_is_refused():
    async with open_client(Response(bytes(20 * 1024**2 + 1))) as (fetch, _):
        with pytest.raises(CandleSourceError, match="prices exceeds the limit of 20 MB"):
            await fetch()
