"""One free report per UTC day and owner. Pro accounts have no quota."""

from datetime import UTC, datetime, time, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.dependencies import BEARER_CHALLENGE
from deckhand.auth.models import Owner
from deckhand.auth.owners import is_owned_by
from deckhand.billing.entitlements import is_pro_account
from deckhand.coach.models import FreeReportUse
from deckhand.errors import ApiError


async def find_unlock_time(
    session: AsyncSession, owner: Owner, *, now: datetime
) -> datetime | None:
    """Return when `owner` can next create a report, or `None` if they can at `now` (UTC)."""
    if await is_pro_account(session, account_id=owner.account_id):
        return None
    is_used = exists().where(
        is_owned_by(FreeReportUse.owner_id, owner), FreeReportUse.used_on >= now.date()
    )
    if not await session.scalar(select(is_used)):
        return None
    return datetime.combine(now.date() + timedelta(days=1), time(), UTC)


async def check_quota(session: AsyncSession, owner: Owner, *, now: datetime) -> None:
    if unlock_time := await find_unlock_time(session, owner, now=now):
        message = f"Today's free report is used. The next unlocks at {unlock_time.isoformat()}."
        raise ApiError(403, "coach_limit_reached", message)


async def consume_quota(session: AsyncSession, owner: Owner, *, now: datetime) -> None:
    """Call in the transaction that stores the report, so that a failure also undoes this.

    The lock on the owner's row makes a parallel request wait for that transaction's result.
    """
    if await is_pro_account(session, account_id=owner.account_id):
        return
    if not await session.scalar(select(Owner.id).where(Owner.id == owner.id).with_for_update()):
        message = "The owner was deleted during the request."
        raise ApiError(401, "invalid_token", message, headers=BEARER_CHALLENGE)
    await check_quota(session, owner, now=now)
    await session.merge(FreeReportUse(owner_id=owner.id, used_on=now.date()))
