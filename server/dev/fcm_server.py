"""A stand-in for FCM's HTTP v1 API and Google's token endpoint, which checks requests as documented."""

import asyncio
import json
import re
import secrets
from collections import deque
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import HttpUrl
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from polyvane.clock import Clock
from polyvane.configuration.push import FcmConfiguration

PROJECT_ID = "example-project"
CLIENT_EMAIL = "sender@example.com"
TOKEN_LIFETIME_SECONDS = 3600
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
        self.clock = clock
        self.latency_seconds = latency_seconds
        self.signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.expiry_times_by_token: dict[str, datetime] = {}
        self.queued_responses: deque[Response] = deque()
        self.messages: list[dict[str, Any]] = []
        self.app = Starlette(
            routes=[
                Route("/token", self.issue_access_token, methods=["POST"]),
                Route(f"/v1/projects/{PROJECT_ID}/messages:send", self.receive_message, methods=["POST"]),
            ]
        )

    def write_configuration(self, directory: Path, base_url: str) -> FcmConfiguration:
        """Write the service account into `directory`, and return the configuration that uses this server."""
        private_key = self.signing_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        account = {
            "type": "service_account",
            "project_id": PROJECT_ID,
            "client_email": CLIENT_EMAIL,
            "private_key": private_key.decode(),
            "token_uri": f"{base_url}/token",
        }
        account_path = directory / "service-account.json"
        account_path.write_text(json.dumps(account))
        return FcmConfiguration(service_account_path=account_path, base_url=HttpUrl(base_url))

    async def issue_access_token(self, request: Request) -> Response:
        form = await request.form()
        if form.get("grant_type") != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return JSONResponse({"error": "unsupported_grant_type"}, 400)
        if not self.is_valid_assertion(str(form.get("assertion")), audience=str(request.url)):
            return JSONResponse({"error": "invalid_grant"}, 400)
        token = secrets.token_urlsafe()
        self.expiry_times_by_token[token] = self.clock() + timedelta(seconds=TOKEN_LIFETIME_SECONDS)
        return JSONResponse(
            {"access_token": token, "expires_in": TOKEN_LIFETIME_SECONDS, "token_type": "Bearer"}
        )

    def is_valid_assertion(self, assertion: str, audience: str) -> bool:
        try:
            claims = jwt.decode(
                assertion,
                jwt.Key.load(self.signing_key.public_key(), "RS256"),
                issuer=CLIENT_EMAIL,
                audience=audience,
                options={"require": ["iat", "exp", "scope"], "verify_iat": False, "verify_exp": False},
            )
        except jwt.InvalidTokenError:
            return False
        return bool(
            claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
            and claims["iat"]
            <= self.clock().timestamp()
            < claims["exp"]
            <= claims["iat"] + TOKEN_LIFETIME_SECONDS
        )

    async def receive_message(self, request: Request) -> Response:
        body = await request.body()
        await asyncio.sleep(self.latency_seconds)
        token = request.headers.get("authorization", "").removeprefix("Bearer ")
        expires_at = self.expiry_times_by_token.get(token)
        if expires_at is None or expires_at <= self.clock():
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
