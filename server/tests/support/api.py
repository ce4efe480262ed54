"""The API on the test database, called in process."""

import httpx2
import pytest

from dev.mail import ConsoleMailer
from polyvane.api.application import ApiServices, create_app
from polyvane.auth.services import SignInServices
from polyvane.billing.stores import Stores
from tests.support.factory import TOKEN_KEY

MODEL_NAMES = ["Model A", "Model B", "Model C"]
PUBLIC_URL = "https://api.example.com"
EMAIL_HASH_KEY = "test-email-hash-key-0123456789abcdef"
CONTACT_ADDRESS = "hello@example.com"


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def stores():
    return Stores()


@pytest.fixture
def api_services(engine, clock, mailer, stores):
    return ApiServices(
        engine=engine,
        clock=clock,
        token_key=TOKEN_KEY,
        model_names=MODEL_NAMES,
        sign_in=SignInServices(mailer=mailer, email_hash_key=EMAIL_HASH_KEY, public_url=PUBLIC_URL),
        stores=stores,
        contact_address=CONTACT_ADDRESS,
    )


def open_client(api_services, client_host="127.0.0.1"):
    transport = httpx2.ASGITransport(create_app(api_services), client=(client_host, 50000))
    return httpx2.AsyncClient(transport=transport, base_url=PUBLIC_URL)


@pytest.fixture
async def client(api_services):
    async with open_client(api_services) as client:
        yield client
