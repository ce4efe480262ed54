"""The one prompt that every model receives for an asset."""

from collections.abc import Sequence
from decimal import Decimal

from polyvane.candles.source import Candle

# Stored with each opinion. Increment it whenever the prompt's text or format changes.
PROMPT_VERSION = 1
PROMPT_CANDLE_COUNT = 120
CSV_HEADER = "date,open,high,low,close,volume"

# The instructions come last because a server with a small context drops the start of a prompt. The
# template is not valid JSON, so a model that repeats it has not given an answer.
INSTRUCTIONS = """\
The CSV above holds the daily candles of one asset, oldest first. From these candles alone, give the \
outlook for the next 5 trading days. Do not guess which asset it is, and do not refer to news.

Reply with one JSON object and nothing else:
{"rating": "<code>", "confidence": <integer>, "rationale": "<text>"}

- rating: SB (Strong Bullish), B (Bullish), N (Neutral), BE (Bearish) or SBE (Strong Bearish).
- confidence: an integer from 0 to 100.
- rationale: one to three plain sentences in English, 600 characters at most."""


def format_number(value: float) -> str:
    """Return `value` with 6 significant digits and no exponent."""
    text = f"{value:.6g}"
    return f"{Decimal(text):f}" if "e" in text else text


def format_candle(candle: Candle) -> str:
    numbers = (candle.open, candle.high, candle.low, candle.close, candle.volume)
    return ",".join([candle.date.isoformat(), *map(format_number, numbers)])


def build_prompt(candles: Sequence[Candle]) -> str:
    """Return the prompt for `candles`, oldest first. It omits the asset's name, so no model recalls news."""
    rows = map(format_candle, candles[-PROMPT_CANDLE_COUNT:])
    return "\n".join([CSV_HEADER, *rows, "", INSTRUCTIONS])


def estimate_token_count(prompt: str) -> int:
    """Return a low estimate. A tokenizer that spends one token per digit needs up to twice as many."""
    return len(prompt) // 2
