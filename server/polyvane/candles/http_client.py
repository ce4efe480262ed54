"""The HTTP client of every candle source: rate limit, retries, size limit and secret-free errors."""

import asyncio
import time
from collections.abc import Callable, Mapping
from typing import TypeVar

import httpx2
from aiolimiter import AsyncLimiter
from tenacity import AsyncRetrying, retry_if_exception_type, stop_after_attempt, wait_exponential

from polyvane.candles.source import CandleSourceError, SourceUnavailableError
from polyvane.retry_after import parse_retry_after

MAX_BODY_BYTES = 20 * 1024 * 1024
TIMEOUT_SECONDS = 30.0
MAX_ATTEMPTS = 4
RETRY_DELAY_SECONDS = 1.0
# A longer Retry-After ends the import instead of blocking it.
MAX_PAUSE_SECONDS = 120
# The shortest ban that the exchanges impose, for a 418 without Retry-After.
DEFAULT_BAN_SECONDS = 120
MAX_CONSECUTIVE_FAILURES = 10

ParsedType = TypeVar("ParsedType")


class TransientSourceError(CandleSourceError):
    """The same request can succeed later."""


class RateLimitError(TransientSourceError):
    """The source asks for fewer requests."""


def require_size_within_limit(byte_count: int, location: str) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise CandleSourceError(f"{location} exceeds the limit of {MAX_BODY_BYTES // 1024**2} MB")


class SourceHttpClient:
    def __init__(self, client: httpx2.AsyncClient, max_requests_per_second: float) -> None:
        self.client = client
        # A capacity of 1 allows no burst, so the limit also holds for a source that was just reopened.
        self.limiter = AsyncLimiter(1, 1 / max_requests_per_second)
        self.paused_until = 0.0
        self.banned_until = 0.0
        self.consecutive_failure_count = 0

    async def fetch(
        self,
        url: str,
        *,
        location: str,
        parse: Callable[[bytes], ParsedType],
        params: Mapping[str, str | int] | None = None,
    ) -> ParsedType:
        """GET `url` and return `parse(body)`, which may raise `TransientSourceError` to request a retry.

        Errors name `location` and never `url`, which can hold a secret.
        """
        retrying = AsyncRetrying(
            retry=retry_if_exception_type(TransientSourceError),
            stop=stop_after_attempt(MAX_ATTEMPTS),
            wait=wait_exponential(multiplier=RETRY_DELAY_SECONDS),
            reraise=True,
        )
        try:
            result: ParsedType = await retrying(self.fetch_once, url, location, parse, params)
        except TransientSourceError as error:
            self.consecutive_failure_count += 1
            message = f"{error} ({MAX_ATTEMPTS} attempts)"
            if self.consecutive_failure_count >= MAX_CONSECUTIVE_FAILURES:
                self.consecutive_failure_count = 0
                raise SourceUnavailableError(
                    f"{MAX_CONSECUTIVE_FAILURES} consecutive requests failed. The last error: {message}"
                ) from None
            raise CandleSourceError(message) from None
        self.consecutive_failure_count = 0
        return result

    async def fetch_once(
        self,
        url: str,
        location: str,
        parse: Callable[[bytes], ParsedType],
        params: Mapping[str, str | int] | None,
    ) -> ParsedType:
        await self.wait_for_capacity(location)
        try:
            return parse(await self.download_body(url, location, params))
        except RateLimitError:
            # Requests that continue after a 429 earn a ban, so all of them pause.
            self.pause_requests(RETRY_DELAY_SECONDS)
            raise

    def pause_requests(self, seconds: float) -> None:
        self.paused_until = max(self.paused_until, time.monotonic() + seconds)

    async def wait_for_capacity(self, location: str) -> None:
        while True:
            await self.limiter.acquire()
            if (ban_seconds := self.banned_until - time.monotonic()) > 0:
                raise SourceUnavailableError(
                    f"{location} is unavailable: this IP address is banned for another {ban_seconds:.0f} s"
                )
            if (pause_seconds := self.paused_until - time.monotonic()) <= 0:
                return
            await asyncio.sleep(pause_seconds)

    async def download_body(self, url: str, location: str, params: Mapping[str, str | int] | None) -> bytes:
        body = bytearray()
        try:
            async with (
                asyncio.timeout(TIMEOUT_SECONDS),
                self.client.stream(
                    "GET", url, params=params, timeout=None, follow_redirects=True
                ) as response,
            ):
                self.require_success(response, location)
                async for chunk in response.aiter_bytes():
                    body += chunk
                    require_size_within_limit(len(body), location)
        except httpx2.InvalidURL:
            raise CandleSourceError(f"{location} is not a valid URL") from None
        except (httpx2.HTTPError, TimeoutError) as error:
            raise TransientSourceError(f"The request for {location} failed: {type(error).__name__}") from None
        return bytes(body)

    def require_success(self, response: httpx2.Response, location: str) -> None:
        if response.is_success:
            return
        status = response.status_code
        message = f"{location} answered HTTP {status}"
        retry_seconds = parse_retry_after(response.headers) or 0
        if status == 451:
            raise SourceUnavailableError(
                f"{message}: the source is restricted in this server's location. "
                "Run the server in another region, or set active = false for this market"
            )
        if status == 418 or (status == 429 and retry_seconds > MAX_PAUSE_SECONDS):
            ban_seconds = retry_seconds or DEFAULT_BAN_SECONDS
            self.banned_until = time.monotonic() + ban_seconds
            raise SourceUnavailableError(
                f"{message}: this IP address is banned for {ban_seconds:.0f} s after too many requests. "
                "Lower max_requests_per_second"
            )
        if status == 429:
            self.pause_requests(retry_seconds)
            raise RateLimitError(message)
        if response.is_server_error:
            raise TransientSourceError(message)
        raise CandleSourceError(message)
