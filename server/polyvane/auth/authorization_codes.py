"""The single-use code in the deep link, bound by PKCE to the app that started the sign-in."""

import secrets
from base64 import urlsafe_b64encode
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.auth.tables import AuthorizationCode

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


def compute_s256(text: str) -> str:
    """Return the unpadded base64url SHA-256 of `text`, which is PKCE's S256 method."""
    return urlsafe_b64encode(sha256(text.encode()).digest()).decode().rstrip("=")


async def create_authorization_code(
    connection: AsyncConnection, user_id: str, code_challenge: str, now: datetime
) -> str:
    code = secrets.token_urlsafe(32)
    await connection.execute(
        insert(AuthorizationCode).values(
            code_hash=compute_s256(code),
            user_id=user_id,
            code_challenge=code_challenge,
            expires_at=now + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


async def redeem_authorization_code(
    connection: AsyncConnection, code: str, code_verifier: str, now: datetime
) -> str | None:
    """Use `code` up and return its user id, or None when it is unknown, expired or another verifier's."""
    return await connection.scalar(
        delete(AuthorizationCode)
        .where(
            AuthorizationCode.code_hash == compute_s256(code),
            AuthorizationCode.code_challenge == compute_s256(code_verifier),
            AuthorizationCode.expires_at > now,
        )
        .returning(AuthorizationCode.user_id)
    )
