"""Session tokens: a signed JWT whose id must still exist in the `sessions` table."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.accounts.tables import User
from polyvane.auth.tables import UserSession
from polyvane.billing.entitlement import Tier, has_active_subscription

SESSION_LIFETIME = timedelta(days=90)

SELECT_IS_SUBSCRIBER = select(has_active_subscription(UserSession.user_id, bindparam("now"))).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Member:
    """The signed-in user of a request."""

    user_id: str
    session_id: UUID
    tier: Tier


def load_signing_key(token_key: str) -> jwt.Key:
    return jwt.Key.from_secret(token_key, "HS256")


async def create_session(connection: AsyncConnection, user_id: str, token_key: str, now: datetime) -> str:
    """Return a new session's token, and create the account of `user_id` on its first sign-in."""
    session_id = uuid4()
    expires_at = now + SESSION_LIFETIME
    # Unlike DO NOTHING, the update locks an existing user, so no deletion comes between the two statements.
    await connection.execute(
        insert(User)
        .values(id=user_id, created_at=now)
        .on_conflict_do_update(index_elements=[User.id], set_={"created_at": User.created_at})
    )
    await connection.execute(
        insert(UserSession).values(id=session_id, user_id=user_id, expires_at=expires_at)
    )
    claims = {"sub": user_id, "jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(token_key))


async def delete_session(connection: AsyncConnection, session_id: UUID) -> None:
    await connection.execute(delete(UserSession).where(UserSession.id == session_id))


async def find_member(
    connection: AsyncConnection, token: str, token_key: str, now: datetime
) -> Member | None:
    """Return the member of `token`, or None when it is malformed, forged, expired or revoked."""
    try:
        # The query checks the expiry against `now`; PyJWT would use the system clock.
        claims = jwt.decode(
            token, load_signing_key(token_key), options={"require": ["sub", "jti"], "verify_exp": False}
        )
    except jwt.InvalidTokenError:
        return None
    session_id = UUID(claims["jti"])
    is_subscriber = await connection.scalar(SELECT_IS_SUBSCRIBER, {"session_id": session_id, "now": now})
    if is_subscriber is None:
        return None
    return Member(claims["sub"], session_id, Tier.SUBSCRIBER if is_subscriber else Tier.FREE)
