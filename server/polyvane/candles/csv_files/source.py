"""The candle source for CSV files in a directory or behind a URL template."""

import asyncio
import datetime
from pathlib import Path

from polyvane.candles.csv_files.candle_file import parse_candle_file
from polyvane.candles.csv_files.listing_file import parse_listing_file
from polyvane.candles.csv_files.table import decode_text
from polyvane.candles.csv_files.uris import describe_url, expand_variables, fill_ticker
from polyvane.candles.http_client import MAX_BODY_BYTES, SourceHttpClient, require_size_within_limit
from polyvane.candles.source import CANDLE_WINDOW_SIZE, Candle, CandleSourceError, ListedAsset
from polyvane.configuration.sources import CsvSourceConfiguration, is_url


def read_file(path: str) -> bytes:
    try:
        with Path(path).open("rb") as file:
            content = file.read(MAX_BODY_BYTES + 1)
    except OSError as error:
        raise CandleSourceError(f"Cannot read {path}: {error.strerror}") from None
    require_size_within_limit(len(content), path)
    return content


class CsvSource:
    def __init__(self, configuration: CsvSourceConfiguration, http_client: SourceHttpClient) -> None:
        self.configuration = configuration
        self.http_client = http_client
        self.skipped_rows: dict[str, list[str]] = {}

    async def list_assets(self) -> list[ListedAsset]:
        encoding = self.configuration.listing_encoding or self.configuration.encoding
        text, location = await self.read_text(self.configuration.listing_uri, encoding)
        return parse_listing_file(text, location)

    async def fetch_candles(
        self, symbol: str, *, through_date: datetime.date, candle_count: int
    ) -> list[Candle]:
        uri = fill_ticker(self.configuration.candle_uri_template, symbol)
        text, location = await self.read_text(uri, self.configuration.encoding)
        candles, self.skipped_rows[symbol] = parse_candle_file(
            text,
            location,
            through_date=through_date,
            # The file is read anyway, so a correction anywhere in the window reaches the importer.
            candle_count=max(candle_count, CANDLE_WINDOW_SIZE),
            date_format=self.configuration.date_format,
            decimal_separator=self.configuration.decimal_separator,
        )
        return candles

    def pop_skipped_rows(self, symbol: str) -> list[str]:
        return self.skipped_rows.pop(symbol, [])

    async def read_text(self, uri: str, encoding: str) -> tuple[str, str]:
        """Return the text at `uri`, and the location that messages may show for it."""
        if is_url(uri):
            location = describe_url(uri)
            content = await self.http_client.fetch(expand_variables(uri), location=location, parse=bytes)
        else:
            location = uri
            content = await asyncio.to_thread(read_file, uri)
        return decode_text(content, encoding, location), location
