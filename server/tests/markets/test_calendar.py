from datetime import date, datetime

import pytest

from polyvane.markets.calendar import get_close_datetime, get_latest_closed_date
from tests.support.factory import build_market

NEW_YORK = build_market()
CRYPTO = build_market(timezone="UTC", close_time="00:00")


@pytest.mark.parametrize(
    ("trading_date", "expected_hour"), [(date(2027, 3, 12), 21), (date(2027, 3, 15), 20)]
)
def test_close_follows_daylight_saving_time(trading_date, expected_hour):
    assert get_close_datetime(NEW_YORK, trading_date).hour == expected_hour


@pytest.mark.parametrize(
    ("market", "now", "expected_date"),
    [
        (NEW_YORK, "2027-01-08T20:59Z", "2027-01-07"),
        (NEW_YORK, "2027-01-08T21:00Z", "2027-01-08"),
        (NEW_YORK, "2027-01-09T03:00Z", "2027-01-08"),
        (CRYPTO, "2027-01-08T23:59Z", "2027-01-07"),
        (CRYPTO, "2027-01-09T00:00Z", "2027-01-08"),
    ],
)
def test_date_is_closed_from_its_close_time_on(market, now, expected_date):
    assert get_latest_closed_date(market, datetime.fromisoformat(now)).isoformat() == expected_date
