import pytest

from polyvane.billing.stores import Stores, open_stores
from polyvane.configuration.billing import BillingConfiguration, PlayStoreConfiguration
from tests.billing.apple import AppleSigner, create_app_store
from tests.billing.google_play import PACKAGE_NAME, PlayServer
from tests.support.http_server import serve_on_loopback


class Customer:
    """A signed-in user of the billing routes."""

    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    async def submit_receipt(self, receipt, store="app_store"):
        body = {"store": store, "receipt": receipt}
        return await self.client.post("/billing/purchases", json=body, headers=self.headers)

    async def get_account(self):
        return (await self.client.get("/account", headers=self.headers)).json()

    async def get_tier(self):
        return (await self.get_account())["tier"]

    async def get_account_token(self):
        return (await self.get_account())["billingAccountToken"]

    async def delete_account(self):
        (await self.client.delete("/account", headers=self.headers)).raise_for_status()


@pytest.fixture
async def customer(client, factory):
    return Customer(client, await factory.sign_in("user-1"))


@pytest.fixture
async def other_customer(client, factory):
    return Customer(client, await factory.sign_in("user-2"))


@pytest.fixture
def apple(clock):
    return AppleSigner(clock)


@pytest.fixture
def stores():
    return Stores(app_store=create_app_store())


@pytest.fixture
def play(clock):
    return PlayServer(clock)


@pytest.fixture
async def stores_with_play(play, clock, tmp_path):
    async with serve_on_loopback(play.app) as base_url:
        configuration = PlayStoreConfiguration(
            package_name=PACKAGE_NAME,
            service_account_path=play.token_server.write_service_account(tmp_path, base_url),
            base_url=base_url,
        )
        async with open_stores(BillingConfiguration(play_store=configuration), clock) as stores:
            yield stores
