"""Builds the candle source that a market's configuration names."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx2

from polyvane.candles.csv_files.source import CsvSource
from polyvane.candles.exchanges.binance import BinanceSource
from polyvane.candles.exchanges.bithumb import BithumbSource
from polyvane.candles.exchanges.okx import OkxSource
from polyvane.candles.exchanges.source import ExchangeSource
from polyvane.candles.exchanges.upbit import UpbitSource
from polyvane.candles.http_client import SourceHttpClient
from polyvane.candles.source import CandleSource
from polyvane.configuration.sources import CsvSourceConfiguration, SourceConfiguration

EXCHANGE_SOURCES: dict[str, type[ExchangeSource]] = {
    "upbit": UpbitSource,
    "bithumb": BithumbSource,
    "okx": OkxSource,
    "binance": BinanceSource,
}


@asynccontextmanager
async def open_candle_source(configuration: SourceConfiguration) -> AsyncIterator[CandleSource]:
    """Yield a source whose calls share one rate limit and one record of a ban. Opening sends no request."""
    async with httpx2.AsyncClient() as client:
        if isinstance(configuration, CsvSourceConfiguration):
            yield CsvSource(configuration, SourceHttpClient(client, configuration.max_requests_per_second))
        else:
            source_class = EXCHANGE_SOURCES[configuration.type]
            base_url = str(configuration.base_url or source_class.default_base_url)
            request_rate = configuration.max_requests_per_second or source_class.default_requests_per_second
            yield source_class(base_url, SourceHttpClient(client, request_rate))
