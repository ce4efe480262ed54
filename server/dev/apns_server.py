"""A stand-in for APNs, which checks each request as Apple documents it."""

import asyncio
from collections import deque
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import HttpUrl
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from polyvane.clock import Clock
from polyvane.configuration.push import ApnsConfiguration

TEAM_ID = "TEAM123456"
KEY_ID = "KEY1234567"
BUNDLE_ID = "com.example.polyvane"
MAX_PROVIDER_TOKEN_AGE_SECONDS = 3600
MAX_PAYLOAD_SIZE = 4096
MAX_COLLAPSE_ID_SIZE = 64


@dataclass(frozen=True)
class ApnsNotification:
    device_token: str
    headers: dict[str, str]
    payload: dict[str, Any]


def build_apns_error(status: int, reason: str, **fields: int) -> Response:
    return JSONResponse({"reason": reason, **fields}, status)


class ApnsServer:
    """Serve `app` over HTTP/2. Valid requests get `queued_responses` first, and are then accepted."""

    def __init__(self, clock: Clock, latency_seconds: float = 0) -> None:
        self.clock = clock
        self.latency_seconds = latency_seconds
        self.signing_key = ec.generate_private_key(ec.SECP256R1())
        self.issue_times_by_token: dict[str, int] = {}
        self.queued_responses: deque[Response] = deque()
        self.notifications: list[ApnsNotification] = []
        self.app = Starlette(routes=[Route("/3/device/{token}", self.receive_notification, methods=["POST"])])

    def write_configuration(self, directory: Path, base_url: str) -> ApnsConfiguration:
        """Write the signing key into `directory`, and return the configuration that uses this server."""
        key_path = directory / "apns.p8"
        key_path.write_bytes(
            self.signing_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        )
        return ApnsConfiguration(
            team_id=TEAM_ID,
            key_id=KEY_ID,
            private_key_path=key_path,
            bundle_id=BUNDLE_ID,
            base_url=HttpUrl(base_url),
        )

    async def receive_notification(self, request: Request) -> Response:
        body = await request.body()
        await asyncio.sleep(self.latency_seconds)
        if error := self.check_provider_token(request) or check_request(request, body):
            return error
        if self.queued_responses:
            return self.queued_responses.popleft()
        self.notifications.append(
            ApnsNotification(request.path_params["token"], dict(request.headers), await request.json())
        )
        return Response()

    def check_provider_token(self, request: Request) -> Response | None:
        token = request.headers.get("authorization", "").removeprefix("bearer ")
        if token not in self.issue_times_by_token:
            try:
                decoded = jwt.decode_complete(
                    token,
                    jwt.Key.load(self.signing_key.public_key(), "ES256"),
                    issuer=TEAM_ID,
                    options={"require": ["iat"], "verify_iat": False},
                )
            except jwt.InvalidTokenError:
                return build_apns_error(403, "InvalidProviderToken")
            if decoded["header"].get("kid") != KEY_ID:
                return build_apns_error(403, "InvalidProviderToken")
            self.issue_times_by_token[token] = decoded["payload"]["iat"]
        if self.clock().timestamp() - self.issue_times_by_token[token] > MAX_PROVIDER_TOKEN_AGE_SECONDS:
            return build_apns_error(403, "ExpiredProviderToken")
        return None


def check_request(request: Request, body: bytes) -> Response | None:
    if request.scope["http_version"] != "2":
        return Response(status_code=505)
    if request.headers.get("apns-topic") != BUNDLE_ID:
        return build_apns_error(400, "DeviceTokenNotForTopic")
    if request.headers.get("apns-push-type") != "alert":
        return build_apns_error(400, "InvalidPushType")
    if not request.headers.get("apns-expiration", "0").isdecimal():
        return build_apns_error(400, "BadExpirationDate")
    if len(request.headers.get("apns-collapse-id", "")) > MAX_COLLAPSE_ID_SIZE:
        return build_apns_error(400, "BadCollapseId")
    if len(body) > MAX_PAYLOAD_SIZE:
        return build_apns_error(413, "PayloadTooLarge")
    return None
