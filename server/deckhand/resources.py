"""The connections of one process, shared by its requests, tasks or CLI command."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Any, TypeVar, cast

import httpx
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import async_sessionmaker

from deckhand.database import create_database_engine
from deckhand.settings import Settings

HTTP_TIMEOUT_SECONDS = 6
REDIS_TIMEOUT_SECONDS = 2

InstanceT = TypeVar("InstanceT")


class Resources:
    """Connects lazily, so construction succeeds while PostgreSQL or Redis is down."""

    def __init__(
        self, settings: Settings, *, http_transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.redis: Redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.http_client = httpx.AsyncClient(timeout=HTTP_TIMEOUT_SECONDS, transport=http_transport)
        self._instance_by_factory: dict[Callable[[Resources], Any], Any] = {}

    def get_singleton(self, factory: Callable[["Resources"], InstanceT]) -> InstanceT:
        """Return the process's one instance made by `factory`, such as a client or a cache."""
        if factory not in self._instance_by_factory:
            self._instance_by_factory[factory] = factory(self)
        return cast(InstanceT, self._instance_by_factory[factory])

    async def close(self) -> None:
        await self.http_client.aclose()
        await self.redis.aclose()
        await self.engine.dispose()


@asynccontextmanager
async def open_resources(settings: Settings | None = None) -> AsyncIterator[Resources]:
    resources = Resources(settings or Settings())
    try:
        yield resources
    finally:
        await resources.close()
