from contextlib import asynccontextmanager

import pytest
from pydantic import ValidationError
from starlette.applications import Starlette
from starlette.responses import PlainTextResponse
from starlette.routing import Route

from polyvane.candles.source import CandleSourceError, SourceUnavailableError
from polyvane.candles.sources import open_candle_source
from polyvane.configuration.sources import CsvSourceConfiguration
from tests.candles.builders import build_candles, days_before
from tests.support.clock import TRADING_DATE
from tests.support.http_server import serve_on_loopback

HISTORY = build_candles(200)


def format_candles(candles):
    return "date,open,high,low,close,volume\n" + "".join(",".join(map(str, row)) + "\n" for row in candles)


def build_configuration(directory, **values):
    defaults = {"type": "csv", "listing_uri": "assets.csv", "candle_uri_template": "{ticker}.csv"}
    return CsvSourceConfiguration.model_validate(defaults | values, context={"base_directory": directory})


async def fetch_candles(configuration, symbol="AAPL"):
    async with open_candle_source(configuration) as source:
        return await source.fetch_candles(symbol, through_date=TRADING_DATE, candle_count=180)


@asynccontextmanager
async def serve_vendor(response):
    """Yield the base URL and the list of received requests."""
    requests = []

    async def handle_request(request):
        requests.append(request)
        return response

    async with serve_on_loopback(Starlette(routes=[Route("/{path:path}", handle_request)])) as base_url:
        yield base_url, requests


@pytest.fixture
async def source(tmp_path):
    (tmp_path / "assets.csv").write_text("ticker\nAAPL\n")
    (tmp_path / "AAPL.csv").write_text(format_candles(HISTORY))
    async with open_candle_source(build_configuration(tmp_path)) as source:
        yield source


async def test_correction_before_the_overlap_wins(tmp_path, source, run_import, load_stored_candles):
    await run_import(source, days_before(1))
    corrected = [*HISTORY[:50], HISTORY[50]._replace(volume=7.0), *HISTORY[51:]]
    (tmp_path / "AAPL.csv").write_text(format_candles(corrected))
    await run_import(source)
    assert await load_stored_candles("AAPL") == corrected[-190:]


async def test_ticker_without_a_file_fails_alone(tmp_path, source, run_import):
    (tmp_path / "assets.csv").write_text("ticker\nAAPL\nMSFT\n")
    summary = await run_import(source)
    assert summary.failures == {"MSFT": f"Cannot read {tmp_path}/MSFT.csv: No such file or directory"}


async def test_skipped_row_reaches_the_summary(tmp_path, source, run_import):
    (tmp_path / "AAPL.csv").write_text(format_candles(HISTORY[-2:-1]) + f"{TRADING_DATE},0,0,0,0,0\n")
    assert (await run_import(source)).skipped_rows == [f"{tmp_path}/AAPL.csv, line 3: close is 0"]


async def test_slash_in_a_ticker_becomes_a_hyphen(tmp_path):
    (tmp_path / "BRK-B.csv").write_text(format_candles(HISTORY))
    assert await fetch_candles(build_configuration(tmp_path), "BRK/B") == HISTORY[-180:]


async def test_ticker_cannot_leave_the_directory(tmp_path):
    (tmp_path / "AAPL.csv").write_text(format_candles(HISTORY))
    (tmp_path / "US").mkdir()
    with pytest.raises(CandleSourceError, match="No such file"):
        await fetch_candles(build_configuration(tmp_path / "US"), "../AAPL")


async def test_file_past_the_limit_is_refused(tmp_path):
    (tmp_path / "AAPL.csv").write_bytes(bytes(20 * 1024**2 + 1))
    with pytest.raises(CandleSourceError, match=r"AAPL\.csv exceeds the limit of 20 MB"):
        await fetch_candles(build_configuration(tmp_path))


@pytest.mark.parametrize("file_encoding", ["cp949", "utf-16", "utf-16-le"])
async def test_wrong_encoding_names_the_file_and_the_option(tmp_path, file_encoding):
    (tmp_path / "AAPL.csv").write_text("일자,종가\n", encoding=file_encoding)
    with pytest.raises(CandleSourceError, match=r'AAPL\.csv is not utf-8-sig text.*encoding = "cp949"'):
        await fetch_candles(build_configuration(tmp_path))


@pytest.mark.parametrize("key", ["encoding", "listing_encoding"])
async def test_listing_is_read_in_the_configured_encoding(tmp_path, key):
    (tmp_path / "assets.csv").write_text("단축코드,한글 종목약명\n005930,삼성전자\n", encoding="cp949")
    async with open_candle_source(build_configuration(tmp_path, **{key: "cp949"})) as source:
        assert (await source.list_assets())[0].name_local == "삼성전자"


async def test_url_gets_the_secret_from_the_environment(tmp_path, monkeypatch):
    monkeypatch.setenv("VENDOR_KEY", "a+b&c")
    async with serve_vendor(PlainTextResponse(format_candles(HISTORY))) as (base_url, requests):
        template = base_url + "/{ticker}?key=${VENDOR_KEY}"
        assert (
            await fetch_candles(build_configuration(tmp_path, candle_uri_template=template)) == HISTORY[-180:]
        )
    assert dict(requests[0].query_params) == {"key": "a+b&c"}


async def test_ticker_stays_text_in_a_url(tmp_path, monkeypatch):
    monkeypatch.setenv("VENDOR_KEY", "secret")
    async with serve_vendor(PlainTextResponse(format_candles(HISTORY))) as (base_url, requests):
        configuration = build_configuration(tmp_path, candle_uri_template=base_url + "/?symbol={ticker}")
        await fetch_candles(configuration, "A&b=${VENDOR_KEY}#")
    assert dict(requests[0].query_params) == {"symbol": "A&b=${VENDOR_KEY}#"}


@pytest.mark.parametrize("status", [200, 401, 500])
async def test_error_shows_no_secret(tmp_path, monkeypatch, status):
    monkeypatch.setenv("VENDOR_KEY", "secret")
    async with serve_vendor(PlainTextResponse("Invalid key: secret", status)) as (base_url, _):
        template = base_url + "/${VENDOR_KEY}/{ticker}?literal=secret"
        configuration = build_configuration(
            tmp_path, candle_uri_template=template, max_requests_per_second=1000
        )
        with pytest.raises(CandleSourceError, match=r"/\$\{VENDOR_KEY\}/AAPL") as error:
            await fetch_candles(configuration)
    assert "secret" not in str(error.value)


async def test_unset_variable_stops_the_market_before_a_request(tmp_path, monkeypatch):
    monkeypatch.delenv("VENDOR_KEY", raising=False)
    async with serve_vendor(PlainTextResponse("")) as (base_url, requests):
        configuration = build_configuration(
            tmp_path, candle_uri_template=base_url + "/{ticker}?${VENDOR_KEY}"
        )
        with pytest.raises(SourceUnavailableError, match="VENDOR_KEY is not set"):
            await fetch_candles(configuration)
    assert requests == []


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("candle_uri_template", "prices.csv"),
        ("listing_uri", "ftp://127.0.0.1/assets.csv"),
        ("encoding", "korean-text"),
        ("date_format", "DD/MM/YYYY"),
    ],
)
def test_invalid_option_is_refused_by_name(tmp_path, key, value):
    with pytest.raises(ValidationError, match=key):
        build_configuration(tmp_path, **{key: value})
