"""Serves an ASGI application on a free loopback port, as a stand-in for an outside service."""

import asyncio
import socket
from contextlib import asynccontextmanager

from hypercorn.asyncio import serve
from hypercorn.config import Config


@asynccontextmanager
async def serve_on_loopback(app):
    """Yield the base URL of `app`. The server speaks HTTP/1.1, and HTTP/2 with prior knowledge."""
    listener = socket.create_server(("127.0.0.1", 0), backlog=1024)
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    config = Config.from_mapping(bind=[f"fd://{listener.detach()}"], graceful_timeout=0, loglevel="ERROR")
    shutdown_event = asyncio.Event()
    server_task = asyncio.create_task(serve(app, config, shutdown_trigger=shutdown_event.wait))
    try:
        yield base_url
    finally:
        shutdown_event.set()
        await server_task
