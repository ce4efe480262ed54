"""Stand-ins for the four exchanges, as ASGI applications that follow the documented paging and errors.

Each takes daily candles by the exchange's symbol (`KRW-BTC`, `BTC-USDT-SWAP`, `BTCUSDT`):

    async with serve_on_loopback(EXCHANGE_SERVERS["upbit"]({"KRW-BTC": candles})) as base_url: ...
"""

from datetime import UTC, datetime, time, timedelta, timezone

from starlette.applications import Starlette
from starlette.responses import JSONResponse
from starlette.routing import Route

KST = timezone(timedelta(hours=9))
TIME_FORMAT = "%Y-%m-%dT%H:%M:%S"
COIN_NAMES = {"BTC": ("Bitcoin", "비트코인"), "ETH": ("Ethereum", "이더리움"), "PEPE": ("Pepe", "페페")}


def get_open_time(candle):
    return datetime.combine(candle.date, time.min, UTC)


def get_open_milliseconds(candle):
    return int(get_open_time(candle).timestamp()) * 1000


class ExchangeServer:
    listing_path: str
    candle_path: str

    def __init__(self, candles_by_symbol, coin_names=COIN_NAMES):
        self.candles_by_symbol = candles_by_symbol
        self.coin_names = coin_names
        self.extra_listing_rows = []
        # The query of every candle request, and responses to send in place of the next real ones.
        self.candle_queries = []
        self.queued_responses = []
        self.app = Starlette(
            routes=[
                Route(self.listing_path, self.handle_listing),
                Route(self.candle_path, self.handle_candles),
            ]
        )

    async def __call__(self, scope, receive, send):
        await self.app(scope, receive, send)

    async def handle_listing(self, request):
        rows = [self.build_listing_row(symbol) for symbol in self.candles_by_symbol]
        return JSONResponse(self.wrap_listing(rows + self.extra_listing_rows))

    async def handle_candles(self, request):
        self.candle_queries.append(dict(request.query_params))
        if self.queued_responses:
            return self.queued_responses.pop(0)
        return self.build_candle_response(request.query_params)


class UpbitServer(ExchangeServer):
    listing_path = "/v1/market/all"
    candle_path = "/v1/candles/days"
    unknown_market_status = 404

    def build_listing_row(self, symbol):
        coin = symbol.partition("-")[2]
        english_name, korean_name = self.coin_names.get(coin, (coin, coin))
        return {"market": symbol, "korean_name": korean_name, "english_name": english_name}

    def wrap_listing(self, rows):
        return rows

    def parse_end_time(self, text):
        end_time = datetime.fromisoformat(text)
        return end_time if end_time.tzinfo else end_time.replace(tzinfo=UTC)

    def split_day(self, candle):
        return [(get_open_time(candle), *candle[1:])]

    def build_candle_response(self, query):
        if query["market"] not in self.candles_by_symbol:
            return JSONResponse(
                {"error": {"name": 404, "message": "Code not found"}}, self.unknown_market_status
            )
        end_time = self.parse_end_time(query["to"]) if "to" in query else datetime.max.replace(tzinfo=UTC)
        row_count = int(query.get("count", 1))
        if end_time is None or not 1 <= row_count <= 200:
            return JSONResponse({"error": {"name": 400, "message": "Invalid parameter"}}, 400)
        rows = []
        for candle in reversed(self.candles_by_symbol[query["market"]]):
            if len(rows) < row_count and get_open_time(candle) < end_time:
                rows += [row for row in reversed(self.split_day(candle)) if row[0] < end_time]
        return JSONResponse([self.build_candle_row(query["market"], *row) for row in rows[:row_count]])

    def build_candle_row(self, symbol, open_time, open_price, high, low, close, volume):
        return {
            "market": symbol,
            "candle_date_time_utc": open_time.strftime(TIME_FORMAT),
            "candle_date_time_kst": open_time.astimezone(KST).strftime(TIME_FORMAT),
            "opening_price": open_price,
            "high_price": high,
            "low_price": low,
            "trade_price": close,
            "candle_acc_trade_price": volume * close,
            "candle_acc_trade_volume": volume,
        }


