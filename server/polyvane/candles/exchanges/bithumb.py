"""Bithumb's KRW market, whose v1 API has the same paths and fields as Upbit's."""

import datetime
from zoneinfo import ZoneInfo

from polyvane.candles.exchanges.upbit import UpbitSource

KOREA_TIME_ZONE = ZoneInfo("Asia/Seoul")


class BithumbSource(UpbitSource):
    name = "Bithumb"
    default_base_url = "https://api.bithumb.com"
    # The limit is 150 a second.
    default_requests_per_second = 100
    # Bithumb's daily candles open at 15:00 UTC, so UTC days are built from hours.
    candle_path = "/v1/candles/minutes/60"
    intervals_per_day = 24

    def format_end_time(self, end_time: datetime.datetime) -> str:
        # Bithumb reads `to` as Korean time and rejects a suffix.
        return end_time.astimezone(KOREA_TIME_ZONE).strftime("%Y-%m-%dT%H:%M:%S")
