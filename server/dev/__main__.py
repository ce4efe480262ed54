"""The dev entry point. `npm run dev` calls `python -m dev prepare`, then `python -m dev serve`."""

import asyncio
from typing import Annotated

import typer
import uvicorn

from dev.application import create_dev_app
from dev.databases import get_database_url
from dev.environment import load_dev_configuration, open_environment
from dev.history import build_history
from dev.preparation import prepare_database
from polyvane.analysis.history import HISTORY_DAY_COUNT
from polyvane.cli.main import exit_on_expected_error
from polyvane.logs import configure_logging

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, callback=configure_logging)


@cli.command()
@exit_on_expected_error
def prepare() -> None:
    """Create and migrate the database, and analyse the days that it lacks."""
    configuration = load_dev_configuration()
    prepare_database(get_database_url(), uses_demo_markets=not configuration.markets)
    # Calls to configured models can cost money, so they analyse only the newest day.
    day_count = 1 if configuration.models else HISTORY_DAY_COUNT

    async def fill_database() -> None:
        async with open_environment(get_database_url(), configuration) as environment:
            await build_history(environment, day_count)

    asyncio.run(fill_database())


@cli.command()
@exit_on_expected_error
def serve(port: Annotated[int, typer.Option(envvar="POLYVANE_API_PORT")] = 8000) -> None:
    """Serve the API with its stand-ins, on every interface so that a phone on the network reaches it."""

    async def serve_api() -> None:
        async with open_environment(get_database_url(), load_dev_configuration()) as environment:
            print(f"The dev API listens on port {port}.", flush=True)
            server_config = uvicorn.Config(create_dev_app(environment), "0.0.0.0", port, log_config=None)
            await uvicorn.Server(server_config).serve()

    asyncio.run(serve_api())


cli()
