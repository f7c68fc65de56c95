from datetime import timedelta

from deckhand.cards.refresh import refresh_catalog_if_due
from deckhand.game_api.client import create_background_game_api
from deckhand.resources import Resources
from deckhand.task_queue import celery_app, run_with_resources, schedule_task


@celery_app.task
def refresh_catalog() -> None:
    async def commit_refresh(resources: Resources) -> None:
        async with resources.session_factory.begin() as session:
            await refresh_catalog_if_due(session, create_background_game_api(resources))

    run_with_resources(commit_refresh)


# Checked often, so that neither a restart of beat nor one failed request costs a day.
schedule_task(refresh_catalog.name, interval=timedelta(minutes=10))
