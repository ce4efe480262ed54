from datetime import date

import pytest

from polyvane.candles.csv_files.candle_file import parse_candle_file
from polyvane.candles.source import Candle, CandleSourceError

HEADER = "date,open,high,low,close,volume\n"
FIRST_ROW = "2026-03-12,1010,1030.5,1000,1020,1500000\n"
SECOND_ROW = "2026-03-13,1020,1060,1015,1050.25,2250000\n"
CANDLES = [
    Candle(date(2026, 3, 12), 1010, 1030.5, 1000, 1020, 1_500_000),
    Candle(date(2026, 3, 13), 1020, 1060, 1015, 1050.25, 2_250_000),
]
FORMATS = {
    "clean": HEADER + FIRST_ROW + SECOND_ROW,
    "nasdaq": "Date, Close/Last, Volume, Open, High, Low\n"
    "03/13/2026, $1050.25, 2250000, $1020, $1060, $1015\n03/12/2026, $1020, 1500000, $1010, $1030.5, $1000\n",
    "stooq_bulk": "<TICKER>,<PER>,<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>,<VOL>,<OPENINT>\r\n"
    "X.US,D,20260312,000000,1010,1030.5,1000,1020,1500000,0\r\n"
    "X.US,D,20260313,000000,1020,1060,1015,1050.25,2250000,0\r\n",
    "yahoo": "Date,Open,High,Low,Close,Adj Close,Volume\n"
    "2026-03-12,1010,1030.5,1000,1020,990,1500000\n2026-03-13,1020,1060,1015,1050.25,999,2250000\n",
    "yfinance": "Price,Close,High,Low,Open,Volume\nTicker,X,X,X,X,X\nDate,,,,,\n"
    "2026-03-12,1020,1030.5,1000,1010,1500000\n2026-03-13,1050.25,1060,1015,1020,2250000\n",
    "tiingo": "date,close,high,low,open,volume,adjClose,adjHigh,adjLow,adjOpen,adjVolume\n"
    "2026-03-12,2040,2061,2000,2020,750000,1020,1030.5,1000,1010,1500000\n"
    "2026-03-13,1050.25,1060,1015,1020,2250000,1050.25,1060,1015,1020,2250000\n",
    "investing": '"Date","Price","Open","High","Low","Vol.","Change %"\n'
    '"03/13/2026","1,050.25","1,020.00","1,060.00","1,015.00","2.25M","2.97%"\n'
    '"03/12/2026","1,020.00","1,010.00","1,030.50","1,000.00","1.50M","-0.10%"\n',
    "krx": "일자,종가,대비,시가총액,시가,고가,저가,거래량_정규시장,거래량\n"
    '"2026/03/13","1050.25","30","9","1020","1060","1015","1","2250000"\n'
    '"2026/03/12","1020","-1","9","1010","1030.5","1000","1","1500000"\n',
    "pykrx": "날짜,시가,고가,저가,종가,거래량\n" + FIRST_ROW + SECOND_ROW,
    "european_spreadsheet": "Prices of X\n\nDATE;OPEN;HIGH;LOW;CLOSE;VOLUME\n"
    "12.03.2026;1.010;1.030,5;1.000;1.020;1.500.000\n;;;;;\n13.03.2026;1.020;1.060;1.015;1.050,25;2.250.000\n",
    "concatenated_downloads": HEADER + FIRST_ROW + SECOND_ROW + HEADER + SECOND_ROW,
}


def parse(text, **options):
    return parse_candle_file(text, "X.csv", **({"through_date": date.max, "candle_count": 180} | options))


@pytest.mark.parametrize("format_name", FORMATS)
def test_every_format_gives_the_same_candles(format_name):
    assert parse(FORMATS[format_name]) == (CANDLES, [])


def test_unfinished_day_is_left_out():
    assert parse(FORMATS["clean"], through_date=date(2026, 3, 12)).candles == CANDLES[:1]


def test_only_the_newest_candles_are_returned():
    assert parse(FORMATS["clean"], candle_count=1).candles == CANDLES[1:]


