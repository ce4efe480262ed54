"""The rules that every source applies to a row before it becomes a candle."""

from polyvane.candles.source import Candle

# Far outside any real price or volume, and narrow enough that no product of two values overflows.
MIN_VALUE = 1e-18
MAX_VALUE = 1e18


def normalize_candle(candle: Candle) -> Candle:
    """Return `candle`, flat at its close if it is a halted day. Raise `ValueError` if it is invalid."""
    for value in candle[1:]:
        if not (MIN_VALUE <= value <= MAX_VALUE or value == 0):
            raise ValueError(f"the value {value} is negative or out of range")
    if candle.close == 0:
        raise ValueError("close is 0")
    if candle.open == 0:
        return candle._replace(open=candle.close, high=candle.close, low=candle.close)
    if candle.high < candle.low:
        raise ValueError(f"high={candle.high} is below low={candle.low}")
    if candle.low == 0:
        raise ValueError("low is 0")
    return candle
