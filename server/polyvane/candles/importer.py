"""Imports a market's listing and candles."""

import asyncio
import datetime
from collections.abc import Callable, Coroutine, Iterable, Mapping
from dataclasses import dataclass, field
from itertools import islice
from typing import TypeVar

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.assets.listing import get_asset_id, store_listing
from polyvane.candles.queries import load_candles_since, load_last_candle_dates
from polyvane.candles.reconciliation import (
    CandleRequest,
    has_unreplaceable_candles,
    is_history_rewritten,
    plan_first_request,
    plan_full_request,
)
from polyvane.candles.source import (
    Candle,
    CandleSource,
    CandleSourceError,
    SkippedRowReporter,
    SourceUnavailableError,
)
from polyvane.candles.storage import delete_candles, store_candles
from polyvane.configuration.markets import MarketDefinition
from polyvane.markets.registry import increment_market_revision

logger = structlog.get_logger(__name__)

# A batch is one transaction. One batch is fetched while others are written, and no more are in memory.
BATCH_ASSET_COUNT = 25
MAX_CONCURRENT_BATCHES = 3
MAX_CONCURRENT_FETCHES = 8
MAX_LOGGED_PROBLEMS = 20

ResultType = TypeVar("ResultType")


@dataclass
class ImportSummary:
    asset_count: int
    # The error message by symbol. These assets keep their stored candles.
    failures: dict[str, str] = field(default_factory=dict)
    # The location and the reason of each invalid row.
    skipped_rows: list[str] = field(default_factory=list)


async def import_candles(
    engine: AsyncEngine,
    market: MarketDefinition,
    source: CandleSource,
    *,
    through_date: datetime.date,
    on_progress: Callable[[int, int], None] | None = None,
) -> ImportSummary:
    """Store the listing of `market`, then each listed asset's candles through `through_date`.

    The day `through_date` must have closed. `on_progress` receives the completed and the total asset
    count. Raises `CandleSourceError` if the listing fails, the source is unavailable or every asset fails.
    """
    listed_assets = await source.list_assets()
    async with engine.begin() as connection:
        await store_listing(connection, market.id, listed_assets)
        last_dates = await load_last_candle_dates(connection, market.id)

    summary = ImportSummary(asset_count=len(last_dates))
    importer = BatchImporter(
        engine, market.id, source, through_date, summary, asyncio.Semaphore(MAX_CONCURRENT_FETCHES)
    )
    symbols = list(last_dates)
    batch_starts = iter(range(0, len(symbols), BATCH_ASSET_COUNT))
    completed_count = 0

    async def import_remaining_batches() -> None:
        nonlocal completed_count
        for start in batch_starts:
            batch = {symbol: last_dates[symbol] for symbol in symbols[start : start + BATCH_ASSET_COUNT]}
            await importer.import_batch(batch)
            completed_count += len(batch)
            if on_progress:
                on_progress(completed_count, len(symbols))

    await run_concurrently(import_remaining_batches() for _ in range(MAX_CONCURRENT_BATCHES))
    summary.failures = dict(sorted(summary.failures.items()))
    if len(summary.failures) == summary.asset_count:
        raise CandleSourceError(
            f"Every asset of market_id={market.id!r} failed. The first error: {summary.failures[symbols[0]]}"
        )
    log_problems(market.id, summary)
    return summary


async def run_concurrently(coroutines: Iterable[Coroutine[None, None, ResultType]]) -> list[ResultType]:
    """Return the results in order. The first error cancels the other coroutines and is raised unwrapped."""
    try:
        async with asyncio.TaskGroup() as task_group:
            tasks = [task_group.create_task(coroutine) for coroutine in coroutines]
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None
    return [task.result() for task in tasks]


