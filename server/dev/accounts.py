"""The two ready-made accounts of the dev menu."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.accounts.tables import User
from polyvane.alerts.tables import AlertRecord
from polyvane.assets.tables import Asset
from polyvane.billing.entitlement import Tier
from polyvane.billing.tables import Store, Subscription
from polyvane.watchlist.editing import replace_watchlist
from polyvane.watchlist.limits import WATCHLIST_LIMITS
from polyvane.watchlist.schemas import WatchlistEntry, WatchlistUpdate

DEMO_USER_IDS = {Tier.FREE: "demo-member", Tier.SUBSCRIBER: "demo-subscriber"}

# The free member has room for one more star, and the one after that opens the Paywall.
FREE_WATCHLIST = [("US", "AAPL"), ("KR", "005930"), ("UPBIT_KRW", "BTC"), ("BINANCE_FUT", "ETHUSDT")]
WATCHLISTS = {
    Tier.FREE: FREE_WATCHLIST,
    Tier.SUBSCRIBER: [
        *FREE_WATCHLIST,
        ("US", "TSLA"),
        ("US", "NVDA"),
        ("KR", "000660"),
        ("OKX_FUT", "PEPEUSDT"),
    ],
}
UNREAD_PERIOD = timedelta(days=3)


async def create_demo_account(connection: AsyncConnection, tier: Tier, now: datetime) -> None:
    """Create the account of `tier` with its watchlist, unless it exists."""
    user_id = DEMO_USER_IDS[tier]
    created_id = await connection.scalar(
        insert(User).values(id=user_id, created_at=now).on_conflict_do_nothing().returning(User.id)
    )
    if created_id is None:
        return

    entries = []
    for market_id, ticker in WATCHLISTS[tier]:
        asset_id = await connection.scalar(
            select(Asset.id).where(Asset.market_id == market_id, Asset.ticker == ticker)
        )
        if asset_id:
            entries.append(WatchlistEntry(asset_id=asset_id, alert_on=True))
    watchlist = WatchlistUpdate(version=0, items=entries)
    await replace_watchlist(connection, user_id, watchlist, WATCHLIST_LIMITS[tier])

    if tier is Tier.SUBSCRIBER:
        await connection.execute(
            insert(Subscription).values(
                store=Store.APP_STORE,
                purchase_id=f"demo-{now.timestamp()}",
                user_id=user_id,
                product_id="polyvane.plus.yearly",
                expires_at=now + timedelta(days=365),
                will_renew=True,
            )
        )


async def mark_old_demo_alerts_read(connection: AsyncConnection, now: datetime) -> None:
    await connection.execute(
        update(AlertRecord)
        .where(AlertRecord.user_id.in_(DEMO_USER_IDS.values()), AlertRecord.created_at < now - UNREAD_PERIOD)
        .values(read=True)
    )
