"""Stores verified purchases and decides which account owns each."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.accounts.tables import User
from polyvane.billing.play_subscription import RETRY_INTERVAL
from polyvane.billing.precedence import StoredSubscription, is_superseded
from polyvane.billing.purchase import VerifiedPurchase
from polyvane.billing.tables import Store, Subscription

# Google Play answers for a token until 60 days after its expiry.
PLAY_TOKEN_RETENTION = timedelta(days=60)


def match_subscription(store: Store, purchase_id: str) -> ColumnElement[bool]:
    return and_(Subscription.store == store, Subscription.purchase_id == purchase_id)


async def lock_user(connection: AsyncConnection, condition: ColumnElement[bool]) -> str | None:
    """Return the id of the user that matches `condition`, who cannot be deleted until the commit."""
    return await connection.scalar(
        select(User.id).where(condition).with_for_update(read=True, key_share=True)
    )


async def store_purchase(
    connection: AsyncConnection, purchase: VerifiedPurchase, claimant_id: str | None = None
) -> str | None:
    """Store `purchase` unless newer values are stored, and return the id of its owner.

    `claimant_id` becomes the owner only of a purchase that no existing account made or holds. That is how a
    subscription is restored after its account was deleted.
    """
    buyer_id = await lock_user(connection, User.billing_account_token == purchase.account_token)
    values = {
        "product_id": purchase.product_id,
        "expires_at": purchase.expires_at,
        "will_renew": purchase.will_renew is not False,
        "is_test": purchase.is_test,
        "verified_at": purchase.verified_at,
        "period_started_at": purchase.period_started_at,
        "refresh_at": purchase.refresh_at,
    }
    await connection.execute(
        insert(Subscription)
        .values(store=purchase.store, purchase_id=purchase.purchase_id, **values)
        .on_conflict_do_nothing()
    )
    is_this_subscription = match_subscription(purchase.store, purchase.purchase_id)
    stored = await lock_subscription(connection, is_this_subscription)

    if is_superseded(stored, purchase):
        # One Apple ID keeps its purchase id when it subscribes again, so the newest buyer takes over.
        owner_id = buyer_id or stored.user_id or claimant_id
        statement = update(Subscription).values(user_id=owner_id, **values)
    else:
        owner_id = stored.user_id or buyer_id or claimant_id
        statement = update(Subscription).values(user_id=owner_id)
    await connection.execute(statement.where(is_this_subscription))

    if purchase.replaced_purchase_id:
        await connection.execute(
            update(Subscription)
            .where(match_subscription(purchase.store, purchase.replaced_purchase_id))
            .values(
                is_replaced=True,
                will_renew=False,
                expires_at=func.least(Subscription.expires_at, purchase.verified_at),
                refresh_at=None,
            )
        )
    return owner_id


async def lock_subscription(
    connection: AsyncConnection, condition: ColumnElement[bool]
) -> StoredSubscription:
    result = await connection.execute(
        select(
            Subscription.user_id,
            Subscription.expires_at,
            Subscription.verified_at,
            Subscription.period_started_at,
            Subscription.is_replaced,
        )
        .where(condition)
        .with_for_update()
    )
    return StoredSubscription(*result.one())


async def claim_due_play_tokens(connection: AsyncConnection, now: datetime, limit: int) -> list[str]:
    """Return up to `limit` purchase tokens that are due for a read, and postpone them until their retry."""
    is_play_subscription = Subscription.store == Store.PLAY_STORE
    due_tokens = (
        select(Subscription.purchase_id)
        .where(
            is_play_subscription,
            Subscription.refresh_at <= now,
            Subscription.user_id.is_not(None),
            Subscription.expires_at > now - PLAY_TOKEN_RETENTION,
        )
        .order_by(Subscription.refresh_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    purchase_tokens = await connection.scalars(
        update(Subscription)
        .where(is_play_subscription, Subscription.purchase_id == due_tokens.c.purchase_id)
        .values(refresh_at=now + RETRY_INTERVAL)
        .returning(Subscription.purchase_id)
    )
    return list(purchase_tokens)
