"""Asks one model for opinions during one run: transport and parse retries, and disabling on failure."""

from collections.abc import Iterable
from dataclasses import dataclass

import structlog
from tenacity import (
    AsyncRetrying,
    RetryCallState,
    retry_if_exception,
    stop_after_attempt,
    wait_exponential,
    wait_random,
)

from polyvane.opinions.chat_model import ChatModel
from polyvane.opinions.completions import ChatReply
from polyvane.opinions.failures import ModelCallError, ModelUnavailableError, TransientModelError
from polyvane.opinions.parsing import Opinion, UnusableReplyError, parse_opinion

logger = structlog.get_logger(__name__)

MAX_TRANSPORT_ATTEMPT_COUNT = 4
MAX_RETRY_AFTER_SECONDS = 120
MAX_CONSECUTIVE_FAILURE_COUNT = 10
# No tokenizer packs CSV numbers this densely, so a higher ratio means that the server dropped rows.
MAX_CHARACTERS_PER_TOKEN = 3

# 1, 2 and 4 seconds, each with up to 1 second of jitter.
calculate_backoff_seconds = wait_exponential() + wait_random(0, 1)


@dataclass(frozen=True)
class OpinionResult:
    """Either an `opinion` or a `failure_reason`. The token counts include the parse retry."""

    opinion: Opinion | None
    failure_reason: str | None
    prompt_token_count: int | None
    completion_token_count: int | None


def is_retryable(error: BaseException) -> bool:
    return (
        isinstance(error, TransientModelError) and (error.retry_after_seconds or 0) <= MAX_RETRY_AFTER_SECONDS
    )


def calculate_retry_delay(retry_state: RetryCallState) -> float:
    error = retry_state.outcome.exception() if retry_state.outcome else None
    if isinstance(error, TransientModelError) and error.retry_after_seconds is not None:
        return error.retry_after_seconds
    return calculate_backoff_seconds(retry_state)


def sum_token_counts(token_counts: Iterable[int | None]) -> int | None:
    known_counts = [token_count for token_count in token_counts if token_count is not None]
    return sum(known_counts) if known_counts else None


def parse_reply(reply: ChatReply) -> Opinion:
    if reply.defect:
        raise UnusableReplyError(reply.defect)
    return parse_opinion(reply.content)


def is_prompt_truncated(prompt: str, reply: ChatReply) -> bool:
    return 0 < (reply.prompt_token_count or 0) < len(prompt) / MAX_CHARACTERS_PER_TOKEN


class ModelCaller:
    def __init__(self, model: ChatModel) -> None:
        self.model = model
        self._disabled_reason: str | None = None
        self._consecutive_failure_count = 0
        self._has_reported_truncation = False

    async def request_opinion(self, prompt: str) -> OpinionResult:
        """Return the model's opinion, or the reason why it has none."""
        replies: list[ChatReply] = []
        opinion, failure_reason = None, None
        # Holding the slot during a backoff slows the run down for a model that is rate limited.
        async with self.model.concurrency_limit:
            try:
                opinion = await self._request_with_parse_retry(prompt, replies)
            except UnusableReplyError as error:
                failure_reason = f"Unusable reply: {error}"
            except ModelCallError as error:
                failure_reason = str(error)
            self._count_outcome(failure_reason)
        return OpinionResult(
            opinion=opinion,
            failure_reason=failure_reason,
            prompt_token_count=sum_token_counts(reply.prompt_token_count for reply in replies),
            completion_token_count=sum_token_counts(reply.completion_token_count for reply in replies),
        )

    async def _request_with_parse_retry(self, prompt: str, replies: list[ChatReply]) -> Opinion:
        """Append each reply to `replies`, because an unusable one costs tokens too."""
        replies.append(await self._call_with_transport_retries(prompt))
        try:
            return parse_reply(replies[-1])
        except UnusableReplyError:
            replies.append(await self._call_with_transport_retries(prompt))
            return parse_reply(replies[-1])

    async def _call_with_transport_retries(self, prompt: str) -> ChatReply:
        retrying = AsyncRetrying(
            retry=retry_if_exception(is_retryable),
            wait=calculate_retry_delay,
            stop=stop_after_attempt(MAX_TRANSPORT_ATTEMPT_COUNT),
            reraise=True,
        )
        return await retrying(self._call_unless_disabled, prompt)

    async def _call_unless_disabled(self, prompt: str) -> ChatReply:
        if self._disabled_reason:
            raise ModelCallError(f"Disabled for this run after {self._disabled_reason}")
        try:
            reply = await self.model.complete(prompt)
        except ModelUnavailableError as error:
            self._disable(str(error))
            raise
        if is_prompt_truncated(prompt, reply) and not self._has_reported_truncation:
            self._has_reported_truncation = True
            logger.warning(
                "prompt_probably_truncated",
                model=self.model.name,
                prompt_token_count=reply.prompt_token_count,
            )
        return reply

    def _count_outcome(self, failure_reason: str | None) -> None:
        self._consecutive_failure_count = self._consecutive_failure_count + 1 if failure_reason else 0
        if self._consecutive_failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
            self._disable(f"{MAX_CONSECUTIVE_FAILURE_COUNT} consecutive failures ({failure_reason})")

    def _disable(self, reason: str) -> None:
        if self._disabled_reason is None:
            self._disabled_reason = reason
            logger.error("model_disabled", model=self.model.name, reason=reason)
