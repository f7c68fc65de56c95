"""The persistent, bounded queue of players whose battle logs are fetched."""

from collections import Counter
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.crawler.cohorts import COHORTS
from deckhand.crawler.models import QueuedPlayer

# The players of a killed worker become due again after this time.
LEASE_DURATION = timedelta(minutes=10)
LOCK_NAME = "crawl_queue"


async def is_queue_empty(session: AsyncSession) -> bool:
    return not await session.scalar(select(exists().select_from(QueuedPlayer)))


async def claim_due_players(session: AsyncSession, *, limit: int) -> dict[str, str]:
    """Lease the most overdue players and return their cohorts by tag. Commit before fetching."""
    now = datetime.now(UTC)
    due_players = (
        select(QueuedPlayer.tag)
        .where(QueuedPlayer.due_at <= now)
        .order_by(QueuedPlayer.due_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    rows = await session.execute(
        update(QueuedPlayer)
        .where(QueuedPlayer.tag == due_players.c.tag)
        .values(due_at=now + LEASE_DURATION)
        .returning(QueuedPlayer.tag, QueuedPlayer.cohort)
    )
    return dict(rows.all())


async def reschedule_players(
    session: AsyncSession, due_time_by_tag: Mapping[str, datetime | None]
) -> None:
    """A due time of `None` removes the player."""
    await _lock_queue(session)
    removed_tags = [tag for tag, due_at in due_time_by_tag.items() if due_at is None]
    await session.execute(delete(QueuedPlayer).where(QueuedPlayer.tag.in_(removed_tags)))
    if rows := [{"tag": tag, "due_at": time} for tag, time in due_time_by_tag.items() if time]:
        await session.execute(update(QueuedPlayer), rows)


async def enqueue_players(
    session: AsyncSession, cohort_by_tag: Mapping[str, str], *, max_players: int
) -> int:
    """Add unknown players, due now, while their cohorts have room. Return how many were added."""
    await _lock_queue(session)
    known_query = select(QueuedPlayer.tag).where(QueuedPlayer.tag.in_(cohort_by_tag))
    known_tags = set(await session.scalars(known_query))
    size_query = select(QueuedPlayer.cohort, func.count()).group_by(QueuedPlayer.cohort)
    size_by_cohort = Counter(dict((await session.execute(size_query)).all()))
    now = datetime.now(UTC)
    players = []
    for tag, cohort in cohort_by_tag.items():
        if tag not in known_tags and size_by_cohort[cohort] < max_players // len(COHORTS):
            size_by_cohort[cohort] += 1
            players.append(QueuedPlayer(tag=tag, cohort=cohort, due_at=now))
    session.add_all(players)
    await session.flush()
    return len(players)


async def _lock_queue(session: AsyncSession) -> None:
    """Serialize writers until commit, which keeps the size limit exact and rules out deadlocks."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(LOCK_NAME))))
