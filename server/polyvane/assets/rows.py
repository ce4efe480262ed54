"""The one query behind every asset row: the asset, its market, and its current and previous rating."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Select, case, func, select, true

from polyvane.analysis.tables import AnalysisRun, AssetAnalysis
from polyvane.assets.tables import Asset
from polyvane.markets.tables import Market

# An analysis that is older than the market's newest run by more than this counts as none in search
# and as an alert baseline.
MAX_ANALYSIS_AGE = timedelta(days=14)

newest_run_date = (
    select(func.max(AnalysisRun.date)).where(AnalysisRun.market_id == Market.id).correlate(Market)
).scalar_subquery()

latest_analyses = (
    select(AssetAnalysis.date, AssetAnalysis.rating)
    .where(AssetAnalysis.asset_id == Asset.id)
    .correlate(Asset)
    .order_by(AssetAnalysis.date.desc())
    .limit(1)
)
current_analysis = latest_analyses.lateral("current_analysis")
previous_analysis = latest_analyses.offset(1).lateral("previous_analysis")


def select_rated_assets() -> Select[*tuple[Any, ...]]:
    """Return a statement whose rows validate as `RatedAsset`.

    Each row also has `previous_rating`, which is null when the analysis before the current one is too
    old to compare with, and `is_rating_expired`.
    """
    return (
        select(
            Asset.id,
            Asset.ticker,
            Asset.name,
            Asset.name_local,
            Asset.market_id,
            Market.name.label("market_name"),
            Market.currency,
            (Asset.listed & Market.active).label("listed"),
            Asset.last_close,
            Asset.last_close_date,
            Asset.change_pct,
            current_analysis.c.rating,
            case((current_analysis.c.date < newest_run_date, current_analysis.c.date)).label("rating_as_of"),
            (newest_run_date - current_analysis.c.date > MAX_ANALYSIS_AGE.days).label("is_rating_expired"),
            case(
                (
                    current_analysis.c.date - previous_analysis.c.date <= MAX_ANALYSIS_AGE.days,
                    previous_analysis.c.rating,
                )
            ).label("previous_rating"),
        )
        .select_from(Asset)
        .join(Market)
        .outerjoin(current_analysis, true())
        .outerjoin(previous_analysis, true())
    )
