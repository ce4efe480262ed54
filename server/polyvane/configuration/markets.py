"""The `[[markets]]` entries."""

from datetime import time
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import Field

from polyvane.configuration.section import ConfigurationSection, DisplayName
from polyvane.configuration.sources import SourceConfiguration


class MarketDefinition(ConfigurationSection):
    """What the pipeline knows about a market, whichever source supplies its candles."""

    id: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
    name: DisplayName
    timezone: ZoneInfo
    close_time: time
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3,5}$")]
    core_asset_count: int = Field(default=100, ge=1)
    price_limit_pct: float | None = Field(default=None, gt=0)
    active: bool = True


class MarketConfiguration(MarketDefinition):
    source: SourceConfiguration
