"""Runs jobs on APScheduler until a stop is requested."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.base import BaseTrigger
from sqlalchemy.exc import OperationalError

from polyvane.clock import get_utc_now
from polyvane.errors import PolyvaneError

logger = structlog.get_logger(__name__)

# Long enough for a batch of pushes, and within the 10 seconds that Docker allows before it kills.
SHUTDOWN_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Job:
    name: str
    trigger: BaseTrigger
    execute: Callable[[], Awaitable[object]]


async def execute_job(job: Job) -> None:
    """Log any failure of `job`, which runs again at its next time."""
    try:
        await job.execute()
    except PolyvaneError as error:
        logger.error("job_failed", job=job.name, error=str(error))
    except OperationalError as error:
        logger.error("database_unavailable", job=job.name, error=str(error.orig))
    except Exception:
        logger.exception("job_failed", job=job.name)


async def run_jobs(
    jobs: Sequence[Job], stop_event: asyncio.Event, shutdown_timeout_seconds: float = SHUTDOWN_TIMEOUT_SECONDS
) -> None:
    """Run each job now and then on its trigger, never overlapping with itself, until `stop_event` is set.

    A job that is still running `shutdown_timeout_seconds` later is cancelled.
    """
    # APScheduler's shutdown cancels its own tasks without awaiting them, so the tasks are kept here.
    tasks_by_job_name: dict[str, asyncio.Task[None]] = {}

    async def start_job(job: Job) -> None:
        previous_task = tasks_by_job_name.get(job.name)
        if not stop_event.is_set() and (previous_task is None or previous_task.done()):
            tasks_by_job_name[job.name] = asyncio.create_task(execute_job(job))

    # Without a grace time of None, APScheduler skips a job that is more than 1 second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job in jobs:
        scheduler.add_job(start_job, job.trigger, args=[job], name=job.name, next_run_time=get_utc_now())
    scheduler.start()
    await stop_event.wait()
    scheduler.shutdown()

    if tasks := tasks_by_job_name.values():
        await asyncio.wait(tasks, timeout=shutdown_timeout_seconds)
    for job_name, task in tasks_by_job_name.items():
        if task.cancel():
            logger.warning("job_cancelled", job=job_name)
    await asyncio.gather(*tasks, return_exceptions=True)
