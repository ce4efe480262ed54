import httpx2
import pytest

from dev.application import create_dev_app
from dev.environment import DevEnvironment, create_demo_feeds
from dev.history import build_history
from dev.models import create_demo_models


@pytest.fixture
async def dev_client(engine, factory):
    """The dev API with one market and the ready-made accounts. Only the subscriber gets a daily digest."""
    feeds = [feed for feed in create_demo_feeds() if feed.market.id == "UPBIT_KRW"]
    await factory.create_market("UPBIT_KRW")
    environment = DevEnvironment(engine, feeds, create_demo_models())
    await build_history(environment, day_count=1)
    transport = httpx2.ASGITransport(create_dev_app(environment))
    async with httpx2.AsyncClient(transport=transport, base_url="http://127.0.0.1") as client:
        yield client


async def count_inbox_alerts(client):
    return len((await client.get("/alerts")).json()["items"])


@pytest.mark.parametrize("tier", ["free", "subscriber"])
async def test_next_trading_day_counts_the_new_alerts_of_the_caller(dev_client, tier):
    token = (await dev_client.post("/dev/sign-in", json={"tier": tier})).json()["token"]
    dev_client.headers["Authorization"] = f"Bearer {token}"
    earlier_alert_count = await count_inbox_alerts(dev_client)

    response = await dev_client.post("/dev/next-trading-day")

    assert response.json() == {"alertCount": await count_inbox_alerts(dev_client) - earlier_alert_count}


async def test_next_trading_day_counts_no_alert_for_a_guest(dev_client):
    response = await dev_client.post("/dev/next-trading-day")

    assert response.json() == {"alertCount": 0}
