"""How many assets each tier may watch, and which rows a lapsed subscription pauses."""

from datetime import datetime

from sqlalchemy import ColumnElement, or_

from polyvane.billing.entitlement import Tier, has_active_subscription
from polyvane.watchlist.tables import WatchItem

WATCHLIST_LIMITS = {Tier.FREE: 5, Tier.SUBSCRIBER: 100}


def is_watch_item_unpaused(now: datetime) -> ColumnElement[bool]:
    """Return the SQL condition under which a `WatchItem` row is within its owner's limit at `now`."""
    return or_(
        WatchItem.position < WATCHLIST_LIMITS[Tier.FREE], has_active_subscription(WatchItem.user_id, now)
    )
