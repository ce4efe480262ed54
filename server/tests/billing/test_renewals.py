import asyncio

import pytest

from polyvane.billing.renewals import refresh_subscriptions
from tests.billing.google_play import ACKNOWLEDGED, PURCHASE_TOKEN


@pytest.fixture
def stores(stores_with_play):
    return stores_with_play


@pytest.fixture
def refresh_after(engine, stores, clock):
    async def advance_and_refresh(**duration):
        clock.advance(**duration)
        await refresh_subscriptions(engine, stores, clock)

    return advance_and_refresh


async def subscribe(customer, play, token=PURCHASE_TOKEN, **values):
    play.set_subscription(token, **{"acknowledgementState": ACKNOWLEDGED} | values)
    await customer.submit_receipt(token, "play_store")
    play.lookup_count = 0


async def test_subscription_is_read_again_at_its_expiry(customer, play, refresh_after):
    await subscribe(customer, play, days_left=0.5)
    play.set_subscription(days_left=30.5)

    await refresh_after(hours=12)

    assert await customer.get_tier() == "subscriber"


async def test_overdue_renewal_is_read_again_within_minutes(customer, play, refresh_after):
    await subscribe(customer, play)
    await refresh_after(days=30)
    play.set_subscription()

    await refresh_after(minutes=5)

    assert await customer.get_tier() == "subscriber"


@pytest.mark.parametrize(("elapsed_hours", "expected_tier"), [(23, "subscriber"), (24, "free")])
async def test_daily_read_finds_a_refund(customer, play, refresh_after, elapsed_hours, expected_tier):
    await subscribe(customer, play)
    play.set_subscription(state="EXPIRED", days_left=0)

    await refresh_after(hours=elapsed_hours)

    assert await customer.get_tier() == expected_tier


async def test_pending_purchase_is_granted_and_acknowledged_once_paid(customer, play, refresh_after):
    await subscribe(customer, play, state="PENDING", days_left=None)
    play.set_subscription()

    await refresh_after(days=1)

    assert (await customer.get_tier(), play.is_acknowledged()) == ("subscriber", True)


async def test_failed_acknowledgement_still_grants_the_tier(customer, play):
    play.set_subscription()
    play.acknowledgement_failure_status = 503

    assert (await customer.submit_receipt(PURCHASE_TOKEN, "play_store")).json()["tier"] == "subscriber"


async def test_failed_acknowledgement_is_retried_until_it_succeeds(customer, play, refresh_after):
    play.set_subscription()
    play.acknowledgement_failure_status = 503
    await customer.submit_receipt(PURCHASE_TOKEN, "play_store")
    await refresh_after(minutes=5)
    play.acknowledgement_failure_status = None

    await refresh_after(minutes=5)

    assert play.is_acknowledged()


@pytest.mark.parametrize("store_status", [404, 503])
async def test_failed_read_keeps_the_tier(customer, play, refresh_after, store_status):
    await subscribe(customer, play)
    play.lookup_failure_status = store_status

    await refresh_after(days=1)

    assert (play.lookup_count, await customer.get_tier()) == (1, "subscriber")


async def test_failed_read_is_retried(customer, play, refresh_after):
    await subscribe(customer, play)
    play.lookup_failure_status = 503
    await refresh_after(days=1)

    await refresh_after(minutes=5)

    assert play.lookup_count == 2


async def test_two_workers_read_each_subscription_once(customer, play, engine, stores, clock):
    for index in range(25):
        await subscribe(customer, play, f"token-{index}")
    clock.advance(hours=24)

    await asyncio.gather(*(refresh_subscriptions(engine, stores, clock) for _ in range(2)))

    assert play.lookup_count == 25


async def test_token_is_not_read_sixty_days_after_its_expiry(customer, play, refresh_after):
    await subscribe(customer, play, state="EXPIRED", days_left=-59)

    await refresh_after(days=1)

    assert play.lookup_count == 0
