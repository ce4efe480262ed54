"""What the exchange adapters share: validated JSON requests, paging, and aggregation into UTC days."""

import datetime
import math
from abc import ABC, abstractmethod
from collections.abc import Callable, Iterable
from itertools import groupby
from typing import ClassVar, NamedTuple, TypeVar

from pydantic import ValidationError

from polyvane.candles.http_client import SourceHttpClient
from polyvane.candles.source import Candle, CandleSourceError, ListedAsset
from polyvane.candles.validation import normalize_candle

ResponseType = TypeVar("ResponseType")


class Interval(NamedTuple):
    """One row of an exchange's candle endpoint: a day or an hour. `open_time` is in UTC."""

    open_time: datetime.datetime
    open: float
    high: float
    low: float
    close: float
    volume: float


def aggregate_days(intervals: Iterable[Interval]) -> list[Candle]:
    """Return one candle per UTC day that has an interval, oldest first."""
    candles = []
    for date, group in groupby(sorted(intervals), key=lambda interval: interval.open_time.date()):
        _, opens, highs, lows, closes, volumes = zip(*group, strict=True)
        candles.append(Candle(date, opens[0], max(highs), min(lows), closes[-1], math.fsum(volumes)))
    return candles


def to_epoch_milliseconds(time: datetime.datetime) -> int:
    return round(time.timestamp() * 1000)


class ExchangeSource(ABC):
    name: ClassVar[str]
    default_base_url: ClassVar[str]
    default_requests_per_second: ClassVar[float]
    max_page_size: ClassVar[int]
    intervals_per_day: ClassVar[int] = 1

    def __init__(self, base_url: str, http_client: SourceHttpClient) -> None:
        self.base_url = base_url.rstrip("/")
        self.http_client = http_client
        self.skipped_rows: dict[str, list[str]] = {}

    @abstractmethod
    async def list_assets(self) -> list[ListedAsset]: ...

    @abstractmethod
    async def fetch_page(self, symbol: str, end_time: datetime.datetime, row_count: int) -> list[Interval]:
        """Return the newest `row_count` intervals that open before `end_time`, in any order."""

    async def fetch_candles(
        self, symbol: str, *, through_date: datetime.date, candle_count: int
    ) -> list[Candle]:
        days = aggregate_days(await self.fetch_intervals(symbol, through_date, candle_count))
        candles = []
        self.skipped_rows[symbol] = []
        # This drops the older day that paging may have stopped inside.
        for day in days[-candle_count:]:
            try:
                candles.append(normalize_candle(day))
            except ValueError as error:
                self.skipped_rows[symbol].append(f"{self.name} {symbol}, {day.date}: {error}")
        return candles

    async def fetch_intervals(
        self, symbol: str, through_date: datetime.date, day_count: int
    ) -> list[Interval]:
        """Page backwards from the end of `through_date` until `day_count` days are complete."""
        intervals: list[Interval] = []
        end_time = datetime.datetime.combine(through_date, datetime.time.min, datetime.UTC)
        end_time += datetime.timedelta(days=1)
        missing_day_count = day_count
        while missing_day_count > 0:
            row_count = min(missing_day_count * self.intervals_per_day, self.max_page_size)
            page = await self.fetch_page(symbol, end_time, row_count)
            older_intervals = [interval for interval in page if interval.open_time < end_time]
            if not older_intervals:
                break
            intervals += older_intervals
            end_time = min(interval.open_time for interval in older_intervals)
            complete_dates = {interval.open_time.date() for interval in intervals}
            if end_time.time() != datetime.time.min:
                complete_dates.remove(end_time.date())
            missing_day_count = day_count - len(complete_dates)
        return intervals

    def pop_skipped_rows(self, symbol: str) -> list[str]:
        return self.skipped_rows.pop(symbol, [])

    async def fetch_json(
        self, path: str, params: dict[str, str | int], parse: Callable[[bytes], ResponseType]
    ) -> ResponseType:
        location = f"{self.name} {path}"
        try:
            return await self.http_client.fetch(
                self.base_url + path, location=location, parse=parse, params=params
            )
        except ValidationError as error:
            problem = error.errors()[0]
            raise CandleSourceError(
                f"{location} answered in an unknown format: {problem['msg']} at {problem['loc']}"
            ) from None
