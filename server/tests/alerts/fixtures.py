import pytest

from tests.alerts.scenario import Scenario


@pytest.fixture
def scenario(factory, client):
    return Scenario(factory, client)


@pytest.fixture
async def asset_id(factory):
    return await factory.create_asset("AAPL")
