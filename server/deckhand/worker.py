"""Entry point of `celery -A deckhand.worker worker` and `beat`."""

from celery.signals import setup_logging

from deckhand.logs import configure_logging
from deckhand.task_queue import celery_app

PACKAGES_WITH_TASKS = ["auth", "billing", "cards", "battles", "meta", "players", "clans", "crawler"]

celery_app.autodiscover_tasks([f"deckhand.{package}" for package in PACKAGES_WITH_TASKS])


@setup_logging.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()


app = celery_app
