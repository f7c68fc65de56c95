from datetime import timedelta

from deckhand.billing.recheck import recheck_due_subscriptions
from deckhand.billing.store_verifier import StoreVerifier
from deckhand.task_queue import celery_app, run_with_resources, schedule_task


@celery_app.task
def recheck_subscriptions() -> None:
    run_with_resources(
        lambda resources: recheck_due_subscriptions(
            resources, resources.get_singleton(StoreVerifier)
        )
    )


schedule_task(recheck_subscriptions.name, interval=timedelta(minutes=1))
