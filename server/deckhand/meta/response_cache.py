"""Serves meta responses from memory: serialised and compressed once, with an ETag."""

import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from typing import Annotated, TypeVarTuple

from fastapi import Depends, Request, Response
from fastapi.concurrency import run_in_threadpool

from deckhand.dependencies import AppResources
from deckhand.meta.dependencies import CurrentSnapshot
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.resources import Resources
from deckhand.schemas import ApiModel

# Entries hold only the compressed body: about 2 kB for a deck or a card.
MAX_CACHED_RESPONSES = 4_096
GZIP_LEVEL = 6

Arguments = TypeVarTuple("Arguments")


@dataclass(frozen=True)
class CachedBody:
    compressed_json: bytes
    etag: str


def create_response_cache(_resources: Resources) -> OrderedDict[Hashable, CachedBody]:
    return OrderedDict()


class SnapshotResponder:
    """Answers one request with a body that depends only on the snapshot and its arguments."""

    def __init__(self, request: Request, resources: Resources, snapshot: MetaSnapshot) -> None:
        self.snapshot = snapshot
        self._request = request
        self._cache = resources.get_singleton(create_response_cache)

    async def respond(
        self, build_body: Callable[[MetaSnapshot, *Arguments], ApiModel], *arguments: *Arguments
    ) -> Response:
        """Send `build_body(snapshot, *arguments)`. The arguments must be hashable."""
        key = (self.snapshot.id, build_body, arguments)
        body = self._cache.get(key)
        if body is None:
            body = await run_in_threadpool(
                lambda: _encode_body(build_body(self.snapshot, *arguments))
            )
        self._cache[key] = body
        self._cache.move_to_end(key)
        if len(self._cache) > MAX_CACHED_RESPONSES:
            self._cache.popitem(last=False)
        return self._build_response(body)

    def _build_response(self, body: CachedBody) -> Response:
        # `no-cache` lets a client store the body, and makes it revalidate with `If-None-Match`.
        headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if body.etag in self._request.headers.get("if-none-match", ""):
            return Response(status_code=304, headers=headers)
        if "gzip" in self._request.headers.get("accept-encoding", ""):
            content = body.compressed_json
            headers["Content-Encoding"] = "gzip"
        else:
            content = gzip.decompress(body.compressed_json)
        return Response(content, headers=headers, media_type="application/json")


def _encode_body(body: ApiModel) -> CachedBody:
    content = body.model_dump_json().encode()
    digest = hashlib.blake2b(content, digest_size=12).hexdigest()
    return CachedBody(gzip.compress(content, GZIP_LEVEL), etag=f'W/"{digest}"')


async def create_responder(
    request: Request, resources: AppResources, snapshot: CurrentSnapshot
) -> SnapshotResponder:
    return SnapshotResponder(request, resources, snapshot)


Responder = Annotated[SnapshotResponder, Depends(create_responder)]
