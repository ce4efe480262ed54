"""Interprets Google Play's `SubscriptionPurchaseV2` resource."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import AwareDatetime

from polyvane.billing.purchase import InvalidReceiptError, VerifiedPurchase
from polyvane.billing.store_payload import StorePayload
from polyvane.billing.tables import Store

# CANCELED means that renewal is off; the paid period still runs.
STATES_WITH_ACCESS = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=5)


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(StorePayload):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class PlaySubscription(StorePayload):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    test_purchase: StorePayload | None = None


def find_account_token(subscription: PlaySubscription) -> UUID | None:
    # A re-subscription made in the Play Store carries only the expired subscription's identifiers.
    expired_identifiers = subscription.out_of_app_purchase_context.expired_external_account_identifiers
    account_id = (
        subscription.external_account_identifiers.obfuscated_external_account_id
        or expired_identifiers.obfuscated_external_account_id
    )
    try:
        return UUID(account_id or "")
    except ValueError:
        return None


def build_purchase(
    subscription: PlaySubscription, purchase_token: str, product_ids: Collection[str], fetched_at: datetime
) -> VerifiedPurchase:
    line_items = [item for item in subscription.line_items if item.product_id in product_ids]
    if not line_items:
        raise InvalidReceiptError("No productId of the subscription is in product_ids.")
    # A deferred plan change lists both plans, and the one that has not started has no expiry time.
    line_item = max(line_items, key=lambda item: item.expiry_time or fetched_at)
    expiry_time = line_item.expiry_time or fetched_at
    state = subscription.subscription_state
    has_access = state in STATES_WITH_ACCESS and expiry_time > fetched_at
    needs_acknowledgement = (
        has_access and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    )
    is_renewal_overdue = state == "SUBSCRIPTION_STATE_ACTIVE" and not has_access

    if needs_acknowledgement or is_renewal_overdue:
        refresh_at = fetched_at + RETRY_INTERVAL
    elif has_access:
        refresh_at = min(expiry_time, fetched_at + REFRESH_INTERVAL)
    else:
        refresh_at = fetched_at + REFRESH_INTERVAL

    return VerifiedPurchase(
        store=Store.PLAY_STORE,
        purchase_id=purchase_token,
        product_id=line_item.product_id,
        account_token=find_account_token(subscription),
        expires_at=expiry_time if has_access else min(expiry_time, fetched_at),
        verified_at=fetched_at,
        will_renew=any(item.auto_renewing_plan.auto_renew_enabled for item in line_items),
        is_test=subscription.test_purchase is not None,
        replaced_purchase_id=subscription.linked_purchase_token if has_access else None,
        needs_acknowledgement=needs_acknowledgement,
        refresh_at=refresh_at,
    )
