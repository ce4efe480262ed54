import pytest

from polyvane.analysis.eligibility import SkipReason, find_skip_reason
from tests.analysis.scenario import PREVIOUS_DATE, build_candles
from tests.support.clock import TRADING_DATE


@pytest.mark.parametrize(
    ("candles", "expected"),
    [
        pytest.param(build_candles([100] * 50), None, id="50 candles"),
        pytest.param(build_candles([100] * 49), SkipReason.SHORT_HISTORY, id="49 candles"),
        pytest.param([], SkipReason.MISSING_CANDLE, id="no candles"),
        pytest.param(build_candles([100] * 50, PREVIOUS_DATE), SkipReason.MISSING_CANDLE, id="late candle"),
        pytest.param(build_candles([100] * 50, volume=0), SkipReason.ZERO_VOLUME, id="halted"),
        pytest.param(build_candles([500, *[100] * 179]), SkipReason.PRICE_LIMIT_EXCEEDED, id="old split"),
        pytest.param(build_candles([*[7.0] * 49, 9.1]), None, id="rise of exactly the limit"),
        pytest.param(build_candles([*[2.2] * 49, 1.54]), None, id="fall of exactly the limit"),
    ],
)
def test_the_window_decides_whether_an_asset_is_skipped(candles, expected):
    assert find_skip_reason(candles, TRADING_DATE, price_limit_pct=30) == expected


def test_a_market_without_a_price_limit_accepts_any_move():
    assert find_skip_reason(build_candles([500, *[100] * 59]), TRADING_DATE, price_limit_pct=None) is None
