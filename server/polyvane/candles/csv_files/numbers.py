"""Reads prices and volumes: `$311.23`, `60,100`, `1.234,5`, `27.29M`."""

import re
from collections import Counter
from collections.abc import Iterable
from decimal import Decimal

from polyvane.candles.source import CandleSourceError

# Currency signs, and the spaces and apostrophes that group digits.
IGNORED_CHARACTER_PATTERN = re.compile(r"[$₩€£¥원\s'’]")
SUFFIX_EXPONENTS = {"": 0, "K": 3, "M": 6, "B": 9}
GROUP_SEPARATORS = {".": ",", ",": "."}
NUMBER_PATTERNS = {
    decimal_separator: re.compile(
        rf"(?P<digits>[+-]?(?=[{decimal_separator}]?\d)([1-9]\d{{0,2}}([{group_separator}]\d{{3}})+|\d*)"
        rf"([{decimal_separator}]\d*)?(E[+-]?\d{{1,3}})?)(?P<suffix>[KMB]?)"
    )
    for decimal_separator, group_separator in GROUP_SEPARATORS.items()
}
SAMPLE_SIZE = 50


def match_number(text: str, decimal_separator: str) -> re.Match[str] | None:
    return NUMBER_PATTERNS[decimal_separator].fullmatch(IGNORED_CHARACTER_PATTERN.sub("", text).upper())


def parse_number(text: str, decimal_separator: str) -> float:
    """Raise `ValueError` if `text` is not a number."""
    if decimal_separator == ".":
        # Most values are plain, and `float` reads them several times faster than the pattern.
        try:
            return float(text)
        except ValueError:
            pass
    match = match_number(text, decimal_separator)
    if not match:
        raise ValueError(f"{text[:40]!r} is not a number" if text else "a price or the volume is empty")
    digits = match["digits"].replace(GROUP_SEPARATORS[decimal_separator], "").replace(decimal_separator, ".")
    return float(Decimal(digits).scaleb(SUFFIX_EXPONENTS[match["suffix"]]))


def infer_decimal_separator(texts: Iterable[str], delimiter: str, location: str) -> str:
    """Return the decimal separator of a file, from the values that are valid with only one of the two."""
    votes: Counter[str] = Counter()
    ambiguous_text = None
    for text in texts:
        if "." not in text and "," not in text:
            continue
        separators = [separator for separator in NUMBER_PATTERNS if match_number(text, separator)]
        if len(separators) == 1:
            votes[separators[0]] += 1
        elif separators:
            ambiguous_text = text
        if votes.total() == SAMPLE_SIZE:
            break
    if votes:
        return votes.most_common(1)[0][0]
    # Locales with a decimal comma separate their columns with another character.
    if ambiguous_text is None or delimiter == ",":
        return "."
    raise CandleSourceError(
        f"{location} has ambiguous numbers such as {ambiguous_text!r}. "
        'Set the source\'s decimal_separator to "." or ","'
    )
