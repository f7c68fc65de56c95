"""Request rate limits, counted in Redis and therefore shared by all processes."""

import math
import time
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter

from deckhand.dependencies import AppResources
from deckhand.errors import ApiError
from deckhand.resources import Resources

LOOPBACK_ADDRESS = "127.0.0.1"


def create_rate_limiter(resources: Resources) -> MovingWindowRateLimiter:
    storage = RedisStorage(
        f"async+{resources.settings.redis_url}",
        implementation="redispy",
        key_prefix=f"{resources.settings.redis_prefix}limits",
        connection_pool=resources.redis.connection_pool,  # type: ignore[arg-type]
    )
    return MovingWindowRateLimiter(storage)


async def enforce_rate_limit(
    resources: Resources, *, limit: RateLimitItem, name: str, key: str
) -> None:
    """Count one request for `key` under `name`; raise a 429 once `limit` is exceeded."""
    limiter = resources.get_singleton(create_rate_limiter)
    if await limiter.hit(limit, name, key):
        return
    window = await limiter.get_window_stats(limit, name, key)
    retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
    raise ApiError(
        429,
        "rate_limited",
        f"Rate limit '{name}' ({limit}) exceeded; retry in {retry_seconds} s.",
        headers={"Retry-After": str(retry_seconds)},
    )


async def get_client_address(connection: HTTPConnection, resources: AppResources) -> str:
    # uvicorn accepts `X-Forwarded-For` from loopback peers by default. Without a configured proxy
    # all such requests share one address, so the header cannot be used to evade a limit.
    is_forwarded = "x-forwarded-for" in connection.headers
    if connection.client is None or (is_forwarded and not resources.settings.forwarded_allow_ips):
        return LOOPBACK_ADDRESS
    return connection.client.host


ClientAddress = Annotated[str, Depends(get_client_address)]
