import asyncio
import re
from dataclasses import replace

import jwt
import pytest

from tests.auth.sign_in_flow import SignInFlow, get_redirect_parameters
from tests.support.api import open_client


async def test_token_subject_is_the_account_id(flow, client):
    headers = await flow.sign_in()

    claims = jwt.decode(headers["Authorization"].removeprefix("Bearer "), options={"verify_signature": False})

    assert (await client.get("/account", headers=headers)).json()["id"] == claims["sub"]


async def test_deep_link_carries_only_a_code_and_the_unchanged_state(flow):
    page = await flow.request_code(state="a&b=c #한")

    redirect = await flow.submit(page, "code", flow.get_mailed_code())

    parameters = get_redirect_parameters(redirect)
    assert redirect.headers["Location"].startswith("polyvane://auth/callback?")
    assert sorted(parameters) == ["code", "state"]
    assert parameters["state"] == "a&b=c #한"


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "https://example.com/auth/callback",
        "exp://127.0.0.1:8081/--/auth/callback",
        "polyvane://auth/callback/extra",
        "polyvane://auth/callback?next=1",
        "polyvane://auth/callback\n",
    ],
)
async def test_redirect_uri_off_the_allow_list_is_refused(flow, redirect_uri):
    response = await flow.start(redirectUri=redirect_uri)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_redirect_uri")


async def test_entry_point_can_widen_the_allow_list(api_services, mailer):
    sign_in = replace(api_services.sign_in, redirect_uri_pattern=re.compile(r"exp://.+"))
    async with open_client(replace(api_services, sign_in=sign_in)) as client:
        page = await SignInFlow(client, mailer).open_email_page(redirectUri="exp://host/--/auth/callback")

    assert page.headers["Content-Security-Policy"].endswith("form-action 'self' exp:")


@pytest.mark.parametrize(
    ("public_url", "expected_prefix"),
    [
        ("https://api.example.com/v1/", "https://api.example.com/v1/auth/sign-in?"),
        (None, "https://192.0.2.7:8000/auth/sign-in?"),
    ],
)
async def test_request_host_is_used_only_without_a_public_url(
    api_services, mailer, public_url, expected_prefix
):
    sign_in = replace(api_services.sign_in, public_url=public_url)
    async with open_client(replace(api_services, sign_in=sign_in)) as client:
        client.headers["Host"] = "192.0.2.7:8000"
        response = await SignInFlow(client, mailer).start()

    assert response.json()["signInUrl"].startswith(expected_prefix)


async def test_authorization_code_needs_its_own_verifier(flow):
    code = await flow.get_authorization_code()

    response = await flow.exchange_code(code, code_verifier="x" * 43)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_authorization_code_works_once_under_concurrent_requests(flow):
    code = await flow.get_authorization_code()

    responses = await asyncio.gather(*(flow.exchange_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_authorization_code_expires_after_five_minutes(flow, clock):
    code = await flow.get_authorization_code()
    clock.advance(minutes=5)

    assert (await flow.exchange_code(code)).status_code == 401
