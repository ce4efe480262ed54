"""Reads the delay that a rate-limited or unavailable HTTP service asks for."""

import re
from collections.abc import Mapping
from datetime import UTC
from email.utils import parsedate_to_datetime

from polyvane.clock import get_utc_now

NUMBER_PATTERN = re.compile(r"[0-9]+(\.[0-9]+)?")


def parse_retry_after(headers: Mapping[str, str]) -> float | None:
    """Return the delay that `headers` ask for in seconds, or None when they name no valid one."""
    if NUMBER_PATTERN.fullmatch(milliseconds := headers.get("retry-after-ms", "")):
        return float(milliseconds) / 1000
    if NUMBER_PATTERN.fullmatch(retry_after := headers.get("retry-after", "")):
        return float(retry_after)
    try:
        retry_at = parsedate_to_datetime(retry_after)
    except (ValueError, OverflowError):
        return None
    return max(0, (retry_at.replace(tzinfo=retry_at.tzinfo or UTC) - get_utc_now()).total_seconds())
