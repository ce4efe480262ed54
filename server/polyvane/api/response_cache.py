"""Keeps serialised responses until the market data behind them changes."""

import gzip
from collections.abc import Awaitable, Callable, Hashable
from typing import NamedTuple

from cachetools import LRUCache
from fastapi import Request, Response
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from polyvane.markets.revisions import RevisionReader

MAX_CACHE_SIZE_BYTES = 64 * 1024 * 1024

ModelLoader = Callable[[AsyncConnection], Awaitable[BaseModel | None]]


class CachedBody(NamedTuple):
    plain: bytes
    compressed: bytes


class ResponseCache:
    def __init__(self) -> None:
        self._revision_reader = RevisionReader()
        self._bodies = LRUCache[Hashable, CachedBody](
            MAX_CACHE_SIZE_BYTES, getsizeof=lambda body: len(body.plain) + len(body.compressed)
        )

    async def get_body(self, engine: AsyncEngine, key: Hashable, load_model: ModelLoader) -> CachedBody:
        # Bodies of superseded revisions are never requested again, so they are the first to be evicted.
        revision_key = (await self._revision_reader.load_revision(engine), key)
        body = self._bodies.get(revision_key)
        if body is None:
            async with engine.connect() as connection:
                model = await load_model(connection)
            plain = model.model_dump_json(by_alias=True).encode() if model else b"null"
            body = self._bodies[revision_key] = CachedBody(plain, gzip.compress(plain))
        return body


async def get_cached_response(request: Request, *, key: Hashable, load_model: ModelLoader) -> Response:
    """Return the JSON response for `key`, and call `load_model` only when it is not cached.

    `key` must hold everything that the body depends on besides the market data, such as the viewer's tier.
    """
    cache: ResponseCache = request.app.state.response_cache
    body = await cache.get_body(request.app.state.autocommit_engine, key, load_model)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(body.compressed, media_type="application/json", headers=headers)
    return Response(body.plain, media_type="application/json")
