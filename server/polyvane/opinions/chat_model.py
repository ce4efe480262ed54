"""The interface of a model, and its implementation for chat-completions servers."""

import asyncio
import os
from collections.abc import AsyncIterator, Sequence
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Protocol

import httpx2

from polyvane.configuration.models import ModelConfiguration
from polyvane.errors import PolyvaneError
from polyvane.opinions.completions import ChatReply, read_completion
from polyvane.opinions.failures import ModelCallError, TransientModelError

MAX_REPLY_BYTES = 1024 * 1024


class ChatModel(Protocol):
    name: str
    model_id: str
    # Callers hold it during their calls. Runs of several markets share it, as they share the model.
    concurrency_limit: asyncio.Semaphore

    async def complete(self, prompt: str) -> ChatReply:
        """Make one call, without retries. Raise `ModelCallError` when it fails."""


async def read_limited_body(response: httpx2.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_REPLY_BYTES:
            raise ModelCallError(f"The reply exceeds the limit of {MAX_REPLY_BYTES} bytes")
    return bytes(body)


class HttpChatModel:
    def __init__(
        self, configuration: ModelConfiguration, api_key: str | None, client: httpx2.AsyncClient
    ) -> None:
        self.name = configuration.name
        self.model_id = configuration.model_id
        self.concurrency_limit = asyncio.Semaphore(configuration.max_concurrency)
        self._configuration = configuration
        self._api_key = api_key
        self._client = client
        base_url = httpx2.URL(str(configuration.base_url))
        self._url = base_url.copy_with(path=f"{base_url.path.rstrip('/')}/chat/completions")

    async def complete(self, prompt: str) -> ChatReply:
        timeout_seconds = self._configuration.timeout_seconds
        request_body = {
            "model": self.model_id,
            "messages": [{"role": "user", "content": prompt}],
            **self._configuration.extra_body,
        }
        headers = {"Authorization": f"Bearer {self._api_key}"} if self._api_key else {}
        try:
            # One deadline covers the whole call, because keep-alive lines would reset a read timeout.
            async with (
                asyncio.timeout(timeout_seconds),
                self._client.stream("POST", self._url, json=request_body, headers=headers) as response,
            ):
                body = await read_limited_body(response)
        except TimeoutError:
            raise TransientModelError(f"No reply within timeout_seconds={timeout_seconds:g}") from None
        except (httpx2.RequestError, OSError) as error:
            # The error's own message can quote the URL or a header.
            raise TransientModelError(f"The request to base_url failed: {type(error).__name__}") from None
        return read_completion(response.status_code, response.headers, body, self._api_key)


def read_api_key(configuration: ModelConfiguration) -> str | None:
    if configuration.api_key_env is None:
        return None
    api_key = os.environ.get(configuration.api_key_env, "").strip()
    variable = f"The variable api_key_env={configuration.api_key_env} of model {configuration.name!r}"
    if not api_key:
        raise PolyvaneError(f"{variable} is not set")
    if not (api_key.isascii() and api_key.isprintable()):
        raise PolyvaneError(f"{variable} has characters that an HTTP header cannot hold")
    return api_key


@asynccontextmanager
async def open_chat_models(
    model_configurations: Sequence[ModelConfiguration],
) -> AsyncIterator[list[ChatModel]]:
    """Yield the models in configured order. Raise before any call when an API key is missing."""
    ssl_context = httpx2.create_ssl_context()
    async with AsyncExitStack() as exit_stack:
        models: list[ChatModel] = []
        for configuration in model_configurations:
            api_key = read_api_key(configuration)
            connection_count = configuration.max_concurrency
            client = httpx2.AsyncClient(
                verify=ssl_context,
                timeout=None,
                limits=httpx2.Limits(
                    max_connections=connection_count, max_keepalive_connections=connection_count
                ),
            )
            await exit_stack.enter_async_context(client)
            models.append(HttpChatModel(configuration, api_key, client))
        yield models
