"""Reads the App Store's signed transactions and V2 server notifications."""

from dataclasses import replace
from datetime import datetime, timedelta
from enum import IntEnum
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime

from polyvane.billing.apple_signature import APPLE_ROOT_SHA256, SignedPayload, verify_signed_payload
from polyvane.billing.purchase import InvalidReceiptError, VerifiedPurchase
from polyvane.billing.store_payload import StorePayload
from polyvane.billing.tables import Store
from polyvane.configuration.billing import AppStoreConfiguration

# App Review buys in the sandbox against the production server.
Environment = Literal["Production", "Sandbox"]

# The shortest grace period that Apple offers. It applies when a notification omits the end date.
MIN_GRACE_PERIOD = timedelta(days=3)


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class Transaction(SignedPayload):
    bundle_id: str
    environment: Environment
    original_transaction_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False
    app_account_token: UUID | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StorePayload):
    bundle_id: str
    environment: Environment
    app_apple_id: int | None = None
    status: SubscriptionStatus | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


def get_access_end(
    purchase: VerifiedPurchase, status: SubscriptionStatus | None, renewal: RenewalInfo
) -> datetime:
    """Derive the end of access from the status and dates, whatever the notification's type."""
    if purchase.is_revoked or status in (None, SubscriptionStatus.ACTIVE):
        return purchase.expires_at
    if status is SubscriptionStatus.GRACE_PERIOD:
        return renewal.grace_period_expires_date or purchase.expires_at + MIN_GRACE_PERIOD
    return min(purchase.expires_at, purchase.verified_at)


class AppStore:
    def __init__(self, configuration: AppStoreConfiguration, root_sha256: str = APPLE_ROOT_SHA256) -> None:
        self._configuration = configuration
        self._root_sha256 = root_sha256

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        transaction = verify_signed_payload(signed_transaction, Transaction, self._root_sha256)
        self._require_bundle_id(transaction.bundle_id)
        if transaction.product_id not in self._configuration.product_ids:
            raise InvalidReceiptError(f"productId={transaction.product_id!r} is not in product_ids.")
        revoked_at = transaction.signed_date if transaction.is_upgraded else transaction.revocation_date
        return VerifiedPurchase(
            store=Store.APP_STORE,
            purchase_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            account_token=transaction.app_account_token,
            expires_at=min(transaction.expires_date, revoked_at or transaction.expires_date),
            verified_at=transaction.signed_date,
            will_renew=None,
            is_test=transaction.environment == "Sandbox",
            period_started_at=transaction.purchase_date,
            is_revoked=revoked_at is not None,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        notification = verify_signed_payload(signed_payload, Notification, self._root_sha256)
        data = notification.data
        if data is None:
            return None
        self._require_bundle_id(data.bundle_id)
        if data.environment == "Production" and data.app_apple_id != self._configuration.app_apple_id:
            raise InvalidReceiptError(f"appAppleId={data.app_apple_id} is not the configured app_apple_id.")
        if data.signed_transaction_info is None:
            return None
        # The status dates from the notification, which can be later than the transaction's signature.
        purchase = replace(
            self.verify_transaction(data.signed_transaction_info), verified_at=notification.signed_date
        )
        if data.signed_renewal_info is None:
            return purchase
        renewal = verify_signed_payload(data.signed_renewal_info, RenewalInfo, self._root_sha256)
        return replace(
            purchase,
            expires_at=get_access_end(purchase, data.status, renewal),
            will_renew=renewal.auto_renew_status,
        )

    def _require_bundle_id(self, bundle_id: str) -> None:
        if bundle_id != self._configuration.bundle_id:
            raise InvalidReceiptError(f"bundleId={bundle_id!r} is not the configured bundle_id.")
