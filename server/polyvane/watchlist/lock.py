"""The lock that orders watchlist edits and the publishing of alerts.

Without it, an asset starred during publishing would keep the superseded rating as its baseline, and an
edit and a run that update the same rows in different orders would deadlock.
"""

from sqlalchemy import BigInteger, func, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection

WATCHLIST_LOCK_KEY = literal(int.from_bytes(b"watching"), BigInteger)

# A waiting request holds a pooled connection, so it answers 503 instead, and the app replays the edit.
EDIT_LOCK_TIMEOUT = "3s"


async def lock_watchlists_for_publishing(connection: AsyncConnection) -> None:
    """Wait for the edits in progress, and block new ones until the transaction ends."""
    await connection.execute(select(func.pg_advisory_xact_lock(WATCHLIST_LOCK_KEY)))


async def lock_watchlists_for_editing(connection: AsyncConnection) -> None:
    """Wait for a run that is publishing. Edits do not block each other."""
    await connection.execute(select(func.set_config("lock_timeout", EDIT_LOCK_TIMEOUT, True)))
    await connection.execute(select(func.pg_advisory_xact_lock_shared(WATCHLIST_LOCK_KEY)))
