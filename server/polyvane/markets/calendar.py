"""When a market's trading day closes."""

from datetime import UTC, date, datetime, time, timedelta

from polyvane.configuration.markets import MarketDefinition


def get_close_datetime(market: MarketDefinition, trading_date: date) -> datetime:
    """Return the UTC time at which the candle of `trading_date` closes.

    A `close_time` of 00:00 is the midnight that ends the day, as in the crypto markets.
    """
    close_date = trading_date + timedelta(days=1) if market.close_time == time.min else trading_date
    return datetime.combine(close_date, market.close_time, market.timezone).astimezone(UTC)


def get_latest_closed_date(market: MarketDefinition, now: datetime) -> date:
    """Return the newest calendar date whose close is not after `now`. It may be a holiday."""
    local_date = now.astimezone(market.timezone).date()
    if get_close_datetime(market, local_date) <= now:
        return local_date
    return local_date - timedelta(days=1)
