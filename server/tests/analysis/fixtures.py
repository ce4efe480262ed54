import pytest

from tests.analysis.scenario import Scenario


@pytest.fixture
async def scenario(factory):
    await factory.create_market()
    return Scenario(factory)
