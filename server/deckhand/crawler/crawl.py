"""The crawler's jobs. Like tasks, they own their transactions."""

import time
from dataclasses import asdict
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.importer import import_battles
from deckhand.battles.pruning import RETENTION
from deckhand.battles.source import BattleSource, load_battle_source
from deckhand.crawler.downloads import Downloads, download_logs
from deckhand.crawler.log_analysis import (
    MIN_REVISIT_INTERVAL,
    calculate_next_visit,
    find_opponent_cohorts,
)
from deckhand.crawler.queue import (
    claim_due_players,
    enqueue_players,
    is_queue_empty,
    reschedule_players,
)
from deckhand.crawler.seeds import find_seed_players
from deckhand.crawler.settings import CrawlerSettings
from deckhand.game_api.client import create_background_game_api
from deckhand.resources import Resources

BATCH_SIZE = 50

logger = structlog.get_logger()


async def is_crawling_allowed(resources: Resources, settings: CrawlerSettings) -> bool:
    if not settings.crawler_enabled or resources.settings.game_api_token is None:
        return False
    async with resources.session_factory() as session:
        return await load_battle_source(session) is not BattleSource.SIMULATED


async def seed_queue(resources: Resources, settings: CrawlerSettings) -> None:
    cohort_by_tag = await find_seed_players(create_background_game_api(resources))
    async with resources.session_factory.begin() as session:
        added_count = await enqueue_players(
            session, cohort_by_tag, max_players=settings.crawler_max_players
        )
    logger.info("crawl_queue_seeded", found_count=len(cohort_by_tag), added_count=added_count)


async def crawl_queue(
    resources: Resources, settings: CrawlerSettings, *, duration: timedelta
) -> None:
    """Start batches until `duration` has passed, no player is due, or the game API fails."""
    deadline = time.monotonic() + duration.total_seconds()
    async with resources.session_factory() as session:
        needs_seeds = await is_queue_empty(session)
    if needs_seeds:
        await seed_queue(resources, settings)
    can_continue = True
    while can_continue and time.monotonic() < deadline:
        can_continue = await crawl_batch(resources, settings)


async def crawl_batch(resources: Resources, settings: CrawlerSettings) -> bool:
    """Fetch and store the logs of one batch. Return whether another batch should follow."""
    async with resources.session_factory.begin() as session:
        cohort_by_tag = await claim_due_players(session, limit=BATCH_SIZE)
    if not cohort_by_tag:
        return False
    game_api = create_background_game_api(resources)
    downloads = await download_logs(
        game_api, cohort_by_tag, concurrency=settings.crawler_concurrency
    )
    # One transaction: a worker killed before the commit leaves only a lease, which expires.
    async with resources.session_factory.begin() as session:
        await _store_downloads(session, downloads, cohort_by_tag, settings)
    return not downloads.is_outage


async def _store_downloads(
    session: AsyncSession,
    downloads: Downloads,
    cohort_by_tag: dict[str, str],
    settings: CrawlerSettings,
) -> None:
    now = datetime.now(UTC)
    due_time_by_tag: dict[str, datetime | None] = dict.fromkeys(cohort_by_tag, now)
    due_time_by_tag |= dict.fromkeys(downloads.failed_tags, now + MIN_REVISIT_INTERVAL)
    opponents: dict[str, str] = {}
    recent_battles = []
    for tag, battles in downloads.battles_by_tag.items():
        due_time_by_tag[tag] = calculate_next_visit(battles, now=now)
        opponents |= find_opponent_cohorts(battles, owner_cohort=cohort_by_tag[tag], now=now)
        # A log can reach back for months; such battles would be stored again after each pruning.
        recent_battles += [item for item in battles if now - item["battleTime"] < RETENTION]
    summary = await import_battles(session, recent_battles, source=BattleSource.REAL)
    await reschedule_players(session, due_time_by_tag)
    new_opponents = {tag: cohort for tag, cohort in opponents.items() if tag not in cohort_by_tag}
    added_count = await enqueue_players(
        session, new_opponents, max_players=settings.crawler_max_players
    )
    logger.info(
        "crawl_batch_stored",
        log_count=len(downloads.battles_by_tag),
        added_player_count=added_count,
        **asdict(summary),
    )
