"""Terminal output. Text from models and files is never read as markup or as an escape sequence."""

from collections.abc import Iterable, Sequence

from rich import box
from rich.console import Console
from rich.table import Table

from polyvane.opinions.text import remove_control_characters

console = Console(markup=False, emoji=False, highlight=False)
error_console = Console(markup=False, emoji=False, highlight=False, stderr=True)


def clean_lines(text: str) -> str:
    return "\n".join(map(remove_control_characters, text.splitlines()))


def print_text(text: str = "", style: str | None = None) -> None:
    console.print(clean_lines(text), style=style, soft_wrap=True)


def print_error(text: str) -> None:
    error_console.print(clean_lines(text), style="red", soft_wrap=True)


def print_table(headers: Sequence[str], rows: Iterable[tuple[str, Sequence[int]]]) -> None:
    """Print one label and its counts per row."""
    table = Table(box=box.SIMPLE_HEAD, show_edge=False, padding=(0, 1, 0, 0))
    table.add_column(headers[0], overflow="fold")
    for header in headers[1:]:
        table.add_column(header, justify="right", no_wrap=True)
    for label, counts in rows:
        table.add_row(clean_lines(label), *(f"{count:,}" for count in counts))
    console.print(table)
