from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

from polyvane.api import request_timeout
from tests.auth.sign_in_flow import ADDRESS, SignInFlow


@pytest.fixture
def block_table(engine, monkeypatch):
    """Return a context manager in which queries on a table hang and the request timeout is short."""

    @asynccontextmanager
    async def block(table_name):
        async with engine.begin() as connection:
            await connection.execute(text(f"LOCK TABLE {table_name}"))
            with monkeypatch.context() as patch:
                patch.setattr(request_timeout, "REQUEST_TIMEOUT_SECONDS", 0.2)
                yield

    return block


async def test_query_that_hangs_answers_503(client, block_table):
    async with block_table("markets"):
        response = await client.get("/markets")

    assert (response.status_code, response.json()["code"]) == (503, "timeout")


async def test_request_that_timed_out_returns_its_connection(client, engine, block_table):
    async with block_table("markets"):
        await client.get("/markets")

    assert engine.pool.checkedout() == 0


async def test_edit_that_timed_out_can_be_repeated(client, factory, block_table):
    headers = await factory.sign_in()
    watchlist = {"version": 0, "items": [{"assetId": await factory.create_asset(), "alertOn": True}]}
    async with block_table("watch_items"):
        first_response = await client.put("/watchlist", json=watchlist, headers=headers)

    second_response = await client.put("/watchlist", json=watchlist, headers=headers)

    assert (first_response.status_code, second_response.status_code) == (503, 200)


async def test_sign_in_form_that_timed_out_gets_a_page(client, mailer, block_table):
    flow = SignInFlow(client, mailer)
    email_page = await flow.open_email_page()

    async with block_table("sign_in_codes"):
        page = await flow.submit(email_page, "email", ADDRESS)

    assert page.status_code == 503
    assert "Sign-in is unavailable" in page.text
