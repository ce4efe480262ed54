import asyncio

import pytest
from structlog.testing import capture_logs

from dev.store import DemoAppStore
from polyvane.billing.stores import Stores, open_stores
from polyvane.billing.tables import Subscription
from polyvane.configuration.billing import BillingConfiguration


async def test_verified_purchase_makes_a_subscriber(customer, apple):
    account = (await customer.submit_receipt(apple.sign_transaction())).json()

    assert account["tier"] == "subscriber"
    assert account["subscription"] == {
        "store": "app_store",
        "productId": "polyvane.plus.monthly",
        "expiresAt": "2027-02-07T22:00:00Z",
        "willRenew": True,
    }


async def test_guest_cannot_submit_a_purchase(client, apple):
    body = {"store": "app_store", "receipt": apple.sign_transaction()}

    assert (await client.post("/billing/purchases", json=body)).status_code == 401


async def test_tier_lapses_when_the_period_ends(customer, apple, clock):
    await customer.submit_receipt(apple.sign_transaction())
    clock.advance(days=30)

    assert await customer.get_tier() == "free"


async def test_expired_purchase_is_accepted_and_grants_nothing(customer, apple, clock):
    clock.advance(days=31)

    response = await customer.submit_receipt(apple.sign_transaction())

    assert (response.status_code, response.json()["tier"]) == (200, "free")


async def test_renewal_sent_by_the_app_restores_the_tier(customer, apple, clock):
    await customer.submit_receipt(apple.sign_transaction())
    clock.advance(days=31)

    assert (await customer.submit_receipt(apple.sign_renewal_transaction())).json()["tier"] == "subscriber"


async def test_transaction_superseded_by_an_upgrade_grants_nothing(customer, apple):
    assert (await customer.submit_receipt(apple.sign_transaction(isUpgraded=True))).json()["tier"] == "free"


async def test_demo_receipt_is_refused(customer):
    response = await customer.submit_receipt("demo:polyvane.plus.monthly:1")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")


@pytest.mark.parametrize("stores", [Stores()])
@pytest.mark.parametrize("store", ["app_store", "play_store"])
async def test_store_that_is_off_is_unavailable(customer, store):
    response = await customer.submit_receipt("receipt", store)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_start_up_says_which_stores_are_off(clock):
    with capture_logs() as events:
        async with open_stores(BillingConfiguration(), clock):
            pass

    assert [event["missing_table"] for event in events] == ["[billing.app_store]", "[billing.play_store]"]


def test_demo_store_grants_the_period_of_the_product(clock):
    purchase = DemoAppStore(clock).verify_transaction("demo:polyvane.plus.yearly:1")

    assert (purchase.expires_at - clock()).days == 365


async def test_receipt_that_another_account_holds_is_refused(customer, other_customer, apple):
    await customer.submit_receipt(apple.sign_transaction())

    response = await other_customer.submit_receipt(apple.sign_transaction())

    assert (response.status_code, response.json()["code"]) == (409, "receipt_owned_by_another_account")
    assert (await customer.get_tier(), await other_customer.get_tier()) == ("subscriber", "free")


async def test_receipt_that_another_account_bought_is_refused(customer, other_customer, apple):
    receipt = apple.sign_transaction(appAccountToken=(await customer.get_account_token()).upper())

    assert (await other_customer.submit_receipt(receipt)).status_code == 409


async def test_one_of_two_concurrent_claims_wins(customer, other_customer, apple):
    receipt = apple.sign_transaction()

    responses = await asyncio.gather(customer.submit_receipt(receipt), other_customer.submit_receipt(receipt))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_repeated_receipt_is_stored_once(customer, apple, factory):
    responses = await asyncio.gather(*(customer.submit_receipt(apple.sign_transaction()) for _ in range(4)))

    assert {response.status_code for response in responses} == {200}
    assert await factory.count_rows(Subscription) == 1


async def test_subscription_is_restored_to_a_new_account_after_deletion(customer, other_customer, apple):
    receipt = apple.sign_transaction(appAccountToken=await customer.get_account_token())
    await customer.submit_receipt(receipt)
    await customer.delete_account()

    assert (await other_customer.submit_receipt(receipt)).json()["tier"] == "subscriber"


async def test_later_period_belongs_to_the_account_that_paid_for_it(customer, other_customer, apple, clock):
    first_receipt = apple.sign_transaction(appAccountToken=await customer.get_account_token())
    await customer.submit_receipt(first_receipt)
    clock.advance(days=31)

    await other_customer.submit_receipt(
        apple.sign_renewal_transaction(appAccountToken=await other_customer.get_account_token())
    )

    assert (await customer.submit_receipt(first_receipt)).status_code == 409
    assert (await customer.get_tier(), await other_customer.get_tier()) == ("free", "subscriber")
