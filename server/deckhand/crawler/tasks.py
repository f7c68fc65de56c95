from datetime import timedelta

from deckhand.crawler.crawl import crawl_queue, is_crawling_allowed, seed_queue
from deckhand.crawler.settings import CrawlerSettings
from deckhand.resources import Resources
from deckhand.task_queue import celery_app, run_with_resources, schedule_task

CRAWL_INTERVAL = timedelta(seconds=30)
# Leaves time for the last batch, so that runs do not overlap and occupy a second worker process.
CRAWL_DURATION = timedelta(seconds=25)
SEED_INTERVAL = timedelta(minutes=5)


@celery_app.task
def crawl_battle_logs() -> None:
    async def crawl_if_allowed(resources: Resources) -> None:
        settings = CrawlerSettings()
        if await is_crawling_allowed(resources, settings):
            await crawl_queue(resources, settings, duration=CRAWL_DURATION)

    run_with_resources(crawl_if_allowed)


@celery_app.task
def seed_crawl_queue() -> None:
    async def seed_if_allowed(resources: Resources) -> None:
        settings = CrawlerSettings()
        if await is_crawling_allowed(resources, settings):
            await seed_queue(resources, settings)

    run_with_resources(seed_if_allowed)


schedule_task(crawl_battle_logs.name, interval=CRAWL_INTERVAL)
schedule_task(seed_crawl_queue.name, interval=SEED_INTERVAL)
