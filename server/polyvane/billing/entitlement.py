"""The tier, derived from the stored subscriptions."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from polyvane.billing.tables import Subscription


class Tier(StrEnum):
    FREE = "free"
    SUBSCRIBER = "subscriber"


def has_active_subscription(
    user_id: SQLColumnExpression[str] | str, now: SQLColumnExpression[datetime] | datetime
) -> ColumnElement[bool]:
    """Return the SQL condition under which `user_id` is a subscriber at `now`."""
    return exists().where(Subscription.user_id == user_id, Subscription.expires_at > now)
