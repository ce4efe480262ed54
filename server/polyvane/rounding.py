"""The product's one rounding rule, on exact fractions so that float error cannot move a half."""

import math
from decimal import Decimal
from fractions import Fraction


def round_half_away_from_zero(value: Fraction) -> int:
    magnitude = math.floor(abs(value) + Fraction(1, 2))
    return magnitude if value >= 0 else -magnitude


def convert_to_decimal(value: float) -> Decimal:
    """Return the number that `value` was written as: 0.285, not 0.28499999999999998."""
    return Decimal(repr(value))
