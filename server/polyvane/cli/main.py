"""The `polyvane` command."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec

import typer

from polyvane.cli.check_config import check_config
from polyvane.cli.delete_account import delete_account
from polyvane.cli.failures import EXPECTED_ERRORS, describe_error
from polyvane.cli.list_runs import list_runs
from polyvane.cli.migrate import migrate
from polyvane.cli.output import print_error
from polyvane.cli.run_analysis import run_analysis
from polyvane.cli.run_worker import run_worker
from polyvane.cli.serve import serve

Parameters = ParamSpec("Parameters")


def exit_on_expected_error(command: Callable[Parameters, None]) -> Callable[Parameters, None]:
    @wraps(command)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        try:
            command(*args, **kwargs)
        except EXPECTED_ERRORS as error:
            print_error(describe_error(error))
            raise typer.Exit(1) from None

    return run_command


cli = typer.Typer(
    help="Operate the Polyvane server. Commands read DATABASE_URL and POLYVANE_CONFIG.",
    no_args_is_help=True,
    add_completion=False,
    # Typer's tracebacks can print local variables, which include keys.
    pretty_exceptions_enable=False,
)
cli.command()(exit_on_expected_error(migrate))
cli.command()(exit_on_expected_error(serve))
cli.command()(exit_on_expected_error(run_worker))
cli.command()(exit_on_expected_error(run_analysis))
cli.command()(exit_on_expected_error(list_runs))
cli.command()(exit_on_expected_error(check_config))
cli.command()(exit_on_expected_error(delete_account))
