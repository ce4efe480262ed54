"""The API on the test database, called in process."""

import httpx2
import pytest

from polyvane.api.application import ApiServices, create_app
from tests.support.factory import TOKEN_KEY

MODEL_NAMES = ["Model A", "Model B", "Model C"]


@pytest.fixture
def api_services(engine, clock):
    return ApiServices(engine=engine, clock=clock, token_key=TOKEN_KEY, model_names=MODEL_NAMES)


@pytest.fixture
async def client(api_services):
    transport = httpx2.ASGITransport(create_app(api_services))
    async with httpx2.AsyncClient(transport=transport, base_url="https://api.example.com") as client:
        yield client
