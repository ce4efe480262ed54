"""A watcher with one device was last told Bullish, and the run of the trading date is Bearish."""

import asyncio

import pytest
from sqlalchemy import text, update
from sqlalchemy.exc import IntegrityError, OperationalError

from polyvane.accounts.tables import User
from polyvane.analysis.lock import MarketBusyError, lock_market
from polyvane.opinions.failures import ModelCallError
from tests.analysis.scenario import PREVIOUS_DATE, terminate_lock_connection
from tests.opinions.stand_ins import BlockedReply, build_content, create_models, create_unanimous_models

BEARISH = build_content("BE")
REFUSED = ModelCallError("HTTP 400")


@pytest.fixture(autouse=True)
async def create_watcher(scenario):
    scenario.list_asset("AAPL")
    await scenario.create_watcher("AAPL")


async def enable_digest(scenario):
    await scenario.factory.execute(update(User).values(digest_enabled=True))


async def test_a_repeated_run_alerts_once(scenario):
    await scenario.analyse(create_unanimous_models("BE"))
    await scenario.analyse(create_unanimous_models("BE"))
    assert await scenario.count_alerts_and_pushes() == (1, 1)


async def test_a_backfilled_date_with_another_direction_adds_no_alert(scenario):
    await scenario.analyse(create_unanimous_models("BE"))
    await scenario.analyse(create_unanimous_models("SB"), PREVIOUS_DATE)
    assert await scenario.count_alerts_and_pushes() == (1, 1)


async def test_a_failed_run_sends_no_digest(scenario):
    await enable_digest(scenario)
    await scenario.analyse(create_models(BEARISH, REFUSED))
    assert await scenario.count_alerts_and_pushes() == (0, 0)


async def test_the_repair_of_a_failed_run_sends_the_alert_and_the_digest(scenario):
    await enable_digest(scenario)
    await scenario.analyse(create_models(BEARISH, REFUSED))
    await scenario.analyse(create_models(BEARISH, BEARISH))
    assert await scenario.count_alerts_and_pushes() == (2, 2)


async def test_a_backfilled_date_sends_no_digest(scenario):
    await scenario.analyse(create_unanimous_models("B"))
    await enable_digest(scenario)
    await scenario.analyse(create_unanimous_models("B"), PREVIOUS_DATE)
    assert await scenario.count_alerts_and_pushes() == (0, 0)


async def test_a_failure_while_queueing_pushes_publishes_nothing(scenario):
    await scenario.factory.execute(text("ALTER TABLE queued_pushes ADD CONSTRAINT refuse_all CHECK (false)"))
    try:
        with pytest.raises(IntegrityError, match="refuse_all"):
            await scenario.analyse(create_unanimous_models("BE"))
    finally:
        await scenario.factory.execute(text("ALTER TABLE queued_pushes DROP CONSTRAINT refuse_all"))

    assert (await scenario.list_analyses(), await scenario.list_market_indices()) == ([], [])
    assert await scenario.count_alerts_and_pushes() == (0, 0)


async def test_a_locked_market_refuses_a_second_run(scenario):
    async with lock_market(scenario.engine, "US"):
        with pytest.raises(MarketBusyError, match="'US'"):
            await scenario.analyse(create_unanimous_models())


async def test_the_lock_of_one_market_does_not_block_another(scenario):
    async with lock_market(scenario.engine, "KR"):
        assert (await scenario.analyse(create_unanimous_models())).state == "done"


async def test_a_run_that_lost_its_lock_writes_nothing_over_its_successor(scenario):
    late_reply = BlockedReply(build_content("SB"))
    first_run_task = asyncio.create_task(scenario.analyse(create_models(BEARISH, BEARISH, late_reply)))
    await scenario.wait_for_opinions(2)
    await terminate_lock_connection(scenario.factory)
    await scenario.analyse(create_unanimous_models("BE"))

    late_reply.release()
    with pytest.raises(OperationalError):
        await first_run_task

    assert [opinion.rating for opinion in await scenario.list_opinions()] == ["BE", "BE", "BE"]
    assert await scenario.count_alerts_and_pushes() == (1, 1)
