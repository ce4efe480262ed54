"""`polyvane delete-account`: serves a deletion request that arrived by email."""

import asyncio

import typer

from polyvane.accounts.queries import delete_user
from polyvane.api.settings import AccountSettings
from polyvane.auth.identity import compute_user_id, normalize_address
from polyvane.cli.output import print_text
from polyvane.cli.startup import open_database
from polyvane.errors import PolyvaneError
from polyvane.settings import load_settings


def delete_account() -> None:
    """Delete the account of an email address. Needs POLYVANE_EMAIL_HASH_KEY."""
    settings = load_settings(AccountSettings)
    # A prompt keeps the address out of the shell history and the process list.
    address = normalize_address(typer.prompt("Email address"))
    if address is None:
        raise PolyvaneError("The input is not a valid email address.")
    typer.confirm(f"Permanently delete the account of {address}?", abort=True)
    asyncio.run(delete_stored_user(settings.database_url, compute_user_id(settings.email_hash_key, address)))
    print_text("The account is deleted.")


async def delete_stored_user(database_url: str, user_id: str) -> None:
    async with open_database(database_url) as engine, engine.begin() as connection:
        if not await delete_user(connection, user_id):
            raise PolyvaneError("No account has that address under this POLYVANE_EMAIL_HASH_KEY.")
