import pytest

from polyvane.ratings import get_rating


@pytest.mark.parametrize(
    ("ai_opinion", "expected_rating"),
    [(60, "SB"), (59, "B"), (20, "B"), (19, "N"), (-19, "N"), (-20, "BE"), (-59, "BE"), (-60, "SBE")],
)
def test_the_label_changes_at_20_and_60_on_either_side(ai_opinion, expected_rating):
    assert get_rating(ai_opinion) == expected_rating
