"""Sends to iOS devices through the Apple Push Notification service."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from urllib.parse import quote

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, ValidationError

from polyvane.clock import Clock
from polyvane.configuration.push import ApnsConfiguration
from polyvane.errors import PolyvaneError
from polyvane.push.messages import PushMessage
from polyvane.push.sender import PushOutcome, PushResult

# APNs refuses a provider token that is older than 60 minutes, or replaced within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
EXPIRED_PROVIDER_TOKEN = "ExpiredProviderToken"


class ApnsError(BaseModel):
    reason: str
    # With status 410: when the token stopped working, in milliseconds since the epoch.
    timestamp: int | None = None


class ApnsSender:
    def __init__(self, client: httpx2.AsyncClient, configuration: ApnsConfiguration, clock: Clock) -> None:
        self.client = client
        self.configuration = configuration
        self.clock = clock
        self.signing_key = load_signing_key(configuration.private_key_path)
        self.renew_provider_token()

    async def send(self, message: PushMessage) -> PushResult:
        if self.clock() - self.signed_at >= PROVIDER_TOKEN_LIFETIME:
            self.renew_provider_token()
        used_token = self.provider_token
        result = await self.post_message(message)
        if result.reason != EXPIRED_PROVIDER_TOKEN:
            return result
        # Of the concurrent sends that used the expired token, only the first replaces it.
        if self.provider_token == used_token:
            self.renew_provider_token()
        return await self.post_message(message)

    def renew_provider_token(self) -> None:
        self.signed_at = self.clock()
        claims = {"iss": self.configuration.team_id, "iat": self.signed_at}
        headers = {"kid": self.configuration.key_id}
        self.provider_token = jwt.encode(claims, self.signing_key, headers=headers)

    async def post_message(self, message: PushMessage) -> PushResult:
        headers = {
            "authorization": f"bearer {self.provider_token}",
            "apns-topic": self.configuration.bundle_id,
            "apns-push-type": "alert",
            "apns-collapse-id": message.collapse_id,
            "apns-expiration": str(int(message.expires_at.timestamp())),
        }
        # expo-notifications reads the app's data from the top-level key `body`.
        payload = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            "body": message.data,
        }
        path = f"/3/device/{quote(message.push_token, safe='')}"
        return classify_response(await self.client.post(path, headers=headers, json=payload))


def classify_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    try:
        error = ApnsError.model_validate_json(response.content)
    except ValidationError:
        # Not an answer of APNs itself, so it says nothing about this push.
        return PushResult(PushOutcome.DEFERRED, f"HTTP {response.status_code}")
    if response.status_code == HTTPStatus.GONE:
        unregistered_at = datetime.fromtimestamp(error.timestamp / 1000, UTC) if error.timestamp else None
        return PushResult(PushOutcome.UNREGISTERED, error.reason, unregistered_at=unregistered_at)
    if response.is_server_error:
        return PushResult(PushOutcome.DEFERRED, error.reason, SERVER_ERROR_RETRY_DELAY)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or error.reason == EXPIRED_PROVIDER_TOKEN:
        return PushResult(PushOutcome.DEFERRED, error.reason)
    # Includes BadDeviceToken, which a wrong `base_url` causes for every token, so the token stays.
    return PushResult(PushOutcome.REFUSED, error.reason)


def load_signing_key(path: Path) -> jwt.Key:
    try:
        private_key = load_pem_private_key(path.read_bytes(), password=None)
        if not isinstance(private_key, EllipticCurvePrivateKey):
            raise TypeError(f"its type is {type(private_key).__name__}")
        return jwt.Key.load(private_key, "ES256")
    except (OSError, ValueError, TypeError, jwt.InvalidKeyError) as error:
        raise PolyvaneError(
            f"push.apns.private_key_path: Cannot read {path} as a P-256 private key (.p8): {error}"
        ) from None
