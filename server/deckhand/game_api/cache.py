"""Game API responses in Redis, kept past their `max-age` as a fallback for outages."""

import struct
import time
import zlib
from dataclasses import dataclass
from datetime import timedelta

from deckhand.resources import Resources

STALE_RETENTION = timedelta(hours=6)
# The fastest level already shrinks a battle log about tenfold.
COMPRESSION_LEVEL = 1
TIMESTAMPS = struct.Struct("<dd")


@dataclass(frozen=True)
class CachedResponse:
    compressed_content: bytes
    fetched_at: float
    expires_at: float

    @property
    def is_fresh(self) -> bool:
        return time.time() < self.expires_at

    def decompress_content(self) -> bytes:
        return zlib.decompress(self.compressed_content)


async def load_cached_response(resources: Resources, path: str) -> CachedResponse | None:
    value = await resources.redis.get(_get_cache_key(resources, path))
    if value is None:
        return None
    return CachedResponse(value[TIMESTAMPS.size :], *TIMESTAMPS.unpack_from(value))


async def store_cached_response(
    resources: Resources, path: str, content: bytes, *, fetched_at: float, expires_at: float
) -> None:
    value = TIMESTAMPS.pack(fetched_at, expires_at) + zlib.compress(content, COMPRESSION_LEVEL)
    await resources.redis.set(_get_cache_key(resources, path), value, ex=STALE_RETENTION)


def _get_cache_key(resources: Resources, path: str) -> str:
    return f"{resources.settings.redis_prefix}game_api:response:{path}"
