"""The five-level rating and the three directions that group it."""

from enum import StrEnum


class Rating(StrEnum):
    STRONG_BULLISH = "SB"
    BULLISH = "B"
    NEUTRAL = "N"
    BEARISH = "BE"
    STRONG_BEARISH = "SBE"


class Direction(StrEnum):
    BULLISH = "bullish"
    NEUTRAL = "neutral"
    BEARISH = "bearish"


RATING_DIRECTIONS = {
    Rating.STRONG_BULLISH: Direction.BULLISH,
    Rating.BULLISH: Direction.BULLISH,
    Rating.NEUTRAL: Direction.NEUTRAL,
    Rating.BEARISH: Direction.BEARISH,
    Rating.STRONG_BEARISH: Direction.BEARISH,
}

RATING_LABELS = {
    Rating.STRONG_BULLISH: "Strong Bullish",
    Rating.BULLISH: "Bullish",
    Rating.NEUTRAL: "Neutral",
    Rating.BEARISH: "Bearish",
    Rating.STRONG_BEARISH: "Strong Bearish",
}


def is_direction_change(previous_rating: Rating | None, rating: Rating | None) -> bool:
    """Return whether both ratings exist and belong to different directions."""
    if previous_rating is None or rating is None:
        return False
    return RATING_DIRECTIONS[previous_rating] != RATING_DIRECTIONS[rating]


def get_rating(ai_opinion: int) -> Rating:
    """Return the rating that labels an AI Opinion Index of -100 to 100."""
    if ai_opinion >= 60:
        return Rating.STRONG_BULLISH
    if ai_opinion >= 20:
        return Rating.BULLISH
    if ai_opinion > -20:
        return Rating.NEUTRAL
    if ai_opinion > -60:
        return Rating.BEARISH
    return Rating.STRONG_BEARISH
