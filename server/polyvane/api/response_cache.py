"""Keeps serialised responses until the market data behind them changes."""

import gzip
from collections.abc import Awaitable, Callable, Hashable
from typing import NamedTuple

from cachetools import LRUCache
from fastapi import Request, Response
from pydantic import BaseModel

MAX_CACHE_SIZE_BYTES = 64 * 1024 * 1024


class CachedBody(NamedTuple):
    plain: bytes
    compressed: bytes


class ResponseCache(LRUCache[Hashable, CachedBody]):
    def __init__(self) -> None:
        super().__init__(MAX_CACHE_SIZE_BYTES, getsizeof=lambda body: len(body.plain) + len(body.compressed))


async def get_cached_response(
    request: Request, *, key: Hashable, load_model: Callable[[], Awaitable[BaseModel | None]]
) -> Response:
    """Return the JSON response for `key`, and call `load_model` only when it is not cached.

    `key` must hold everything that the body depends on, the market's revision included. Bodies of
    superseded revisions are never requested again, so they are the first to be evicted.
    """
    cache: ResponseCache = request.app.state.response_cache
    body = cache.get(key)
    if body is None:
        model = await load_model()
        plain = model.model_dump_json(by_alias=True).encode() if model else b"null"
        body = cache[key] = CachedBody(plain, gzip.compress(plain))
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(body.compressed, media_type="application/json", headers=headers)
    return Response(body.plain, media_type="application/json")
