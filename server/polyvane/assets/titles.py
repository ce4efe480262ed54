"""The name that rows and pushes lead with."""

import re

KOREAN_STOCK_CODE_PATTERN = re.compile(r"[0-9]{4}[0-9A-Z]{2}")


def get_asset_title(ticker: str, name_local: str | None) -> str:
    """Return `name_local` when `ticker` is a Korean stock code, which few users recognise."""
    if name_local and KOREAN_STOCK_CODE_PATTERN.fullmatch(ticker):
        return name_local
    return ticker
