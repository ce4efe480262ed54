"""Looks up and acknowledges subscriptions through the Google Play Developer API."""

import re
from http import HTTPStatus

import httpx2
from pydantic import JsonValue, ValidationError

from polyvane.billing.play_subscription import PlaySubscription, build_purchase
from polyvane.billing.purchase import InvalidReceiptError, StoreUnavailableError, VerifiedPurchase
from polyvane.clock import Clock
from polyvane.configuration.billing import PlayStoreConfiguration
from polyvane.google_oauth import GoogleApiClient, GoogleAuthError, load_service_account

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a path segment, so it may hold no separator and may not be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class PlayStore:
    def __init__(
        self, configuration: PlayStoreConfiguration, http_client: httpx2.AsyncClient, clock: Clock
    ) -> None:
        service_account = load_service_account(configuration.service_account_path)
        base_url = str(configuration.base_url).rstrip("/")
        self._url = f"{base_url}/androidpublisher/v3/applications/{configuration.package_name}/purchases"
        self._client = GoogleApiClient(http_client, service_account, SCOPE, clock)
        self._product_ids = configuration.product_ids
        self._clock = clock

    async def fetch_purchase(self, purchase_token: str) -> VerifiedPurchase:
        """Raise InvalidReceiptError or StoreUnavailableError, whose messages never hold the token."""
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("The receipt is not a Google Play purchase token.")
        fetched_at = self._clock()
        response = await self._send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play refused the token with status={response.status_code}.")
        if not response.is_success:
            raise StoreUnavailableError(f"The Google Play lookup failed with status={response.status_code}.")
        try:
            subscription = PlaySubscription.model_validate_json(response.content)
        except ValidationError:
            raise StoreUnavailableError("Google Play's response is not a subscription.") from None
        return build_purchase(subscription, purchase_token, self._product_ids, fetched_at)

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        path = f"subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
        response = await self._send_request("POST", path, json={})
        if not response.is_success:
            raise StoreUnavailableError(
                f"The Google Play acknowledgement failed with status={response.status_code}."
            )

    async def _send_request(self, method: str, path: str, json: JsonValue = None) -> httpx2.Response:
        try:
            return await self._client.send_request(method, f"{self._url}/{path}", json=json)
        except GoogleAuthError as error:
            raise StoreUnavailableError(str(error)) from None
        except httpx2.HTTPError as error:
            raise StoreUnavailableError(f"Google Play is unreachable: {type(error).__name__}") from None
