import asyncio
from collections import Counter

from tests.auth.sign_in_flow import ADDRESS, SignInFlow
from tests.support.api import open_client


async def request_codes(flow, addresses):
    page = await flow.open_email_page()
    responses = await asyncio.gather(*(flow.submit(page, "email", address) for address in addresses))
    return Counter(response.status_code for response in responses)


def build_addresses(address_count):
    return [f"member{index}@example.com" for index in range(address_count)]


async def test_address_gets_five_mails_an_hour_under_concurrent_requests(flow):
    assert await request_codes(flow, [ADDRESS, ADDRESS.upper()] * 6) == {200: 5, 429: 7}


async def test_client_gets_thirty_mails_an_hour_under_concurrent_requests(flow):
    assert await request_codes(flow, build_addresses(36)) == {200: 30, 429: 6}


async def test_address_limit_holds_across_clients_and_replicas(flow, api_services, mailer):
    await request_codes(flow, [ADDRESS] * 5)

    async with open_client(api_services, client_host="192.0.2.2") as other_client:
        response = await SignInFlow(other_client, mailer).request_code()

    assert response.status_code == 429


async def test_client_limit_leaves_other_clients_alone(flow, api_services, mailer):
    await request_codes(flow, build_addresses(30))

    async with open_client(api_services, client_host="192.0.2.2") as other_client:
        response = await SignInFlow(other_client, mailer).request_code()

    assert response.status_code == 200


async def test_refusal_says_how_long_to_wait(flow, clock):
    await flow.request_code()
    clock.advance(minutes=20, seconds=30)
    await request_codes(flow, [ADDRESS] * 4)

    assert "another in 40 minutes" in (await flow.request_code()).text


async def test_quota_returns_after_an_hour(flow, clock):
    await request_codes(flow, [ADDRESS] * 5)
    clock.advance(hours=1)

    assert (await flow.request_code()).status_code == 200


async def test_refused_resend_keeps_the_newest_code_usable(flow):
    await request_codes(flow, [ADDRESS] * 4)
    refusal = await flow.resend_code(await flow.request_code())

    response = await flow.submit(refusal, "code", flow.get_mailed_code())

    assert (refusal.status_code, response.status_code) == (429, 303)
