"""Reads the daily candles of one asset from CSV text."""

import datetime
from collections.abc import Iterator
from itertools import chain
from typing import NamedTuple

from polyvane.candles.csv_files.dates import parse_dates
from polyvane.candles.csv_files.listing_file import TICKER_COLUMN_NAMES
from polyvane.candles.csv_files.numbers import infer_decimal_separator, parse_number
from polyvane.candles.csv_files.table import Row, Table, normalize_column_name, parse_table
from polyvane.candles.source import Candle, CandleSourceError
from polyvane.candles.validation import normalize_candle

# In order of preference. `Price` is the close at Investing.com and the date in a yfinance download.
COLUMN_NAMES = {
    "date": ("date", "일자", "날짜", "tradedate", "datetime", "timestamp", "time", "price"),
    "open": ("open", "시가"),
    "high": ("high", "고가"),
    "low": ("low", "저가"),
    "close": ("close", "closelast", "종가", "price", "last"),
    "volume": ("volume", "vol", "거래량"),
}
# Preferred only as a complete set: a lone `Adj Close` does not match the other prices.
ADJUSTED_COLUMN_NAMES = ("adjopen", "adjhigh", "adjlow", "adjclose", "adjvolume")
KNOWN_COLUMN_NAMES = {
    *chain.from_iterable(COLUMN_NAMES.values()),
    *ADJUSTED_COLUMN_NAMES,
    *TICKER_COLUMN_NAMES,
}


class CandleFile(NamedTuple):
    candles: list[Candle]
    skipped_rows: list[str]


def find_candle_columns(table: Table) -> list[int]:
    """Return the column index of each field of `Candle`."""
    indices: list[int] = []
    is_adjusted = set(ADJUSTED_COLUMN_NAMES).issubset(table.header)
    for field, names in COLUMN_NAMES.items():
        index = table.find_column((f"adj{field}", *names) if is_adjusted else names)
        if index is None or index in indices:
            raise CandleSourceError(
                f"{table.location} has no {field} column. Name one of its columns {field!r}"
            )
        indices.append(index)
    return indices


def require_single_asset(table: Table) -> None:
    ticker_index = table.find_column(TICKER_COLUMN_NAMES)
    if ticker_index is None:
        return
    tickers = {row.get_cell(ticker_index) for row in table.rows}
    ticker_count = len({normalize_column_name(ticker) for ticker in tickers} - {"", *TICKER_COLUMN_NAMES})
    if ticker_count > 1:
        raise CandleSourceError(
            f"{table.location} holds {ticker_count} tickers, not the history of one. "
            "Point candle_uri_template at one file per ticker"
        )


def iterate_dated_rows(
    table: Table, date_index: int, date_format: str | None, skipped_rows: list[str]
) -> Iterator[tuple[datetime.date, Row]]:
    texts = [row.get_cell(date_index) for row in table.rows]
    for row, text, date in zip(
        table.rows, texts, parse_dates(texts, date_format, table.location), strict=True
    ):
        if date:
            yield date, row
        # A repeated header, or yfinance's `Ticker` and `Date` lines, is not worth a report.
        elif normalize_column_name(text) not in KNOWN_COLUMN_NAMES:
            skipped_rows.append(f"{table.describe_row(row)}: {text[:40]!r} is not a date")


def parse_candle_file(
    text: str,
    location: str,
    *,
    through_date: datetime.date,
    candle_count: int,
    date_format: str | None = None,
    decimal_separator: str | None = None,
) -> CandleFile:
    """Return the newest `candle_count` valid candles through `through_date`, oldest first."""
    table = parse_table(text, location, KNOWN_COLUMN_NAMES)
    require_single_asset(table)
    date_index, *value_indices = find_candle_columns(table)
    if not table.rows:
        raise CandleSourceError(f"{location} has a header but no rows")
    skipped_rows: list[str] = []
    dated_rows = sorted(iterate_dated_rows(table, date_index, date_format, skipped_rows), reverse=True)
    separator = decimal_separator or infer_decimal_separator(
        (row.get_cell(index) for _, row in dated_rows for index in value_indices), table.delimiter, location
    )

    candles: dict[datetime.date, Candle] = {}
    for date, row in dated_rows:
        if date > through_date:
            continue
        if len(candles) == candle_count and date not in candles:
            break
        try:
            if table.has_extra_cells(row):
                raise ValueError("the row has more cells than the header")
            values = [parse_number(row.get_cell(index), separator) for index in value_indices]
            candle = normalize_candle(Candle(date, *values))
        except ValueError as error:
            skipped_rows.append(f"{table.describe_row(row)}: {error}")
            continue
        if candles.setdefault(date, candle) != candle:
            raise CandleSourceError(
                f"{table.describe_row(row)}: another row for {date} has other values. Keep one row per day"
            )
    if skipped_rows and not candles:
        raise CandleSourceError(f"No valid candle in {skipped_rows[0]}")
    return CandleFile(list(reversed(candles.values())), skipped_rows)
