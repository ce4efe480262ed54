"""The three bands of a 0 to 100 index."""

from enum import StrEnum


class Level(StrEnum):
    LOW = "low"
    MIDDLE = "middle"
    HIGH = "high"


class Zone(StrEnum):
    FEAR = "fear"
    NEUTRAL = "neutral"
    GREED = "greed"


LEVEL_ZONES = {Level.LOW: Zone.FEAR, Level.MIDDLE: Zone.NEUTRAL, Level.HIGH: Zone.GREED}


def get_level(index_value: int) -> Level:
    if index_value < 40:
        return Level.LOW
    if index_value > 60:
        return Level.HIGH
    return Level.MIDDLE


def get_zone(fear_greed: int) -> Zone:
    return LEVEL_ZONES[get_level(fear_greed)]
