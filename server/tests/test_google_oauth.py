import asyncio

import httpx2
import pytest
from starlette.applications import Starlette
from starlette.responses import Response

from dev.google_token_server import GoogleTokenServer
from polyvane.errors import PolyvaneError
from polyvane.google_oauth import GoogleApiClient, GoogleAuthError, load_service_account
from tests.support.http_server import serve_on_loopback

SCOPE = "https://www.googleapis.com/auth/example"


@pytest.fixture
def token_server(clock):
    return GoogleTokenServer(clock, SCOPE)


@pytest.fixture
async def send_request(token_server, clock, tmp_path):
    async def answer_if_authorized(request):
        return Response(status_code=200 if token_server.is_authorized(request) else 401)

    app = Starlette(routes=[token_server.route])
    app.add_route("/api", answer_if_authorized)
    async with serve_on_loopback(app) as base_url, httpx2.AsyncClient() as http_client:
        account = load_service_account(token_server.write_service_account(tmp_path, base_url))
        client = GoogleApiClient(http_client, account, SCOPE, clock)
        yield lambda: client.send_request("GET", f"{base_url}/api")


async def test_concurrent_requests_share_one_access_token(send_request, token_server):
    await asyncio.gather(*(send_request() for _ in range(5)))

    assert len(token_server.expiry_times_by_token) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(55, 1), (56, 2)])
async def test_access_token_is_replaced_four_minutes_early(
    send_request, token_server, clock, elapsed_minutes, expected_token_count
):
    await send_request()
    clock.advance(minutes=elapsed_minutes)

    await send_request()

    assert len(token_server.expiry_times_by_token) == expected_token_count


async def test_revoked_access_token_is_replaced_once_for_all_requests(send_request, token_server):
    await send_request()
    token_server.expiry_times_by_token.clear()

    responses = await asyncio.gather(*(send_request() for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len(token_server.expiry_times_by_token) == 1


async def test_second_401_is_returned(send_request, token_server):
    token_server.is_authorized = lambda request: False

    assert (await send_request()).status_code == 401
    assert len(token_server.expiry_times_by_token) == 2


async def test_refused_assertion_names_the_status(send_request, token_server):
    token_server.scope = "another scope"

    with pytest.raises(GoogleAuthError, match="status=400"):
        await send_request()


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [("not JSON", "Invalid JSON"), ('{"private_key": "secret"}', "private_key: .* RSA key")],
)
def test_invalid_service_account_file_is_named_with_its_problem(tmp_path, content, expected_message):
    path = tmp_path / "account.json"
    path.write_text(content)

    with pytest.raises(PolyvaneError, match=f"(?s)account.json.*{expected_message}"):
        load_service_account(path)
