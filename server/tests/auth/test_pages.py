import socket
from dataclasses import replace

import pytest

from polyvane.database import create_database_engine
from tests.auth.sign_in_flow import SignInFlow, find_form
from tests.support.api import open_client


async def test_policy_allows_no_subresource_but_allows_the_redirect(flow):
    policy = (await flow.request_code()).headers["Content-Security-Policy"].split("; ")

    assert "default-src 'none'" in policy
    assert "form-action 'self' polyvane:" in policy


async def test_page_that_shows_the_address_is_not_cached(flow):
    assert (await flow.request_code()).headers["Cache-Control"] == "no-store"


async def test_code_field_asks_for_the_keypad_and_autofill(flow):
    page = await flow.request_code()

    assert 'inputmode="numeric"' in page.text
    assert 'autocomplete="one-time-code"' in page.text


async def test_invalid_address_stays_in_its_field_as_text(flow):
    typed_text = '"><b>not an address'

    page = await flow.request_code(typed_text)

    assert page.status_code == 422
    assert find_form(page, "email").values == {"email": typed_text}


async def test_link_expires_after_an_hour(flow, clock):
    page = await flow.open_email_page()
    clock.advance(hours=1)

    response = await flow.submit(page, "email", "member@example.com")

    assert response.status_code == 400
    assert "This page has expired" in response.text


@pytest.mark.parametrize("query", ["", "?request=", "?request=a.b.c", "?request=%00%ff"])
async def test_malformed_link_gets_the_expired_page(client, query):
    response = await client.get(f"/auth/sign-in{query}")

    assert response.status_code == 400
    assert "This page has expired" in response.text


async def test_session_token_is_not_a_sign_in_link(flow, client):
    session_token = (await flow.sign_in())["Authorization"].removeprefix("Bearer ")

    assert (await client.get("/auth/sign-in", params={"request": session_token})).status_code == 400


async def test_database_outage_gets_a_page(api_services, mailer):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        engine = create_database_engine(f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/polyvane")
        async with open_client(replace(api_services, engine=engine)) as client:
            page = await SignInFlow(client, mailer).request_code()

    assert page.status_code == 503
    assert "Sign-in is unavailable" in page.text
