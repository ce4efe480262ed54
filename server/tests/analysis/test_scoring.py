import pytest
from hypothesis import given
from hypothesis import strategies as st

from polyvane.analysis.scoring import AssetScores, MarketScores, calculate_ai_opinion, calculate_market_scores
from polyvane.ratings import Rating, get_rating

OPPOSITE_RATINGS = dict(zip(Rating, reversed(Rating), strict=True))

weighted_ratings = st.lists(st.tuples(st.sampled_from(Rating), st.integers(0, 100)), min_size=2, max_size=5)
index_values = st.integers(0, 100)
asset_scores = st.builds(
    AssetScores, st.integers(-100, 100), index_values, index_values, index_values, st.floats(-99, 99)
)


def build_scores(**values):
    defaults = {
        "ai_opinion": 0,
        "volume_index": 50,
        "trend_index": 50,
        "volatility_index": 50,
        "change_pct": 0,
    }
    return AssetScores(**(defaults | values))


def test_ai_opinion_weights_each_rating_by_confidence():
    assert calculate_ai_opinion([("B", 80), ("N", 50), ("SB", 70)]) == 55


def test_ai_opinion_is_zero_when_total_confidence_is_zero():
    assert calculate_ai_opinion([("SB", 0), ("B", 0)]) == 0


def test_the_label_comes_from_the_rounded_ai_opinion():
    ai_opinion = calculate_ai_opinion([("BE", 39), ("N", 61)])
    assert (ai_opinion, get_rating(ai_opinion)) == (-20, Rating.BEARISH)


@given(weighted_ratings)
def test_opposite_ratings_give_the_opposite_ai_opinion(ratings):
    opposite_ratings = [(OPPOSITE_RATINGS[rating], confidence) for rating, confidence in ratings]
    assert calculate_ai_opinion(opposite_ratings) == -calculate_ai_opinion(ratings)


@given(weighted_ratings)
def test_ai_opinion_stays_within_its_range(ratings):
    assert -100 <= calculate_ai_opinion(ratings) <= 100


def test_market_scores_are_rounded_means_and_fear_greed_combines_them():
    assets = [AssetScores(-10, 80, 70, 20, change_pct=1.5), AssetScores(-15, 21, 31, 45, change_pct=-0.2)]
    # The components are 51, 100 - 33, the mean of 90 and 39.5, and (100 - 13) / 2.
    assert calculate_market_scores(assets) == MarketScores(
        fear_greed=57, ai_opinion=-13, volume_index=51, trend_index=51, volatility_index=33
    )


@pytest.mark.parametrize(("change_pct", "expected"), [(0.1, 63), (0, 50), (-0.1, 38)])
def test_volume_moves_fear_greed_in_the_direction_of_the_change(change_pct, expected):
    assert (
        calculate_market_scores([build_scores(volume_index=100, change_pct=change_pct)]).fear_greed
        == expected
    )


@given(st.lists(asset_scores, min_size=1))
def test_fear_greed_stays_within_its_range(assets):
    assert 0 <= calculate_market_scores(assets).fear_greed <= 100
