"""The interface that every provider of listings and daily candles implements."""

import datetime
from dataclasses import dataclass
from typing import NamedTuple, Protocol, runtime_checkable

from polyvane.errors import PolyvaneError

# The number of closed candles that the indices read, and so the number that an import keeps current.
CANDLE_WINDOW_SIZE = 180


class Candle(NamedTuple):
    """One closed trading day. `date` is the market's calendar date and `volume` is in base units."""

    date: datetime.date
    open: float
    high: float
    low: float
    close: float
    volume: float


@dataclass(frozen=True)
class ListedAsset:
    """One row of a listing. The fields mean the same as the columns of `Asset`."""

    symbol: str
    ticker: str
    name: str
    name_local: str | None = None
    coin: str | None = None


class CandleSourceError(PolyvaneError):
    """A source could not deliver a listing or an asset's candles."""


class SourceUnavailableError(CandleSourceError):
    """The failure affects every asset, so the market's import stops without further requests."""


class CandleSource(Protocol):
    async def list_assets(self) -> list[ListedAsset]:
        """Return every asset that the market lists now."""

    async def fetch_candles(
        self, symbol: str, *, through_date: datetime.date, candle_count: int
    ) -> list[Candle]:
        """Return the newest candles dated `through_date` or earlier, oldest first.

        The result covers the last `candle_count` trading days, as far as the asset has them. A source
        that gets older candles at no cost may return up to `CANDLE_WINDOW_SIZE`.
        """


@runtime_checkable
class SkippedRowReporter(Protocol):
    """A candle source whose data can contain invalid rows."""

    def pop_skipped_rows(self, symbol: str) -> list[str]:
        """Return the location and the reason of each row that the last fetch of `symbol` skipped."""
