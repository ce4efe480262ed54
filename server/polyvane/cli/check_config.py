"""`polyvane check-config`. It stores nothing."""

import asyncio
from collections.abc import Awaitable
from datetime import date, timedelta

import typer

from polyvane.billing.stores import open_stores
from polyvane.candles.probe import list_symbols, probe_symbols
from polyvane.candles.source import Candle
from polyvane.candles.sources import open_candle_source
from polyvane.cli.failures import EXPECTED_ERRORS, describe_error
from polyvane.cli.output import print_text
from polyvane.cli.startup import open_database
from polyvane.clock import get_utc_now
from polyvane.configuration.file import Configuration, load_configuration
from polyvane.configuration.markets import MarketConfiguration
from polyvane.configuration.models import ModelConfiguration
from polyvane.errors import PolyvaneError
from polyvane.logs import configure_logging
from polyvane.markets.calendar import get_latest_closed_date
from polyvane.opinions.caller import is_prompt_truncated, parse_reply
from polyvane.opinions.chat_model import open_chat_models
from polyvane.opinions.failures import ModelCallError
from polyvane.opinions.parsing import UnusableReplyError
from polyvane.opinions.prompt import PROMPT_CANDLE_COUNT, build_prompt
from polyvane.push.senders import open_push_senders
from polyvane.settings import Settings, load_settings


def build_check_prompt() -> str:
    """Return a prompt of full length, so that a model with too small a context shows up."""
    closes = (100.25 + index % 7 + index / 8 for index in range(PROMPT_CANDLE_COUNT))
    return build_prompt(
        [
            Candle(
                date(2024, 1, 1) + timedelta(index), close - 0.5, close + 1, close - 1, close, 12_345 * close
            )
            for index, close in enumerate(closes)
        ]
    )


async def check_database(database_url: str) -> str:
    async with open_database(database_url):
        return "reachable, and the schema is current"


async def check_source(market: MarketConfiguration) -> str:
    through_date = get_latest_closed_date(market, get_utc_now())
    async with open_candle_source(market.source) as source:
        symbols = await list_symbols(source)
        newest_date = await probe_symbols(source, symbols, through_date=through_date)
    newest_candle = f"a candle of {newest_date}" if newest_date else "no closed candle yet"
    return f"{len(symbols):,} listed, with {newest_candle}"


async def check_model(configuration: ModelConfiguration) -> str:
    prompt = build_check_prompt()
    async with open_chat_models([configuration]) as [model]:
        try:
            reply = await model.complete(prompt)
            opinion = parse_reply(reply)
        except (ModelCallError, UnusableReplyError) as error:
            raise PolyvaneError(str(error)) from None
    if is_prompt_truncated(prompt, reply):
        raise PolyvaneError(
            f"prompt_tokens={reply.prompt_token_count} is too low for {len(prompt)} characters, so the "
            "server probably truncates the prompt; raise its context length to 16384"
        )
    return f"answered with rating {opinion.rating} and confidence {opinion.confidence}"


async def check_push_credentials(configuration: Configuration) -> str:
    async with open_push_senders(configuration.push, get_utc_now) as senders:
        return f"credentials read for: {', '.join(senders) or 'no channel'}"


async def check_billing_credentials(configuration: Configuration) -> str:
    async with open_stores(configuration.billing, get_utc_now):
        store_names = [name for name, table in configuration.billing if table is not None]
        return f"credentials read for: {', '.join(store_names) or 'no store'}"


async def report_check(subject: str, check: Awaitable[str]) -> bool:
    try:
        print_text(f"ok      {subject}: {await check}")
    except EXPECTED_ERRORS as error:
        print_text(f"FAILED  {subject}: {describe_error(error)}", "red")
        return False
    return True


async def run_checks(database_url: str, configuration: Configuration) -> bool:
    """Return whether all checks pass. A failure does not stop the later checks."""
    results = [await report_check("Database", check_database(database_url))]
    for market in configuration.markets:
        if market.active:
            results.append(await report_check(f"Market {market.id}", check_source(market)))
    for model in configuration.models:
        results.append(await report_check(f"Model {model.name!r}", check_model(model)))
    results.append(await report_check("Push", check_push_credentials(configuration)))
    results.append(await report_check("Billing", check_billing_credentials(configuration)))
    return all(results)


def check_config() -> None:
    """Validate the configuration, then try the database, each source and each model once."""
    configure_logging()
    settings = load_settings(Settings)
    configuration = load_configuration(settings.configuration_path)
    print_text(f"ok      Configuration: {settings.configuration_path}")
    if not asyncio.run(run_checks(settings.database_url, configuration)):
        raise typer.Exit(1)
