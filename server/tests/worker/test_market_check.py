import asyncio
from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from polyvane.candles.source import CandleSourceError
from polyvane.opinions.failures import ModelCallError
from polyvane.worker.jobs import create_market_jobs
from polyvane.worker.market_check import check_market
from tests.analysis.scenario import PREVIOUS_DATE, terminate_lock_connection
from tests.opinions.stand_ins import BlockedReply, build_content, create_models, create_unanimous_models
from tests.support.clock import TRADING_DATE

VALID = build_content()
REFUSED = ModelCallError("HTTP 400")
NEXT_DATE = TRADING_DATE + timedelta(days=1)


@pytest.fixture(autouse=True)
def list_asset(scenario):
    scenario.list_asset("AAPL")


async def run_check(scenario, models=None):
    models = models or create_unanimous_models()
    await check_market(scenario.engine, scenario.market, scenario.source, models, scenario.clock)


async def list_run_outcomes(scenario):
    return [(run.date, run.state, run.attempt_count) for run in await scenario.list_runs()]


async def interrupt_check(scenario):
    blocked_reply = BlockedReply()
    check_task = asyncio.create_task(run_check(scenario, create_models(blocked_reply, blocked_reply)))
    await blocked_reply.requested_event.wait()
    check_task.cancel()
    await asyncio.wait([check_task])


async def test_a_new_bar_gets_one_run(scenario):
    await run_check(scenario)
    scenario.clock.advance(hours=2)
    await run_check(scenario)
    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "done", 1)]


async def test_a_bar_waits_until_30_minutes_after_its_close(scenario):
    scenario.clock.advance(minutes=-31)
    await run_check(scenario)
    assert await list_run_outcomes(scenario) == [(PREVIOUS_DATE, "done", 1)]


async def test_a_holiday_has_no_import_run_or_model_call(scenario):
    await run_check(scenario)
    scenario.clock.advance(days=1)
    scenario.source.listing_count = 0
    models = create_unanimous_models()

    await run_check(scenario, models)

    assert (scenario.source.listing_count, models[0].call_count) == (0, 0)
    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "done", 1)]


async def test_late_data_gets_its_run_at_a_later_check(scenario):
    scenario.list_asset("AAPL", last_date=PREVIOUS_DATE)
    await run_check(scenario)
    scenario.clock.advance(hours=9)
    scenario.list_asset("AAPL")

    await run_check(scenario)

    assert (await list_run_outcomes(scenario))[-1] == (TRADING_DATE, "done", 1)


async def test_a_bar_that_few_assets_have_starts_no_attempt(scenario):
    scenario.list_asset("MSFT")
    scenario.list_asset("NVDA")
    await run_check(scenario)
    scenario.clock.advance(days=1)
    scenario.list_asset("AAPL", last_date=NEXT_DATE)

    await run_check(scenario)

    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "done", 1)]


async def test_after_downtime_only_the_newest_trading_date_runs(scenario):
    await run_check(scenario)
    scenario.clock.advance(days=5)
    scenario.list_asset("AAPL", [100.0] * 65, last_date=TRADING_DATE + timedelta(days=5))

    await run_check(scenario)

    assert [run.date.day for run in await scenario.list_runs()] == [8, 13]


async def test_a_failing_run_is_attempted_hourly_and_three_times_at_most(scenario):
    attempt_counts = []
    for _ in range(8):
        await run_check(scenario, create_models(VALID, REFUSED))
        attempt_counts += [run.attempt_count for run in await scenario.list_runs()]
        scenario.clock.advance(minutes=30)
    assert attempt_counts == [1, 1, 2, 2, 3, 3, 3, 3]


async def test_a_partial_run_in_which_every_asset_has_two_opinions_is_not_repeated(scenario):
    await run_check(scenario, create_models(VALID, VALID, REFUSED))
    scenario.clock.advance(hours=1)
    await run_check(scenario)
    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "partial", 1)]


async def test_an_asset_whose_candle_is_late_is_analysed_by_the_repeat(scenario):
    scenario.list_asset("LATE", last_date=PREVIOUS_DATE)
    await run_check(scenario)
    scenario.clock.advance(hours=1)
    scenario.list_asset("LATE")

    await run_check(scenario)

    assert await scenario.list_analysed_tickers() == ["AAPL", "LATE"]


async def test_a_source_error_is_raised_and_uses_no_attempt(scenario):
    scenario.source.error = CandleSourceError("HTTP 503")
    with pytest.raises(CandleSourceError):
        await run_check(scenario)
    scenario.source.error = None

    await run_check(scenario)

    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "done", 1)]


async def test_three_interrupted_attempts_leave_the_run_failed(scenario):
    for _ in range(3):
        await interrupt_check(scenario)
    await run_check(scenario)
    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "failed", 3)]


async def test_an_interrupted_run_is_not_resumed_once_a_newer_bar_exists(scenario):
    await interrupt_check(scenario)
    scenario.clock.advance(days=1)
    scenario.list_asset("AAPL", last_date=NEXT_DATE)

    await run_check(scenario)

    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "failed", 1), (NEXT_DATE, "done", 1)]


async def test_two_racing_workers_call_each_model_once_and_alert_once(scenario):
    await scenario.create_watcher("AAPL")
    models = create_unanimous_models("BE")

    await asyncio.gather(run_check(scenario, models), run_check(scenario, models))

    assert [model.call_count for model in models] == [1, 1, 1]
    assert await scenario.count_alerts_and_pushes() == (1, 1)


async def test_the_job_resumes_a_run_whose_database_connection_ended(scenario):
    blocked_reply = BlockedReply()
    models = create_models(VALID, blocked_reply)
    [job] = create_market_jobs(scenario.engine, [(scenario.market, scenario.source)], models, scenario.clock)
    job_task = asyncio.create_task(job.execute())
    await scenario.wait_for_opinions(1)

    await terminate_lock_connection(scenario.factory)
    with capture_logs() as logs:
        blocked_reply.release()
        await job_task

    assert (logs[0]["event"], logs[0]["job"]) == ("database_unavailable", "check_market/US")
    assert await list_run_outcomes(scenario) == [(TRADING_DATE, "done", 2)]
