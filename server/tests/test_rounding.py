from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from polyvane.rounding import round_half_away_from_zero


@pytest.mark.parametrize(
    ("value", "expected"), [("12.5", 13), ("-19.5", -20), ("0.5", 1), ("0.49999999999999999", 0), ("-0.4", 0)]
)
def test_a_half_rounds_away_from_zero(value, expected):
    assert round_half_away_from_zero(Fraction(value)) == expected


@given(st.fractions())
def test_rounding_moves_a_value_by_at_most_a_half(value):
    assert abs(round_half_away_from_zero(value) - value) <= Fraction(1, 2)
