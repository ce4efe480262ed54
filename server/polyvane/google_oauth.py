"""OAuth access tokens for a Google service account, which FCM and Google Play both require."""

import asyncio
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path

import httpx2
import jwt
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, Field, HttpUrl, JsonValue, ValidationError, field_validator

from polyvane.clock import Clock
from polyvane.errors import PolyvaneError, describe_validation_error

GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
REFRESH_MARGIN = timedelta(minutes=4)


class GoogleAuthError(PolyvaneError):
    """The token endpoint is unreachable or refuses the service account."""


class ServiceAccount(BaseModel):
    """The fields that we use of the JSON key file from the Google Cloud console."""

    project_id: str
    client_email: str
    private_key: str = Field(repr=False)
    token_uri: HttpUrl

    @field_validator("private_key")
    @classmethod
    def require_rsa_key(cls, private_key: str) -> str:
        try:
            key = load_pem_private_key(private_key.encode(), password=None)
        except (ValueError, TypeError, UnsupportedAlgorithm):
            key = None
        if not isinstance(key, RSAPrivateKey):
            raise ValueError("must be an unencrypted RSA key in PEM format")
        return private_key


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: int


def load_service_account(path: Path) -> ServiceAccount:
    try:
        return ServiceAccount.model_validate_json(path.read_bytes())
    except OSError as error:
        raise PolyvaneError(f"Cannot read the service account file {path}: {error.strerror}") from None
    except ValidationError as error:
        raise PolyvaneError(
            f"Invalid service account file {path}:\n{describe_validation_error(error)}"
        ) from None


class GoogleApiClient:
    """Sends requests through `http_client` with a cached access token for `scope`."""

    def __init__(
        self, http_client: httpx2.AsyncClient, service_account: ServiceAccount, scope: str, clock: Clock
    ) -> None:
        self._http_client = http_client
        self._service_account = service_account
        self._scope = scope
        self._clock = clock
        self._lock = asyncio.Lock()
        self._access_token = ""
        self._refresh_at: datetime | None = None

    async def send_request(self, method: str, url: str, *, json: JsonValue = None) -> httpx2.Response:
        """Return the response, whatever its status. A 401 is repeated once with a new access token.

        Raises GoogleAuthError without an access token, and httpx2.HTTPError when `url` is unreachable.
        """
        access_token = await self._get_access_token()
        response = await self._send_with_token(method, url, json, access_token)
        if response.status_code != HTTPStatus.UNAUTHORIZED:
            return response
        access_token = await self._get_access_token(refused_token=access_token)
        return await self._send_with_token(method, url, json, access_token)

    async def _send_with_token(
        self, method: str, url: str, json: JsonValue, access_token: str
    ) -> httpx2.Response:
        headers = {"Authorization": f"Bearer {access_token}"}
        return await self._http_client.request(method, url, json=json, headers=headers)

    async def _get_access_token(self, refused_token: str | None = None) -> str:
        # The lock makes concurrent requests share one refresh.
        async with self._lock:
            now = self._clock()
            if self._refresh_at is None or self._refresh_at <= now or self._access_token == refused_token:
                token = await self._fetch_access_token(now)
                self._access_token = token.access_token
                self._refresh_at = now + timedelta(seconds=token.expires_in) - REFRESH_MARGIN
            return self._access_token

    async def _fetch_access_token(self, now: datetime) -> AccessTokenResponse:
        account = self._service_account
        token_uri = str(account.token_uri)
        claims = {
            "iss": account.client_email,
            "scope": self._scope,
            "aud": token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, jwt.Key.load(account.private_key, "RS256"))
        form = {"grant_type": GRANT_TYPE, "assertion": assertion}
        try:
            response = await self._http_client.post(token_uri, data=form)
            return AccessTokenResponse.model_validate_json(response.raise_for_status().content)
        except httpx2.HTTPStatusError as error:
            reason = f"status={error.response.status_code}"
        except (httpx2.HTTPError, ValidationError) as error:
            reason = type(error).__name__
        raise GoogleAuthError(f"No access token from token_uri={token_uri}: {reason}")
