import pytest

from polyvane.candles.tables import StoredCandle
from polyvane.opinions.failures import ModelCallError
from tests.analysis.scenario import PREVIOUS_DATE
from tests.opinions.stand_ins import ScriptedModel, build_content, create_models, create_unanimous_models
from tests.support.clock import NOW, TRADING_DATE

VALID = build_content()
REFUSED = ModelCallError("HTTP 400")


@pytest.fixture(autouse=True)
def list_asset(scenario):
    scenario.list_asset("AAPL")


async def test_a_repair_asks_only_the_models_without_an_ok_opinion(scenario):
    await scenario.analyse(create_models(VALID, REFUSED, REFUSED))
    models = create_unanimous_models()

    summary = await scenario.analyse(models)

    assert (summary.state, [model.call_count for model in models]) == ("done", [0, 1, 1])


async def test_attempts_share_one_run_and_are_counted(scenario):
    await scenario.analyse(create_models(REFUSED, REFUSED))
    await scenario.analyse(create_models(REFUSED, REFUSED))
    assert [run.attempt_count for run in await scenario.list_runs()] == [2]


async def test_a_repair_adds_to_the_tokens_of_the_failed_opinion(scenario):
    await scenario.analyse(create_models(VALID, "Not JSON."))
    await scenario.analyse(create_models(VALID, VALID))
    assert [opinion.completion_token_count for opinion in await scenario.list_opinions()] == [20, 60]


async def test_a_repeat_changes_nothing_that_is_published_and_calls_no_model(scenario):
    await scenario.analyse(create_models(VALID, VALID, REFUSED))
    published = (await scenario.list_analyses(), await scenario.list_market_indices())
    scenario.clock.advance(hours=1)
    models = create_unanimous_models("SBE")

    summary = await scenario.analyse(models)

    assert (summary.state, [model.call_count for model in models]) == ("partial", [0, 0, 0])
    assert (await scenario.list_analyses(), await scenario.list_market_indices()) == published


async def test_a_late_candle_gets_its_analysis_and_updates_the_market_index(scenario):
    scenario.list_asset("LATE", last_date=PREVIOUS_DATE)
    await scenario.analyse(create_unanimous_models("SB"))
    scenario.list_asset("LATE")
    scenario.clock.advance(hours=1)

    await scenario.analyse(create_unanimous_models("N"))

    [index] = await scenario.list_market_indices()
    assert (index.ai_opinion, index.analysed_at > NOW) == (50, True)


async def test_opinions_of_models_that_left_the_configuration_count_for_nothing(scenario):
    await scenario.analyse(create_models(build_content("SBE"), REFUSED))

    summary = await scenario.analyse([ScriptedModel(VALID, name="New 1"), ScriptedModel(VALID, name="New 2")])

    [analysis] = await scenario.list_analyses()
    assert (summary.state, analysis.ai_opinion, analysis.models_ok) == ("done", 50, 2)


async def test_a_published_analysis_keeps_the_opinions_of_a_model_that_left(scenario):
    await scenario.analyse(create_unanimous_models())
    await scenario.analyse(create_models(VALID, VALID))
    assert len(await scenario.list_opinions()) == 3


async def test_a_backfill_adds_history_from_the_candles_up_to_its_date(scenario):
    scenario.list_asset("AAPL", [100.0] * 59 + [150.0])
    await scenario.analyse(create_unanimous_models())

    await scenario.analyse(create_unanimous_models(), PREVIOUS_DATE)

    trends = [(index.date, index.trend_index) for index in await scenario.list_market_indices()]
    assert trends == [(PREVIOUS_DATE, 50), (TRADING_DATE, 100)]


async def test_a_backfill_keeps_the_later_candles(scenario):
    await scenario.analyse(create_unanimous_models())
    await scenario.analyse(create_unanimous_models(), PREVIOUS_DATE)
    assert await scenario.factory.count_rows(StoredCandle) == 60
