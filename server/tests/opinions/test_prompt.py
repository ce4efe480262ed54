from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from polyvane.candles.source import Candle
from polyvane.opinions.parsing import UnusableReplyError, parse_opinion
from polyvane.opinions.prompt import INSTRUCTIONS, build_prompt, format_number
from tests.analysis.scenario import build_candles


def test_the_prompt_is_the_csv_and_then_the_instructions():
    prompt = build_prompt([Candle(date(2027, 1, 8), 10.5, 11, 10.25, 10.75, 1200)])
    assert prompt == f"date,open,high,low,close,volume\n2027-01-08,10.5,11,10.25,10.75,1200\n\n{INSTRUCTIONS}"


def test_the_prompt_holds_the_last_120_candles_oldest_first():
    candles = build_candles([100] * 180)
    rows = build_prompt(candles).partition("\n\n")[0].splitlines()[1:]
    assert [row[:10] for row in rows] == [candle.date.isoformat() for candle in candles[60:]]


@pytest.mark.parametrize(
    ("value", "expected"),
    [(0.00001462, "0.00001462"), (142_351_234.0, "142351000"), (248.13049, "248.13"), (0.0, "0")],
)
def test_a_number_has_6_significant_digits_and_no_exponent(value, expected):
    assert format_number(value) == expected


@given(st.floats(1e-12, 1e15))
def test_any_formatted_number_is_plain_and_close_to_its_value(value):
    text = format_number(value)
    assert set(text) <= set("0123456789.")
    assert float(text) == pytest.approx(value, rel=5.1e-6, abs=0)


def test_repeating_the_instructions_is_not_an_opinion():
    with pytest.raises(UnusableReplyError):
        parse_opinion(INSTRUCTIONS)
