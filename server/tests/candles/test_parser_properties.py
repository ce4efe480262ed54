import csv
import datetime
import io
from contextlib import suppress
from pathlib import PurePosixPath

from hypothesis import given
from hypothesis import strategies as st

from polyvane.candles.csv_files.candle_file import parse_candle_file
from polyvane.candles.csv_files.dates import parse_dates
from polyvane.candles.csv_files.listing_file import parse_listing_file
from polyvane.candles.csv_files.numbers import parse_number
from polyvane.candles.csv_files.uris import fill_ticker
from polyvane.candles.source import Candle, CandleSourceError

DATES = st.dates(datetime.date(1970, 1, 1), datetime.date(2060, 12, 31))
UNAMBIGUOUS_DATE_FORMATS = st.sampled_from(
    ["%Y-%m-%d", "%Y%m%d", "%Y. %m. %d.", "%Y년 %m월 %d일", "%b %d, %Y", "%a, %d %B %Y", "%d-%b-%y"]
)
TIME_SUFFIXES = st.sampled_from(["", " 00:00:00-05:00", "T00:00:00.000Z", " 4:00 PM"])
PRICES = st.floats(1e-9, 1e9)
CELLS = st.sampled_from(["0", "1", "2.5", "-1", "inf", "1e999"]) | st.text('0123456789,.-e"\n$M²', max_size=6)


@st.composite
def candles(draw):
    low, open_price, close, high = sorted(draw(st.tuples(PRICES, PRICES, PRICES, PRICES)))
    return Candle(draw(DATES), open_price, high, low, close, draw(st.integers(0, 10**12)))


def parse_candles(text, **options):
    return parse_candle_file(
        text, "X.csv", through_date=datetime.date.max, candle_count=180, **options
    ).candles


@given(
    expected=st.lists(candles(), min_size=1, max_size=5, unique_by=lambda candle: candle.date),
    columns=st.permutations(Candle._fields),
    delimiter=st.sampled_from(",;\t|"),
    line_ending=st.sampled_from(["\n", "\r\n", "\r"]),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_layout_does_not_change_the_candles(expected, columns, delimiter, line_ending, quoting):
    output = io.StringIO()
    writer = csv.DictWriter(output, columns, delimiter=delimiter, lineterminator=line_ending, quoting=quoting)
    writer.writeheader()
    writer.writerows(candle._asdict() for candle in expected)
    assert parse_candles(output.getvalue(), decimal_separator=".") == sorted(expected)


@given(dates=st.lists(DATES, min_size=1), date_format=UNAMBIGUOUS_DATE_FORMATS, time_suffix=TIME_SUFFIXES)
def test_unambiguous_date_spellings_are_read(dates, date_format, time_suffix):
    assert parse_dates([date.strftime(date_format) + time_suffix for date in dates], None, "X.csv") == dates


@given(
    dates=st.lists(DATES, min_size=1, max_size=4),
    date_format=st.sampled_from(["%d/%m/%Y", "%m/%d/%Y", "%d.%m.%y", "%m/%d/%y", "%y-%m-%d"]),
)
def test_ambiguous_date_spellings_are_refused_or_read_correctly(dates, date_format):
    with suppress(CandleSourceError):
        assert parse_dates([date.strftime(date_format) for date in dates], None, "X.csv") == dates


@given(
    value=st.decimals(0, 10**12, places=4),
    separators=st.sampled_from([(",", "."), (".", ","), (" ", ","), ("'", "."), ("", ",")]),
)
def test_digit_grouping_does_not_change_a_number(value, separators):
    group_separator, decimal_separator = separators
    text = f"{value:,}".translate({ord(","): group_separator, ord("."): decimal_separator})
    assert parse_number(text, decimal_separator) == float(value)


@given(rows=st.lists(st.lists(CELLS, min_size=5, max_size=6).map(",".join), max_size=4))
def test_any_rows_give_valid_candles_or_a_source_error(rows):
    text = "date,open,high,low,close,volume\n" + "\n".join(f"2026-03-12,{row}" for row in rows)
    with suppress(CandleSourceError):
        assert all(0 < candle.low <= candle.high and candle.volume >= 0 for candle in parse_candles(text))


@given(text=st.text())
def test_any_listing_text_gives_named_assets_or_a_source_error(text):
    with suppress(CandleSourceError):
        assert all(
            asset.ticker and asset.name for asset in parse_listing_file(f"ticker,name\n{text}", "X.csv")
        )


@given(ticker=st.text("./\\:A%?#\0", min_size=1))
def test_ticker_fills_exactly_one_path_segment(ticker):
    with suppress(CandleSourceError):
        _, directory, segment, file_name = PurePosixPath(fill_ticker("/data/{ticker}/day.csv", ticker)).parts
        assert (directory, file_name) == ("data", "day.csv")
        assert segment != ".."
