"""Binds a verified purchase to one account and stores its state."""

import uuid
from datetime import UTC, datetime, timedelta
from typing import get_args

from sqlalchemy import select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.models import Account
from deckhand.billing.models import Subscription
from deckhand.billing.schemas import ProPlan, PurchaseClaim
from deckhand.billing.verifier import InvalidPurchaseError, PurchaseVerifier, VerifiedPurchase
from deckhand.errors import ApiError

RECHECK_INTERVAL = timedelta(hours=12)
# A store can record a renewal shortly after the expiry; Pro is off until it is seen.
PENDING_RENEWAL_INTERVAL = timedelta(minutes=5)
# Both stores retry a failed payment for up to 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)


async def claim_purchase(
    session: AsyncSession, verifier: PurchaseVerifier, *, account: Account, claim: PurchaseClaim
) -> None:
    purchase = await verifier.verify_purchase(claim.store, claim.purchase_id)
    if purchase.product_id not in get_args(ProPlan):
        raise InvalidPurchaseError(f"Product {purchase.product_id!r} is not a Pro plan.")
    # App Store transaction ids can be guessed; the account token proves possession.
    if (purchase.account_token or "").lower() != str(claim.account_token):
        raise InvalidPurchaseError("accountToken differs from the store's record.")
    if not await _bind_purchase(session, purchase, account, buyer_id=claim.account_token):
        raise ApiError(409, "purchase_in_use", "The purchase belongs to another account.")
    if purchase.needs_acknowledgement:
        await verifier.acknowledge_purchase(purchase)


def build_subscription_state(purchase: VerifiedPurchase) -> dict[str, object]:
    """Return the `Subscription` columns that follow the store."""
    is_renewal_pending = purchase.status != "expired" and purchase.expires_at <= datetime.now(UTC)
    delay = PENDING_RENEWAL_INTERVAL if is_renewal_pending else RECHECK_INTERVAL
    return {
        "plan": purchase.product_id,
        "status": purchase.status,
        "expires_at": purchase.expires_at,
        "will_renew": purchase.will_renew,
        "next_check_at": calculate_next_check(purchase.expires_at, delay=delay),
    }


def calculate_next_check(expires_at: datetime, *, delay: timedelta) -> datetime | None:
    """Return the earlier of `delay` from now and `expires_at`; None once no renewal can follow."""
    now = datetime.now(UTC)
    if expires_at > now:
        return min(now + delay, expires_at)
    return now + delay if now < expires_at + BILLING_RETRY_PERIOD else None


async def _bind_purchase(
    session: AsyncSession, purchase: VerifiedPurchase, account: Account, *, buyer_id: uuid.UUID
) -> bool:
    """Store `purchase` for `account`, or return False if another account holds it.

    A purchase belongs to its buyer. After the buyer's account is deleted, the first account to
    claim it holds it, so that "Delete data" does not forfeit a paid subscription.
    """
    is_buyer = buyer_id == account.id
    if not is_buyer and await session.scalar(select(Account.id).where(Account.id == buyer_id)):
        return False
    values = {"account_id": account.id, **build_subscription_state(purchase)}
    holder_id = await session.scalar(
        insert(Subscription)
        .values(store=purchase.store, purchase_id=purchase.purchase_id, **values)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.purchase_id],
            set_=values,
            where=true() if is_buyer else Subscription.account_id == account.id,
        )
        .returning(Subscription.account_id)
    )
    return holder_id is not None
