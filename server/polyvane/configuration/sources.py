"""The `[markets.source]` tables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, HttpUrl, ValidationInfo, field_validator

from polyvane.configuration.section import ConfigurationSection, resolve_path

TICKER_PLACEHOLDER = "{ticker}"


def is_url(uri: str) -> bool:
    return uri.lower().startswith(("http://", "https://"))


def resolve_uri(uri: str, info: ValidationInfo) -> str:
    if is_url(uri):
        return uri
    if "://" in uri:
        raise ValueError("must be a file path or an http:// or https:// URL")
    return str(resolve_path(Path(uri), info))


def require_text_encoding(encoding: str) -> str:
    try:
        "text".encode(encoding)
    except LookupError:
        raise ValueError("must be a text encoding such as utf-8-sig or cp949") from None
    return encoding


ResolvedUri = Annotated[str, AfterValidator(resolve_uri)]
TextEncoding = Annotated[str, AfterValidator(require_text_encoding)]
RequestRate = Annotated[float, Field(gt=0, allow_inf_nan=False)]


class CsvSourceConfiguration(ConfigurationSection):
    type: Literal["csv"]
    listing_uri: ResolvedUri
    candle_uri_template: ResolvedUri
    encoding: TextEncoding = "utf-8-sig"
    listing_encoding: TextEncoding | None = None
    # A `strptime` format. Both options are needed only for files that are ambiguous without them.
    date_format: str | None = None
    decimal_separator: Literal[".", ","] | None = None
    # Applies to URLs only.
    max_requests_per_second: RequestRate = 10

    @field_validator("candle_uri_template")
    @classmethod
    def require_ticker_placeholder(cls, template: str) -> str:
        if TICKER_PLACEHOLDER not in template:
            raise ValueError(f"must contain {TICKER_PLACEHOLDER}")
        return template

    @field_validator("date_format")
    @classmethod
    def require_date_directives(cls, date_format: str | None) -> str | None:
        if date_format is not None and date_format.count("%d") != 1:
            raise ValueError('must be a strptime format such as "%d/%m/%Y"')
        return date_format


class ExchangeSourceConfiguration(ConfigurationSection):
    type: Literal["upbit", "bithumb", "okx", "binance"]
    base_url: HttpUrl | None = None
    # The default is just below the exchange's limit. Lower it when other programs share the IP address.
    max_requests_per_second: RequestRate | None = None


SourceConfiguration = Annotated[
    CsvSourceConfiguration | ExchangeSourceConfiguration, Field(discriminator="type")
]
