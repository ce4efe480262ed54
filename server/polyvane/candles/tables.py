import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base


class StoredCandle(Base):
    __tablename__ = "candles"

    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    open: Mapped[float]
    high: Mapped[float]
    low: Mapped[float]
    close: Mapped[float]
    volume: Mapped[float]
