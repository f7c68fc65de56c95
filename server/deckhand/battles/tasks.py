from datetime import timedelta

from deckhand.battles.pruning import prune_battles
from deckhand.resources import Resources
from deckhand.task_queue import celery_app, run_with_resources, schedule_task


@celery_app.task
def prune_old_battles() -> None:
    async def commit_pruning(resources: Resources) -> None:
        async with resources.session_factory.begin() as session:
            await prune_battles(session)

    run_with_resources(commit_pruning)


schedule_task(prune_old_battles.name, interval=timedelta(hours=1))
