"""Reads a file's date column, and refuses to guess between day-first and month-first."""

import datetime
import re
from collections import Counter
from collections.abc import Mapping, Sequence
from contextlib import suppress
from functools import lru_cache
from itertools import chain

from polyvane.candles.source import CandleSourceError

FIELD_ORDERS = ("ymd", "mdy", "dmy")
MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
MONTH_NUMBERS = {name: str(number) for number, name in enumerate(MONTH_NAMES, start=1)}
TIME_PATTERN = re.compile(r"[T\s]\d{1,2}:\d{2}.*")
COMPACT_DATE_PATTERN = re.compile(r"((?:19|20)\d\d)(\d\d)(\d\d)")
# Separators, weekday names and suffixes such as 년 are not fields.
FIELD_PATTERN = re.compile(rf"\d+|{'|'.join(MONTH_NAMES)}")
MAX_DATE_LENGTH = 50
# A two-digit year from 69 is in the 1900s, as in `strptime`.
CENTURY_PIVOT_YEAR = 69


def build_date(fields: Mapping[str, str]) -> datetime.date:
    """Build a date from the texts of `y`, `m` and `d`. Raise `ValueError` if they do not form one."""
    if len(fields["y"]) not in (2, 4):
        raise ValueError(f"year={fields['y']!r} has neither 2 nor 4 digits")
    year = int(fields["y"])
    if len(fields["y"]) == 2:
        year += 1900 if year >= CENTURY_PIVOT_YEAR else 2000
    return datetime.date(year, int(MONTH_NUMBERS.get(fields["m"], fields["m"])), int(fields["d"]))


# The files of a market repeat the same dates.
@lru_cache(maxsize=20_000)
def list_date_readings(text: str, date_format: str | None) -> Mapping[str, datetime.date]:
    """Return each date that `text` can mean, by field order or by `date_format`. A time is ignored."""
    readings: dict[str, datetime.date] = {}
    date_text = TIME_PATTERN.sub("", text).strip()
    if date_format:
        with suppress(ValueError):
            date_only_format = re.sub(r"[T\s]%[HI].*", "", date_format)
            readings[date_format] = datetime.datetime.strptime(date_text, date_only_format).date()  # noqa: DTZ007
        return readings
    compact_match = COMPACT_DATE_PATTERN.fullmatch(date_text)
    fields = compact_match.groups() if compact_match else FIELD_PATTERN.findall(date_text.lower())
    for order in FIELD_ORDERS:
        with suppress(ValueError, OverflowError):
            readings[order] = build_date(dict(zip(order, fields, strict=True)))
    if "dmy" in readings and fields[1] in MONTH_NUMBERS:
        # No convention writes the year first in 05-Jan-24.
        return {"dmy": readings["dmy"]}
    return readings


def parse_dates(texts: Sequence[str], date_format: str | None, location: str) -> list[datetime.date | None]:
    """Return the date of each text, or `None` if it is not one. All dates must share one field order."""
    all_readings = [list_date_readings(text[:MAX_DATE_LENGTH], date_format) for text in texts]
    match_counts = Counter(chain.from_iterable(all_readings))
    if not match_counts:
        raise CandleSourceError(
            f"{location} has no row with a date. Set the source's date_format to the format of its dates"
        )
    best_count = max(match_counts.values())
    order, *tied_orders = (order for order, count in match_counts.items() if count == best_count)
    dates = [readings.get(order) for readings in all_readings]
    for text, readings, date in zip(texts, all_readings, dates, strict=True):
        if readings and date is None:
            raise CandleSourceError(
                f"{location} mixes date formats, such as {text!r}. Write all dates in one format"
            )
        if tied_orders and any(readings.get(tied_order) != date for tied_order in tied_orders):
            alternatives = " or ".join(map(str, readings.values()))
            raise CandleSourceError(
                f"{location} has ambiguous dates: {text!r} can be {alternatives}. "
                'Set the source\'s date_format, such as "%m/%d/%Y" or "%d/%m/%Y"'
            )
    return dates