def log_problems(market_id: str, summary: ImportSummary) -> None:
    if summary.failures or summary.skipped_rows:
        logger.warning(
            "candle_import_incomplete",
            market_id=market_id,
            failure_count=len(summary.failures),
            first_failures=dict(islice(summary.failures.items(), MAX_LOGGED_PROBLEMS)),
            skipped_row_count=len(summary.skipped_rows),
            first_skipped_rows=summary.skipped_rows[:MAX_LOGGED_PROBLEMS],
        )


@dataclass(frozen=True)
class BatchImporter:
    engine: AsyncEngine
    market_id: str
    source: CandleSource
    through_date: datetime.date
    summary: ImportSummary
    fetch_semaphore: asyncio.Semaphore

    async def import_batch(self, last_dates: Mapping[str, datetime.date | None]) -> None:
        """Import the symbols of `last_dates`, which holds the date of each one's newest stored candle."""
        fetched = await self.fetch_batch(
            {symbol: plan_first_request(self.through_date, date) for symbol, date in last_dates.items()}
        )
        stored = await self.load_stored_candles(fetched)
        additions: dict[str, list[Candle]] = {}
        reload_requests: dict[str, CandleRequest] = {}
        for symbol, candles in fetched.items():
            if last_dates[symbol] is None or not is_history_rewritten(stored[symbol], candles):
                if new_candles := sorted(set(candles).difference(stored[symbol])):
                    additions[symbol] = new_candles
            elif has_unreplaceable_candles(stored[symbol], candles, self.through_date):
                self.summary.failures[symbol] = (
                    f"The source's history of {symbol} differs from the stored one and ends on "
                    f"{candles[-1].date}, before the stored {last_dates[symbol]}. Run without --date first"
                )
            else:
                reload_requests[symbol] = plan_full_request(self.through_date, last_dates[symbol])
        replacements = await self.fetch_batch(reload_requests)
        await self.store_batch(additions, replacements)
        if isinstance(self.source, SkippedRowReporter):
            for symbol in last_dates:
                self.summary.skipped_rows += self.source.pop_skipped_rows(symbol)

    async def fetch_batch(self, requests: Mapping[str, CandleRequest]) -> dict[str, list[Candle]]:
        """Return the candles by symbol, without the symbols that failed or have no candle yet."""

        async def fetch_asset(symbol: str, request: CandleRequest) -> list[Candle]:
            async with self.fetch_semaphore:
                try:
                    return await self.source.fetch_candles(
                        symbol, through_date=request.through_date, candle_count=request.candle_count
                    )
                except SourceUnavailableError:
                    raise
                except CandleSourceError as error:
                    self.summary.failures[symbol] = str(error)
                    return []

        results = await run_concurrently(fetch_asset(symbol, request) for symbol, request in requests.items())
        return {symbol: candles for symbol, candles in zip(requests, results, strict=True) if candles}

    async def load_stored_candles(self, fetched: Mapping[str, list[Candle]]) -> dict[str, list[Candle]]:
        """Return, by symbol, the stored candles from the first fetched date on."""
        asset_ids = {symbol: get_asset_id(self.market_id, symbol) for symbol in fetched}
        first_dates = {asset_ids[symbol]: candles[0].date for symbol, candles in fetched.items()}
        async with self.engine.connect() as connection:
            stored = await load_candles_since(connection, first_dates)
        return {symbol: stored[asset_id] for symbol, asset_id in asset_ids.items()}

    async def store_batch(
        self, additions: Mapping[str, list[Candle]], replacements: Mapping[str, list[Candle]]
    ) -> None:
        if not additions and not replacements:
            return
        candles_by_asset_id = {
            get_asset_id(self.market_id, symbol): candles
            for symbol, candles in {**additions, **replacements}.items()
        }
        replaced_ids = [get_asset_id(self.market_id, symbol) for symbol in replacements]
        async with self.engine.begin() as connection:
            await delete_candles(connection, replaced_ids, through_date=self.through_date)
            await store_candles(connection, candles_by_asset_id)
            await increment_market_revision(connection, self.market_id)
