"""A stand-in for Google's OAuth token endpoint, which checks a service account's signed assertion."""

import json
import secrets
from datetime import datetime, timedelta
from functools import cache
from pathlib import Path

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from polyvane.clock import Clock

PROJECT_ID = "example-project"
CLIENT_EMAIL = "sender@example.com"
TOKEN_LIFETIME_SECONDS = 3600


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    """Generate the key once per process, since each RSA key takes up to a second."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class GoogleTokenServer:
    """Add `route` to the stand-in of a Google API, and guard that API with `is_authorized`."""

    def __init__(self, clock: Clock, scope: str) -> None:
        self.clock = clock
        self.scope = scope
        self.signing_key = get_signing_key()
        self.expiry_times_by_token: dict[str, datetime] = {}
        self.route = Route("/token", self.issue_access_token, methods=["POST"])

    def write_service_account(self, directory: Path, base_url: str) -> Path:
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
        return account_path

    def is_authorized(self, request: Request) -> bool:
        token = request.headers.get("authorization", "").removeprefix("Bearer ")
        expires_at = self.expiry_times_by_token.get(token)
        return expires_at is not None and expires_at > self.clock()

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
        is_current = claims["iat"] <= self.clock().timestamp() < claims["exp"]
        has_allowed_lifetime = claims["exp"] - claims["iat"] <= TOKEN_LIFETIME_SECONDS
        return bool(claims["scope"] == self.scope and is_current and has_allowed_lifetime)
