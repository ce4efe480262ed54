from datetime import datetime
from uuid import UUID

from sqlalchemy import false, func, true
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base


class User(Base):
    __tablename__ = "users"

    # A keyed hash of the email address, which is itself never stored.
    id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    disclaimer_accepted_at: Mapped[datetime | None]
    push_enabled: Mapped[bool] = mapped_column(server_default=true())
    digest_enabled: Mapped[bool] = mapped_column(server_default=false())
    watchlist_version: Mapped[int] = mapped_column(server_default="0")
    # The app attaches it to a store purchase, which ties the receipt to this account.
    billing_account_token: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid(), unique=True)
