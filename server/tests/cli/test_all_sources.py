"""Each market of the example configuration, from its real adapter to the API, through the command."""

from contextlib import AsyncExitStack
from pathlib import Path

import pytest

from tests.analysis.scenario import build_candles
from tests.candles.exchange_servers import EXCHANGE_SERVERS
from tests.cli.deployment import LAST_DATE
from tests.support.http_server import serve_on_loopback

EXAMPLE_PATH = Path(__file__).parents[2] / "config.example.toml"
CANDLES = build_candles([100.0 + index for index in range(60)], last_date=LAST_DATE)
EXCHANGE_SYMBOLS = {"upbit": "KRW-BTC", "bithumb": "KRW-BTC", "okx": "BTC-USDT-SWAP", "binance": "BTCUSDT"}


def write_stock_files(directory, ticker, name, name_local=""):
    directory.mkdir(parents=True)
    (directory / "assets.csv").write_text(f"ticker,name,name_local\n{ticker},{name},{name_local}", "utf-8")
    candle_rows = [",".join(map(str, candle)) for candle in CANDLES]
    (directory / f"{ticker}.csv").write_text("\n".join(["date,open,high,low,close,volume", *candle_rows]))


@pytest.fixture
async def example_deployment(deployment):
    """Yield `deployment` with the six example markets, on files and loopback exchanges."""
    write_stock_files(deployment.directory / "data/US", "AAPL", "Apple Inc.")
    write_stock_files(deployment.directory / "data/KR", "005930", "Samsung Electronics", "삼성전자")
    path = deployment.directory / "polyvane.toml"
    model_tables, _, _ = path.read_text().partition("[[markets]]")
    _, marker, market_tables = EXAMPLE_PATH.read_text().partition("[[markets]]")
    async with AsyncExitStack() as stack:
        for source_type, symbol in EXCHANGE_SYMBOLS.items():
            server = EXCHANGE_SERVERS[source_type]({symbol: CANDLES})
            base_url = await stack.enter_async_context(serve_on_loopback(server))
            options = f'type = "{source_type}"'
            assert options in market_tables, f"type={source_type!r} would call the real exchange"
            market_tables = market_tables.replace(
                options, f'{options}, base_url = "{base_url}", max_requests_per_second = 1000'
            )
        path.write_text(model_tables + marker + market_tables)
        yield deployment


@pytest.mark.parametrize(
    ("market_id", "ticker"),
    [
        ("US", "AAPL"),
        ("KR", "005930"),
        ("UPBIT_KRW", "BTC"),
        ("BITHUMB_KRW", "BTC"),
        ("OKX_FUT", "BTCUSDT"),
        ("BINANCE_FUT", "BTCUSDT"),
    ],
)
async def test_a_run_rates_the_listed_asset(example_deployment, client, market_id, ticker):
    result = await example_deployment.invoke("run-analysis", market_id)

    assert f"{market_id} {LAST_DATE}: done, 1 analysed" in result.output
    [row] = (await client.get("/search", params={"q": ticker, "market": market_id})).json()
    assert (row["ticker"], row["lastClose"], row["rating"]) == (ticker, 159.0, "BE")
