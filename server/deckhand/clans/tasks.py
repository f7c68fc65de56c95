from datetime import timedelta
from functools import partial

from deckhand.clans.polling import poll_clans
from deckhand.clans.settings import WarSettings
from deckhand.clans.watch_list import list_watched_clans
from deckhand.task_queue import WAR_QUEUE, celery_app, run_with_resources, schedule_task

BATCH_SIZE = 7
POLL_INTERVAL = timedelta(seconds=WarSettings().war_poll_seconds)


@celery_app.task
def poll_wars() -> None:
    """Split the watched clans into batches, so that the poll scales with the worker processes."""
    clan_tags = run_with_resources(list_watched_clans)
    for start in range(0, len(clan_tags), BATCH_SIZE):
        poll_war_batch.apply_async(
            (clan_tags[start : start + BATCH_SIZE],),
            queue=WAR_QUEUE,
            expires=POLL_INTERVAL.total_seconds(),
        )


@celery_app.task
def poll_war_batch(clan_tags: list[str]) -> None:
    run_with_resources(partial(poll_clans, clan_tags=clan_tags))


schedule_task(poll_wars.name, interval=POLL_INTERVAL, queue=WAR_QUEUE)
