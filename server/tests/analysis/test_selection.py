import pytest

from tests.analysis.scenario import PREVIOUS_DATE
from tests.opinions.stand_ins import ScriptedModel, build_content, create_unanimous_models
from tests.support.factory import build_market


@pytest.fixture(autouse=True)
def list_one_core_and_two_other_assets(scenario):
    scenario.market = build_market(core_asset_count=1)
    scenario.list_asset("CORE", volume=9000)
    scenario.list_asset("STAR", [100.0] * 59 + [150.0])
    scenario.list_asset("OTHER")


def create_models_rating_in_order(*ratings):
    return [ScriptedModel(*map(build_content, ratings), name=name) for name in ("Model A", "Model B")]


async def test_a_run_analyses_the_core_assets_and_the_watched_ones(scenario):
    await scenario.create_watcher("STAR")
    await scenario.analyse(create_unanimous_models())
    assert await scenario.list_analysed_tickers() == ["CORE", "STAR"]


async def test_a_paused_watch_item_selects_nothing(scenario):
    await scenario.create_watcher("STAR", position=5)
    await scenario.analyse(create_unanimous_models())
    assert await scenario.list_analysed_tickers() == ["CORE"]


async def test_a_watched_core_asset_is_asked_about_once(scenario):
    await scenario.create_watcher("CORE")
    models = create_unanimous_models()
    await scenario.analyse(models)
    assert models[0].call_count == 1


async def test_a_watched_asset_that_left_the_listing_does_not_keep_the_run_incomplete(scenario):
    await scenario.create_watcher("STAR")
    del scenario.source.candles_by_symbol["STAR"]
    await scenario.analyse(create_unanimous_models())
    assert [run.is_complete for run in await scenario.list_runs()] == [True]


async def test_a_star_does_not_move_the_market_index(scenario):
    await scenario.create_watcher("STAR")

    await scenario.analyse(create_models_rating_in_order("N", "SB"))

    [index] = await scenario.list_market_indices()
    assert (index.ai_opinion, index.trend_index, index.fear_greed) == (0, 50, 50)


async def test_no_market_index_is_published_without_an_analysed_core_asset(scenario):
    scenario.list_asset("CORE", volume=9000, last_date=PREVIOUS_DATE)
    await scenario.create_watcher("STAR")

    await scenario.analyse(create_unanimous_models())

    assert (await scenario.list_analysed_tickers(), await scenario.list_market_indices()) == (["STAR"], [])


async def test_a_watched_asset_that_becomes_a_core_asset_counts_as_if_nobody_watched_it(scenario):
    await scenario.create_watcher("STAR")
    await scenario.analyse(create_models_rating_in_order("N", "SB"))

    scenario.market = build_market(core_asset_count=2)
    await scenario.analyse(create_models_rating_in_order("N"))

    assert [index.ai_opinion for index in await scenario.list_market_indices()] == [50]
