from contextlib import asynccontextmanager

import pytest
from starlette.responses import HTMLResponse, JSONResponse, Response

from polyvane.candles.exchanges.perpetuals import build_perpetual_asset
from polyvane.candles.source import CandleSourceError, ListedAsset, SourceUnavailableError
from polyvane.candles.sources import open_candle_source
from polyvane.configuration.sources import ExchangeSourceConfiguration
from tests.candles.builders import build_candles, days_before
from tests.candles.exchange_servers import EXCHANGE_SERVERS
from tests.support.clock import TRADING_DATE
from tests.support.http_server import serve_on_loopback

HISTORY = build_candles(600)
SYMBOLS = {"upbit": "KRW-BTC", "bithumb": "KRW-BTC", "okx": "BTC-USDT-SWAP", "binance": "BTCUSDT"}
for_each_exchange = pytest.mark.parametrize("exchange", SYMBOLS)


@asynccontextmanager
async def open_exchange(exchange, candles=HISTORY):
    server = EXCHANGE_SERVERS[exchange]({SYMBOLS[exchange]: candles})
    async with serve_on_loopback(server) as base_url:
        configuration = ExchangeSourceConfiguration(
            type=exchange, base_url=base_url, max_requests_per_second=10_000
        )
        async with open_candle_source(configuration) as source:
            yield server, source


async def fetch_candles(source, candle_count, through_date=TRADING_DATE):
    symbol = SYMBOLS[source.name.lower()]
    return await source.fetch_candles(symbol, through_date=through_date, candle_count=candle_count)


@for_each_exchange
async def test_pages_join_into_utc_days_with_base_volume(exchange):
    async with open_exchange(exchange) as (server, source):
        assert await fetch_candles(source, 520) == HISTORY[-520:]
        assert len(server.candle_queries) > 1


@for_each_exchange
async def test_day_after_through_date_is_left_out(exchange):
    async with open_exchange(exchange) as (_, source):
        assert await fetch_candles(source, 3, days_before(1)) == HISTORY[-4:-1]


@for_each_exchange
async def test_short_history_is_returned_whole(exchange):
    async with open_exchange(exchange, HISTORY[-12:]) as (_, source):
        assert await fetch_candles(source, 180) == HISTORY[-12:]


@for_each_exchange
async def test_nightly_import_takes_one_request_per_asset(exchange, run_import, load_stored_candles):
    async with open_exchange(exchange, HISTORY[-20:]) as (server, source):
        await run_import(source, days_before(1))
        server.candle_queries.clear()
        await run_import(source)
    assert len(server.candle_queries) == 1
    assert await load_stored_candles(SYMBOLS[exchange]) == HISTORY[-20:]


@pytest.mark.parametrize(
    ("exchange", "message"),
    [("upbit", "HTTP 404"), ("bithumb", "Code not found"), ("okx", "51001"), ("binance", "HTTP 400")],
)
async def test_unknown_symbol_fails_without_a_retry(exchange, message):
    async with open_exchange(exchange) as (server, source):
        with pytest.raises(CandleSourceError, match=message):
            await source.fetch_candles("UNKNOWN", through_date=TRADING_DATE, candle_count=1)
    assert len(server.candle_queries) == 1


@for_each_exchange
async def test_rate_limited_request_is_retried(exchange):
    async with open_exchange(exchange) as (server, source):
        server.queued_responses.append(Response(status_code=429))
        assert await fetch_candles(source, 2) == HISTORY[-2:]


@for_each_exchange
async def test_maintenance_page_is_a_source_error(exchange):
    async with open_exchange(exchange) as (server, source):
        server.queued_responses.append(HTMLResponse("<html>Maintenance</html>"))
        with pytest.raises(CandleSourceError, match="unknown format"):
            await fetch_candles(source, 2)


@for_each_exchange
async def test_invalid_day_is_skipped_and_reported(exchange, run_import):
    async with open_exchange(exchange, [HISTORY[-2]._replace(volume=-32.0), HISTORY[-1]]) as (_, source):
        summary = await run_import(source)
    assert summary.skipped_rows == [
        f"{source.name} {SYMBOLS[exchange]}, 2027-01-07: the value -32.0 is negative or out of range"
    ]


async def test_restricted_location_stops_the_import(run_import):
    async with open_exchange("binance") as (server, source):
        server.queued_responses.append(JSONResponse({"code": 0, "msg": "Service unavailable"}, 451))
        with pytest.raises(SourceUnavailableError, match=r"HTTP 451.*another region"):
            await run_import(source)


@pytest.mark.parametrize("exchange", ["upbit", "bithumb"])
async def test_korean_listing_has_the_krw_coins_with_both_names(exchange):
    async with open_exchange(exchange) as (server, source):
        server.extra_listing_rows.append(server.build_listing_row("USDT-ETH"))
        assert await source.list_assets() == [ListedAsset("KRW-BTC", "BTC", "Bitcoin", "비트코인", "BTC")]


@pytest.mark.parametrize(
    ("exchange", "excluded_values"),
    [
        ("okx", {"state": "suspend"}),
        ("okx", {"ctType": "inverse"}),
        ("okx", {"settleCcy": "USDC"}),
        ("okx", {"instCategory": "3"}),
        ("binance", {"status": "SETTLING"}),
        ("binance", {"contractType": "TRADIFI_PERPETUAL"}),
        ("binance", {"quoteAsset": "USDC"}),
    ],
)
async def test_futures_listing_has_only_live_usdt_crypto_perpetuals(exchange, excluded_values):
    async with open_exchange(exchange) as (server, source):
        server.extra_listing_rows.append(server.build_listing_row("OTHER") | excluded_values)
        assert await source.list_assets() == [
            ListedAsset(SYMBOLS[exchange], "BTCUSDT", "BTC perpetual", None, "BTC")
        ]


@pytest.mark.parametrize(
    ("base_asset", "coin"),
    [
        ("1000PEPE", "PEPE"),
        ("1000000MOG", "MOG"),
        ("1MBABYDOGE", "BABYDOGE"),
        ("1INCH", "1INCH"),
        ("0G", "0G"),
        ("龙虾", "龙虾"),
    ],
)
def test_coin_is_the_base_asset_without_its_multiplier(base_asset, coin):
    assert build_perpetual_asset(f"{base_asset}USDT", base_asset).coin == coin


async def test_binance_symbol_may_have_chinese_characters():
    async with open_exchange("binance") as (server, source):
        server.candles_by_symbol["龙虾USDT"] = HISTORY
        assert (
            await source.fetch_candles("龙虾USDT", through_date=TRADING_DATE, candle_count=1) == HISTORY[-1:]
        )


async def test_bithumb_completes_days_that_have_hours_without_trades():
    async with open_exchange("bithumb") as (server, source):
        server.hours_without_trades = (1, 2, 3, 4)
        expected = [candle._replace(volume=750.0) for candle in HISTORY[-25:]]
        assert await fetch_candles(source, 25) == expected


async def test_okx_rate_limit_error_with_http_200_is_retried():
    async with open_exchange("okx") as (server, source):
        server.queued_responses.append(
            JSONResponse({"code": "50011", "msg": "Too Many Requests", "data": []})
        )
        assert await fetch_candles(source, 2) == HISTORY[-2:]


async def test_okx_unconfirmed_day_is_left_out():
    async with open_exchange("okx") as (server, source):
        server.unfinished_date = TRADING_DATE
        assert await fetch_candles(source, 3) == HISTORY[-4:-1]
