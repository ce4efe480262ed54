"""Makes the model calls of a run and stores each reply as it arrives."""

import asyncio
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.analysis.eligibility import SkipReason
from polyvane.analysis.indices import AssetIndices
from polyvane.analysis.selection import RunPlan, prepare_assets
from polyvane.opinions.caller import ModelCaller
from polyvane.opinions.chat_model import ChatModel
from polyvane.opinions.queries import build_opinion_row, store_opinions

# Receives the completed count and the total count.
ProgressCallback = Callable[[int, int], None]


@dataclass
class CollectionResult:
    indices_by_asset_id: dict[str, AssetIndices] = field(default_factory=dict)
    skipped_tickers: dict[SkipReason, list[str]] = field(default_factory=dict)
    opinion_count: int = 0


class OpinionCollector:
    """Each call waits only for a free slot of its own model, so a slow model never delays another."""

    def __init__(
        self,
        lock_connection: AsyncConnection,
        run_id: int,
        plan: RunPlan,
        models: Sequence[ChatModel],
        on_progress: ProgressCallback | None,
    ) -> None:
        self._lock_connection = lock_connection
        self._run_id = run_id
        self._plan = plan
        self._callers = {model.name: ModelCaller(model) for model in models}
        self._on_progress = on_progress
        self._expected_opinion_count = sum(len(asset.model_names) for asset in plan.pending_assets)
        # None marks the end of the rows.
        self._row_queue: asyncio.Queue[dict[str, Any] | None] = asyncio.Queue()
        self._result = CollectionResult()

    async def collect_opinions(self) -> CollectionResult:
        """Return once every opinion is stored. A database error cancels the outstanding calls."""
        try:
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(self._store_queued_rows())
                request_tasks = await self._start_requests(task_group)
                if request_tasks:
                    await asyncio.wait(request_tasks)
                self._row_queue.put_nowait(None)
        except ExceptionGroup as error_group:
            raise error_group.exceptions[0] from None
        return self._result

    async def _start_requests(self, task_group: asyncio.TaskGroup) -> list[asyncio.Task[None]]:
        request_tasks = []
        async for asset, asset_input in prepare_assets(self._lock_connection.engine, self._plan):
            if isinstance(asset_input, SkipReason):
                self._result.skipped_tickers.setdefault(asset_input, []).append(asset.ticker)
                self._expected_opinion_count -= len(asset.model_names)
                continue
            self._result.indices_by_asset_id[asset.id] = asset_input.indices
            for model_name in asset.model_names:
                request = self._request_opinion(self._callers[model_name], asset.id, asset_input.prompt)
                request_tasks.append(task_group.create_task(request))
        return request_tasks

    async def _request_opinion(self, caller: ModelCaller, asset_id: str, prompt: str) -> None:
        result = await caller.request_opinion(prompt)
        self._row_queue.put_nowait(build_opinion_row(self._run_id, asset_id, caller.model, result))

    async def _store_queued_rows(self) -> None:
        """Commit without delay. The replies that arrive during one commit share the next."""
        is_finished = False
        while not is_finished:
            items = [await self._row_queue.get()]
            items.extend(self._row_queue.get_nowait() for _ in range(self._row_queue.qsize()))
            is_finished = items[-1] is None
            if rows := [item for item in items if item is not None]:
                async with self._lock_connection.begin():
                    await store_opinions(self._lock_connection, rows)
            self._result.opinion_count += len(rows)
            if self._on_progress:
                self._on_progress(self._result.opinion_count, self._expected_opinion_count)
