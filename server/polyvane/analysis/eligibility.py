"""When a selected asset gets no model call and keeps its previous analysis."""

from collections.abc import Sequence
from datetime import date
from enum import StrEnum
from itertools import pairwise

from polyvane.analysis.indices import MIN_CANDLE_COUNT, calculate_change_pct
from polyvane.candles.source import Candle


class SkipReason(StrEnum):
    MISSING_CANDLE = "missing_candle"
    SHORT_HISTORY = "short_history"
    ZERO_VOLUME = "zero_volume"
    PRICE_LIMIT_EXCEEDED = "price_limit_exceeded"


def exceeds_price_limit(candles: Sequence[Candle], price_limit_pct: float) -> bool:
    # Rounding keeps float error from pushing a day at exactly the limit over it.
    return any(
        round(abs(calculate_change_pct(previous, candle)), 6) > price_limit_pct
        for previous, candle in pairwise(candles)
    )


def find_skip_reason(
    candles: Sequence[Candle], trading_date: date, price_limit_pct: float | None
) -> SkipReason | None:
    """Return why the window `candles` cannot be analysed for `trading_date`, or None when it can."""
    if not candles or candles[-1].date != trading_date:
        return SkipReason.MISSING_CANDLE
    if len(candles) < MIN_CANDLE_COUNT:
        return SkipReason.SHORT_HISTORY
    if candles[-1].volume == 0:
        return SkipReason.ZERO_VOLUME
    if price_limit_pct is not None and exceeds_price_limit(candles, price_limit_pct):
        return SkipReason.PRICE_LIMIT_EXCEEDED
    return None
