"""Decides between a stored subscription and a store's statement, which can be late, repeated or replayed."""

from datetime import datetime
from typing import NamedTuple

from polyvane.billing.purchase import VerifiedPurchase


class StoredSubscription(NamedTuple):
    user_id: str | None
    expires_at: datetime
    verified_at: datetime
    period_started_at: datetime | None
    is_replaced: bool


def is_superseded(stored: StoredSubscription, purchase: VerifiedPurchase) -> bool:
    """Return whether the values of `purchase` replace those of `stored`."""
    if stored.is_replaced:
        return False
    period_start, stored_period_start = purchase.period_started_at, stored.period_started_at
    if period_start and stored_period_start and period_start != stored_period_start:
        return period_start > stored_period_start
    if purchase.verified_at < stored.verified_at:
        return False
    if purchase.will_renew is None:
        # A transaction on its own knows nothing of a grace period or a cancellation, and must not undo them.
        return purchase.is_revoked or purchase.expires_at > stored.expires_at
    return True
