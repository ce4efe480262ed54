"""The six demo markets, and the well-known names that their synthetic candles trade under."""

from datetime import time
from typing import NamedTuple
from zoneinfo import ZoneInfo

from polyvane.candles.source import ListedAsset
from polyvane.configuration.markets import MarketDefinition


class DemoAsset(NamedTuple):
    listing: ListedAsset
    typical_price: float
    typical_traded_value: float
    # The number of days since the listing, for an asset with a short history.
    listed_day_count: int | None = None


class DemoMarket(NamedTuple):
    definition: MarketDefinition
    assets: list[DemoAsset]


# Ticker, name, local name and price, most traded first.
US_STOCKS = [
    ("NVDA", "NVIDIA", None, 182.0),
    ("AAPL", "Apple Inc.", None, 231.0),
    ("TSLA", "Tesla", None, 388.0),
    ("MSFT", "Microsoft", None, 492.0),
    ("AMZN", "Amazon.com", None, 226.0),
    ("META", "Meta Platforms", None, 655.0),
    ("GOOGL", "Alphabet", None, 305.0),
    ("GBTC", "Grayscale Bitcoin Trust", None, 76.0),
    ("KO", "Coca-Cola", None, 70.0),
]
KOREAN_STOCKS = [
    ("005930", "Samsung Electronics", "삼성전자", 71_400.0),
    ("000660", "SK hynix", "SK하이닉스", 548_000.0),
    ("005380", "Hyundai Motor", "현대차", 268_000.0),
    ("035420", "NAVER", "네이버", 241_000.0),
    ("035720", "Kakao", "카카오", 59_800.0),
    ("006400", "Samsung SDI", "삼성SDI", 296_000.0),
    ("068270", "Celltrion", "셀트리온", 184_000.0),
]
# Prices in U.S. dollars.
COINS = [
    ("BTC", "Bitcoin", "비트코인", 98_000.0),
    ("ETH", "Ethereum", "이더리움", 3_400.0),
    ("XRP", "XRP", "엑스알피", 2.1),
    ("SOL", "Solana", "솔라나", 142.0),
    ("DOGE", "Dogecoin", "도지코인", 0.15),
    ("PEPE", "Pepe", "페페", 0.00001462),
]
WON_PER_DOLLAR = 1450

NEWLY_LISTED_STOCK = DemoAsset(ListedAsset("FIG", "FIG", "Figma"), 38.0, 2e7, listed_day_count=40)


def build_market(
    market_id: str, name: str, currency: str, listings: list[tuple[ListedAsset, float]], **values: object
) -> DemoMarket:
    defaults = {"timezone": ZoneInfo("UTC"), "close_time": time.min}
    definition = MarketDefinition.model_validate(
        {"id": market_id, "name": name, "currency": currency, **defaults, **values}
    )
    top_traded_value = 1e12 if currency == "KRW" else 2e10
    assets = [
        DemoAsset(listing, price, top_traded_value / 2**rank)
        for rank, (listing, price) in enumerate(listings)
    ]
    return DemoMarket(definition, assets)


def create_demo_markets() -> list[DemoMarket]:
    us_stocks, korean_stocks = (
        [(ListedAsset(ticker, ticker, name, name_local), price) for ticker, name, name_local, price in stocks]
        for stocks in (US_STOCKS, KOREAN_STOCKS)
    )
    won_pairs = [
        (ListedAsset(f"KRW-{coin}", coin, name, name_local, coin), price * WON_PER_DOLLAR)
        for coin, name, name_local, price in COINS
    ]
    perpetuals = [
        (ListedAsset(f"{coin}USDT", f"{coin}USDT", f"{coin} perpetual", None, coin), price)
        for coin, _, _, price in COINS
    ]
    # With eight core assets, the least traded U.S. stock stays unrated until someone stars it.
    us_market = build_market(
        "US",
        "U.S. stocks",
        "USD",
        us_stocks,
        timezone="America/New_York",
        close_time="16:00",
        core_asset_count=8,
    )
    us_market.assets.append(NEWLY_LISTED_STOCK)
    return [
        us_market,
        build_market("KR", "Korean stocks", "KRW", korean_stocks, timezone="Asia/Seoul", close_time="15:30"),
        build_market("UPBIT_KRW", "Upbit", "KRW", won_pairs),
        build_market("BITHUMB_KRW", "Bithumb", "KRW", won_pairs),
        build_market("OKX_FUT", "OKX Futures", "USDT", perpetuals),
        build_market("BINANCE_FUT", "Binance Futures", "USDT", perpetuals),
    ]
