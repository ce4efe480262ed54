"""Upbit's KRW market."""

import datetime
from typing import ClassVar

from pydantic import BaseModel, NaiveDatetime, TypeAdapter

from polyvane.candles.exchanges.source import ExchangeSource, Interval
from polyvane.candles.source import CandleSourceError, ListedAsset

MARKET_PREFIX = "KRW-"


class MarketRow(BaseModel):
    market: str
    korean_name: str | None = None
    english_name: str | None = None


class CandleRow(BaseModel):
    candle_date_time_utc: NaiveDatetime
    opening_price: float
    high_price: float
    low_price: float
    trade_price: float
    candle_acc_trade_volume: float


class ErrorDetail(BaseModel):
    name: int | str
    message: str


class ErrorResponse(BaseModel):
    error: ErrorDetail


MARKET_ROWS = TypeAdapter(list[MarketRow])
CANDLE_ROWS = TypeAdapter(list[CandleRow])


class UpbitSource(ExchangeSource):
    name = "Upbit"
    default_base_url = "https://api.upbit.com"
    # The limit is 10 a second.
    default_requests_per_second: ClassVar[float] = 8
    max_page_size = 200
    candle_path: ClassVar[str] = "/v1/candles/days"

    async def list_assets(self) -> list[ListedAsset]:
        rows = await self.fetch_json(
            "/v1/market/all", {}, lambda body: MARKET_ROWS.validate_json(self.require_rows(body))
        )
        assets = []
        for row in rows:
            if row.market.startswith(MARKET_PREFIX):
                coin = row.market.removeprefix(MARKET_PREFIX)
                assets.append(ListedAsset(row.market, coin, row.english_name or coin, row.korean_name, coin))
        return assets

    async def fetch_page(self, symbol: str, end_time: datetime.datetime, row_count: int) -> list[Interval]:
        rows = await self.fetch_json(
            self.candle_path,
            {"market": symbol, "count": row_count, "to": self.format_end_time(end_time)},
            lambda body: CANDLE_ROWS.validate_json(self.require_rows(body)),
        )
        return [
            Interval(
                open_time=row.candle_date_time_utc.replace(tzinfo=datetime.UTC),
                open=row.opening_price,
                high=row.high_price,
                low=row.low_price,
                close=row.trade_price,
                volume=row.candle_acc_trade_volume,
            )
            for row in rows
        ]

    def format_end_time(self, end_time: datetime.datetime) -> str:
        return end_time.strftime("%Y-%m-%dT%H:%M:%SZ")

    def require_rows(self, body: bytes) -> bytes:
        """Return `body`, unless it is the error object that Bithumb sends with HTTP 200."""
        if body.lstrip().startswith(b"{"):
            error = ErrorResponse.model_validate_json(body).error
            raise CandleSourceError(f"{self.name} answered error {error.name}: {error.message}")
        return body
