from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base
from polyvane.ratings import Rating


class WatchItem(Base):
    __tablename__ = "watch_items"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"), primary_key=True, index=True)
    # Zero-based and without gaps within one user's list.
    position: Mapped[int]
    alert_on: Mapped[bool]
    last_notified_rating: Mapped[Rating | None]
