import pytest
from structlog.testing import capture_logs

from tests.billing.google_play import PURCHASE_TOKEN


@pytest.fixture
def stores(stores_with_play):
    return stores_with_play


@pytest.mark.parametrize(
    ("state", "days_left", "expected_tier"),
    [
        ("ACTIVE", 30, "subscriber"),
        ("IN_GRACE_PERIOD", 3, "subscriber"),
        ("CANCELED", 3, "subscriber"),
        ("CANCELED", -1, "free"),
        ("PENDING", None, "free"),
        ("PAUSED", 3, "free"),
        ("ON_HOLD", 3, "free"),
        ("EXPIRED", -1, "free"),
        ("PENDING_PURCHASE_CANCELED", None, "free"),
    ],
)
async def test_state_and_expiry_decide_the_tier(customer, play, state, days_left, expected_tier):
    play.set_subscription(state=state, days_left=days_left)

    assert (await customer.submit_receipt(PURCHASE_TOKEN, "play_store")).json()["tier"] == expected_tier


@pytest.mark.parametrize(("state", "is_acknowledged"), [("ACTIVE", True), ("PENDING", False)])
async def test_only_a_paid_purchase_is_acknowledged(customer, play, state, is_acknowledged):
    play.set_subscription(state=state)

    await customer.submit_receipt(PURCHASE_TOKEN, "play_store")

    assert play.is_acknowledged() is is_acknowledged


async def test_cancelled_subscription_will_not_renew(customer, play):
    play.set_subscription(state="CANCELED")

    account = (await customer.submit_receipt(PURCHASE_TOKEN, "play_store")).json()

    assert account["subscription"]["willRenew"] is False


@pytest.mark.parametrize(
    ("store_status", "expected_code"),
    [
        (400, "invalid_receipt"),
        (410, "invalid_receipt"),
        (200, "store_unavailable"),
        (403, "store_unavailable"),
        (429, "store_unavailable"),
        (503, "store_unavailable"),
    ],
)
async def test_failed_lookup_has_its_error_code(customer, play, store_status, expected_code):
    play.lookup_failure_status = store_status

    assert (await customer.submit_receipt(PURCHASE_TOKEN, "play_store")).json()["code"] == expected_code


async def test_refused_service_account_makes_the_store_unavailable(customer, play):
    play.token_server.scope = "another scope"

    assert (await customer.submit_receipt(PURCHASE_TOKEN, "play_store")).status_code == 503


async def test_failure_is_logged_without_the_token(customer, play):
    play.lookup_failure_status = 503

    with capture_logs() as events:
        await customer.submit_receipt(PURCHASE_TOKEN, "play_store")

    assert "status=503" in str(events)
    assert PURCHASE_TOKEN not in str(events)


@pytest.mark.parametrize("receipt", ["..", "a/b", "a?b", "demo:polyvane.plus.monthly:1", "a" * 2001])
async def test_malformed_token_is_refused_without_a_lookup(customer, play, receipt):
    response = await customer.submit_receipt(receipt, "play_store")

    assert (response.status_code, play.lookup_count) == (422, 0)


async def test_another_product_is_refused(customer, play):
    play.set_subscription(product_id="other.product")

    assert (await customer.submit_receipt(PURCHASE_TOKEN, "play_store")).status_code == 422


async def test_purchase_that_another_account_bought_is_refused(customer, other_customer, play):
    identifiers = {"obfuscatedExternalAccountId": await customer.get_account_token()}
    play.set_subscription(externalAccountIdentifiers=identifiers)

    assert (await other_customer.submit_receipt(PURCHASE_TOKEN, "play_store")).status_code == 409


async def test_resubscription_in_the_store_belongs_to_the_earlier_buyer(customer, other_customer, play):
    identifiers = {"obfuscatedExternalAccountId": await customer.get_account_token()}
    play.set_subscription(outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers})

    assert (await other_customer.submit_receipt(PURCHASE_TOKEN, "play_store")).status_code == 409


async def test_subscription_is_restored_to_a_new_account_after_deletion(customer, other_customer, play):
    identifiers = {"obfuscatedExternalAccountId": await customer.get_account_token()}
    play.set_subscription(externalAccountIdentifiers=identifiers)
    await customer.submit_receipt(PURCHASE_TOKEN, "play_store")
    await customer.delete_account()

    assert (await other_customer.submit_receipt(PURCHASE_TOKEN, "play_store")).json()["tier"] == "subscriber"


@pytest.mark.parametrize(("new_state", "expected_tier"), [("ACTIVE", "free"), ("PENDING", "subscriber")])
async def test_replaced_token_ends_once_its_successor_grants_access(
    customer, other_customer, play, new_state, expected_tier
):
    play.set_subscription()
    await customer.submit_receipt(PURCHASE_TOKEN, "play_store")
    play.set_subscription("successor", state=new_state, linkedPurchaseToken=PURCHASE_TOKEN)
    await other_customer.submit_receipt("successor", "play_store")

    assert (await customer.submit_receipt(PURCHASE_TOKEN, "play_store")).json()["tier"] == expected_tier
