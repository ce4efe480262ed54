import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from polyvane.search.index import SearchableAsset, SearchIndex


def build_asset(ticker, name="", name_local=None, market_id="US", coin=None):
    return SearchableAsset(f"{market_id}/{ticker}", market_id, ticker, name, name_local, coin)


def find_ids(assets, query, market_id=None):
    return [match.asset_id for match in SearchIndex(assets).find_matches(query, market_id)]


SAMSUNG = build_asset("005930", "SamsungElectronics", "삼성전자", "KR")
UPBIT_BITCOIN = build_asset("BTC", "Bitcoin", "비트코인", "UPBIT_KRW", coin="BTC")
OKX_BITCOIN = build_asset("BTCUSDT", "BTC perpetual", None, "OKX_FUT", coin="BTC")


def test_exact_match_precedes_prefix_which_precedes_substring():
    assets = [build_asset("XBIT"), build_asset("BITO"), build_asset("BIT")]

    assert find_ids(assets, "bit") == ["US/BIT", "US/BITO", "US/XBIT"]


def test_equal_matches_keep_the_order_of_the_assets():
    assert find_ids([build_asset("AB"), build_asset("AA")], "a") == ["US/AB", "US/AA"]


def test_asset_that_matches_by_ticker_and_name_appears_once():
    assert find_ids([build_asset("META", "Meta Platforms")], "meta") == ["US/META"]


def test_results_stop_at_30():
    assert len(find_ids([build_asset(f"A{number}") for number in range(40)], "a")) == 30


def test_market_filter_excludes_other_markets():
    assert find_ids([UPBIT_BITCOIN, OKX_BITCOIN], "btc", "OKX_FUT") == ["OKX_FUT/BTCUSDT"]


@pytest.mark.parametrize("query", ["brk.b", "BRK-B", " brk b ", "\uff22\uff32\uff2b\uff22"])
def test_case_punctuation_and_width_do_not_matter(query):
    assert find_ids([build_asset("BRK/B")], query) == ["US/BRK/B"]


def test_accents_do_not_matter():
    assert find_ids([build_asset("EL", "Estée Lauder")], "estee") == ["US/EL"]


@pytest.mark.parametrize("query", ["", "%", "_", "  ", "\x00"])
def test_query_without_letters_or_digits_matches_nothing(query):
    assert find_ids([SAMSUNG], query) == []


@pytest.mark.parametrize(
    "query",
    [
        "ㅅ",
        "사",
        "삼",
        "삼ㅅ",
        "삼서",
        "삼성",
        "삼성젅",
        "ㅅㅅㅈㅈ",
        "전자",
        unicodedata.normalize("NFD", "삼성"),
    ],
)
def test_korean_name_matches_as_it_is_typed(query):
    assert find_ids([SAMSUNG], query) == ["KR/005930"]


def test_half_typed_compound_vowel_matches():
    assert find_ids([build_asset("000880", name_local="한화", market_id="KR")], "한호") == ["KR/000880"]


def test_initials_that_the_keyboard_merged_match():
    assert find_ids([build_asset("006400", name_local="백산", market_id="KR")], "ㅄ") == ["KR/006400"]


def test_initials_do_not_match_final_consonants():
    assert find_ids([SAMSUNG], "ㅁㅅ") == []


def test_futures_asset_matches_the_korean_name_of_its_coin():
    assert find_ids([UPBIT_BITCOIN, OKX_BITCOIN], "비트코인") == ["UPBIT_KRW/BTC", "OKX_FUT/BTCUSDT"]


@pytest.mark.parametrize(
    ("query", "expected_name"), [("btc", None), ("bitc", "Bitcoin"), ("비트", "비트코인")]
)
def test_match_carries_the_name_that_matched(query, expected_name):
    [match] = SearchIndex([UPBIT_BITCOIN]).find_matches(query, None)

    assert match.name == expected_name


@given(name=st.text(st.characters(min_codepoint=0xAC00, max_codepoint=0xD7A3), min_size=1), data=st.data())
def test_every_keystroke_prefix_of_a_korean_name_matches(name, data):
    jamo = unicodedata.normalize("NFD", name)
    typed_text = unicodedata.normalize("NFC", jamo[: data.draw(st.integers(1, len(jamo)))])

    assert find_ids([build_asset("X", name_local=name)], typed_text) == ["US/X"]
