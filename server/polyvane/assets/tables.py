from datetime import date

from sqlalchemy import ForeignKey, UniqueConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base


class Asset(Base):
    __tablename__ = "assets"
    __table_args__ = (UniqueConstraint("market_id", "symbol"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    market_id: Mapped[str] = mapped_column(ForeignKey("markets.id"))
    # The candle source's identifier (`KRW-BTC`); `ticker` is what users see (`BTC`).
    symbol: Mapped[str]
    ticker: Mapped[str]
    name: Mapped[str]
    name_local: Mapped[str | None]
    # The base coin of a crypto asset, which links it to the same coin in other markets.
    coin: Mapped[str | None]
    listed: Mapped[bool] = mapped_column(server_default=true())

    # The candle import derives these from the newest stored candles.
    last_close: Mapped[float | None]
    last_close_date: Mapped[date | None]
    change_pct: Mapped[float | None]
    traded_value: Mapped[float] = mapped_column(server_default="0")
