from datetime import timedelta

from polyvane.candles.source import Candle, CandleSourceError, ListedAsset
from tests.support.clock import TRADING_DATE


def days_before(day_count):
    return TRADING_DATE - timedelta(days=day_count)


def build_candles(candle_count, last_date=TRADING_DATE, volume=1000.0):
    """Return one candle per calendar day. A date has the same prices in every call, and no two dates do."""
    candles = []
    for age in reversed(range(candle_count)):
        date = last_date - timedelta(days=age)
        close = 2000.0 + (date - TRADING_DATE).days
        candles.append(Candle(date, close - 1, close + 2, close - 2, close, volume))
    return candles


def halve_prices(candles):
    return [Candle(candle.date, *(price / 2 for price in candle[1:5]), candle.volume) for candle in candles]


class MemorySource:
    """Returns exactly the requested candles, as an exchange does. A value may also be an error to raise."""

    def __init__(self, **candles_by_symbol):
        self.candles_by_symbol = candles_by_symbol
        self.listing_error = None
        self.requests = []

    async def list_assets(self):
        if self.listing_error:
            raise self.listing_error
        return [ListedAsset(symbol, symbol, symbol) for symbol in self.candles_by_symbol]

    async def fetch_candles(self, symbol, *, through_date, candle_count):
        self.requests.append((symbol, candle_count))
        candles = self.candles_by_symbol[symbol]
        if isinstance(candles, CandleSourceError):
            raise candles
        return [candle for candle in candles if candle.date <= through_date][-candle_count:]
