"""Finds the header and the separator of a CSV file, and splits the rows under it."""

import csv
import io
import re
import unicodedata
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from polyvane.candles.source import CandleSourceError

DELIMITERS = ",;\t|"
MAX_HEADER_LINE = 20
MAX_HEADER_LENGTH = 2000
HTML_PATTERN = re.compile(r"\s*<(!doctype|html|head|body|script|\?xml|!--)", re.IGNORECASE)


class Row(NamedTuple):
    line_number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index].strip() if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    location: str
    delimiter: str
    header: list[str]
    rows: list[Row]

    def find_column(self, names: Sequence[str]) -> int | None:
        """Return the index of the first of `names` that the header has."""
        for name in names:
            if self.header.count(name) > 1:
                raise CandleSourceError(f"{self.location} has several {name!r} columns; keep one of them")
            if name in self.header:
                return self.header.index(name)
        return None

    def has_extra_cells(self, row: Row) -> bool:
        """Return whether `row` is wider than the header, as when a value holds an unquoted separator."""
        return any(cell.strip() for cell in row.cells[len(self.header) :])

    def describe_row(self, row: Row) -> str:
        return f"{self.location}, line {row.line_number}"


def normalize_column_name(name: str) -> str:
    """Keep only the letters and digits, in lower case: `Close/Last` becomes `closelast`."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", name)).casefold()


def split_header(line: str, delimiter: str) -> list[str]:
    cells = next(csv.reader([line[:MAX_HEADER_LENGTH]], delimiter=delimiter, skipinitialspace=True))
    return [normalize_column_name(cell) for cell in cells]


def decode_text(content: bytes, encoding: str, location: str) -> str:
    message = (
        f"{location} is not {encoding} text. "
        'Set the source\'s encoding to that of the file, such as encoding = "cp949" for a KRX download'
    )
    try:
        text = content.decode(encoding)
    except UnicodeError:
        raise CandleSourceError(message) from None
    if "\0" in text:
        raise CandleSourceError(message)
    return text


def parse_table(text: str, location: str, column_names: Collection[str]) -> Table:
    """Parse `text`, whose header is the early line with the most `column_names`. Blank rows are dropped.

    An error never quotes text outside the table, because a vendor's error page can repeat the API key.
    """
    if not text.strip():
        raise CandleSourceError(f"{location} is empty")
    if HTML_PATTERN.match(text):
        raise CandleSourceError(
            f"{location} is an HTML page, not CSV. Check the address, the API key and the vendor's limits"
        )
    lines = io.StringIO(text, newline=None)
    candidates = [
        (split_header(line, delimiter), delimiter, line_number)
        for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE), start=1)
        if any(map(str.isalpha, line))
        for delimiter in DELIMITERS
    ]
    header, delimiter, header_line_number = max(
        candidates,
        key=lambda candidate: len(set(candidate[0]).intersection(column_names)),
        default=([], ",", 0),
    )
    if set(header).isdisjoint(column_names):
        raise CandleSourceError(
            f"{location} has no header with known column names in its first {MAX_HEADER_LINE} lines. "
            "Add a header, or check the source's encoding"
        )

    lines.seek(0)
    reader = csv.reader(
        islice(lines, header_line_number, None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        rows = [
            Row(header_line_number + reader.line_num, cells) for cells in reader if "".join(cells).strip()
        ]
    except csv.Error as error:
        line_number = header_line_number + reader.line_num
        raise CandleSourceError(f"{location}, line {line_number}: {error}. Check the quotes") from None
    return Table(location, delimiter, header, rows)
