from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.accounts.schemas import AccountResponse, AccountUpdate, SubscriptionResponse
from polyvane.accounts.tables import User
from polyvane.billing.entitlement import Tier
from polyvane.billing.tables import Subscription


async def find_account(connection: AsyncConnection, user_id: str, now: datetime) -> AccountResponse | None:
    """Return the account with the active subscription that lasts longest, if it has one."""
    user = (await connection.execute(select(User).where(User.id == user_id))).first()
    if user is None:
        return None
    subscriptions = await connection.execute(
        select(Subscription)
        .where(Subscription.user_id == user_id, Subscription.expires_at > now)
        .order_by(Subscription.expires_at.desc())
    )
    subscription = subscriptions.first()
    return AccountResponse(
        id=user.id,
        created_at=user.created_at,
        disclaimer_accepted_at=user.disclaimer_accepted_at,
        tier=Tier.SUBSCRIBER if subscription else Tier.FREE,
        push_enabled=user.push_enabled,
        digest_enabled=user.digest_enabled,
        billing_account_token=user.billing_account_token,
        subscription=SubscriptionResponse.model_validate(subscription) if subscription else None,
    )


async def update_user(connection: AsyncConnection, user_id: str, account_update: AccountUpdate) -> None:
    if values := account_update.model_dump(exclude_none=True):
        await connection.execute(update(User).where(User.id == user_id).values(values))


async def delete_user(connection: AsyncConnection, user_id: str) -> bool:
    """Return whether the user existed.

    Foreign keys delete the sessions, devices, watch items and alerts, and release the subscriptions.
    """
    result = await connection.execute(delete(User).where(User.id == user_id))
    return result.rowcount > 0
