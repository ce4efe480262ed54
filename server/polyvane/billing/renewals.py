"""Keeps Google Play subscriptions current and acknowledged. The App Store sends notifications instead."""

import asyncio

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.billing.play_store import PlayStore
from polyvane.billing.purchase import InvalidReceiptError, StoreUnavailableError, VerifiedPurchase
from polyvane.billing.queries import claim_due_play_tokens, store_purchase
from polyvane.billing.stores import Stores
from polyvane.clock import Clock

logger = structlog.get_logger(__name__)

BATCH_SIZE = 10


async def refresh_subscriptions(engine: AsyncEngine, stores: Stores, clock: Clock) -> None:
    """Read every due subscription again. A failure keeps the stored values until a later call's retry."""
    if stores.play_store is None:
        return
    while True:
        async with engine.begin() as connection:
            purchase_tokens = await claim_due_play_tokens(connection, clock(), BATCH_SIZE)
        results = await asyncio.gather(
            *(refresh_subscription(engine, stores.play_store, token) for token in purchase_tokens)
        )
        # Nothing is due, or the store is down and the remaining subscriptions would fail too.
        if not any(results):
            return


async def refresh_subscription(engine: AsyncEngine, play_store: PlayStore, purchase_token: str) -> bool:
    """Return whether the store answered."""
    try:
        purchase = await play_store.fetch_purchase(purchase_token)
    except (InvalidReceiptError, StoreUnavailableError) as error:
        logger.error("subscription_refresh_failed", error=str(error))
        return isinstance(error, InvalidReceiptError)
    async with engine.begin() as connection:
        await store_purchase(connection, purchase)
    if purchase.needs_acknowledgement:
        await try_acknowledge_purchase(play_store, purchase)
    return True


async def try_acknowledge_purchase(play_store: PlayStore, purchase: VerifiedPurchase) -> None:
    """Acknowledge a stored purchase, or Google refunds it after 3 days. Its `refresh_at` is the retry."""
    try:
        await play_store.acknowledge_purchase(purchase)
    except StoreUnavailableError as error:
        logger.error("purchase_acknowledgement_failed", error=str(error))
