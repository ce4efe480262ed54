from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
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
