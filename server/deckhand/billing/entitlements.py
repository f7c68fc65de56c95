"""Reads an account's entitlement from its verified subscriptions."""

import uuid
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.billing.models import Subscription
from deckhand.billing.schemas import Entitlement


def build_entitlement(subscription: Subscription) -> Entitlement:
    """A subscription lapses at `expires_at` even if no recheck has run since."""
    has_lapsed = subscription.expires_at <= datetime.now(UTC)
    status = "expired" if has_lapsed else subscription.status
    return Entitlement(
        user_id=subscription.account_id,
        pro=status != "expired",
        plan=subscription.plan,
        status=status,
        expires_at=subscription.expires_at,
        will_renew=subscription.will_renew and status != "expired",
        store=subscription.store,
    )


async def find_entitlement(session: AsyncSession, *, account_id: uuid.UUID) -> Entitlement | None:
    """Return the best of the account's subscriptions, or None if it never had one."""
    subscriptions = await session.scalars(
        select(Subscription).where(Subscription.account_id == account_id)
    )
    return max(
        map(build_entitlement, subscriptions),
        key=lambda entitlement: (entitlement.pro, entitlement.expires_at),
        default=None,
    )


async def is_pro_account(session: AsyncSession, *, account_id: uuid.UUID | None) -> bool:
    """`account_id` is None for an installation, which is never Pro."""
    if account_id is None:
        return False
    entitlement = await find_entitlement(session, account_id=account_id)
    return entitlement is not None and entitlement.pro
