"""How both futures markets present a contract."""

import re

from polyvane.candles.source import ListedAsset

# A contract on a low-priced coin covers many units: 1000PEPE, 1000000MOG, 1MBABYDOGE. 1INCH is a coin.
MULTIPLIER_PATTERN = re.compile(r"^(10{3,}(?=\D)|1M(?=\D{3}))")


def build_perpetual_asset(symbol: str, base_asset: str) -> ListedAsset:
    """The name keeps the multiplier, because the price is that of the whole contract unit."""
    return ListedAsset(
        symbol=symbol,
        ticker=f"{base_asset}USDT",
        name=f"{base_asset} perpetual",
        coin=MULTIPLIER_PATTERN.sub("", base_asset),
    )
