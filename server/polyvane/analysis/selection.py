"""Which assets a run analyses, and which models it still has to ask about each."""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import any_, exists, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from polyvane.analysis.eligibility import SkipReason, find_skip_reason
from polyvane.analysis.indices import AssetIndices, calculate_asset_indices
from polyvane.analysis.tables import AnalysisRun, AssetAnalysis
from polyvane.assets.tables import Asset
from polyvane.candles.queries import list_core_asset_ids, load_candle_windows
from polyvane.configuration.markets import MarketDefinition
from polyvane.database import bind_text_array
from polyvane.opinions.prompt import build_prompt
from polyvane.opinions.tables import ModelOpinion, OpinionStatus
from polyvane.watchlist.queries import list_watched_asset_ids

# Small batches let the first model calls start at once, and keep few candles in memory.
PREPARATION_BATCH_SIZE = 32


@dataclass(frozen=True)
class PendingAsset:
    """A selected asset without an analysis. `model_names` are the models without an ok opinion of it."""

    id: str
    ticker: str
    model_names: list[str]


@dataclass(frozen=True)
class RunPlan:
    market: MarketDefinition
    trading_date: date
    core_asset_ids: list[str]
    pending_assets: list[PendingAsset]


@dataclass(frozen=True)
class AssetInput:
    prompt: str
    indices: AssetIndices


async def list_ok_opinion_keys(
    connection: AsyncConnection, market_id: str, trading_date: date
) -> set[tuple[str, str]]:
    """Return the asset id and model name of each ok opinion from earlier attempts."""
    statement = (
        select(ModelOpinion.asset_id, ModelOpinion.model_name)
        .join(AnalysisRun)
        .where(
            AnalysisRun.market_id == market_id,
            AnalysisRun.date == trading_date,
            ModelOpinion.status == OpinionStatus.OK,
        )
    )
    return {(asset_id, model_name) for asset_id, model_name in await connection.execute(statement)}


async def load_unanalysed_tickers(
    connection: AsyncConnection, asset_ids: list[str], trading_date: date
) -> dict[str, str]:
    """Map the id of each listed asset among `asset_ids` that has no analysis of that date to its ticker."""
    statement = select(Asset.id, Asset.ticker).where(
        Asset.id == any_(bind_text_array(asset_ids)),
        Asset.listed,
        ~exists().where(AssetAnalysis.asset_id == Asset.id, AssetAnalysis.date == trading_date),
    )
    return {row.id: row.ticker for row in await connection.execute(statement)}


async def plan_run(
    connection: AsyncConnection,
    market: MarketDefinition,
    trading_date: date,
    model_names: Sequence[str],
    now: datetime,
) -> RunPlan:
    core_asset_ids = await list_core_asset_ids(connection, market, trading_date)
    watched_asset_ids = await list_watched_asset_ids(connection, market.id, now)
    # Core assets come first, so that watched assets cannot use up a quota that the market index needs.
    selected_ids = list(dict.fromkeys([*core_asset_ids, *watched_asset_ids]))
    tickers = await load_unanalysed_tickers(connection, selected_ids, trading_date)
    ok_keys = await list_ok_opinion_keys(connection, market.id, trading_date)
    pending_assets = [
        PendingAsset(
            asset_id, tickers[asset_id], [name for name in model_names if (asset_id, name) not in ok_keys]
        )
        for asset_id in selected_ids
        if asset_id in tickers
    ]
    return RunPlan(market, trading_date, core_asset_ids, pending_assets)


async def prepare_assets(
    engine: AsyncEngine, plan: RunPlan
) -> AsyncIterator[tuple[PendingAsset, AssetInput | SkipReason]]:
    """Yield each pending asset with its prompt and indices, or with the reason why it gets no call."""
    for start_index in range(0, len(plan.pending_assets), PREPARATION_BATCH_SIZE):
        assets = plan.pending_assets[start_index : start_index + PREPARATION_BATCH_SIZE]
        async with engine.connect() as connection:
            windows = await load_candle_windows(
                connection, [asset.id for asset in assets], through_date=plan.trading_date
            )
        for asset in assets:
            candles = windows.get(asset.id, [])
            skip_reason = find_skip_reason(candles, plan.trading_date, plan.market.price_limit_pct)
            yield asset, skip_reason or AssetInput(build_prompt(candles), calculate_asset_indices(candles))
