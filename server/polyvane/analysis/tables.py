import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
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
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    started_at: Mapped[datetime.datetime]
    finished_at: Mapped[datetime.datetime | None]


class AssetAnalysis(Base):
    """A published analysis, which never changes. An asset's current analysis is its latest by `date`."""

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
