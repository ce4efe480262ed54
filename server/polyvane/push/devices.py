"""Registers and removes push tokens."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.auth.sessions import Member
from polyvane.push.tables import Device, Platform

# Every alert is sent to every device, so their number needs a bound.
MAX_DEVICES_PER_USER = 10


async def store_device(
    connection: AsyncConnection, member: Member, push_token: str, platform: Platform, now: datetime
) -> None:
    """Give `push_token` to `member`. An earlier owner loses it, with the pushes queued for it."""
    await connection.execute(
        delete(Device).where(Device.push_token == push_token, Device.user_id != member.user_id)
    )
    values = {
        "user_id": member.user_id,
        "session_id": member.session_id,
        "platform": platform,
        "updated_at": now,
    }
    await connection.execute(
        insert(Device)
        .values(push_token=push_token, **values)
        .on_conflict_do_update(index_elements=[Device.push_token], set_=values)
    )
    oldest_tokens = (
        select(Device.push_token)
        .where(Device.user_id == member.user_id, Device.push_token != push_token)
        .order_by(Device.updated_at.desc())
        .offset(MAX_DEVICES_PER_USER - 1)
    )
    await connection.execute(delete(Device).where(Device.push_token.in_(oldest_tokens)))


async def delete_unregistered_device(
    connection: AsyncConnection, push_token: str, unregistered_at: datetime
) -> None:
    """Remove the device of `push_token`, unless it was registered again after `unregistered_at`."""
    # A device that a publishing run has locked is removed when that run's push reports it again.
    unlocked_token = (
        select(Device.push_token)
        .where(Device.push_token == push_token, Device.updated_at <= unregistered_at)
        .with_for_update(skip_locked=True)
    )
    await connection.execute(delete(Device).where(Device.push_token.in_(unlocked_token)))
