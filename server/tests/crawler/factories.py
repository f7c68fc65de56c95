from sqlalchemy import select

from deckhand.crawler.models import QueuedPlayer
from deckhand.crawler.queue import enqueue_players


async def commit_players(session, tags, *, cohort="from5000", max_players=1000):
    await enqueue_players(session, dict.fromkeys(tags, cohort), max_players=max_players)
    await session.commit()


async def load_cohort_by_tag(session):
    return dict((await session.execute(select(QueuedPlayer.tag, QueuedPlayer.cohort))).all())
