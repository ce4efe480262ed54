import re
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


def test_commented_push_and_billing_tables_of_the_example_are_valid(tmp_path):
    required_text, marker, optional_text = EXAMPLE_PATH.read_text().partition("# [push.apns]")
    path = tmp_path / "config.toml"
    path.write_text(required_text + re.sub(r"(?m)^# (?=\[|\w+ = )", "", marker + optional_text))

    configuration = load_configuration(path)

    assert None not in dict([*configuration.push, *configuration.billing]).values()


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("America/New_York", "America/Atlantis", r"markets\.0\.timezone: invalid timezone"),
        ('"16:00"', '"4 pm"', r"markets\.0\.close_time"),
        ('"16:00"', "16", r"markets\.0\.close_time: .*time of day"),
        ('"16:00"', '"21:00Z"', r"markets\.0\.close_time: .*no UTC offset"),
        ("core_asset_count = 100", f"core_asset_count = {2**63}", r"markets\.0\.core_asset_count"),
        ('"Upbit"', r'"Up\u0000bit"', r"markets\.2\.name: .*control characters"),
        ('"upbit"', '"upbit", max_requests_per_second = inf', "max_requests_per_second: .*finite"),
        ("max_tokens = 2000", "max_tokens = inf", r"models\.1\.extra_body"),
        ("model_id =", "model =", r"models\.0\.model: Extra inputs"),
        ('id = "KR"', 'id = "US"', "id='US' appears 2 times"),
        ('"Model B"', '"Model A"', "name='Model A' appears 2 times"),
        ("[[markets]]", "[[markets]", r"at line \d+"),
    ],
)
def test_error_names_the_key_or_line(tmp_path, old_text, new_text, expected_message):
    with pytest.raises(PolyvaneError, match=expected_message):
        load_edited_example(tmp_path, old_text, new_text)


def test_key_pasted_in_place_of_its_variable_is_refused_without_being_quoted(tmp_path):
    with pytest.raises(PolyvaneError, match=r"models\.0\.api_key_env") as error_info:
        load_edited_example(tmp_path, "MODEL_A_API_KEY", "key_0a1B2c3D")

    assert "0a1B2c3D" not in str(error_info.value)


def test_missing_file_is_named(tmp_path):
    with pytest.raises(PolyvaneError, match=r"absent\.toml"):
        load_configuration(tmp_path / "absent.toml")


def test_unknown_market_error_lists_the_configured_ones():
    with pytest.raises(PolyvaneError, match="market_id='JP'; the configuration has: US, KR"):
        load_configuration(EXAMPLE_PATH).get_market("JP")
