"""Checks for a new trading day with a few requests."""

import datetime
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.candles.queries import list_liquid_symbols
from polyvane.candles.source import CandleSource, CandleSourceError, SourceUnavailableError
from polyvane.configuration.markets import MarketDefinition

PROBE_ASSET_COUNT = 5
# A failing asset is replaced by the next candidate.
MAX_CANDIDATE_COUNT = 50


async def fetch_newest_candle_date(
    engine: AsyncEngine, market: MarketDefinition, source: CandleSource, *, through_date: datetime.date
) -> datetime.date | None:
    """Return the newest date through `through_date` that the source has for a few liquid assets.

    Before the first import, the first assets of the listing stand in for the liquid ones. Nothing is
    stored. Raises `CandleSourceError` if the source is unavailable or every candidate fails.
    """
    async with engine.connect() as connection:
        symbols = await list_liquid_symbols(connection, market.id, MAX_CANDIDATE_COUNT)
    return await probe_symbols(source, symbols or await list_symbols(source), through_date=through_date)


async def list_symbols(source: CandleSource) -> list[str]:
    symbols = [asset.symbol for asset in await source.list_assets()]
    if not symbols:
        raise CandleSourceError("The listing is empty")
    return symbols


async def probe_symbols(
    source: CandleSource, symbols: Sequence[str], *, through_date: datetime.date
) -> datetime.date | None:
    """Return the newest candle date among the first of `symbols` that `source` has candles for."""
    candidates = symbols[:MAX_CANDIDATE_COUNT]
    dates: list[datetime.date] = []
    errors: list[CandleSourceError] = []
    for symbol in candidates:
        try:
            candles = await source.fetch_candles(symbol, through_date=through_date, candle_count=1)
        except SourceUnavailableError:
            raise
        except CandleSourceError as error:
            errors.append(error)
            continue
        if candles:
            dates.append(candles[-1].date)
        if len(dates) == PROBE_ASSET_COUNT:
            break
    if len(errors) == len(candidates):
        raise errors[0]
    return max(dates, default=None)
