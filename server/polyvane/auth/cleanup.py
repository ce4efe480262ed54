"""Deletes sign-in data that no rule needs any more."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.auth.mail_limits import LIMIT_WINDOW
from polyvane.auth.tables import AuthorizationCode, SignInCode, UserSession


async def delete_expired_sign_in_data(engine: AsyncEngine, now: datetime) -> None:
    """Delete expired codes, hashed client addresses and sessions, and with a session its devices."""
    async with engine.begin() as connection:
        await connection.execute(delete(SignInCode).where(SignInCode.created_at <= now - LIMIT_WINDOW))
        await connection.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at <= now))
        await connection.execute(delete(UserSession).where(UserSession.expires_at <= now))
