import pytest

from polyvane.push.messages import format_direction_change
from polyvane.ratings import Rating


@pytest.mark.parametrize(
    ("ticker", "name_local", "market_name", "expected_title"),
    [
        ("BTC", "비트코인", "Upbit", "BTC · Upbit"),
        ("005930", "삼성전자", "Korean stocks", "삼성전자 · Korean stocks"),
    ],
)
async def test_title_names_the_asset_as_its_row_does(
    scenario, factory, ticker, name_local, market_name, expected_title
):
    market_id = await factory.create_market("MARKET", name=market_name)
    asset_id = await factory.create_asset(ticker, market_id, name_local=name_local)
    await scenario.create_watcher(asset_id)

    await scenario.publish({asset_id: "BE"}, market_id=market_id)

    assert [push.title for push in await scenario.deliver()] == [expected_title]


async def test_data_identifies_the_alert_and_its_asset(scenario, client, asset_id):
    headers = await scenario.create_watcher(asset_id)

    await scenario.publish({asset_id: "BE"})

    [alert] = (await client.get("/alerts", headers=headers)).json()["items"]
    [push] = await scenario.deliver()
    assert push.data == {
        "alertId": alert["id"],
        "kind": "direction_change",
        "marketId": "US",
        "assetId": asset_id,
    }


@pytest.mark.parametrize(("ai_opinion", "expected_text"), [(12, "+12"), (0, "0"), (-12, "−12")])
def test_body_shows_the_signed_index_value(ai_opinion, expected_text):
    _, body = format_direction_change("BTC", "Upbit", Rating.STRONG_BULLISH, Rating.NEUTRAL, ai_opinion)

    assert body == f"Strong Bullish → Neutral · AI Opinion Index {expected_text}"
