import pytest
from hypothesis import given
from hypothesis import strategies as st

from polyvane.analysis.indices import (
    AssetIndices,
    calculate_asset_indices,
    calculate_atr_ratios,
    calculate_percentile,
    calculate_trend_index,
    calculate_volatility_index,
    calculate_volume_index,
)
from tests.analysis.scenario import build_candles


@pytest.mark.parametrize(
    ("values", "expected"),
    [([1, 2, 3], 100), ([3, 2, 1], 0), ([5, 5, 5], 50), ([1, 2, 3, 4, 2], 38), ([1, *[3] * 7, 2], 13)],
)
def test_a_percentile_ranks_the_last_value_among_the_others(values, expected):
    assert calculate_percentile(values) == expected


def test_the_volume_index_ranks_today_among_the_59_days_before():
    volumes = [*[9000] * 20, 9000, *[10] * 58, 500]
    candles = build_candles([100] * 80)
    candles = [candle._replace(volume=volume) for candle, volume in zip(candles, volumes, strict=True)]
    assert calculate_volume_index(candles) == 98


@pytest.mark.parametrize(("close", "expected"), [(100, 50), (105, 74), (95, 25), (120, 100), (80, 0)])
def test_the_trend_index_compares_the_close_with_an_average_that_includes_today(close, expected):
    assert calculate_trend_index(build_candles([*[500] * 10, *[100] * 49, close])) == expected


@pytest.mark.parametrize(("other_close", "close", "expected"), [(9.99, 10.01, 51), (10.03, 9.97, 49)])
def test_a_trend_index_at_exactly_a_half_rounds_up_despite_float_error(other_close, close, expected):
    assert calculate_trend_index(build_candles([*[10.0] * 48, other_close, close])) == expected


def test_atr_is_seeded_with_a_mean_and_then_smoothed_over_gaps():
    # Fourteen true ranges of 2, then a gap up with a true range of 16.
    assert calculate_atr_ratios(build_candles([*[85] * 15, 100])) == pytest.approx([2 / 85, 3 / 100])


def test_the_volatility_index_ranks_today_among_the_119_days_before():
    candles = build_candles([100] * 180)
    # The ATR decays from this day on, so only the 9 days before it in the window rank lower than today.
    candles[69] = candles[69]._replace(high=150)
    assert calculate_volatility_index(candles) == 8


@given(st.floats(1e-6, 1e8), st.floats(1.001, 1.5), st.integers(50, 180))
def test_a_flat_window_gives_50_for_every_index(close, high_ratio, candle_count):
    candles = [
        candle._replace(high=close * high_ratio, low=close)
        for candle in build_candles([close] * candle_count)
    ]
    assert calculate_asset_indices(candles) == AssetIndices(50, 50, 50, change_pct=0)


def test_candles_before_the_last_180_do_not_count():
    closes = [100.0] * 180
    assert calculate_asset_indices(build_candles([9e9, *closes])) == calculate_asset_indices(
        build_candles(closes)
    )


@given(st.lists(st.floats(2, 1e6), min_size=50, max_size=70))
def test_every_index_stays_within_0_to_100(closes):
    indices = calculate_asset_indices(build_candles(closes))
    assert all(
        0 <= value <= 100 for value in (indices.volume_index, indices.trend_index, indices.volatility_index)
    )
