import random
from datetime import timedelta

import pytest

from tests.billing.apple import PERIOD_END, AppleSigner, create_chain
from tests.support.certificates import create_identity

EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = 2, 3, 4, 5
GRACE_RENEWAL = {"gracePeriodExpiresDate": PERIOD_END + timedelta(days=16)}


@pytest.fixture
def post_notification(client):
    return lambda payload: client.post("/billing/app-store/notifications", json={"signedPayload": payload})


@pytest.fixture
async def subscriber(customer, apple, clock):
    await customer.submit_receipt(apple.sign_transaction())
    clock.advance(hours=1)
    return customer


def sign_refund(apple):
    return apple.sign_notification(apple.sign_transaction(revocationDate=apple.clock()), status=REVOKED)


async def test_purchase_reaches_its_account_without_the_app(customer, apple, post_notification):
    transaction = apple.sign_transaction(appAccountToken=await customer.get_account_token())

    response = await post_notification(apple.sign_notification(transaction))

    assert (response.status_code, await customer.get_tier()) == (204, "subscriber")


async def test_renewal_extends_the_subscription(subscriber, apple, clock, post_notification):
    await post_notification(apple.sign_notification(apple.sign_renewal_transaction()))
    clock.advance(days=45)

    assert await subscriber.get_tier() == "subscriber"


async def test_cancellation_keeps_the_paid_period(subscriber, apple, post_notification):
    await post_notification(apple.sign_notification(apple.sign_transaction(), renewal={"autoRenewStatus": 0}))

    assert (await subscriber.get_account())["subscription"]["willRenew"] is False


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY, REVOKED])
async def test_status_without_access_ends_the_subscription(subscriber, apple, post_notification, status):
    await post_notification(apple.sign_notification(apple.sign_transaction(), status=status))

    assert await subscriber.get_tier() == "free"


@pytest.mark.parametrize(
    ("renewal", "expected_end"), [(GRACE_RENEWAL, "2027-02-23T22:00:00Z"), ({}, "2027-02-10T22:00:00Z")]
)
async def test_grace_period_extends_access(
    subscriber, apple, clock, post_notification, renewal, expected_end
):
    clock.advance(days=30)

    await post_notification(
        apple.sign_notification(apple.sign_transaction(), status=GRACE_PERIOD, renewal=renewal)
    )

    assert (await subscriber.get_account())["subscription"]["expiresAt"] == expected_end


async def test_receipt_sent_at_launch_does_not_end_a_grace_period(
    subscriber, apple, clock, post_notification
):
    clock.advance(days=30)
    await post_notification(
        apple.sign_notification(apple.sign_transaction(), status=GRACE_PERIOD, renewal=GRACE_RENEWAL)
    )
    clock.advance(days=1)

    assert (await subscriber.submit_receipt(apple.sign_transaction())).json()["tier"] == "subscriber"


async def test_receipt_saved_before_a_refund_grants_nothing(subscriber, apple, clock, post_notification):
    saved_receipt = apple.sign_transaction()
    clock.advance(hours=1)
    await post_notification(sign_refund(apple))

    assert (await subscriber.submit_receipt(saved_receipt)).json()["tier"] == "free"


async def test_refund_is_remembered_for_a_receipt_not_yet_submitted(
    customer, apple, clock, post_notification
):
    saved_receipt = apple.sign_transaction()
    clock.advance(hours=1)
    await post_notification(sign_refund(apple))

    assert (await customer.submit_receipt(saved_receipt)).json()["tier"] == "free"


async def test_reversed_refund_restores_the_subscription(subscriber, apple, clock, post_notification):
    await post_notification(sign_refund(apple))
    clock.advance(hours=1)

    await post_notification(apple.sign_notification(apple.sign_transaction()))

    assert await subscriber.get_tier() == "subscriber"


async def test_refund_of_an_earlier_period_keeps_the_current_one(subscriber, apple, clock, post_notification):
    await post_notification(apple.sign_notification(apple.sign_renewal_transaction()))
    clock.advance(days=35)

    await post_notification(sign_refund(apple))

    assert await subscriber.get_tier() == "subscriber"


@pytest.mark.parametrize("seed", range(5))
async def test_order_and_repetition_do_not_change_the_result(
    subscriber, apple, clock, post_notification, seed
):
    notifications = []
    for sign_transaction, values in [
        (apple.sign_transaction, {}),
        (apple.sign_transaction, {"status": GRACE_PERIOD, "renewal": GRACE_RENEWAL}),
        (apple.sign_renewal_transaction, {}),
        (apple.sign_renewal_transaction, {"renewal": {"autoRenewStatus": 0}}),
    ]:
        clock.advance(days=10)
        notifications += [apple.sign_notification(sign_transaction(), **values)] * 2
    random.Random(seed).shuffle(notifications)

    for notification in notifications:
        await post_notification(notification)

    subscription = (await subscriber.get_account())["subscription"]
    assert (subscription["expiresAt"], subscription["willRenew"]) == ("2027-03-09T22:00:00Z", False)


async def test_notification_is_ordered_by_its_own_signed_date(customer, apple, clock, post_notification):
    earlier_transaction = apple.sign_transaction()
    clock.advance(hours=1)
    await customer.submit_receipt(apple.sign_transaction())
    clock.advance(hours=1)

    await post_notification(apple.sign_notification(earlier_transaction, status=REVOKED))

    assert await customer.get_tier() == "free"


async def test_forged_notification_changes_nothing(subscriber, clock, post_notification):
    forger = AppleSigner(clock, create_chain(create_identity("Root", is_ca=True)))

    response = await post_notification(sign_refund(forger))

    assert (response.status_code, await subscriber.get_tier()) == (422, "subscriber")


@pytest.mark.parametrize("values", [{"bundleId": "com.example.other"}, {"appAppleId": 9}], ids=str)
async def test_notification_for_another_app_is_refused(apple, post_notification, values):
    response = await post_notification(apple.sign_notification(apple.sign_transaction(), **values))

    assert response.status_code == 422


async def test_sandbox_notification_needs_no_app_apple_id(apple, post_notification):
    transaction = apple.sign_transaction(environment="Sandbox")

    response = await post_notification(
        apple.sign_notification(transaction, environment="Sandbox", appAppleId=None)
    )

    assert response.status_code == 204


async def test_notification_without_a_transaction_is_accepted(apple, post_notification):
    assert (await post_notification(apple.sign_notification(None))).status_code == 204


async def test_notification_without_data_is_accepted(apple, post_notification):
    assert (await post_notification(apple.sign_payload(summary={}))).status_code == 204
