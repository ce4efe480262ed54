"""`polyvane list-runs`."""

import asyncio
from typing import Annotated

import typer

from polyvane.analysis.reports import RunReport, list_recent_run_ids, load_run_report
from polyvane.cli.output import print_text
from polyvane.cli.startup import open_database
from polyvane.cli.summaries import print_run_report
from polyvane.logs import configure_logging
from polyvane.settings import DatabaseSettings, load_settings


async def load_recent_reports(database_url: str, market_id: str | None, limit: int) -> list[RunReport]:
    async with open_database(database_url) as engine, engine.connect() as connection:
        run_ids = await list_recent_run_ids(connection, market_id, limit)
        return [await load_run_report(connection, run_id) for run_id in run_ids]


def list_runs(
    market_id: Annotated[str | None, typer.Option("--market", help="Show only this market's runs.")] = None,
    limit: Annotated[int, typer.Option(min=1, max=1000, help="The number of runs to show.")] = 10,
) -> None:
    """Show recent runs: their state, and each model's counts, ratings, tokens and failure reasons."""
    configure_logging()
    reports = asyncio.run(load_recent_reports(load_settings(DatabaseSettings).database_url, market_id, limit))
    if not reports:
        print_text("No runs yet.")
    for report in reports:
        print_run_report(report, skipped_tickers={})
        print_text()
