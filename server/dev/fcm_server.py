"""A stand-in for FCM's HTTP v1 API, which checks requests as documented."""

import asyncio
import json
import re
from collections import deque
from pathlib import Path
from typing import Any

from pydantic import HttpUrl
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.google_token_server import PROJECT_ID, GoogleTokenServer
from polyvane.clock import Clock
from polyvane.configuration.push import FcmConfiguration

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
MAX_PAYLOAD_SIZE = 4096
RESERVED_DATA_KEY_PATTERN = re.compile(r"from|message_type|(google|gcm).*")


def build_fcm_error(
    status_code: int, status: str, error_code: str | None = None, invalid_field: str | None = None
) -> Response:
    details: list[dict[str, Any]] = []
    if error_code:
        details.append(
            {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": error_code}
        )
    if invalid_field:
        violations = [{"field": invalid_field, "description": "Invalid value"}]
        details.append({"@type": "type.googleapis.com/google.rpc.BadRequest", "fieldViolations": violations})
    error = {"code": status_code, "message": status, "status": status, "details": details}
    return JSONResponse({"error": error}, status_code)


class FcmServer:
    """Serve `app`. Valid send requests get `queued_responses` first, and are then accepted."""

    def __init__(self, clock: Clock, latency_seconds: float = 0) -> None:
        self.latency_seconds = latency_seconds
        self.token_server = GoogleTokenServer(clock, SCOPE)
        self.queued_responses: deque[Response] = deque()
        self.messages: list[dict[str, Any]] = []
        self.app = Starlette(
            routes=[
                self.token_server.route,
                Route(f"/v1/projects/{PROJECT_ID}/messages:send", self.receive_message, methods=["POST"]),
            ]
        )

    def write_configuration(self, directory: Path, base_url: str) -> FcmConfiguration:
        """Write the service account into `directory`, and return the configuration that uses this server."""
        account_path = self.token_server.write_service_account(directory, base_url)
        return FcmConfiguration(service_account_path=account_path, base_url=HttpUrl(base_url))

    async def receive_message(self, request: Request) -> Response:
        body = await request.body()
        await asyncio.sleep(self.latency_seconds)
        if not self.token_server.is_authorized(request):
            return build_fcm_error(401, "UNAUTHENTICATED")
        message = json.loads(body)["message"]
        if invalid_field := "message" if len(body) > MAX_PAYLOAD_SIZE else find_invalid_field(message):
            return build_fcm_error(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", invalid_field)
        if self.queued_responses:
            return self.queued_responses.popleft()
        self.messages.append(message)
        return JSONResponse({"name": f"projects/{PROJECT_ID}/messages/{len(self.messages)}"})


def find_invalid_field(message: dict[str, Any]) -> str | None:
    if not message.get("token"):
        return "message.token"
    for key, value in message.get("data", {}).items():
        if not isinstance(value, str) or RESERVED_DATA_KEY_PATTERN.fullmatch(key):
            return "message.data"
    if not re.fullmatch(r"\d+s", message.get("android", {}).get("ttl", "0s")):
        return "message.android.ttl"
    return None
