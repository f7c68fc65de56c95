"""Serves a game API resource from memory, Redis or upstream, in that order."""

import asyncio
import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar

import limits
import structlog

from deckhand.errors import ApiError
from deckhand.game_api.cache import CachedResponse, load_cached_response, store_cached_response
from deckhand.game_api.errors import GameApiUnavailableError, GameNotFoundError, OutageCode
from deckhand.game_api.quota import Priority
from deckhand.game_api.settings import load_game_api_settings
from deckhand.game_api.transport import send_request
from deckhand.rate_limits import enforce_rate_limit
from deckhand.resources import Resources

# A parsed profile or battle log takes about 0.15 MB.
MAX_MEMORY_ENTRIES = 600

ValueT = TypeVar("ValueT")

logger = structlog.get_logger()


@dataclass(frozen=True)
class Fetched(Generic[ValueT]):
    value: ValueT
    fetched_at: datetime
    # True when the game API failed and `value` is an expired copy.
    is_stale: bool = False


@dataclass(frozen=True)
class Endpoint(Generic[ValueT]):
    path: str
    # Names the resource in the 404's error code.
    resource_name: str
    # Raises `ValueError` for malformed content.
    parse: Callable[[bytes], ValueT]


class Fetcher:
    """One per process. Concurrent requests for a path share one upstream request."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._settings = resources.get_singleton(load_game_api_settings)
        self._memory: dict[str, tuple[Fetched[Any], float]] = {}
        self._downloads: dict[tuple[str, Priority], asyncio.Task[Fetched[Any]]] = {}

    async def fetch_resource(
        self, endpoint: Endpoint[ValueT], *, client_address: str | None
    ) -> Fetched[ValueT]:
        """`client_address` is the user's; `None` marks a background request."""
        entry = self._memory.get(endpoint.path)
        if entry and time.time() < entry[1]:
            return entry[0]
        cached = await load_cached_response(self._resources, endpoint.path)
        if cached and cached.is_fresh:
            return self._store_in_memory(
                endpoint, _parse_cached(endpoint, cached), cached.expires_at
            )
        has_fallback = cached is not None and client_address is not None
        timeout_seconds = self._settings.game_api_stale_timeout_seconds if has_fallback else None
        try:
            download = await self._start_download(endpoint, client_address)
            # The shield lets a slow download finish and refresh the cache for the next request.
            return await asyncio.wait_for(asyncio.shield(download), timeout_seconds)
        except (ApiError, TimeoutError) as error:
            if cached is None or isinstance(error, GameNotFoundError):
                raise
            return _parse_cached(endpoint, cached, is_stale=True)

    async def _start_download(
        self, endpoint: Endpoint[ValueT], client_address: str | None
    ) -> asyncio.Task[Fetched[ValueT]]:
        priority = Priority.BACKGROUND if client_address is None else Priority.USER
        key = (endpoint.path, priority)
        if client_address is not None and key not in self._downloads:
            limit = limits.parse(self._settings.game_api_client_limit)
            await enforce_rate_limit(
                self._resources, limit=limit, name="game_data", key=client_address
            )
        # Checked again: another request can have started the download during the await above.
        if key not in self._downloads:
            self._downloads[key] = asyncio.create_task(self._download_resource(endpoint, priority))
            self._downloads[key].add_done_callback(lambda _: self._finish_download(key))
        return self._downloads[key]

    def _finish_download(self, key: tuple[str, Priority]) -> None:
        download = self._downloads.pop(key)
        if not download.cancelled():
            # Marks the exception as retrieved; every waiter can have timed out by now.
            download.exception()

    async def _download_resource(
        self, endpoint: Endpoint[ValueT], priority: Priority
    ) -> Fetched[ValueT]:
        response = await send_request(
            self._resources, endpoint.path, priority=priority, resource_name=endpoint.resource_name
        )
        value = _parse_content(endpoint, response.content)
        fetched_at = time.time()
        expires_at = fetched_at + response.max_age_seconds
        await store_cached_response(
            self._resources,
            endpoint.path,
            response.content,
            fetched_at=fetched_at,
            expires_at=expires_at,
        )
        fetched = Fetched(value, datetime.fromtimestamp(fetched_at, UTC))
        return self._store_in_memory(endpoint, fetched, expires_at)

    def _store_in_memory(
        self, endpoint: Endpoint[ValueT], fetched: Fetched[ValueT], expires_at: float
    ) -> Fetched[ValueT]:
        self._memory.pop(endpoint.path, None)
        self._memory[endpoint.path] = (fetched, expires_at)
        if len(self._memory) > MAX_MEMORY_ENTRIES:
            del self._memory[next(iter(self._memory))]
        return fetched


def _parse_cached(
    endpoint: Endpoint[ValueT], cached: CachedResponse, *, is_stale: bool = False
) -> Fetched[ValueT]:
    value = _parse_content(endpoint, cached.decompress_content())
    return Fetched(value, datetime.fromtimestamp(cached.fetched_at, UTC), is_stale)


def _parse_content(endpoint: Endpoint[ValueT], content: bytes) -> ValueT:
    try:
        return endpoint.parse(content)
    except ValueError as error:
        logger.warning("game_api_response_malformed", path=endpoint.path, error=str(error))
        message = "The game API's response has an unexpected format."
        raise GameApiUnavailableError(OutageCode.UNAVAILABLE, message) from error
