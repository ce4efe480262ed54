"""What a run would cost, found without creating it or calling a model."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime

from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.analysis.eligibility import SkipReason
from polyvane.analysis.selection import plan_run, prepare_assets
from polyvane.configuration.markets import MarketDefinition
from polyvane.opinions.prompt import estimate_token_count


@dataclass
class RunEstimate:
    """The counters are keyed by model name and leave out retries."""

    tickers: list[str] = field(default_factory=list)
    skipped_tickers: dict[SkipReason, list[str]] = field(default_factory=dict)
    call_counts: Counter[str] = field(default_factory=Counter)
    prompt_token_counts: Counter[str] = field(default_factory=Counter)


async def estimate_run(
    engine: AsyncEngine,
    market: MarketDefinition,
    model_names: Sequence[str],
    trading_date: date,
    now: datetime,
) -> RunEstimate:
    async with engine.connect() as connection:
        plan = await plan_run(connection, market, trading_date, model_names, now)
    estimate = RunEstimate()
    async for asset, asset_input in prepare_assets(engine, plan):
        if isinstance(asset_input, SkipReason):
            estimate.skipped_tickers.setdefault(asset_input, []).append(asset.ticker)
            continue
        estimate.tickers.append(asset.ticker)
        for model_name in asset.model_names:
            estimate.call_counts[model_name] += 1
            estimate.prompt_token_counts[model_name] += estimate_token_count(asset_input.prompt)
    return estimate