class BithumbServer(UpbitServer):
    candle_path = "/v1/candles/minutes/60"
    unknown_market_status = 200
    hours_without_trades = ()

    def parse_end_time(self, text):
        end_time = datetime.fromisoformat(text)
        return None if end_time.tzinfo else end_time.replace(tzinfo=KST)

    def split_day(self, candle):
        """The high and the low lie on either side of Korean midnight, and the volumes sum exactly."""
        prices = {0: candle.open, 14: candle.high, 15: candle.low}
        return [
            (
                get_open_time(candle) + timedelta(hours=hour),
                *[prices.get(hour, candle.close)] * 4,
                candle.volume / (16 if hour < 8 else 32),
            )
            for hour in range(24)
            if hour not in self.hours_without_trades
        ]


class OkxServer(ExchangeServer):
    listing_path = "/api/v5/public/instruments"
    candle_path = "/api/v5/market/candles"
    unfinished_date = None

    def build_listing_row(self, symbol):
        return {
            "instId": symbol,
            "instCategory": "1",
            "baseCcy": "",
            "ctType": "linear",
            "ctValCcy": symbol.partition("-")[0],
            "settleCcy": "USDT",
            "state": "live",
        }

    def wrap_listing(self, rows):
        return {"code": "0", "msg": "", "data": rows}

    def build_candle_response(self, query):
        if query["instId"] not in self.candles_by_symbol:
            return JSONResponse({"code": "51001", "msg": "Instrument ID doesn't exist.", "data": []})
        row_count = int(query.get("limit", 100))
        if query["bar"] != "1Dutc" or not 1 <= row_count <= 300:
            return JSONResponse({"code": "51000", "msg": "Parameter error", "data": []}, 400)
        rows = [
            [
                get_open_milliseconds(candle),
                *candle[1:5],
                candle.volume * 100,
                candle.volume,
                candle.volume * candle.close,
                int(candle.date != self.unfinished_date),
            ]
            for candle in reversed(self.candles_by_symbol[query["instId"]][-1440:])
            if get_open_milliseconds(candle) < float(query.get("after", "inf"))
        ]
        return JSONResponse(
            {"code": "0", "msg": "", "data": [list(map(str, row)) for row in rows[:row_count]]}
        )


class BinanceServer(ExchangeServer):
    listing_path = "/fapi/v1/exchangeInfo"
    candle_path = "/fapi/v1/klines"

    def build_listing_row(self, symbol):
        return {
            "symbol": symbol,
            "contractType": "PERPETUAL",
            "status": "TRADING",
            "baseAsset": symbol.removesuffix("USDT"),
            "quoteAsset": "USDT",
        }

    def wrap_listing(self, rows):
        return {"symbols": rows}

    def build_candle_response(self, query):
        if query["symbol"] not in self.candles_by_symbol:
            return JSONResponse({"code": -1121, "msg": "Invalid symbol."}, 400)
        row_count = int(query.get("limit", 500))
        if query["interval"] != "1d" or not 1 <= row_count <= 1500:
            return JSONResponse({"code": -1130, "msg": "Invalid parameter."}, 400)
        rows = [
            [
                get_open_milliseconds(candle),
                *map(str, candle[1:]),
                get_open_milliseconds(candle) + 86_399_999,
                str(candle.volume * candle.close),
                *[1, "0", "0", "0"],
            ]
            for candle in self.candles_by_symbol[query["symbol"]]
            if get_open_milliseconds(candle) <= float(query.get("endTime", "inf"))
        ]
        return JSONResponse(rows[-row_count:])


EXCHANGE_SERVERS = {
    "upbit": UpbitServer,
    "bithumb": BithumbServer,
    "okx": OkxServer,
    "binance": BinanceServer,
}
