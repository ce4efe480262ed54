from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, false, func
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Subscription(Base):
    """A purchase that the server verified with its store."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # The App Store's original transaction id or Google Play's purchase token; renewals keep it.
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    product_id: Mapped[str]
    # The end of access: the paid period or its grace period, cut short by a refund.
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    # A sandbox or licence-tester purchase, which grants access and was never paid.
    is_test: Mapped[bool] = mapped_column(server_default=false())
    # These two order a store's statements, so that a replayed one changes nothing.
    verified_at: Mapped[datetime] = mapped_column(server_default=func.now())
    period_started_at: Mapped[datetime | None]
    # A plan change on Google Play issues a new token, and the old one never grants access again.
    is_replaced: Mapped[bool] = mapped_column(server_default=false())
    # When the worker next reads the subscription from Google Play.
    refresh_at: Mapped[datetime | None] = mapped_column(index=True)
