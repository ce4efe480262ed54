"""The `[[markets]]` entries."""

from datetime import time
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import Field, field_validator

from polyvane.configuration.section import ConfigurationSection, DisplayName
from polyvane.configuration.sources import SourceConfiguration


class MarketDefinition(ConfigurationSection):
    """What the pipeline knows about a market, whichever source supplies its candles."""

    id: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
    name: DisplayName
    timezone: ZoneInfo
    close_time: time
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3,5}$")]
    core_asset_count: int = Field(default=100, ge=1, le=1_000_000)
    price_limit_pct: float | None = Field(default=None, gt=0)
    active: bool = True

    @field_validator("close_time", mode="before")
    @classmethod
    def reject_number(cls, close_time: object) -> object:
        # pydantic would read `close_time = 16` as 16 seconds after midnight.
        if isinstance(close_time, int | float):
            raise ValueError('must be a time of day such as "16:00"')
        return close_time

    @field_validator("close_time")
    @classmethod
    def reject_utc_offset(cls, close_time: time) -> time:
        if close_time.tzinfo is not None:
            raise ValueError("must have no UTC offset, because it is a local time in `timezone`")
        return close_time


class MarketConfiguration(MarketDefinition):
    source: SourceConfiguration
