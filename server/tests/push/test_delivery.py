import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import OperationalError

from polyvane.alerts.tables import AlertRecord
from polyvane.push.delivery import (
    CONCURRENT_BATCH_COUNT,
    calculate_retry_delay,
    delete_expired_pushes,
    deliver_due_pushes,
)
from polyvane.push.outbox import CLAIM_DURATION, claim_due_pushes, delete_pushes
from polyvane.push.sender import PushOutcome, PushResult
from polyvane.push.tables import Device, Platform, QueuedPush
from tests.alerts.scenario import RecordingSender

DEFERRED = PushResult(PushOutcome.DEFERRED)


class HangingSender(RecordingSender):
    def __init__(self):
        super().__init__()
        self.has_started = asyncio.Event()

    async def send(self, message):
        self.has_started.set()
        await asyncio.Event().wait()


@pytest.fixture
async def headers(scenario, asset_id):
    """A user with one queued push."""
    headers = await scenario.create_watcher(asset_id)
    await scenario.publish({asset_id: "BE"})
    return headers


@pytest.fixture
async def backlog_size(scenario, asset_id, monkeypatch):
    """Queues more pushes than the concurrent batches hold."""
    monkeypatch.setattr("polyvane.push.delivery.BATCH_SIZE", 2)
    for index in range(12):
        await scenario.create_watcher(asset_id, f"user-{index}")
    await scenario.publish({asset_id: "BE"})
    return 12


async def test_accepted_push_is_not_sent_again(scenario, clock, headers):
    await scenario.deliver()

    clock.advance(hours=1)

    assert await scenario.deliver() == []


async def test_outage_delays_every_push_and_loses_none(scenario, engine, clock, backlog_size):
    for _ in range(20):
        await scenario.deliver(RecordingSender(DEFERRED))
        clock.advance(hours=1)

    assert await deliver_due_pushes(engine, {Platform.IOS: RecordingSender()}, clock) == backlog_size


async def test_outage_leaves_the_rest_of_the_backlog_for_the_next_call(scenario, backlog_size):
    sender = RecordingSender(DEFERRED)

    await scenario.deliver(sender)

    assert len(sender.attempts) == 2 * CONCURRENT_BATCH_COUNT


async def test_retry_carries_the_same_collapse_id(scenario, clock, headers):
    failing_sender = RecordingSender(DEFERRED)
    await scenario.deliver(failing_sender)

    clock.advance(seconds=10)

    [retried_push] = await scenario.deliver()
    assert retried_push.collapse_id == failing_sender.attempts[0].collapse_id == retried_push.data["alertId"]


async def test_retry_waits_for_the_delay_that_the_service_sets(scenario, clock, headers):
    await scenario.deliver(
        RecordingSender(PushResult(PushOutcome.DEFERRED, retry_after=timedelta(minutes=5)))
    )

    clock.advance(minutes=4)
    assert await scenario.deliver() == []
    clock.advance(minutes=1)
    assert len(await scenario.deliver()) == 1


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 10), (2, 20), (7, 640), (8, 900), (99, 900)]
)
def test_retry_delay_doubles_up_to_15_minutes(attempt_count, expected_seconds):
    assert calculate_retry_delay(attempt_count, timedelta(0)) == timedelta(seconds=expected_seconds)


