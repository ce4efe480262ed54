"""Decides which candles to request, and whether the source has rewritten the stored ones.

An asset's stored candles are always one unbroken range of one version of the source's history. Every
request therefore reaches the last stored candle, also in a backfill and after a long outage.
"""

import datetime
from collections.abc import Sequence
from typing import NamedTuple

from polyvane.candles.source import CANDLE_WINDOW_SIZE, Candle

OVERLAP_CANDLE_COUNT = 7
# The margin completes the window of an asset whose newest candles are later than the trading date.
FULL_CANDLE_COUNT = CANDLE_WINDOW_SIZE + 10


class CandleRequest(NamedTuple):
    through_date: datetime.date
    candle_count: int


def plan_full_request(through_date: datetime.date, last_stored_date: datetime.date | None) -> CandleRequest:
    """Cover the window that ends at `through_date`, and every stored day after it."""
    end_date = max(through_date, last_stored_date or through_date)
    return CandleRequest(end_date, FULL_CANDLE_COUNT + (end_date - through_date).days)


def plan_first_request(through_date: datetime.date, last_stored_date: datetime.date | None) -> CandleRequest:
    """Cover the new days and the overlap, or the full window in a first import or a backfill."""
    if last_stored_date is None or through_date < last_stored_date:
        return plan_full_request(through_date, last_stored_date)
    return CandleRequest(through_date, (through_date - last_stored_date).days + OVERLAP_CANDLE_COUNT)


def is_history_rewritten(stored_candles: Sequence[Candle], fetched_candles: Sequence[Candle]) -> bool:
    """Return whether the source changed or removed a stored candle, or shares no day with the stored ones.

    `fetched_candles` is oldest first and not empty.
    """
    first_date, last_date = fetched_candles[0].date, fetched_candles[-1].date
    overlap = {candle for candle in stored_candles if first_date <= candle.date <= last_date}
    return not overlap or not overlap.issubset(fetched_candles)


def has_unreplaceable_candles(
    stored_candles: Sequence[Candle], fetched_candles: Sequence[Candle], through_date: datetime.date
) -> bool:
    """Return whether a rewrite would join `fetched_candles` to later stored candles of another version.

    A backfill never deletes a candle after `through_date`, and cannot replace one that the source lacks.
    """
    last_candle = fetched_candles[-1]
    kept_after = max(through_date, last_candle.date)
    return last_candle not in stored_candles and any(candle.date > kept_after for candle in stored_candles)
