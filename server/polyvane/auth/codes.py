"""The six-digit code: mailing it and checking it."""

import hmac
import re
import secrets
import unicodedata
from datetime import datetime, timedelta
from enum import Enum, auto

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from polyvane.auth.identity import compute_client_hash, compute_code_hash, compute_user_id
from polyvane.auth.mail import MailUnavailableError
from polyvane.auth.mail_limits import require_mail_quota
from polyvane.auth.services import SignInServices
from polyvane.auth.tables import SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_TRIES = 5


class CodeCheck(Enum):
    CORRECT = auto()
    WRONG = auto()
    EXPIRED = auto()
    TOO_MANY_TRIES = auto()


def parse_code(text: str) -> str | None:
    """Return the digits of a typed or pasted code, or None unless there are CODE_LENGTH of them."""
    # NFKC turns the full-width digits of East Asian keyboards into ASCII.
    digits = re.sub(r"[^0-9]", "", unicodedata.normalize("NFKC", text))
    return digits if len(digits) == CODE_LENGTH else None


async def send_code(
    engine: AsyncEngine,
    services: SignInServices,
    *,
    address: str,
    client_host: str,
    code_challenge: str,
    now: datetime,
) -> None:
    """Mail a code that replaces the request's earlier one. Raises MailLimitError and the mailer's errors."""
    key = services.email_hash_key
    user_id = compute_user_id(key, address)
    client_hash = compute_client_hash(key, client_host)
    # The quota is reserved in its own transaction, so a slow mail server holds no connection or lock.
    async with engine.begin() as connection:
        await require_mail_quota(connection, user_id, client_hash, now)
        row_id = await connection.scalar(
            insert(SignInCode)
            .values(user_id=user_id, client_hash=client_hash, code_challenge=code_challenge, created_at=now)
            .returning(SignInCode.id)
        )

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    try:
        await services.mailer.send_sign_in_code(address, code)
    except MailUnavailableError:
        async with engine.begin() as connection:
            await connection.execute(delete(SignInCode).where(SignInCode.id == row_id))
        raise
    async with engine.begin() as connection:
        await connection.execute(
            update(SignInCode)
            .where(SignInCode.id == row_id)
            .values(code_hash=compute_code_hash(key, code_challenge, code))
        )


async def redeem_code(
    connection: AsyncConnection, *, user_id: str, code_challenge: str, code_hash: str, now: datetime
) -> CodeCheck:
    """Compare `code_hash` with the request's newest code, and either use the code up or count the try."""
    result = await connection.execute(
        select(SignInCode)
        .where(
            SignInCode.user_id == user_id,
            SignInCode.code_challenge == code_challenge,
            SignInCode.code_hash.is_not(None),
        )
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    stored = result.first()
    if stored is None or stored.is_used or stored.created_at + CODE_LIFETIME <= now:
        return CodeCheck.EXPIRED
    if stored.wrong_try_count >= MAX_WRONG_TRIES:
        return CodeCheck.TOO_MANY_TRIES

    update_stored = update(SignInCode).where(SignInCode.id == stored.id)
    if hmac.compare_digest(stored.code_hash, code_hash):
        await connection.execute(update_stored.values(is_used=True))
        return CodeCheck.CORRECT
    wrong_try_count = stored.wrong_try_count + 1
    await connection.execute(update_stored.values(wrong_try_count=wrong_try_count))
    return CodeCheck.WRONG if wrong_try_count < MAX_WRONG_TRIES else CodeCheck.TOO_MANY_TRIES
