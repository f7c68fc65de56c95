from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from deckhand.auth.models import LoginSession, PasswordReset
from deckhand.resources import Resources
from deckhand.task_queue import celery_app, run_with_resources, schedule_task


async def delete_expired_credentials(resources: Resources) -> None:
    now = datetime.now(UTC)
    async with resources.session_factory.begin() as session:
        await session.execute(delete(LoginSession).where(LoginSession.expires_at <= now))
        await session.execute(delete(PasswordReset).where(PasswordReset.expires_at <= now))


@celery_app.task
def prune_credentials() -> None:
    run_with_resources(delete_expired_credentials)


schedule_task(prune_credentials.name, interval=timedelta(hours=6))
