"""Reads a market's listing from CSV text: our own columns, Nasdaq's or KRX's."""

import re

from polyvane.candles.csv_files.table import normalize_column_name, parse_table
from polyvane.candles.source import CandleSourceError, ListedAsset

# In order of preference.
TICKER_COLUMN_NAMES = ("ticker", "symbol", "actsymbol", "단축코드", "종목코드", "code")
NAME_COLUMN_NAMES = ("name", "securityname", "companyname", "영문종목명")
LOCAL_NAME_COLUMN_NAMES = ("namelocal", "한글종목약명", "종목명", "한글종목명")
TEST_ISSUE_COLUMN_NAMES = ("testissue",)

NASDAQ_FOOTER_PREFIX = "File Creation Time"
COMMON_STOCK_SUFFIX_PATTERN = re.compile(r"( -)? Common Stock$")
HANGUL_PATTERN = re.compile("[가-힣]")
TICKER_PATTERN = re.compile(r".{1,40}")


def parse_listing_file(text: str, location: str) -> list[ListedAsset]:
    """Return one asset per ticker. A malformed row fails the listing, because skipping it would delist it."""
    table = parse_table(text, location, {*TICKER_COLUMN_NAMES, *NAME_COLUMN_NAMES, *LOCAL_NAME_COLUMN_NAMES})
    ticker_index = table.find_column(TICKER_COLUMN_NAMES)
    if ticker_index is None:
        raise CandleSourceError(f"{location} has no ticker column. Name one of its columns 'ticker'")
    name_index = table.find_column(NAME_COLUMN_NAMES)
    local_name_index = table.find_column(LOCAL_NAME_COLUMN_NAMES)
    test_issue_index = table.find_column(TEST_ISSUE_COLUMN_NAMES)

    assets: dict[str, ListedAsset] = {}
    for row in table.rows:
        ticker = row.get_cell(ticker_index)
        is_header = [normalize_column_name(cell) for cell in row.cells] == table.header
        if is_header or ticker.startswith(NASDAQ_FOOTER_PREFIX) or row.get_cell(test_issue_index) == "Y":
            continue
        if table.has_extra_cells(row):
            raise CandleSourceError(
                f"{table.describe_row(row)} has more cells than the header. "
                f"Quote the values that contain {table.delimiter!r}"
            )
        if not TICKER_PATTERN.fullmatch(ticker):
            raise CandleSourceError(f"{table.describe_row(row)}: the ticker must have 1 to 40 characters")
        name = COMMON_STOCK_SUFFIX_PATTERN.sub("", row.get_cell(name_index))
        name_local = row.get_cell(local_name_index) or (name if HANGUL_PATTERN.search(name) else None)
        assets.setdefault(ticker, ListedAsset(ticker, ticker, name or name_local or ticker, name_local))
    return list(assets.values())
