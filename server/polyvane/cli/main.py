"""The `polyvane` command."""

import gc
from collections.abc import Callable
from functools import wraps
from importlib import import_module
from typing import Any, ParamSpec

import typer
from typer.core import TyperGroup

from polyvane.cli.failures import EXPECTED_ERRORS, describe_error
from polyvane.cli.output import print_error

# The command `list-runs` is the function `list_runs` of the module `polyvane.cli.list_runs`.
COMMAND_NAMES = [
    "migrate",
    "serve",
    "run-worker",
    "run-analysis",
    "list-runs",
    "check-config",
    "delete-account",
]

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


class LazyCommandGroup(TyperGroup):
    """Imports only the command that runs. The API's libraries would double the start-up of the others."""

    def list_commands(self, ctx: Any) -> list[str]:
        return COMMAND_NAMES

    def get_command(self, ctx: Any, cmd_name: str) -> Any:
        if cmd_name not in COMMAND_NAMES:
            return None
        function_name = cmd_name.replace("-", "_")
        function = getattr(import_module(f"polyvane.cli.{function_name}"), function_name)
        # Every full garbage collection would otherwise scan the imported modules again.
        gc.freeze()
        command_cli = typer.Typer(add_completion=False)
        command_cli.command()(exit_on_expected_error(function))
        return typer.main.get_command(command_cli)


cli = typer.Typer(
    cls=LazyCommandGroup,
    no_args_is_help=True,
    add_completion=False,
    # Typer's tracebacks can print local variables, which include keys.
    pretty_exceptions_enable=False,
)


@cli.callback()
def describe_cli() -> None:
    """Operate the Polyvane server. Commands read DATABASE_URL and POLYVANE_CONFIG."""
