"""The upstream request rate, shared through Redis by all processes."""

import asyncio
import math
import random
import time
from enum import StrEnum

from limits import RateLimitItem, RateLimitItemPerSecond

from deckhand.game_api.errors import GameApiUnavailableError, OutageCode
from deckhand.game_api.settings import load_game_api_settings
from deckhand.rate_limits import create_rate_limiter
from deckhand.resources import Resources

# A longer pause fails the request at once instead of delaying it.
MAX_PAUSE_WAIT_SECONDS = 2
# Spreads the retries of requests that wait for the same window.
MAX_JITTER_SECONDS = 0.05


class Priority(StrEnum):
    USER = "user"
    BACKGROUND = "background"


def create_background_lock(_resources: Resources) -> asyncio.Lock:
    return asyncio.Lock()


async def acquire_quota(resources: Resources, priority: Priority) -> None:
    """Wait until one request may be sent. Background requests leave the users' share unused."""
    settings = resources.get_singleton(load_game_api_settings)
    total_rate = settings.game_api_requests_per_second
    if priority is Priority.BACKGROUND:
        background_rate = max(1, int(total_rate * (1 - settings.game_api_user_share)))
        # One waiter per process, so that a crawler's many downloads cannot starve war polling.
        async with resources.get_singleton(create_background_lock):
            await _wait_for_window(resources, RateLimitItemPerSecond(background_rate), "background")
    await _wait_for_pause(resources, priority)
    await _wait_for_window(resources, RateLimitItemPerSecond(total_rate), "total")


async def pause_requests(
    resources: Resources, priorities: list[Priority], *, seconds: int, code: OutageCode
) -> None:
    """Stop all processes from sending requests of `priorities` for `seconds`."""
    for priority in priorities:
        await resources.redis.set(_get_pause_key(resources, priority), code.value, ex=seconds)


def _get_pause_key(resources: Resources, priority: Priority) -> str:
    return f"{resources.settings.redis_prefix}game_api:pause:{priority}"


async def _wait_for_pause(resources: Resources, priority: Priority) -> None:
    key = _get_pause_key(resources, priority)
    code = await resources.redis.get(key)
    if code is None:
        return
    seconds = await resources.redis.pttl(key) / 1000
    if seconds > MAX_PAUSE_WAIT_SECONDS:
        raise GameApiUnavailableError(
            OutageCode(code.decode()),
            f"Game API requests are paused for {math.ceil(seconds)} s.",
            retry_seconds=math.ceil(seconds),
        )
    await asyncio.sleep(seconds)


async def _wait_for_window(resources: Resources, limit: RateLimitItem, key: str) -> None:
    limiter = resources.get_singleton(create_rate_limiter)
    while not await limiter.hit(limit, "game_api", key):
        window = await limiter.get_window_stats(limit, "game_api", key)
        wait_seconds = max(0, window.reset_time - time.time())
        await asyncio.sleep(wait_seconds + random.uniform(0, MAX_JITTER_SECONDS))
