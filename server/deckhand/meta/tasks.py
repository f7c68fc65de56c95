from datetime import UTC, datetime, timedelta

import structlog

from deckhand.meta.refresh import RefreshError, refresh_meta
from deckhand.meta.settings import MetaSettings
from deckhand.meta.storage import query_published_header
from deckhand.resources import Resources
from deckhand.task_queue import celery_app, run_with_resources, schedule_task

# Checking often, instead of refreshing on beat's timer, also covers the first snapshot, a changed
# snapshot format, a killed refresh and a restarted beat.
CHECK_INTERVAL = timedelta(minutes=1)

logger = structlog.get_logger()


async def refresh_meta_if_due(resources: Resources) -> None:
    max_age = timedelta(minutes=MetaSettings().meta_refresh_minutes)
    try:
        async with resources.session_factory.begin() as session:
            header = await query_published_header(session)
            if header and datetime.now(UTC) - header.created_at < max_age:
                return
            snapshot = await refresh_meta(session, resources.settings)
    except RefreshError as error:
        logger.info("meta_refresh_skipped", reason=str(error))
    else:
        logger.info("meta_refreshed", snapshot_id=str(snapshot.id))


@celery_app.task
def run_scheduled_refresh() -> None:
    run_with_resources(refresh_meta_if_due)


schedule_task(run_scheduled_refresh.name, interval=CHECK_INTERVAL)
