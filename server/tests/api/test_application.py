import socket
from dataclasses import replace

import httpx2
import pytest

from polyvane.api.application import create_app
from polyvane.database import create_database_engine


@pytest.fixture
async def client_without_database(api_services):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        engine = create_database_engine(f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/absent")
        transport = httpx2.ASGITransport(create_app(replace(api_services, engine=engine)))
        async with httpx2.AsyncClient(transport=transport, base_url="https://api.example.com") as client:
            yield client


async def test_health_needs_no_database(client_without_database):
    assert (await client_without_database.get("/health")).status_code == 200


@pytest.mark.parametrize("path", ["/ready", "/markets", "/search?q=a"])
async def test_database_outage_answers_503(client_without_database, path):
    response = await client_without_database.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_readiness_reports_the_newest_run_of_each_market(client, factory):
    await factory.create_run("US")
    await factory.create_market("KR", position=1)

    markets = (await client.get("/ready")).json()["markets"]

    assert [(market["marketId"], market["state"]) for market in markets] == [("US", "done"), ("KR", None)]


async def test_unknown_route_answers_with_code_and_detail(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "detail": "Not Found"}


async def test_unexpected_error_answers_with_code_and_detail(api_services):
    def fail_to_read_clock():
        raise KeyError("defect")

    app = create_app(replace(api_services, clock=fail_to_read_clock))
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)
    async with httpx2.AsyncClient(transport=transport, base_url="https://api.example.com") as client:
        response = await client.get("/markets", headers={"Authorization": "Bearer any"})

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_body_over_64_kb_is_refused(client):
    response = await client.post("/auth/start", json={"state": "x" * 70_000})

    assert (response.status_code, response.json()["code"]) == (413, "request_entity_too_large")


async def test_nul_in_an_identifier_is_refused(client):
    assert (await client.get("/assets/a%00")).status_code == 422


async def test_invalid_token_is_refused_on_a_public_route(client):
    assert (await client.get("/markets", headers={"Authorization": "Bearer invalid"})).status_code == 401


@pytest.mark.parametrize(("accept_encoding", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
async def test_cached_response_is_compressed_on_request(client, factory, accept_encoding, expected_encoding):
    asset_id = await factory.create_asset()

    response = await client.get(f"/assets/{asset_id}", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["asset"]["id"] == asset_id
