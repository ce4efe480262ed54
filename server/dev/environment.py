"""The markets and models of the dev server: the demo ones, unless `POLYVANE_CONFIG` defines its own."""

import os
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.candles import DemoCandleSource
from dev.markets import create_demo_markets
from dev.models import create_demo_models
from polyvane.candles.source import CandleSource
from polyvane.candles.sources import open_candle_source
from polyvane.cli.startup import open_database
from polyvane.clock import get_utc_now
from polyvane.configuration.file import Configuration, load_configuration_file
from polyvane.configuration.markets import MarketConfiguration, MarketDefinition
from polyvane.configuration.models import ModelConfiguration
from polyvane.opinions.chat_model import ChatModel, open_chat_models


class DevConfiguration(Configuration):
    """A configuration that may leave out its models, its markets or both."""

    models: list[ModelConfiguration] = Field(default_factory=list, min_length=2)
    markets: list[MarketConfiguration] = Field(default_factory=list)


class MarketFeed(NamedTuple):
    market: MarketDefinition
    source: CandleSource


@dataclass(frozen=True)
class DevEnvironment:
    engine: AsyncEngine
    feeds: list[MarketFeed]
    models: list[ChatModel]


def load_dev_configuration() -> DevConfiguration:
    path = os.environ.get("POLYVANE_CONFIG")
    return load_configuration_file(Path(path), DevConfiguration) if path else DevConfiguration()


def create_demo_feeds() -> list[MarketFeed]:
    today = get_utc_now().date()
    return [
        MarketFeed(market.definition, DemoCandleSource(market, today)) for market in create_demo_markets()
    ]


@asynccontextmanager
async def open_environment(
    database_url: str, configuration: DevConfiguration
) -> AsyncIterator[DevEnvironment]:
    async with AsyncExitStack() as stack:
        configured_feeds = [
            MarketFeed(market, await stack.enter_async_context(open_candle_source(market.source)))
            for market in configuration.markets
        ]
        configured_models = await stack.enter_async_context(open_chat_models(configuration.models))
        feeds = configured_feeds or create_demo_feeds()
        engine = await stack.enter_async_context(open_database(database_url, [feed.market for feed in feeds]))
        active_feeds = [feed for feed in feeds if feed.market.active]
        yield DevEnvironment(engine, active_feeds, configured_models or create_demo_models())
