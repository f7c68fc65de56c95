from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from deckhand.billing.entitlements import find_entitlement
from deckhand.billing.recheck import recheck_due_subscriptions
from deckhand.billing.store_verifier import StoreVerifier
from tests.billing.stores import (
    PLAY_STORE_PATH,
    build_play_purchase,
    post_claim,
)


@pytest.fixture(autouse=True)
async def add_subscription(client, http_stub, account, headers):
    http_stub.add_json(PLAY_STORE_PATH, build_play_purchase(account.id, days_left=30))
    await post_claim(client, headers, account.id, store="play_store")


@pytest.fixture
def recheck_after(resources, account):
    async def recheck(**elapsed):
        with time_machine.travel(datetime.now(UTC) + timedelta(**elapsed)):
            await recheck_due_subscriptions(resources, StoreVerifier(resources))
            async with resources.session_factory() as session:
                return await find_entitlement(session, account_id=account.id)

    return recheck


@pytest.mark.parametrize(
    ("state", "days_left", "expected_status"),
    [("ACTIVE", 60, "active"), ("IN_GRACE_PERIOD", 37, "grace"), ("EXPIRED", 30, "expired")],
)
async def test_period_end_follows_the_store(
    http_stub, account, recheck_after, state, days_left, expected_status
):
    purchase = build_play_purchase(account.id, state=state, days_left=days_left)
    http_stub.add_json(PLAY_STORE_PATH, purchase)

    assert (await recheck_after(days=30)).status == expected_status


async def test_renewal_recorded_after_the_expiry_is_seen_within_minutes(
    http_stub, account, recheck_after
):
    await recheck_after(days=30, minutes=1)
    http_stub.add_json(PLAY_STORE_PATH, build_play_purchase(account.id, days_left=60))

    assert (await recheck_after(days=30, minutes=7)).pro


async def test_refund_ends_pro_before_the_period_does(http_stub, account, recheck_after):
    purchase = build_play_purchase(account.id, state="EXPIRED", days_left=0)
    http_stub.add_json(PLAY_STORE_PATH, purchase)

    assert not (await recheck_after(hours=12)).pro


async def test_recovered_payment_restores_pro(http_stub, account, recheck_after):
    http_stub.add_json(PLAY_STORE_PATH, build_play_purchase(account.id, state="ON_HOLD"))
    await recheck_after(days=31)
    http_stub.add_json(PLAY_STORE_PATH, build_play_purchase(account.id, days_left=70))

    assert (await recheck_after(days=40)).pro


async def test_store_outage_changes_nothing(http_stub, recheck_after):
    http_stub.add_json(PLAY_STORE_PATH, {}, status_code=500)

    assert (await recheck_after(days=1)).status == "active"


async def test_failed_check_is_retried_only_after_a_delay(http_stub, recheck_after):
    http_stub.add_json(PLAY_STORE_PATH, {}, status_code=500)
    http_stub.requests.clear()

    for minutes in (0, 1, 31):
        await recheck_after(days=1, minutes=minutes)

    assert http_stub.count_requests(PLAY_STORE_PATH) == 2


async def test_checks_stop_after_the_billing_retry_period(http_stub, recheck_after):
    await recheck_after(days=91)
    http_stub.requests.clear()

    await recheck_after(days=100)

    assert http_stub.requests == []
