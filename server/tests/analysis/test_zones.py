import pytest

from polyvane.analysis.zones import get_level, get_zone


@pytest.mark.parametrize(
    ("index_value", "expected_level", "expected_zone"),
    [(39, "low", "fear"), (40, "middle", "neutral"), (60, "middle", "neutral"), (61, "high", "greed")],
)
def test_the_middle_band_includes_40_and_60(index_value, expected_level, expected_zone):
    assert (get_level(index_value), get_zone(index_value)) == (expected_level, expected_zone)
