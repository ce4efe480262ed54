from datetime import date, datetime, timedelta

import pytest

from polyvane.worker.schedule import LatestRun, create_check_trigger, get_due_work, should_attempt_run
from tests.support.clock import NOW, TRADING_DATE
from tests.support.factory import build_market

NEW_YORK = build_market()
SEOUL = build_market(timezone="Asia/Seoul", close_time="15:30")
KATHMANDU = build_market(timezone="Asia/Kathmandu", close_time="15:10")
CRYPTO = build_market(timezone="UTC", close_time="00:00")


def build_run(**values):
    defaults = {
        "trading_date": TRADING_DATE,
        "attempt_count": 1,
        "attempted_at": NOW,
        "is_complete": True,
        "is_interrupted": False,
    }
    return LatestRun(**(defaults | values))


def find_first_probe_time(market, trading_date):
    """Follow the trigger from the start of `trading_date`, while the day before has a run."""
    latest_run = build_run(trading_date=trading_date - timedelta(days=1))
    trigger = create_check_trigger(market)
    check_time = trigger.get_next_fire_time(None, datetime.fromisoformat(f"{trading_date}T00:00Z"))
    while not get_due_work(market, latest_run, check_time).should_probe:
        check_time = trigger.get_next_fire_time(check_time, check_time + timedelta(seconds=1))
    return check_time


@pytest.mark.parametrize(
    ("market", "trading_date", "expected"),
    [
        (NEW_YORK, date(2027, 3, 13), "2027-03-13T21:30Z"),
        (NEW_YORK, date(2027, 3, 14), "2027-03-14T20:30Z"),
        (NEW_YORK, date(2027, 11, 6), "2027-11-06T20:30Z"),
        (NEW_YORK, date(2027, 11, 7), "2027-11-07T21:30Z"),
        (SEOUL, date(2027, 1, 8), "2027-01-08T07:00Z"),
        (KATHMANDU, date(2027, 1, 8), "2027-01-08T09:55Z"),
        (CRYPTO, date(2027, 1, 8), "2027-01-09T00:30Z"),
    ],
)
def test_the_first_probe_is_30_minutes_after_the_local_close(market, trading_date, expected):
    assert find_first_probe_time(market, trading_date) == datetime.fromisoformat(expected)


def test_checks_are_15_minutes_apart():
    next_time = create_check_trigger(NEW_YORK).get_next_fire_time(NOW, NOW + timedelta(seconds=1))
    assert next_time - NOW == timedelta(minutes=15)


def test_a_market_without_a_run_is_probed():
    assert get_due_work(NEW_YORK, None, NOW).should_probe


def test_nothing_is_due_once_the_latest_close_has_a_complete_run():
    due_work = get_due_work(NEW_YORK, build_run(), NOW + timedelta(hours=5))
    assert (due_work.should_probe, due_work.should_repeat) == (False, False)


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(15, False), (45, False), (59, True), (600, True)])
def test_an_incomplete_run_is_repeated_at_the_check_an_hour_later(elapsed_minutes, expected):
    now = NOW + timedelta(minutes=elapsed_minutes)
    assert get_due_work(NEW_YORK, build_run(is_complete=False), now).should_repeat == expected


def test_an_interrupted_run_is_resumed_without_delay():
    assert get_due_work(NEW_YORK, build_run(is_complete=False, is_interrupted=True), NOW).should_repeat


@pytest.mark.parametrize("is_interrupted", [False, True])
def test_a_run_gets_no_fourth_attempt(is_interrupted):
    run = build_run(is_complete=False, is_interrupted=is_interrupted, attempt_count=3)
    assert not get_due_work(NEW_YORK, run, NOW + timedelta(hours=2)).should_repeat


def test_a_run_started_right_after_the_close_is_resumed_with_its_own_date():
    five_minutes_after_close = datetime.fromisoformat("2027-01-08T21:05Z")
    due_work = get_due_work(NEW_YORK, build_run(is_interrupted=True), five_minutes_after_close)
    assert due_work.through_date == TRADING_DATE


def test_a_trading_date_before_the_latest_run_is_never_attempted():
    run = build_run(is_interrupted=True)
    assert not should_attempt_run(TRADING_DATE - timedelta(days=1), run, get_due_work(NEW_YORK, run, NOW))
