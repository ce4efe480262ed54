"""OKX's USDT-settled perpetual swaps."""

import datetime
from typing import Any

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter

from polyvane.candles.exchanges.perpetuals import build_perpetual_asset
from polyvane.candles.exchanges.source import ExchangeSource, Interval, to_epoch_milliseconds
from polyvane.candles.http_client import RateLimitError, TransientSourceError
from polyvane.candles.source import CandleSourceError, ListedAsset

SUCCESS_CODE = "0"
ERROR_CLASSES: dict[str, type[CandleSourceError]] = {
    "50001": TransientSourceError,  # Service temporarily unavailable
    "50004": TransientSourceError,  # Endpoint request timeout
    "50011": RateLimitError,
    "50013": TransientSourceError,  # System busy
}
CRYPTO_CATEGORY = "1"


class Envelope(BaseModel):
    code: str
    msg: str = ""
    data: list[Any] = []


class Instrument(BaseModel):
    symbol: str = Field(alias="instId")
    state: str
    contract_type: str = Field(alias="ctType")
    coin: str = Field(alias="ctValCcy")
    settlement_currency: str = Field(alias="settleCcy")
    category: str = Field(alias="instCategory", default=CRYPTO_CATEGORY)


INSTRUMENTS = TypeAdapter(list[Instrument])
# Open time, open, high, low, close, contracts, base volume, quote value, and whether the day has closed.
CANDLE_ROWS = TypeAdapter(list[tuple[AwareDatetime, float, float, float, float, Any, float, Any, bool]])


def parse_envelope(body: bytes) -> list[Any]:
    """Return the rows of a response. OKX also reports errors with HTTP 200."""
    envelope = Envelope.model_validate_json(body)
    if envelope.code != SUCCESS_CODE:
        error_class = ERROR_CLASSES.get(envelope.code, CandleSourceError)
        raise error_class(f"OKX answered error {envelope.code}: {envelope.msg}")
    return envelope.data


class OkxSource(ExchangeSource):
    name = "OKX"
    default_base_url = "https://www.okx.com"
    # The limit is 40 in 2 seconds.
    default_requests_per_second = 16
    max_page_size = 300

    async def list_assets(self) -> list[ListedAsset]:
        instruments = await self.fetch_json(
            "/api/v5/public/instruments",
            {"instType": "SWAP"},
            lambda body: INSTRUMENTS.validate_python(parse_envelope(body)),
        )
        return [
            build_perpetual_asset(instrument.symbol, instrument.coin)
            for instrument in instruments
            if instrument.state == "live"
            and instrument.contract_type == "linear"
            and instrument.settlement_currency == "USDT"
            and instrument.category == CRYPTO_CATEGORY
        ]

    async def fetch_page(self, symbol: str, end_time: datetime.datetime, row_count: int) -> list[Interval]:
        rows = await self.fetch_json(
            "/api/v5/market/candles",
            # `1D` would open at 16:00 UTC. `after` asks for older rows.
            {"instId": symbol, "bar": "1Dutc", "limit": row_count, "after": to_epoch_milliseconds(end_time)},
            lambda body: CANDLE_ROWS.validate_python(parse_envelope(body)),
        )
        return [
            Interval(open_time, open_price, high, low, close, base_volume)
            for open_time, open_price, high, low, close, _, base_volume, _, is_closed in rows
            if is_closed
        ]
