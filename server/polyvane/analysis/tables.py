import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint, false, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from polyvane.database import Base
from polyvane.ratings import Rating


class RunState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    PARTIAL = "partial"
    FAILED = "failed"


class AnalysisRun(Base):
    __tablename__ = "analysis_runs"
    __table_args__ = (UniqueConstraint("market_id", "date"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    market_id: Mapped[str] = mapped_column(ForeignKey("markets.id"))
    date: Mapped[datetime.date]
    state: Mapped[RunState]
    # Both change when an attempt starts, so an attempt that crashes counts too.
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    attempted_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now())
    # False while a selected asset lacks its candle or its two opinions.
    is_complete: Mapped[bool] = mapped_column(server_default=false())
    # The number of selected assets that got no model call in the last attempt, by `SkipReason`.
    skipped_asset_counts: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    started_at: Mapped[datetime.datetime]
    finished_at: Mapped[datetime.datetime | None]


class AssetAnalysis(Base):
    """A published analysis, whose scores never change. An asset's current one is its latest by `date`."""

    __tablename__ = "asset_analyses"

    asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    run_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("analysis_runs.id"), index=True)
    ai_opinion: Mapped[int]
    rating: Mapped[Rating]
    volume_index: Mapped[int]
    trend_index: Mapped[int]
    volatility_index: Mapped[int]
    models_ok: Mapped[int]
    change_pct: Mapped[float]
    # Only core assets count towards the market index.
    is_core: Mapped[bool]
    analysed_at: Mapped[datetime.datetime]


class MarketIndex(Base):
    """A market's indices for one date. The current one is the latest by `date`."""

    __tablename__ = "market_indices"

    market_id: Mapped[str] = mapped_column(ForeignKey("markets.id"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    run_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("analysis_runs.id"))
    fear_greed: Mapped[int]
    ai_opinion: Mapped[int]
    volume_index: Mapped[int]
    trend_index: Mapped[int]
    volatility_index: Mapped[int]
    analysed_at: Mapped[datetime.datetime]