async def test_send_that_hangs_is_retried(scenario, clock, headers, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("polyvane.push.delivery.SEND_TIMEOUT", timedelta(0))
        await scenario.deliver(HangingSender())

    clock.advance(seconds=10)

    assert len(await scenario.deliver()) == 1


async def test_push_of_a_crashed_worker_is_sent_once_its_claim_ends(scenario, clock, headers):
    sender = HangingSender()
    worker = asyncio.create_task(scenario.deliver(sender))
    await sender.has_started.wait()
    worker.cancel()
    await asyncio.wait([worker])

    assert await scenario.deliver() == []
    clock.now += CLAIM_DURATION
    assert len(await scenario.deliver()) == 1


async def test_two_racing_deliverers_send_each_push_once(scenario, backlog_size):
    first_pushes, second_pushes = await asyncio.gather(scenario.deliver(), scenario.deliver())

    collapse_ids = [push.collapse_id for push in first_pushes + second_pushes]
    assert len(collapse_ids) == len(set(collapse_ids)) == backlog_size


async def test_uncommitted_claim_does_not_block_another_deliverer(scenario, engine, clock, backlog_size):
    async with engine.begin() as connection:
        await claim_due_pushes(connection, Platform.IOS, clock(), limit=5)

        assert len(await scenario.deliver()) == backlog_size - 5


async def test_accepted_push_that_a_racing_claim_has_locked_is_not_sent_again(
    scenario, engine, clock, headers
):
    async with engine.begin() as racing_connection:

        class LockingSender(RecordingSender):
            async def send(self, message):
                await racing_connection.execute(select(QueuedPush).with_for_update())
                return await super().send(message)

        delivering = await scenario.start_blocked(scenario.deliver(LockingSender()))
    await delivering

    clock.now += CLAIM_DURATION

    assert await scenario.deliver() == []


async def test_unconfigured_channel_keeps_its_pushes_and_blocks_no_other(scenario, factory, asset_id):
    headers = await scenario.create_watcher(asset_id)
    await scenario.register_device(headers, "android-token", "android")
    await scenario.publish({asset_id: "BE"})

    assert [push.push_token for push in await scenario.deliver()] == ["user-1-token"]
    assert await factory.count_rows(QueuedPush) == 1


async def test_master_switch_also_stops_a_queued_push(scenario, factory, headers):
    await scenario.update_user(push_enabled=False)

    assert await scenario.deliver() == []
    assert await factory.count_rows(QueuedPush) == 0


async def test_refused_push_is_dropped_and_its_token_stays(scenario, factory, headers):
    await scenario.deliver(RecordingSender(PushResult(PushOutcome.REFUSED)))

    assert (await factory.count_rows(QueuedPush), await factory.count_rows(Device)) == (0, 1)


async def test_unregistered_token_is_removed(scenario, factory, headers):
    await scenario.deliver(RecordingSender(PushResult(PushOutcome.UNREGISTERED)))

    assert await factory.count_rows(Device) == 0


async def test_token_registered_after_it_was_reported_unregistered_stays(scenario, factory, clock, headers):
    result = PushResult(PushOutcome.UNREGISTERED, unregistered_at=clock() - timedelta(seconds=1))

    await scenario.deliver(RecordingSender(result))

    assert await factory.count_rows(Device) == 1


async def test_push_is_not_sent_after_24_hours(scenario, clock, headers):
    clock.advance(hours=24)

    assert await scenario.deliver() == []


@pytest.mark.parametrize(("age_in_hours", "expected_push_count"), [(23, 1), (24, 0)])
async def test_cleanup_deletes_expired_pushes_and_no_alert(
    engine, factory, clock, headers, age_in_hours, expected_push_count
):
    await delete_expired_pushes(engine, clock() + timedelta(hours=age_in_hours))

    assert await factory.count_rows(QueuedPush) == expected_push_count
    assert await factory.count_rows(AlertRecord) == 1


async def test_push_sent_before_a_database_outage_leaves_the_outbox(scenario, factory, headers, monkeypatch):
    outage = OperationalError("DELETE", None, ConnectionError())

    async def fail_once(*arguments):
        monkeypatch.setattr("polyvane.push.delivery.delete_pushes", delete_pushes)
        raise outage

    monkeypatch.setattr("polyvane.push.delivery.delete_pushes", fail_once)

    await scenario.deliver()

    assert await factory.count_rows(QueuedPush) == 0


async def test_polling_an_empty_outbox_caches_no_plan_for_the_claim(engine, clock):
    count_cached_plans = text(
        "SELECT sum(generic_plans) FROM pg_prepared_statements WHERE statement ~ '^WITH due_pushes'"
    )

    async with engine.begin() as connection:
        for _ in range(20):
            await claim_due_pushes(connection, Platform.IOS, clock(), limit=100)

        assert await connection.scalar(count_cached_plans) == 0
