import asyncio
from collections.abc import Awaitable
from datetime import UTC, datetime, timedelta
from typing import Literal

from fastapi import APIRouter
from pydantic import Field
from redis.exceptions import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from deckhand.dependencies import AppResources
from deckhand.meta.settings import MetaSettings
from deckhand.meta.store import get_snapshot_store
from deckhand.resources import Resources
from deckhand.schemas import ApiModel

CHECK_TIMEOUT_SECONDS = 2
MISSED_REFRESHES_UNTIL_STALE = 3
MAX_SNAPSHOT_AGE = MISSED_REFRESHES_UNTIL_STALE * timedelta(
    minutes=MetaSettings().meta_refresh_minutes
)

DependencyStatus = Literal["up", "down"]

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok", "degraded"] = Field(
        description="'degraded': a dependency is down, or the snapshot is missing or stale."
    )
    database: DependencyStatus
    redis: DependencyStatus
    snapshot_age_seconds: int | None = Field(description="Null until a snapshot is loaded.")


@router.get("/health")
async def get_health(resources: AppResources) -> Health:
    """Answers 200 also when degraded, because the process still serves its snapshot."""
    database, redis = await asyncio.gather(
        _check_dependency(_query_database(resources)),
        _check_dependency(resources.redis.echo("health")),
    )
    snapshot = get_snapshot_store(resources).snapshot
    age = datetime.now(UTC) - snapshot.created_at if snapshot else None
    is_ok = database == redis == "up" and age is not None and age <= MAX_SNAPSHOT_AGE
    return Health(
        status="ok" if is_ok else "degraded",
        database=database,
        redis=redis,
        snapshot_age_seconds=None if age is None else int(age.total_seconds()),
    )


async def _query_database(resources: Resources) -> None:
    async with resources.engine.connect() as connection:
        await connection.execute(select(1))


async def _check_dependency(probe: Awaitable[object]) -> DependencyStatus:
    try:
        await asyncio.wait_for(probe, CHECK_TIMEOUT_SECONDS)
    except (SQLAlchemyError, RedisError, TimeoutError):
        return "down"
    return "up"
