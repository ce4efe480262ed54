"""Opens the senders of the configured push channels."""

from collections.abc import AsyncIterator, Mapping
from contextlib import AsyncExitStack, asynccontextmanager

import httpx2
import structlog
from pydantic import HttpUrl

from polyvane.clock import Clock
from polyvane.configuration.push import PushConfiguration
from polyvane.push.apns import ApnsSender
from polyvane.push.fcm import FcmSender
from polyvane.push.sender import PushSender
from polyvane.push.tables import Platform

logger = structlog.get_logger(__name__)

REQUEST_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_push_senders(
    configuration: PushConfiguration, clock: Clock
) -> AsyncIterator[Mapping[Platform, PushSender]]:
    """Yield a sender per configured channel. Raises `PolyvaneError` for unreadable credentials."""
    senders: dict[Platform, PushSender] = {}
    async with AsyncExitStack() as stack:
        if configuration.apns:
            client = await stack.enter_async_context(create_client(configuration.apns.base_url))
            senders[Platform.IOS] = ApnsSender(client, configuration.apns, clock)
        else:
            logger.warning("push_channel_off", platform=Platform.IOS.value, missing_table="push.apns")
        if configuration.fcm:
            client = await stack.enter_async_context(create_client(configuration.fcm.base_url))
            senders[Platform.ANDROID] = FcmSender(client, configuration.fcm, clock)
        else:
            logger.warning("push_channel_off", platform=Platform.ANDROID.value, missing_table="push.fcm")
        yield senders


def create_client(base_url: HttpUrl) -> httpx2.AsyncClient:
    """Return an HTTP/2 client: APNs requires it, and one connection carries the concurrent sends."""
    return httpx2.AsyncClient(
        base_url=str(base_url), http1=False, http2=True, timeout=REQUEST_TIMEOUT_SECONDS
    )
