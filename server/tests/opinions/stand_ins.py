"""Models whose replies a test scripts."""

import asyncio
import json

from polyvane.opinions.completions import ChatReply
from polyvane.opinions.prompt import estimate_token_count


def build_content(rating="B", confidence=70, rationale="Volume confirms the rise."):
    return json.dumps({"rating": rating, "confidence": confidence, "rationale": rationale})


class ScriptedModel:
    """Gives its outcomes in order and repeats the last.

    An outcome is the content, a `ChatReply`, an exception to raise, or an async function of the prompt
    that returns the content.
    """

    def __init__(self, *outcomes, name="Model A", max_concurrency=1):
        self.name = name
        self.model_id = f"id-of-{name}"
        self.concurrency_limit = asyncio.Semaphore(max_concurrency)
        self.outcomes = outcomes
        self.prompts = []

    @property
    def call_count(self):
        return len(self.prompts)

    async def complete(self, prompt):
        outcome = self.outcomes[min(self.call_count, len(self.outcomes) - 1)]
        self.prompts.append(prompt)
        await asyncio.sleep(0)
        if isinstance(outcome, Exception):
            raise outcome
        if isinstance(outcome, ChatReply):
            return outcome
        content = await outcome(prompt) if callable(outcome) else outcome
        return ChatReply(content, estimate_token_count(prompt), completion_token_count=20)


class BlockedReply:
    """An outcome that is withheld until `release` is called."""

    def __init__(self, content=None):
        self.content = content or build_content()
        self.requested_event = asyncio.Event()
        self._released_event = asyncio.Event()

    async def __call__(self, prompt):
        self.requested_event.set()
        await self._released_event.wait()
        return self.content

    def release(self):
        self._released_event.set()


def create_models(*outcomes):
    """Return "Model A", "Model B" and so on, each always giving its one outcome."""
    return [ScriptedModel(outcome, name=f"Model {'ABCDE'[index]}") for index, outcome in enumerate(outcomes)]


def create_unanimous_models(rating="B"):
    return create_models(*[build_content(rating)] * 3)
