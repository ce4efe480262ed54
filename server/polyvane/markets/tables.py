from datetime import time

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base


class Market(Base):
    """A copy of a `[[markets]]` entry of the configuration."""

    __tablename__ = "markets"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    timezone: Mapped[str]
    close_time: Mapped[time]
    currency: Mapped[str]
    active: Mapped[bool]
    position: Mapped[int]
    # Every transaction that changes what the read API shows for this market increments it.
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
