from datetime import timedelta

import pytest
from sqlalchemy import insert

from polyvane.analysis.tables import RunState
from polyvane.candles.tables import StoredCandle
from polyvane.opinions.tables import ModelOpinion
from tests.support.clock import TRADING_DATE


async def create_candles(factory, asset_id, candle_count):
    prices = {"open": 1.0, "high": 2.0, "low": 0.5, "close": 0.00001462, "volume": 10.0}
    rows = [
        {"asset_id": asset_id, "date": TRADING_DATE - timedelta(days=age), **prices}
        for age in range(candle_count)
    ]
    await factory.execute(insert(StoredCandle), rows)


async def create_analysed_asset(factory, ratings_by_model):
    """Create an asset with one opinion per model. A rating of None is a failed opinion."""
    asset_id = await factory.create_asset()
    run_id = await factory.create_analysis(asset_id)
    for model_name, rating in ratings_by_model.items():
        answer = {"status": "ok", "rating": rating, "confidence": 70, "rationale": f"{model_name} explains."}
        await factory.execute(
            insert(ModelOpinion).values(
                run_id=run_id,
                asset_id=asset_id,
                model_name=model_name,
                model_id="example",
                prompt_version=1,
                **(answer if rating else {"status": "failed", "failure_reason": "HTTP 500"}),
            )
        )
    return asset_id


async def get_detail(client, asset_id, headers=None):
    return (await client.get(f"/assets/{asset_id}", headers=headers)).json()


def list_explained_models(detail):
    return [
        opinion["modelName"] for opinion in detail["opinions"] if {"confidence", "rationale"} & opinion.keys()
    ]


THREE_RATINGS = {"Model A": "B", "Model B": "N", "Model C": "SB"}


async def test_chart_has_the_last_120_candles_oldest_first(client, factory):
    asset_id = await factory.create_asset()
    await create_candles(factory, asset_id, 130)

    candles = (await get_detail(client, asset_id))["candles"]

    assert (len(candles), candles[0]["date"], candles[-1]["date"]) == (120, "2026-09-11", "2027-01-08")


async def test_tiny_price_keeps_its_digits(client, factory):
    asset_id = await factory.create_asset()
    await create_candles(factory, asset_id, 1)

    assert (await get_detail(client, asset_id))["candles"][0]["close"] == 0.00001462


@pytest.mark.parametrize(("candle_count", "expected_reason"), [(49, "short_history"), (50, "not_analysed")])
async def test_asset_without_analysis_says_why(client, factory, candle_count, expected_reason):
    asset_id = await factory.create_asset()
    await create_candles(factory, asset_id, candle_count)

    detail = await get_detail(client, asset_id)

    assert (detail["analysis"], detail["unratedReason"]) == (None, expected_reason)


async def test_guest_sees_every_rating(client, factory):
    detail = await get_detail(client, await create_analysed_asset(factory, THREE_RATINGS))

    assert [opinion["rating"] for opinion in detail["opinions"]] == ["B", "N", "SB"]


async def test_guest_reads_only_the_first_ok_model(client, factory):
    asset_id = await create_analysed_asset(factory, THREE_RATINGS | {"Model A": None})

    assert list_explained_models(await get_detail(client, asset_id)) == ["Model B"]


async def test_subscriber_reads_every_model(client, factory):
    asset_id = await create_analysed_asset(factory, THREE_RATINGS)

    detail = await get_detail(client, asset_id, await factory.sign_in_subscriber())

    assert list_explained_models(detail) == ["Model A", "Model B", "Model C"]


async def test_cached_subscriber_response_is_not_served_after_the_subscription_lapses(client, factory, clock):
    asset_id = await create_analysed_asset(factory, THREE_RATINGS)
    headers = await factory.sign_in_subscriber()
    await get_detail(client, asset_id, headers)
    clock.advance(days=31)

    assert list_explained_models(await get_detail(client, asset_id, headers)) == ["Model A"]


async def test_model_that_is_no_longer_configured_comes_last(client, factory):
    asset_id = await create_analysed_asset(factory, {"Earlier model": "B", "Model C": "B"})

    opinions = (await get_detail(client, asset_id))["opinions"]

    assert [opinion["modelName"] for opinion in opinions] == ["Model C", "Earlier model"]


@pytest.mark.parametrize(
    ("ratings", "expected_agreement"),
    [
        (["B", "N", "SB"], {"direction": "bullish", "modelCount": 2}),
        (["BE", "SBE", None], {"direction": "bearish", "modelCount": 2}),
        (["B", "N", "BE"], None),
        (["B", "N", None], None),
    ],
)
async def test_agreement_needs_a_majority_of_the_ok_models(client, factory, ratings, expected_agreement):
    asset_id = await create_analysed_asset(factory, dict(zip(THREE_RATINGS, ratings, strict=True)))

    assert (await get_detail(client, asset_id))["analysis"]["agreement"] == expected_agreement


async def test_new_analysis_replaces_the_cached_response(client, factory):
    asset_id = await create_analysed_asset(factory, THREE_RATINGS)
    await get_detail(client, asset_id)
    await factory.create_analysis(asset_id, ai_opinion=-70, date=TRADING_DATE + timedelta(days=3))

    analysis = (await get_detail(client, asset_id))["analysis"]

    assert (analysis["rating"], analysis["previous"]["rating"]) == ("SBE", "B")


async def test_failed_run_keeps_the_previous_analysis_with_its_date(client, factory):
    asset_id = await create_analysed_asset(factory, THREE_RATINGS)
    await factory.create_run(date=TRADING_DATE + timedelta(days=3), state=RunState.FAILED)

    asset = (await get_detail(client, asset_id))["asset"]

    assert (asset["rating"], asset["ratingAsOf"]) == ("B", "2027-01-08")


async def test_unknown_asset_is_not_found(client):
    response = await client.get("/assets/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "unknown_asset")


async def test_history_is_refused_to_a_free_member(client, factory):
    asset_id = await factory.create_asset()

    response = await client.get(f"/assets/{asset_id}/history", headers=await factory.sign_in())

    assert (response.status_code, response.json()["code"]) == (403, "subscription_required")


async def test_history_covers_90_days_oldest_first(client, factory):
    asset_id = await factory.create_asset()
    for age in (0, 89, 90):
        await factory.create_analysis(asset_id, date=TRADING_DATE - timedelta(days=age))

    response = await client.get(f"/assets/{asset_id}/history", headers=await factory.sign_in_subscriber())

    assert [point["date"] for point in response.json()] == ["2026-10-11", "2027-01-08"]
