from datetime import timedelta

from deckhand.clans.polling import poll_watched_clans
from deckhand.clans.settings import WarSettings
from deckhand.task_queue import WAR_QUEUE, celery_app, run_with_resources, schedule_task


@celery_app.task
def poll_wars() -> None:
    run_with_resources(poll_watched_clans)


schedule_task(
    poll_wars.name, interval=timedelta(seconds=WarSettings().war_poll_seconds), queue=WAR_QUEUE
)
