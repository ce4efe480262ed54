"""`polyvane run-analysis`."""

import asyncio
from datetime import date, datetime
from typing import Annotated

import typer
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TimeElapsedColumn

from polyvane.analysis.collection import ProgressCallback
from polyvane.analysis.estimate import estimate_run
from polyvane.analysis.lock import lock_market
from polyvane.analysis.pipeline import import_and_analyse, import_market
from polyvane.analysis.reports import load_run_report
from polyvane.analysis.tables import RunState
from polyvane.candles.sources import open_candle_source
from polyvane.cli.output import console, print_text
from polyvane.cli.startup import open_database
from polyvane.cli.summaries import print_import_summary, print_run_estimate, print_run_report
from polyvane.clock import get_utc_now
from polyvane.configuration.file import Configuration, load_configuration
from polyvane.configuration.markets import MarketConfiguration
from polyvane.logs import configure_logging
from polyvane.markets.calendar import get_latest_closed_date
from polyvane.opinions.chat_model import open_chat_models
from polyvane.settings import Settings, load_settings


def create_progress() -> Progress:
    return Progress(
        "{task.description}", BarColumn(), MofNCompleteColumn(), TimeElapsedColumn(), console=console
    )


def add_progress_bar(progress: Progress, description: str) -> ProgressCallback:
    task_id = progress.add_task(description, total=None)
    return lambda completed_count, total_count: progress.update(
        task_id, completed=completed_count, total=total_count
    )


async def analyse_market(
    database_url: str, configuration: Configuration, market: MarketConfiguration, through_date: date
) -> RunState:
    async with (
        open_chat_models(configuration.models) as models,
        open_database(database_url, configuration.markets) as engine,
        open_candle_source(market.source) as source,
    ):
        with create_progress() as progress:
            summary = await import_and_analyse(
                engine,
                market,
                source,
                models,
                through_date=through_date,
                clock=get_utc_now,
                on_import_progress=add_progress_bar(progress, "Assets"),
                on_run_progress=add_progress_bar(progress, "Opinions"),
            )
        async with engine.connect() as connection:
            report = await load_run_report(connection, summary.run.run_id)
    print_import_summary(summary.candle_import)
    print_run_report(report, summary.run.skipped_tickers)
    if not summary.run.new_opinion_count and not summary.run.new_analysis_count:
        print_text("Nothing new: no model was called.")
    return summary.run.state


async def estimate_market(
    database_url: str, configuration: Configuration, market: MarketConfiguration, through_date: date
) -> None:
    model_names = [model.name for model in configuration.models]
    async with (
        open_database(database_url, configuration.markets) as engine,
        open_candle_source(market.source) as source,
        lock_market(engine, market.id) as lock_connection,
    ):
        with create_progress() as progress:
            on_progress = add_progress_bar(progress, "Assets")
            import_summary, trading_date = await import_market(
                lock_connection, market, source, through_date=through_date, on_progress=on_progress
            )
        estimate = await estimate_run(engine, market, model_names, trading_date, get_utc_now())
    print_import_summary(import_summary)
    print_text(f"{market.id} {trading_date}: dry run, no model was called", "bold")
    print_run_estimate(estimate, model_names)


def run_analysis(
    market_id: Annotated[str, typer.Argument(help="The id of a market in the configuration.")],
    requested_date: Annotated[
        datetime | None,
        typer.Option(
            "--date", formats=["%Y-%m-%d"], help="Run the last trading date on or before this date."
        ),
    ] = None,
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Import, then print the assets, calls and estimated tokens.")
    ] = False,
) -> None:
    """Import a market's candles and analyse its newest closed trading date."""
    configure_logging()
    settings = load_settings(Settings)
    configuration = load_configuration(settings.configuration_path)
    market = configuration.get_market(market_id)

    closed_date = get_latest_closed_date(market, get_utc_now())
    through_date = min(requested_date.date(), closed_date) if requested_date else closed_date
    if requested_date and requested_date.date() > closed_date:
        print_text(f"--date {requested_date.date()} has not closed yet; using {closed_date}.", "yellow")

    arguments = (settings.database_url, configuration, market, through_date)
    if is_dry_run:
        asyncio.run(estimate_market(*arguments))
    elif asyncio.run(analyse_market(*arguments)) == RunState.FAILED:
        raise typer.Exit(1)
