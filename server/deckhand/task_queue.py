"""The Celery application, and the bridge from its synchronous tasks to async services."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import cache
from typing import TypeVar

from celery import Celery

from deckhand.resources import Resources
from deckhand.settings import Settings

DEFAULT_QUEUE = "default"
WAR_QUEUE = "war"

ResultT = TypeVar("ResultT")


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("deckhand", broker=settings.redis_url)
    app.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_prefix},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        # A worker started without `--queues` consumes both.
        task_queues={DEFAULT_QUEUE: {}, WAR_QUEUE: {"routing_key": WAR_QUEUE}},
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    return app


celery_app = create_celery_app(Settings())


def schedule_task(task_name: str, *, interval: timedelta, queue: str = DEFAULT_QUEUE) -> None:
    """Have beat send `task_name` every `interval`. A queued run expires after one interval."""
    celery_app.conf.beat_schedule[task_name] = {
        "task": task_name,
        "schedule": interval,
        "options": {"queue": queue, "expires": interval.total_seconds()},
    }


@cache
def _get_process_runtime() -> tuple[asyncio.Runner, Resources]:
    # Created by the first task, hence after the fork; the clients stay bound to this event loop.
    return asyncio.Runner(), Resources(Settings())


def run_with_resources(operation: Callable[[Resources], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` on the worker process's event loop."""
    runner, resources = _get_process_runtime()

    async def await_operation() -> ResultT:
        return await operation(resources)

    return runner.run(await_operation())
