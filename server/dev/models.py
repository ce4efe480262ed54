"""Three demo models that read the prompt's CSV and each apply one simple trading rule to it."""

import asyncio
import json
import math
from bisect import bisect
from collections.abc import Callable
from dataclasses import dataclass
from itertools import pairwise
from statistics import fmean

from polyvane.opinions.chat_model import ChatModel
from polyvane.opinions.completions import ChatReply
from polyvane.opinions.prompt import estimate_token_count
from polyvane.ratings import Rating

RATINGS = [Rating.STRONG_BEARISH, Rating.BEARISH, Rating.NEUTRAL, Rating.BULLISH, Rating.STRONG_BULLISH]
SIGNAL_THRESHOLDS = [-1.3, -0.35, 0.35, 1.3]
# The longest period that a rule reads.
CHART_LENGTH = 50


@dataclass(frozen=True)
class Chart:
    highs: list[float]
    lows: list[float]
    closes: list[float]
    volumes: list[float]

    def calculate_daily_move_pct(self) -> float:
        """Return the typical size of a day's move, which makes signals comparable between assets."""
        squares = [calculate_change_pct(*pair) ** 2 for pair in pairwise(self.closes[-41:])]
        return max(math.sqrt(fmean(squares)), 0.01)


@dataclass(frozen=True)
class Assessment:
    """`signal` is positive when bullish, and `SIGNAL_THRESHOLDS` divide it into the ratings."""

    signal: float
    rationale: str


def read_chart(prompt: str) -> Chart:
    rows = [line.split(",") for line in prompt.partition("\n\n")[0].splitlines()[1:][-CHART_LENGTH:]]
    highs, lows, closes, volumes = ([float(row[index]) for row in rows] for index in (2, 3, 4, 5))
    return Chart(highs, lows, closes, volumes)


def calculate_change_pct(start_value: float, end_value: float) -> float:
    return 100 * (end_value / start_value - 1)


def format_price(price: float) -> str:
    if price >= 10_000:
        return f"{price:,.0f}"
    return f"{price:,.{max(2, 3 - math.floor(math.log10(price)))}f}"


def get_rating_index(signal: float) -> int:
    return bisect(SIGNAL_THRESHOLDS, signal)


def assess_trend(chart: Chart) -> Assessment:
    close, short_average, long_average = (
        chart.closes[-1],
        fmean(chart.closes[-20:]),
        fmean(chart.closes[-50:]),
    )
    distance_pct = calculate_change_pct(long_average, close)
    average_gap_pct = calculate_change_pct(long_average, short_average)
    signal = (distance_pct + average_gap_pct) / (6 * chart.calculate_daily_move_pct())
    conclusion = [
        "The downtrend is firmly established, and rallies are likely to be sold.",
        "The trend points lower until that average is regained.",
        "That leaves no clear trend to follow this week.",
        "The trend favours further gains while that average holds.",
        "The uptrend is firmly established, and dips are likely to be bought.",
    ][get_rating_index(signal)]
    return Assessment(
        signal,
        f"The close of {format_price(close)} is {abs(distance_pct):.1f}% "
        f"{'above' if distance_pct >= 0 else 'below'} the 50-day average of {format_price(long_average)}. "
        f"The 20-day average runs {'higher' if average_gap_pct >= 0 else 'lower'}, "
        f"at {format_price(short_average)}. {conclusion}",
    )


def assess_momentum(chart: Chart) -> Assessment:
    change_pct = calculate_change_pct(chart.closes[-11], chart.closes[-1])
    rising_day_count = sum(close > previous for previous, close in pairwise(chart.closes[-11:]))
    volume_ratio = fmean(chart.volumes[-5:]) / (fmean(chart.volumes[-50:]) or 1)
    signal = change_pct / (3 * chart.calculate_daily_move_pct()) * min(max(volume_ratio, 0.8), 1.3)
    conclusion = [
        "and selling this persistent rarely ends within a week",
        "and sellers still have the upper hand",
        "but neither side has built any momentum",
        "and buyers still have the upper hand",
        "and momentum this strong tends to carry into the next week",
    ][get_rating_index(signal)]
    return Assessment(
        signal,
        f"The price has {'gained' if change_pct >= 0 else 'lost'} {abs(change_pct):.1f}% in 10 sessions "
        f"and closed higher in {rising_day_count or 'none'} of them. "
        f"Recent volume is {volume_ratio:.1f} times its 50-day average, {conclusion}.",
    )


def assess_mean_reversion(chart: Chart) -> Assessment:
    """Expect the last week's move to reverse, towards the direction of the last two months."""
    week_change_pct = calculate_change_pct(chart.closes[-6], chart.closes[-1])
    long_change_pct = calculate_change_pct(chart.closes[-46], chart.closes[-6])
    signal = (long_change_pct / 9 - week_change_pct / 3) / chart.calculate_daily_move_pct()
    high, low = format_price(max(chart.highs[-20:])), format_price(min(chart.lows[-20:]))
    conclusion = [
        f"The price looks badly stretched, and a break of the 20-day low of {low} is a real risk.",
        f"That argues for a drift towards the 20-day low of {low}.",
        f"Nothing looks stretched, so the range of {low} to {high} should hold.",
        f"That leaves room for a move towards the 20-day high of {high}.",
        f"The price looks cheap against that path, and the 20-day high of {high} is within reach.",
    ][get_rating_index(signal)]
    return Assessment(
        signal,
        f"A {abs(week_change_pct):.1f}% {'rise' if week_change_pct >= 0 else 'dip'} in the last 5 sessions "
        f"follows a {abs(long_change_pct):.1f}% {'advance' if long_change_pct >= 0 else 'decline'} "
        f"over the 40 before them. {conclusion}",
    )


class DemoModel:
    def __init__(self, name: str, model_id: str, assess_chart: Callable[[Chart], Assessment]) -> None:
        self.name = name
        self.model_id = model_id
        self.concurrency_limit = asyncio.Semaphore(16)
        self._assess_chart = assess_chart

    async def complete(self, prompt: str) -> ChatReply:
        assessment = self._assess_chart(read_chart(prompt))
        content = json.dumps(
            {
                "rating": RATINGS[get_rating_index(assessment.signal)],
                "confidence": round(45 + 45 * math.tanh(abs(assessment.signal) / 1.5)),
                "rationale": assessment.rationale,
            }
        )
        return ChatReply(content, estimate_token_count(prompt), completion_token_count=len(content) // 4)


def create_demo_models() -> list[ChatModel]:
    return [
        DemoModel("Model A", "demo-trend", assess_trend),
        DemoModel("Model B", "demo-momentum", assess_momentum),
        DemoModel("Model C", "demo-mean-reversion", assess_mean_reversion),
    ]
