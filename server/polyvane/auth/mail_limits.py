"""The hourly limits on sign-in mail, counted in PostgreSQL so that they hold across API replicas."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.auth.tables import SignInCode

LIMIT_WINDOW = timedelta(hours=1)
MAX_MAILS_PER_ADDRESS = 5
MAX_MAILS_PER_CLIENT = 30


class MailLimitError(Exception):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(f"The sign-in mail limit is reached: retry_after={retry_after}")
        self.retry_after = retry_after


async def require_mail_quota(
    connection: AsyncConnection, user_id: str, client_hash: str, now: datetime
) -> None:
    """Raise MailLimitError unless one more mail fits both limits.

    Other requests for the same address or client wait until this transaction has stored its mail.
    """
    retry_after = timedelta()
    for column, key, limit in (
        (SignInCode.user_id, user_id, MAX_MAILS_PER_ADDRESS),
        (SignInCode.client_hash, client_hash, MAX_MAILS_PER_CLIENT),
    ):
        await connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
        # The quota has room again once the `limit`-th newest mail leaves the window.
        limiting_mail_time = await connection.scalar(
            select(SignInCode.created_at)
            .where(column == key)
            .order_by(SignInCode.created_at.desc())
            .offset(limit - 1)
            .limit(1)
        )
        if limiting_mail_time is not None:
            retry_after = max(retry_after, limiting_mail_time + LIMIT_WINDOW - now)
    if retry_after:
        raise MailLimitError(retry_after)
