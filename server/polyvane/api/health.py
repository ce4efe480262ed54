"""The liveness and readiness routes."""

import datetime
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select, true

from polyvane.analysis.tables import AnalysisRun, RunState
from polyvane.api.dependencies import ReadConnection
from polyvane.api.schemas import ApiSchema
from polyvane.markets.tables import Market

router = APIRouter(tags=["health"])


class HealthResponse(ApiSchema):
    status: Literal["ok"]


class MarketReadiness(ApiSchema):
    """A market's newest run. The run's fields are null before the first one."""

    market_id: str
    date: datetime.date | None
    state: RunState | None
    finished_at: datetime.datetime | None


class ReadinessResponse(ApiSchema):
    database: Literal["ok"]
    markets: list[MarketReadiness]


@router.get("/health")
async def get_health() -> HealthResponse:
    """Report that the process is up, without touching the database."""
    return HealthResponse(status="ok")


@router.get("/ready")
async def get_readiness(connection: ReadConnection) -> ReadinessResponse:
    """Report each active market's newest run, or 503 while the database is unavailable."""
    newest_run = (
        select(AnalysisRun.date, AnalysisRun.state, AnalysisRun.finished_at)
        .where(AnalysisRun.market_id == Market.id)
        .order_by(AnalysisRun.date.desc())
        .limit(1)
        .lateral()
    )
    rows = await connection.execute(
        select(Market.id.label("market_id"), newest_run)
        .select_from(Market)
        .outerjoin(newest_run, true())
        .where(Market.active)
        .order_by(Market.position)
    )
    return ReadinessResponse(database="ok", markets=[MarketReadiness.model_validate(row) for row in rows])
