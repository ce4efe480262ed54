"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

import asyncio
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from dev.store import DemoAppStore
from polyvane.api.application import create_app
from polyvane.billing.stores import Stores
from tests.support.http_server import serve_on_loopback

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
EXAMPLE_COUNT = 10


@pytest.fixture
def stores(clock):
    return Stores(app_store=DemoAppStore(clock))


@pytest.fixture
async def base_url(api_services):
    async with serve_on_loopback(create_app(api_services)) as base_url:
        yield base_url


@pytest.fixture
async def stored_ids(factory):
    """Return the path parameters of a rated asset and its market. Generated ids would only reach the 404."""
    asset_id = await factory.create_asset()
    await factory.create_analysis(asset_id)
    return {"asset_id": asset_id, "market_id": "US"}


@pytest.fixture(params=["guest", "subscriber"])
async def headers(request, factory):
    return await factory.sign_in_subscriber() if request.param == "subscriber" else {"Authorization": ""}


def build_case_strategy(operation, stored_ids):
    strategy = operation.as_strategy()
    if path_parameters := {name: value for name, value in stored_ids.items() if name in operation.path}:
        strategy |= operation.as_strategy(path_parameters=path_parameters)
    if operation.body or operation.query or operation.path_parameters:
        strategy |= operation.as_strategy(GenerationMode.NEGATIVE)
    return strategy


@pytest.mark.parametrize("label", OPERATIONS)
async def test_response_is_documented_and_no_server_error(label, base_url, headers, stored_ids):
    @given(build_case_strategy(OPERATIONS[label], stored_ids))
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    def send_request(case):
        response = case.call(base_url, headers=headers)
        # Google Play has no stand-in here, and a store that is off answers 503 by design.
        if "store_unavailable" not in response.text:
            case.validate_response(response, checks=CHECKS)

    # Schemathesis blocks, and the server runs on this event loop.
    await asyncio.to_thread(send_request)


@pytest.mark.parametrize("label", ["GET /markets", "GET /search", "GET /assets/{asset_id}"])
def test_public_operation_does_not_declare_a_required_token(label):
    assert "security" not in OPERATIONS[label].definition.raw


async def test_body_that_is_not_utf_8_gets_a_documented_status(client):
    response = await client.post("/auth/start", content=b"\xff", headers={"Content-Type": "application/json"})

    assert str(response.status_code) in OPERATIONS["POST /auth/start"].definition.raw["responses"]
