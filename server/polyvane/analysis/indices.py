"""The volume, trend and volatility indices of one asset. Candles are always oldest first."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction
from itertools import pairwise

from polyvane.candles.source import CANDLE_WINDOW_SIZE, Candle
from polyvane.rounding import convert_to_decimal, round_half_away_from_zero

MIN_CANDLE_COUNT = 50
VOLUME_WINDOW_SIZE = 60
VOLATILITY_WINDOW_SIZE = 120
SMA_PERIOD = 50
ATR_PERIOD = 14
# Smoothing a constant true range drifts in the last float digits, and such a window must rank as flat.
EQUALITY_TOLERANCE = 1e-12


@dataclass(frozen=True)
class AssetIndices:
    volume_index: int
    trend_index: int
    volatility_index: int
    change_pct: float


def calculate_percentile(values: Sequence[float]) -> int:
    """Rank the last of `values` among the others, from 0 to 100. An equal value counts as half."""
    *other_values, current_value = values
    unequal_values = [
        value for value in other_values if not math.isclose(value, current_value, rel_tol=EQUALITY_TOLERANCE)
    ]
    equal_count = len(other_values) - len(unequal_values)
    lower_count = sum(value < current_value for value in unequal_values)
    return round_half_away_from_zero(100 * (lower_count + Fraction(equal_count, 2)) / len(other_values))


def calculate_volume_index(candles: Sequence[Candle]) -> int:
    return calculate_percentile([candle.volume for candle in candles[-VOLUME_WINDOW_SIZE:]])


def calculate_trend_index(candles: Sequence[Candle]) -> int:
    """Map a close from 10% below its moving average to 10% above it onto 0 to 100."""
    closes = [convert_to_decimal(candle.close) for candle in candles[-SMA_PERIOD:]]
    moving_average = Fraction(sum(closes)) / len(closes)
    deviation = 10 * (Fraction(closes[-1]) - moving_average) / moving_average
    return round_half_away_from_zero(50 + 50 * max(Fraction(-1), min(deviation, Fraction(1))))


def calculate_atr_ratios(candles: Sequence[Candle]) -> list[float]:
    """Return Wilder's ATR divided by the close, for each candle after the first `ATR_PERIOD`."""
    true_ranges = [
        max(candle.high, previous.close) - min(candle.low, previous.close)
        for previous, candle in pairwise(candles)
    ]
    atr_values = [sum(true_ranges[:ATR_PERIOD]) / ATR_PERIOD]
    for true_range in true_ranges[ATR_PERIOD:]:
        atr_values.append((atr_values[-1] * (ATR_PERIOD - 1) + true_range) / ATR_PERIOD)
    return [atr / candle.close for atr, candle in zip(atr_values, candles[ATR_PERIOD:], strict=True)]


def calculate_volatility_index(candles: Sequence[Candle]) -> int:
    return calculate_percentile(calculate_atr_ratios(candles)[-VOLATILITY_WINDOW_SIZE:])


def calculate_change_pct(previous: Candle, candle: Candle) -> float:
    return 100 * (candle.close - previous.close) / previous.close


def calculate_asset_indices(candles: Sequence[Candle]) -> AssetIndices:
    """Return the indices for the last of `candles`, which number `MIN_CANDLE_COUNT` or more."""
    window = candles[-CANDLE_WINDOW_SIZE:]
    return AssetIndices(
        volume_index=calculate_volume_index(window),
        trend_index=calculate_trend_index(window),
        volatility_index=calculate_volatility_index(window),
        change_pct=calculate_change_pct(window[-2], window[-1]),
    )
