import pytest

from polyvane.candles.csv_files.listing_file import parse_listing_file
from polyvane.candles.source import CandleSourceError, ListedAsset

SAMSUNG = ListedAsset("005930", "005930", "SamsungElectronics", "삼성전자")


def parse(text):
    return parse_listing_file(text, "assets.csv")


def test_own_format_has_ticker_and_both_names():
    assert parse("ticker,name,name_local,exchange\n005930,SamsungElectronics,삼성전자,KOSPI\n") == [SAMSUNG]


def test_krx_listing_uses_the_short_code_and_the_short_name():
    text = (
        "표준코드,단축코드,한글 종목명,한글 종목약명,영문 종목명\n"
        '"KR7005930003","005930","삼성전자보통주","삼성전자","SamsungElectronics"\n'
    )
    assert parse(text) == [SAMSUNG]


def test_nasdaq_listing_drops_test_issues_and_the_footer():
    text = (
        "Symbol|Security Name|Market Category|Test Issue\r\n"
        "ACME|Acme, Inc. - Common Stock|Q|N\r\n"
        "ZTST|Test Stock|G|Y\r\nFile Creation Time: 0108202718:00|||\r\n"
    )
    assert parse(text) == [ListedAsset("ACME", "ACME", "Acme, Inc.")]


@pytest.mark.parametrize(
    "text", ["ticker,name,name_local\n0126Z0,,가나전자\n", ",Code,Name\n0,0126Z0,가나전자\n"]
)
def test_korean_name_serves_as_both_names_when_it_is_the_only_one(text):
    assert parse(text) == [ListedAsset("0126Z0", "0126Z0", "가나전자", "가나전자")]


def test_tickers_stay_text():
    assert [asset.ticker for asset in parse("ticker\nNA\nBRK/B\n000020\nTRUE\n")] == [
        "NA",
        "BRK/B",
        "000020",
        "TRUE",
    ]


def test_repeated_row_and_header_give_one_asset():
    assert parse("ticker,name\nA,Acme\nticker,name\nA,Acme\n") == [ListedAsset("A", "A", "Acme")]


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("name\nAcme\n", "assets.csv has no ticker column"),
        ("ticker,name\nA,Acme, Inc.\n", "assets.csv, line 2 has more cells than the header"),
        ("ticker,name\n,Acme\n", "assets.csv, line 2: the ticker must have 1 to 40 characters"),
    ],
)
def test_malformed_listing_fails_as_a_whole(text, message):
    with pytest.raises(CandleSourceError, match=message):
        parse(text)
