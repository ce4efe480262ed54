"""Binance's USD-M perpetuals that are quoted in USDT."""

import datetime
from typing import Annotated, Any

from pydantic import AwareDatetime, BaseModel, BeforeValidator, Field, TypeAdapter

from polyvane.candles.exchanges.perpetuals import build_perpetual_asset
from polyvane.candles.exchanges.source import ExchangeSource, Interval, to_epoch_milliseconds
from polyvane.candles.source import ListedAsset


class Contract(BaseModel):
    symbol: str
    status: str
    contract_type: str = Field(alias="contractType")
    base_asset: str = Field(alias="baseAsset")
    quote_asset: str = Field(alias="quoteAsset")


class ExchangeInfo(BaseModel):
    symbols: list[Contract]


def drop_unused_fields(row: Any) -> Any:
    """A kline starts with the fields of `Interval`, in the same order."""
    return row[: len(Interval._fields)] if isinstance(row, list) else row


Kline = tuple[AwareDatetime, float, float, float, float, float]
KLINES = TypeAdapter(list[Annotated[Kline, BeforeValidator(drop_unused_fields)]])


class BinanceSource(ExchangeSource):
    name = "Binance"
    default_base_url = "https://fapi.binance.com"
    # The limit is a weight of 2,400 a minute, and a page of fewer than 500 rows weighs at most 2.
    default_requests_per_second = 16
    max_page_size = 499

    async def list_assets(self) -> list[ListedAsset]:
        exchange_info = await self.fetch_json("/fapi/v1/exchangeInfo", {}, ExchangeInfo.model_validate_json)
        return [
            build_perpetual_asset(contract.symbol, contract.base_asset)
            for contract in exchange_info.symbols
            if contract.status == "TRADING"
            and contract.contract_type == "PERPETUAL"
            and contract.quote_asset == "USDT"
        ]

    async def fetch_page(self, symbol: str, end_time: datetime.datetime, row_count: int) -> list[Interval]:
        # One millisecond earlier selects the same rows whether `endTime` is inclusive or not.
        end_milliseconds = to_epoch_milliseconds(end_time) - 1
        rows = await self.fetch_json(
            "/fapi/v1/klines",
            {"symbol": symbol, "interval": "1d", "limit": row_count, "endTime": end_milliseconds},
            KLINES.validate_json,
        )
        return [Interval(*row) for row in rows]
