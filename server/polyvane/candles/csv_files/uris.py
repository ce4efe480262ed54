"""Turns the configured URIs into file paths and URLs, and into names that are safe to print."""

import os
import re
from urllib.parse import quote

from polyvane.candles.source import CandleSourceError, SourceUnavailableError
from polyvane.configuration.sources import TICKER_PLACEHOLDER, is_url

VARIABLE_PATTERN = re.compile(r"\$\{(\w+)\}")
# Path separators, the colon of a Windows drive, and control characters.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[/\\:\x00-\x1f]")
CREDENTIALS_AND_QUERY_PATTERN = re.compile(r"(?<=://)[^/]*@|[?#].*")


def fill_ticker(template: str, ticker: str) -> str:
    """Insert `ticker` as a single path segment. `BRK/B` becomes `BRK-B`, as most vendors spell it."""
    segment = UNSAFE_CHARACTER_PATTERN.sub("-", ticker)
    if not segment.strip("."):
        raise CandleSourceError(f"ticker={ticker!r} cannot be part of a file name or URL")
    return template.replace(TICKER_PLACEHOLDER, quote(segment, safe="") if is_url(template) else segment)


def expand_variables(url: str) -> str:
    """Replace each `${NAME}` in `url` with the percent-encoded value of that environment variable."""

    def get_value(match: re.Match[str]) -> str:
        if not (value := os.environ.get(match[1])):
            raise SourceUnavailableError(
                f"The environment variable {match[1]} is not set; {describe_url(url)} needs it"
            )
        return quote(value, safe=":/")

    return VARIABLE_PATTERN.sub(get_value, url)


def describe_url(url: str) -> str:
    """Return the unexpanded `url` without its credentials and query, which can hold a literal secret."""
    return CREDENTIALS_AND_QUERY_PATTERN.sub("", url)
