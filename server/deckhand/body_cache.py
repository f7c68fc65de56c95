"""Serves responses from memory: serialised and compressed once, with an ETag."""

import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool

from deckhand.schemas import ApiModel

GZIP_LEVEL = 5


@dataclass(frozen=True)
class CachedBody:
    compressed_json: bytes
    etag: str


class BodyCache:
    """Keeps the `max_entries` most recently used bodies."""

    def __init__(self, max_entries: int) -> None:
        self._max_entries = max_entries
        self._body_by_key: OrderedDict[Hashable, CachedBody] = OrderedDict()

    async def respond(
        self, request: Request, key: Hashable, build_body: Callable[[], Awaitable[ApiModel]]
    ) -> Response:
        """Send the body stored under `key`, which must hold everything the body depends on."""
        body = self._body_by_key.get(key)
        if body is None:
            body = await run_in_threadpool(_encode_body, await build_body())
        return self._store_and_send(request, key, body)

    async def respond_from_thread(
        self, request: Request, key: Hashable, build_body: Callable[[], ApiModel]
    ) -> Response:
        """Like `respond`, for a CPU-bound `build_body`, which runs in the thread pool."""
        body = self._body_by_key.get(key)
        if body is None:
            body = await run_in_threadpool(lambda: _encode_body(build_body()))
        return self._store_and_send(request, key, body)

    def _store_and_send(self, request: Request, key: Hashable, body: CachedBody) -> Response:
        self._body_by_key[key] = body
        self._body_by_key.move_to_end(key)
        if len(self._body_by_key) > self._max_entries:
            self._body_by_key.popitem(last=False)
        return _build_response(request, body)


def _encode_body(body: ApiModel) -> CachedBody:
    content = body.model_dump_json().encode()
    digest = hashlib.blake2b(content, digest_size=12).hexdigest()
    return CachedBody(gzip.compress(content, GZIP_LEVEL), etag=f'W/"{digest}"')


def _build_response(request: Request, body: CachedBody) -> Response:
    # `no-cache` lets a client store the body, and makes it revalidate with `If-None-Match`.
    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        content = body.compressed_json
        headers["Content-Encoding"] = "gzip"
    else:
        content = gzip.decompress(body.compressed_json)
    return Response(content, headers=headers, media_type="application/json")