@pytest.mark.parametrize("volume", [0, 120])
def test_halted_day_is_flat_at_its_close(volume):
    candles = parse(f"{HEADER}2026-03-12,0,0,0,48950,{volume}\n").candles
    assert candles == [Candle(date(2026, 3, 12), 48950, 48950, 48950, 48950, volume)]


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("2026-03-13,null,null,null,null,null", "'null' is not a number"),
        ("2026-03-13,,,,,", "a price or the volume is empty"),
        ("2026-03-13,5,6", "a price or the volume is empty"),
        ("2026-03-13,0,0,0,0,0", "close is 0"),
        ("2026-03-13,5,6,0,5,1", "low is 0"),
        ("2026-03-13,5,4,6,5,1", "high=4.0 is below low=6.0"),
        ("2026-03-13,5,6,4,-5,1", "the value -5.0 is negative or out of range"),
        ("2026-03-13,5,6,4,NaN,1", "the value nan is negative or out of range"),
        ("2026-03-13,5,6,4,5,1e300", "the value 1e+300 is negative or out of range"),
        ("2026-03-13,5,6,4,5,1,000", "the row has more cells than the header"),
        ("2026-02-30,5,6,4,5,1", "'2026-02-30' is not a date"),
    ],
)
def test_invalid_row_is_skipped_and_reported_with_its_line(row, reason):
    assert parse(f"Title\n{HEADER}{FIRST_ROW}\n{row}\n") == (CANDLES[:1], [f"X.csv, line 5: {reason}"])


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "X.csv is empty"),
        (HEADER, "X.csv has a header but no rows"),
        (FIRST_ROW, "X.csv has no header"),
        ("<!DOCTYPE html><html></html>", "X.csv is an HTML page"),
        ("date,open,high,low,close\n2026-03-12,1,1,1,1\n", "X.csv has no volume column"),
        ("Price,Open,High,Low,Vol.\n1,1,1,1,1\n", "X.csv has no close column"),
        ("Price,Close,Close,High,Low,Open,Volume\n", "X.csv has several 'close' columns"),
        (
            "종목코드,종가,시가,고가,저가,거래량\n000010,1,1,1,1,1\n000020,1,1,1,1,1\n",
            "X.csv holds 2 tickers",
        ),
        (HEADER + FIRST_ROW + "2026-03-12,1,1,1,1,1\n", "X.csv, line 2: another row for 2026-03-12"),
        (HEADER + '2026-03-12,"1,1,1,1,1\n', "X.csv, line 2: .* Check the quotes"),
        (HEADER + "2026-03-12,x,1,1,1,1\n", "No valid candle in X.csv, line 2"),
        (HEADER + "46093,1,1,1,1,1\n", "X.csv has no row with a date.*date_format"),
        (HEADER + "03/04/2026,1,1,1,1,1\n", "X.csv has ambiguous dates.*date_format"),
        (HEADER + "13/04/2026,1,1,1,1,1\n04/14/2026,1,1,1,1,1\n", "X.csv (mixes|has ambiguous) date"),
        (
            "date;open;high;low;close;volume\n2026-03-12;1,010;1,030;1,000;1,020;5\n",
            "X.csv.*decimal_separator",
        ),
    ],
)
def test_unusable_file_gets_a_message_with_its_name(text, message):
    with pytest.raises(CandleSourceError, match=message):
        parse(text)


def test_date_format_resolves_ambiguous_dates():
    candles = parse(HEADER + "03/04/2026,1,1,1,1,1\n", date_format="%d/%m/%Y").candles
    assert candles[0].date == date(2026, 4, 3)


def test_decimal_separator_resolves_ambiguous_numbers():
    text = "date;open;high;low;close;volume\n2026-03-12;1,010;1,030;1,000;1,020;5\n"
    assert parse(text, decimal_separator=",").candles[0].close == 1.02


def test_quoted_comma_in_a_comma_separated_file_groups_thousands():
    assert parse(HEADER + '2026-03-12,"60,100","60,300","60,000","60,200",890\n').candles[0].close == 60200
