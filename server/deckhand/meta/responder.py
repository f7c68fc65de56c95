"""Answers requests whose body depends only on the snapshot, building each body once."""

from collections.abc import Callable
from typing import Annotated, TypeVarTuple

from fastapi import Depends, Request, Response

from deckhand.body_cache import BodyCache
from deckhand.dependencies import get_resources
from deckhand.meta.dependencies import get_current_snapshot
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.resources import Resources
from deckhand.schemas import ApiModel

# Entries hold only the compressed body: about 2 kB for a deck or a card.
MAX_CACHED_BODIES = 4_096

Arguments = TypeVarTuple("Arguments")


def create_meta_cache(_resources: Resources) -> BodyCache:
    return BodyCache(MAX_CACHED_BODIES)


class SnapshotResponder:
    def __init__(self, request: Request, cache: BodyCache, snapshot: MetaSnapshot) -> None:
        self._request = request
        self._cache = cache
        self._snapshot = snapshot

    async def respond(
        self, build_body: Callable[[MetaSnapshot, *Arguments], ApiModel], *arguments: *Arguments
    ) -> Response:
        """Send `build_body(snapshot, *arguments)`. The arguments must be hashable."""
        return await self._cache.respond_from_thread(
            self._request,
            (self._snapshot.id, build_body, arguments),
            lambda: build_body(self._snapshot, *arguments),
        )


async def create_responder(request: Request) -> SnapshotResponder:
    resources, snapshot = await get_resources(request), await get_current_snapshot(request)
    return SnapshotResponder(request, resources.get_singleton(create_meta_cache), snapshot)


Responder = Annotated[SnapshotResponder, Depends(create_responder)]
