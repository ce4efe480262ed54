from pathlib import Path

import pytest

from polyvane.configuration.file import load_configuration
from polyvane.errors import PolyvaneError

EXAMPLE_PATH = Path(__file__).parents[2] / "config.example.toml"


def load_edited_example(tmp_path, old_text, new_text):
    path = tmp_path / "config.toml"
    path.write_text(EXAMPLE_PATH.read_text().replace(old_text, new_text, 1))
    return load_configuration(path)


def test_example_has_six_markets_and_three_models():
    configuration = load_configuration(EXAMPLE_PATH)

    assert (len(configuration.markets), len(configuration.models)) == (6, 3)


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("America/New_York", "America/Atlantis", r"markets\.0\.timezone: invalid timezone"),
        ('"16:00"', '"4 pm"', r"markets\.0\.close_time"),
        ("model_id =", "model =", r"models\.0\.model: Extra inputs"),
        ('id = "KR"', 'id = "US"', "id='US' appears 2 times"),
        ('"Model B"', '"Model A"', "name='Model A' appears 2 times"),
        ("[[markets]]", "[[markets]", r"at line \d+"),
    ],
)
def test_error_names_the_key_or_line(tmp_path, old_text, new_text, expected_message):
    with pytest.raises(PolyvaneError, match=expected_message):
        load_edited_example(tmp_path, old_text, new_text)


def test_missing_file_is_named(tmp_path):
    with pytest.raises(PolyvaneError, match=r"absent\.toml"):
        load_configuration(tmp_path / "absent.toml")


def test_unknown_market_error_lists_the_configured_ones():
    with pytest.raises(PolyvaneError, match="market_id='JP'; the configuration has: US, KR"):
        load_configuration(EXAMPLE_PATH).get_market("JP")
