"""OAuth access tokens for Google's APIs, from a service account's JSON key."""

import asyncio
from datetime import datetime, timedelta
from pathlib import Path

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, ConfigDict, ValidationError, field_validator

from polyvane.clock import Clock
from polyvane.errors import PolyvaneError, describe_validation_error

ASSERTION_LIFETIME = timedelta(hours=1)
EXPIRY_MARGIN = timedelta(minutes=4)


class ServiceAccount(BaseModel):
    model_config = ConfigDict(arbitrary_types_allowed=True)

    project_id: str
    client_email: str
    private_key: RSAPrivateKey
    token_uri: str

    @field_validator("private_key", mode="before")
    @classmethod
    def parse_private_key(cls, pem: object) -> object:
        return load_pem_private_key(str(pem).encode(), password=None)


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


def load_service_account(path: Path, configuration_key: str) -> ServiceAccount:
    """Read the key file at `path`. Errors name `configuration_key`, the setting that holds the path."""
    try:
        return ServiceAccount.model_validate_json(path.read_bytes())
    except OSError as error:
        raise PolyvaneError(f"Cannot read {configuration_key}={path}: {error.strerror}") from None
    except ValidationError as error:
        raise PolyvaneError(
            f"{configuration_key}={path} is not a service account key:\n{describe_validation_error(error)}"
        ) from None


class AccessTokenProvider:
    """Caches one access token for `scope`. Concurrent callers share one request for a new token."""

    def __init__(self, client: httpx2.AsyncClient, account: ServiceAccount, scope: str, clock: Clock) -> None:
        self.client = client
        self.account = account
        self.scope = scope
        self.clock = clock
        self.token = ""
        self.expires_at: datetime | None = None
        self.refresh_task: asyncio.Task[None] | None = None

    async def get_token(self) -> str:
        """Return a valid token. Raises `httpx2.HTTPError` when the token endpoint fails or refuses."""
        if self.expires_at is None or self.clock() >= self.expires_at:
            if self.refresh_task is None or self.refresh_task.done():
                self.refresh_task = asyncio.create_task(self.refresh_token())
            # One caller's timeout must not cancel the request for the others.
            await asyncio.shield(self.refresh_task)
        return self.token

    def discard_token(self, token: str) -> None:
        """Forget `token` after an API refused it, unless it was already replaced."""
        if token == self.token:
            self.expires_at = None

    async def refresh_token(self) -> None:
        now = self.clock()
        claims = {
            "iss": self.account.client_email,
            "scope": self.scope,
            "aud": self.account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self.account.private_key, "RS256"),
        }
        response = await self.client.post(self.account.token_uri, data=form)
        grant = TokenResponse.model_validate_json(response.raise_for_status().content)
        self.token = grant.access_token
        self.expires_at = now + timedelta(seconds=grant.expires_in) - EXPIRY_MARGIN
