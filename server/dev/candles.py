"""A candle source of seeded random walks. A date's candle is the same in every request and process."""

import math
from calendar import SATURDAY
from datetime import date, timedelta
from random import Random

from dev.markets import DemoAsset, DemoMarket
from polyvane.candles.source import Candle, ListedAsset

FIRST_DATE = date(2025, 1, 1)


def is_trading_date(asset: DemoAsset, candle_date: date) -> bool:
    return asset.listing.coin is not None or candle_date.weekday() < SATURDAY


def round_to_tick(price: float, currency: str) -> float:
    if currency == "USD":
        return round(price, 2)
    significant_digit_count = 4 if currency == "KRW" or price < 1 else 6
    return float(f"{price:.{significant_digit_count}g}")


def generate_candles(asset: DemoAsset, market_id: str, currency: str, through_date: date) -> list[Candle]:
    """Return a walk with drifting trends that stays near the asset's typical price."""
    # One coin follows the same walk on every exchange, with a little noise of the market's own.
    walk_random = Random(asset.listing.coin or asset.listing.symbol)
    market_random = Random(f"{market_id}/{asset.listing.symbol}")
    volatility = 0.028 if asset.listing.coin else 0.017
    log_offset = trend = 0.0
    close = asset.typical_price
    candles = []
    for day_index in range((through_date - FIRST_DATE).days + 1):
        candle_date = FIRST_DATE + timedelta(days=day_index)
        if not is_trading_date(asset, candle_date):
            continue
        trend = 0.85 * trend + walk_random.gauss(0, volatility / 6)
        log_return = trend - 0.03 * log_offset + walk_random.gauss(0, volatility)
        log_offset += log_return
        open_price = close * math.exp(market_random.gauss(0, volatility / 8))
        close = asset.typical_price * math.exp(log_offset + market_random.gauss(0, 0.001))
        high = max(open_price, close) * (1 + abs(market_random.gauss(0, volatility / 2)))
        low = min(open_price, close) * (1 - abs(market_random.gauss(0, volatility / 2)))
        activity = market_random.lognormvariate(0, 0.2) * (0.7 + abs(log_return) / volatility / 3)
        prices = [round_to_tick(price, currency) for price in (open_price, high, low, close)]
        volume = round(asset.typical_traded_value / asset.typical_price * activity)
        candles.append(Candle._make([candle_date, *prices, volume]))
    return candles


class DemoCandleSource:
    def __init__(self, market: DemoMarket, today: date) -> None:
        self._market = market.definition
        self._assets = {asset.listing.symbol: asset for asset in market.assets}
        self._today = today

    async def list_assets(self) -> list[ListedAsset]:
        return [asset.listing for asset in self._assets.values()]

    async def fetch_candles(self, symbol: str, *, through_date: date, candle_count: int) -> list[Candle]:
        asset = self._assets[symbol]
        candles = generate_candles(asset, self._market.id, self._market.currency, through_date)
        if asset.listed_day_count is not None:
            listing_date = self._today - timedelta(days=asset.listed_day_count)
            candles = [candle for candle in candles if candle.date >= listing_date]
        return candles[-candle_count:]

    def get_next_trading_date(self, previous_date: date) -> date:
        next_date = previous_date + timedelta(days=1)
        while not any(is_trading_date(asset, next_date) for asset in self._assets.values()):
            next_date += timedelta(days=1)
        return next_date
