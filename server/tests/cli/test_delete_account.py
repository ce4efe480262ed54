import asyncio

import pytest
from typer.testing import CliRunner

from polyvane.accounts.tables import User
from polyvane.auth.identity import compute_user_id
from polyvane.cli.main import cli
from tests.support.api import EMAIL_HASH_KEY


@pytest.mark.parametrize(
    ("answers", "expected_exit_code", "expected_user_count"),
    [
        ("Member@example.com\ny\n", 0, 0),
        ("member@example.com\nn\n", 1, 1),
        ("other@example.com\ny\n", 1, 1),
        ("member\n", 1, 1),
    ],
)
async def test_only_a_confirmed_matching_address_deletes_the_account(
    factory, database_url, answers, expected_exit_code, expected_user_count
):
    await factory.sign_in(compute_user_id(EMAIL_HASH_KEY, "member@example.com"))
    environment = {"DATABASE_URL": database_url, "POLYVANE_EMAIL_HASH_KEY": EMAIL_HASH_KEY}

    result = await asyncio.to_thread(CliRunner().invoke, cli, ["delete-account"], answers, environment)

    assert (result.exit_code, await factory.count_rows(User)) == (expected_exit_code, expected_user_count)
