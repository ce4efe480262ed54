"""The window of an asset's or a market's index history."""

from typing import Any

from sqlalchemy import ColumnElement, Select, func, select

from polyvane.analysis.tables import AssetAnalysis, MarketIndex

HISTORY_DAY_COUNT = 90


def select_history(
    table: type[AssetAnalysis] | type[MarketIndex], condition: ColumnElement[bool]
) -> Select[Any]:
    """Select the rows that meet `condition` in the 90 days that end with the newest one, oldest first."""
    newest_date = select(func.max(table.date)).where(condition).scalar_subquery()
    return select(table).where(condition, table.date > newest_date - HISTORY_DAY_COUNT).order_by(table.date)
