"""The installed command, in real processes that receive real signals."""

import json

from tests.analysis.scenario import wait_until


async def wait_for_log_event(process, event_name):
    async for line in process.stderr:
        if json.loads(line)["event"] == event_name:
            return
    raise AssertionError(f"The process ended without logging event={event_name}")


async def test_two_workers_resume_a_killed_run_with_one_alert_and_one_push(deployment, scenario):
    await scenario.create_watcher("AAPL")
    deployment.chat_server.withheld_model_ids = {"C"}
    async with deployment.start_process("run-analysis", "US") as process:
        await scenario.wait_for_opinions(2)
        process.kill()
    assert await scenario.count_alerts_and_pushes() == (0, 0)
    deployment.chat_server.withheld_model_ids = set()
    deployment.chat_server.call_counts.clear()

    async with (
        deployment.start_process("run-worker") as first_worker,
        deployment.start_process("run-worker") as second_worker,
    ):
        await wait_for_log_event(first_worker, "worker_started")
        await wait_for_log_event(second_worker, "worker_started")
        await wait_until(scenario.list_analyses)

    assert await scenario.count_alerts_and_pushes() == (1, 1)
    assert deployment.chat_server.call_counts.keys() == {"C"}
    assert [(run.state, run.attempt_count) for run in await scenario.list_runs()] == [("done", 2)]


async def test_the_worker_exits_0_on_sigterm(deployment):
    async with deployment.start_process("run-worker") as worker:
        await wait_for_log_event(worker, "run_finished")
        worker.terminate()
        await wait_for_log_event(worker, "worker_stopped")
        assert await worker.wait() == 0
