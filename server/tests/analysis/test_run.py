import asyncio

import pytest

from polyvane.analysis.eligibility import SkipReason
from polyvane.analysis.pipeline import import_and_analyse
from polyvane.candles.source import CandleSourceError
from polyvane.opinions.failures import ModelCallError, ModelUnavailableError
from tests.analysis.scenario import PREVIOUS_DATE
from tests.opinions.stand_ins import (
    BlockedReply,
    ScriptedModel,
    build_content,
    create_models,
    create_unanimous_models,
)
from tests.support.clock import TRADING_DATE
from tests.support.factory import build_market

VALID = build_content()
REFUSED = ModelCallError("HTTP 400")


async def test_ratings_of_b_80_n_50_and_sb_70_publish_55_bullish(scenario, client):
    asset_id = scenario.list_asset("AAPL")

    summary = await scenario.analyse(
        create_models(build_content("B", 80), build_content("N", 50), build_content("SB", 70))
    )

    analysis = (await client.get(f"/assets/{asset_id}")).json()["analysis"]
    assert (summary.state, analysis["aiOpinion"], analysis["rating"]) == ("done", 55, "B")


async def test_one_failing_model_of_three_gives_a_partial_run_with_two_opinions(scenario, client):
    asset_id = scenario.list_asset("AAPL")

    summary = await scenario.analyse(create_models(VALID, "Not JSON.", VALID))

    detail = (await client.get(f"/assets/{asset_id}")).json()
    assert (summary.state, detail["analysis"]["modelsOk"]) == ("partial", 2)
    assert [opinion["status"] for opinion in detail["opinions"]] == ["ok", "failed", "ok"]


async def test_a_failed_run_keeps_the_previous_analysis_and_market_index(scenario):
    scenario.list_asset("AAPL")
    await scenario.analyse(create_unanimous_models(), PREVIOUS_DATE)

    summary = await scenario.analyse(create_models(VALID, REFUSED, REFUSED))

    assert summary.state == "failed"
    assert [analysis.date for analysis in await scenario.list_analyses()] == [PREVIOUS_DATE]
    assert [index.date for index in await scenario.list_market_indices()] == [PREVIOUS_DATE]


async def test_the_two_model_minimum_applies_per_asset(scenario):
    scenario.list_asset("AAPL", volume=2000)
    scenario.list_asset("MSFT")

    summary = await scenario.analyse([ScriptedModel(VALID), ScriptedModel(VALID, REFUSED, name="Model B")])

    assert (summary.state, await scenario.list_analysed_tickers()) == ("partial", ["AAPL"])


async def test_every_model_gets_the_same_prompt_without_the_name_of_the_asset(scenario):
    scenario.list_asset("AAPL")
    models = create_unanimous_models()

    await scenario.analyse(models)

    [prompt] = {prompt for model in models for prompt in model.prompts}
    assert "AAPL" not in prompt


async def test_an_opinion_stores_its_model_id_prompt_version_tokens_and_failure_reason(scenario):
    scenario.list_asset("AAPL")

    await scenario.analyse(create_models(VALID, REFUSED))

    ok, failed = await scenario.list_opinions()
    assert (ok.model_id, ok.prompt_version, ok.completion_token_count) == ("id-of-Model A", 1, 20)
    assert (failed.rating, failed.failure_reason) == (None, "HTTP 400")


async def test_a_slow_model_delays_neither_the_calls_nor_the_storage_of_the_others(scenario):
    for index in range(40):
        scenario.list_asset(f"T{index}")
    slow_reply = BlockedReply()

    run_task = asyncio.create_task(scenario.analyse(create_models(slow_reply, VALID, VALID)))
    await scenario.wait_for_opinions(80)

    [run] = await scenario.list_runs()
    assert (run.state, await scenario.list_analyses()) == ("running", [])
    slow_reply.release()
    assert (await run_task).new_analysis_count == 40


async def test_a_model_disabled_in_one_run_is_called_again_in_the_next(scenario):
    scenario.list_asset("AAPL")
    models = [*create_models(VALID, VALID), ScriptedModel(ModelUnavailableError("HTTP 401"), VALID, name="C")]
    await scenario.analyse(models, PREVIOUS_DATE)

    assert (await scenario.analyse(models)).state == "done"


async def test_skipped_assets_get_no_model_call_and_leave_the_run_done(scenario):
    scenario.market = build_market(price_limit_pct=30)
    scenario.list_asset("AAPL")
    scenario.list_asset("LATE", last_date=PREVIOUS_DATE)
    scenario.list_asset("NEW", [100.0] * 49)
    scenario.list_asset("HALT", volume=0)
    scenario.list_asset("SPLIT", [500.0] * 30 + [100.0] * 30)
    models = create_unanimous_models()

    summary = await scenario.analyse(models)

    assert (summary.state, models[0].call_count) == ("done", 1)
    assert summary.skipped_tickers == {
        SkipReason.MISSING_CANDLE: ["LATE"],
        SkipReason.SHORT_HISTORY: ["NEW"],
        SkipReason.ZERO_VOLUME: ["HALT"],
        SkipReason.PRICE_LIMIT_EXCEEDED: ["SPLIT"],
    }


async def test_progress_ends_at_the_number_of_opinions_without_skipped_assets(scenario):
    scenario.list_asset("AAPL")
    scenario.list_asset("HALT", volume=0)
    updates = []

    await import_and_analyse(
        scenario.engine,
        scenario.market,
        scenario.source,
        create_unanimous_models(),
        through_date=TRADING_DATE,
        clock=scenario.clock,
        on_run_progress=lambda *counts: updates.append(counts),
    )

    assert updates[-1] == (3, 3)


async def test_a_market_without_candles_is_a_source_error_and_has_no_run(scenario):
    scenario.list_asset("AAPL", [100.0])

    with pytest.raises(CandleSourceError, match="no candle dated 2027-01-07 or earlier"):
        await scenario.analyse(create_unanimous_models(), PREVIOUS_DATE)

    assert await scenario.list_runs() == []
