import asyncio

import pytest
from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy.exc import OperationalError
from structlog.testing import capture_logs

from polyvane.errors import PolyvaneError
from polyvane.worker.scheduler import Job, run_jobs

DAILY = IntervalTrigger(days=1)
FREQUENTLY = IntervalTrigger(seconds=0.01)


@pytest.fixture
def stop_event():
    return asyncio.Event()


@pytest.mark.parametrize(
    "error", [PolyvaneError("HTTP 503"), OperationalError("SELECT 1", None, OSError()), KeyError("defect")]
)
async def test_a_failing_job_is_logged_as_an_error_and_runs_again(stop_event, error):
    errors = [error]

    async def fail_once_then_stop():
        if errors:
            raise errors.pop()
        stop_event.set()

    with capture_logs() as logs:
        await run_jobs([Job("example", FREQUENTLY, fail_once_then_stop)], stop_event)

    assert [(log["log_level"], log["job"]) for log in logs] == [("error", "example")]


async def test_a_slow_job_neither_overlaps_itself_nor_delays_another(stop_event):
    started_names = []

    async def wait_for_stop():
        started_names.append("slow")
        await stop_event.wait()

    async def stop_at_the_fifth_start():
        started_names.append("fast")
        if started_names.count("fast") == 5:
            stop_event.set()

    jobs = [Job("slow", FREQUENTLY, wait_for_stop), Job("fast", FREQUENTLY, stop_at_the_fifth_start)]
    await run_jobs(jobs, stop_event)

    assert started_names.count("slow") == 1


async def test_a_job_that_started_at_start_up_may_finish_after_the_stop(stop_event):
    finished_event = asyncio.Event()

    async def finish_after_the_stop():
        stop_event.set()
        await asyncio.sleep(0.01)
        finished_event.set()

    await run_jobs([Job("example", DAILY, finish_after_the_stop)], stop_event)

    assert finished_event.is_set()


async def test_a_job_that_outlasts_the_shutdown_timeout_is_cancelled_and_cleans_up(stop_event):
    cleaned_up_event = asyncio.Event()

    async def hang_after_the_stop():
        stop_event.set()
        try:
            await asyncio.Event().wait()
        finally:
            await asyncio.sleep(0.01)
            cleaned_up_event.set()

    await run_jobs([Job("example", DAILY, hang_after_the_stop)], stop_event, shutdown_timeout_seconds=0)

    assert cleaned_up_event.is_set()
