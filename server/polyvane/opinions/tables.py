from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base
from polyvane.ratings import Rating


class OpinionStatus(StrEnum):
    OK = "ok"
    FAILED = "failed"


class ModelOpinion(Base):
    """One model's answer for one asset. A failed opinion has a `failure_reason` and no rating."""

    __tablename__ = "model_opinions"
    __table_args__ = (UniqueConstraint("run_id", "asset_id", "model_name"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    run_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("analysis_runs.id"))
    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"))
    model_name: Mapped[str]
    model_id: Mapped[str]
    prompt_version: Mapped[int]
    status: Mapped[OpinionStatus]
    rating: Mapped[Rating | None]
    confidence: Mapped[int | None]
    rationale: Mapped[str | None]
    failure_reason: Mapped[str | None]
    prompt_token_count: Mapped[int | None]
    completion_token_count: Mapped[int | None]
