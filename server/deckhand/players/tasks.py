from datetime import timedelta
from functools import partial

from deckhand.players.recording import poll_due_players, prune_histories
from deckhand.players.settings import PlayerSettings
from deckhand.task_queue import celery_app, run_with_resources, schedule_task


@celery_app.task
def poll_linked_players() -> None:
    run_with_resources(partial(poll_due_players, limit=PlayerSettings().player_polls_per_minute))


@celery_app.task
def prune_player_histories() -> None:
    run_with_resources(prune_histories)


schedule_task(poll_linked_players.name, interval=timedelta(minutes=1))
schedule_task(prune_player_histories.name, interval=timedelta(hours=1))
