from datetime import UTC, date, datetime, timedelta

# A Friday, and a time after that day's close in New York.
TRADING_DATE = date(2027, 1, 8)
NOW = datetime(2027, 1, 8, 22, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self, now=NOW):
        self.now = now

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
