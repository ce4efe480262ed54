"""Answers 503 when a request takes too long, as it does on a database that accepts queries and hangs."""

import asyncio
from http import HTTPStatus

import structlog
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from polyvane.api.errors import build_error_response
from polyvane.auth.pages import SignInPageRoute, render_unavailable_page

logger = structlog.get_logger(__name__)

# Above the SMTP and store timeouts, whose errors say more. psycopg takes up to 10 seconds longer when the
# database does not answer the cancellation of a query either.
REQUEST_TIMEOUT_SECONDS = 12


def build_timeout_response(scope: Scope) -> Response:
    if isinstance(scope.get("route"), SignInPageRoute):
        return render_unavailable_page()
    detail = f"The request did not finish within {REQUEST_TIMEOUT_SECONDS} seconds."
    return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "timeout", detail)


class RequestTimeoutMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        timeout = asyncio.timeout(REQUEST_TIMEOUT_SECONDS if scope["type"] == "http" else None)

        async def send_without_timeout(message: Message) -> None:
            # A response that has started cannot be replaced, however slowly the client reads it.
            if not timeout.expired():
                timeout.reschedule(None)
            await send(message)

        try:
            async with timeout:
                await self.app(scope, receive, send_without_timeout)
        except TimeoutError:
            logger.error("request_timed_out", method=scope["method"], path=scope["path"])
            await build_timeout_response(scope)(scope, receive, send)
