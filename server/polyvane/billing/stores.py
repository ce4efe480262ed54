"""The stores that verify purchases, as the `[billing]` tables configure them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Protocol

import httpx2
import structlog

from polyvane.billing.app_store import AppStore
from polyvane.billing.play_store import PlayStore
from polyvane.billing.purchase import StoreUnavailableError, VerifiedPurchase
from polyvane.billing.tables import Store
from polyvane.clock import Clock
from polyvane.configuration.billing import BillingConfiguration

logger = structlog.get_logger(__name__)

# Below the app's 10 s, so that the app receives `store_unavailable` rather than a timeout.
REQUEST_TIMEOUT_SECONDS = 8


class AppStoreVerifier(Protocol):
    """Both methods raise InvalidReceiptError."""

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase: ...

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Return None for a genuine notification that concerns none of our subscriptions."""


@dataclass(frozen=True)
class Stores:
    """None marks a store that is off."""

    app_store: AppStoreVerifier | None = None
    play_store: PlayStore | None = None

    def get_app_store(self) -> AppStoreVerifier:
        if self.app_store is None:
            raise StoreUnavailableError("The configuration has no [billing.app_store] table.")
        return self.app_store

    def get_play_store(self) -> PlayStore:
        if self.play_store is None:
            raise StoreUnavailableError("The configuration has no [billing.play_store] table.")
        return self.play_store

    async def verify_receipt(self, store: Store, receipt: str) -> VerifiedPurchase:
        if store is Store.APP_STORE:
            return self.get_app_store().verify_transaction(receipt)
        return await self.get_play_store().fetch_purchase(receipt)


@asynccontextmanager
async def open_stores(configuration: BillingConfiguration, clock: Clock) -> AsyncIterator[Stores]:
    """Yield the configured stores, and log each one that is off."""
    app_store, play_store = configuration.app_store, configuration.play_store
    for store, table in ((Store.APP_STORE, app_store), (Store.PLAY_STORE, play_store)):
        if table is None:
            logger.warning("store_off", store=store.value, missing_table=f"[billing.{store}]")
    async with httpx2.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as http_client:
        yield Stores(
            app_store=AppStore(app_store) if app_store else None,
            play_store=PlayStore(play_store, http_client, clock) if play_store else None,
        )
