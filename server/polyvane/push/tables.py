from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    __tablename__ = "devices"

    push_token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Signing out deletes the session, and with it the device and its queued pushes.
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"), index=True)
    platform: Mapped[Platform]
    updated_at: Mapped[datetime]


class QueuedPush(Base):
    """The outbox: one row per alert and device, deleted once the push is accepted, refused or expired."""

    __tablename__ = "queued_pushes"
    __table_args__ = (Index(None, "platform", "next_attempt_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alert_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("alerts.id", ondelete="CASCADE"), index=True)
    push_token: Mapped[str] = mapped_column(ForeignKey("devices.push_token", ondelete="CASCADE"), index=True)
    # A copy of the device's platform, so that one channel never scans the backlog of the other.
    platform: Mapped[Platform]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
