"""The `[markets.source]` tables."""

from typing import Annotated, Literal

from pydantic import Field, HttpUrl

from polyvane.configuration.section import ConfigurationSection


class CsvSourceConfiguration(ConfigurationSection):
    type: Literal["csv"]
    listing_uri: str
    candle_uri_template: str
    encoding: str = "utf-8-sig"
    date_format: str | None = None


class ExchangeSourceConfiguration(ConfigurationSection):
    type: Literal["upbit", "bithumb", "okx", "binance"]
    base_url: HttpUrl | None = None


SourceConfiguration = Annotated[
    CsvSourceConfiguration | ExchangeSourceConfiguration, Field(discriminator="type")
]
