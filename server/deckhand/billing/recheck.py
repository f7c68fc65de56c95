"""Follows renewals, grace periods, expiries and refunds by asking the stores again."""

import asyncio
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select, update

from deckhand.billing.models import Subscription
from deckhand.billing.purchases import build_subscription_state, calculate_next_check
from deckhand.billing.verifier import PurchaseVerifier
from deckhand.errors import ApiError
from deckhand.resources import Resources

BATCH_SIZE = 200
MAX_CONCURRENT_CHECKS = 5
RETRY_DELAY = timedelta(minutes=30)

logger = structlog.get_logger()


async def recheck_due_subscriptions(resources: Resources, verifier: PurchaseVerifier) -> None:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECKS)

    async def recheck_with_limit(subscription: Subscription) -> None:
        async with semaphore:
            await _recheck_subscription(resources, verifier, subscription)

    await asyncio.gather(*map(recheck_with_limit, await _lease_due_subscriptions(resources)))


async def _lease_due_subscriptions(resources: Resources) -> list[Subscription]:
    """Postpone a batch by `RETRY_DELAY`: other workers skip it, and a failed check is retried."""
    async with resources.session_factory.begin() as session:
        query = (
            select(Subscription)
            .where(Subscription.next_check_at <= datetime.now(UTC))
            .order_by(Subscription.next_check_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        subscriptions = list(await session.scalars(query))
        for subscription in subscriptions:
            subscription.next_check_at = calculate_next_check(
                subscription.expires_at, delay=RETRY_DELAY
            )
    return subscriptions


async def _recheck_subscription(
    resources: Resources, verifier: PurchaseVerifier, subscription: Subscription
) -> None:
    try:
        purchase = await verifier.verify_purchase(subscription.store, subscription.purchase_id)
    except ApiError as error:
        # Only a verified answer changes an entitlement; without one it lapses at `expires_at`.
        logger.warning("recheck_failed", store=subscription.store, cause=error.code)
        return
    async with resources.session_factory.begin() as session:
        await session.execute(
            update(Subscription)
            .filter_by(store=subscription.store, purchase_id=subscription.purchase_id)
            .values(build_subscription_state(purchase))
        )
