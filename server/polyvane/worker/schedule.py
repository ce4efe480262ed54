"""When the worker checks a market, and what is due at a check."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from apscheduler.triggers.cron import CronTrigger

from polyvane.configuration.markets import MarketDefinition
from polyvane.markets.calendar import get_latest_closed_date

RUN_DELAY = timedelta(minutes=30)
CHECK_INTERVAL_MINUTES = 15
MAX_ATTEMPT_COUNT = 3
# An attempt starts a little after its check. Less than a full hour selects the check nearest to the hour.
MIN_REPEAT_DELAY = timedelta(hours=1) - timedelta(minutes=CHECK_INTERVAL_MINUTES) / 2


@dataclass(frozen=True)
class LatestRun:
    """A market's run with the newest date. `is_interrupted` means that its last attempt never finished."""

    trading_date: date
    attempt_count: int
    attempted_at: datetime
    is_complete: bool
    is_interrupted: bool


@dataclass(frozen=True)
class DueWork:
    through_date: date
    # The latest close has no run yet, so the source may have a new bar.
    should_probe: bool
    # The latest run gets another attempt, unless a new bar supersedes it.
    should_repeat: bool


def create_check_trigger(market: MarketDefinition) -> CronTrigger:
    """Fire every 15 minutes, in step with the close, so that one check falls on close + 30 minutes.

    Every UTC offset is a multiple of 15 minutes. A UTC trigger therefore stays in step across
    daylight-saving changes, and `get_due_work` applies the market's own zone.
    """
    first_minute = market.close_time.minute % CHECK_INTERVAL_MINUTES
    return CronTrigger(
        minute=f"{first_minute}/{CHECK_INTERVAL_MINUTES}", second=market.close_time.second, timezone=UTC
    )


def is_repeat_due(run: LatestRun, now: datetime) -> bool:
    if run.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    return run.is_interrupted or (not run.is_complete and now - run.attempted_at >= MIN_REPEAT_DELAY)


def get_due_work(market: MarketDefinition, latest_run: LatestRun | None, now: datetime) -> DueWork:
    closed_date = get_latest_closed_date(market, now - RUN_DELAY)
    if latest_run is None:
        return DueWork(closed_date, should_probe=True, should_repeat=False)
    return DueWork(
        # An operator can start a run during the 30 minutes after the close.
        through_date=max(closed_date, latest_run.trading_date),
        should_probe=latest_run.trading_date < closed_date,
        should_repeat=is_repeat_due(latest_run, now),
    )


def is_new_trading_date(candle_date: date | None, latest_run: LatestRun | None) -> bool:
    return candle_date is not None and (latest_run is None or candle_date > latest_run.trading_date)


def should_attempt_run(trading_date: date, latest_run: LatestRun | None, due_work: DueWork) -> bool:
    """Decide on the `trading_date` that an import gave. The worker never runs an older date."""
    if latest_run is not None and trading_date == latest_run.trading_date:
        return due_work.should_repeat
    return is_new_trading_date(trading_date, latest_run)
