"""The clans that any API process has clients for. Entries are leases, so a crash leaks none."""

import time
from collections.abc import Collection

from deckhand.clans.settings import load_war_settings
from deckhand.errors import ApiError
from deckhand.resources import Resources

LEASE_SECONDS = 45
# A script, so that concurrent joins cannot exceed the limit.
ADD_CLAN_SCRIPT = """
local clan_tag, now, expires_at, limit = ARGV[1], ARGV[2], ARGV[3], tonumber(ARGV[4])
redis.call('ZREMRANGEBYSCORE', KEYS[1], '-inf', now)
if not redis.call('ZSCORE', KEYS[1], clan_tag) and redis.call('ZCARD', KEYS[1]) >= limit then
  return 0
end
redis.call('ZADD', KEYS[1], expires_at, clan_tag)
return 1
"""


async def add_watched_clan(resources: Resources, clan_tag: str) -> None:
    limit = resources.get_singleton(load_war_settings).war_max_rooms
    now = time.time()
    is_added = await resources.redis.register_script(ADD_CLAN_SCRIPT)(
        keys=[_get_key(resources)], args=[clan_tag, now, now + LEASE_SECONDS, limit]
    )
    if not is_added:
        raise ApiError(503, "rooms_full", f"The server already watches {limit} clans.")


async def renew_watched_clans(resources: Resources, clan_tags: Collection[str]) -> None:
    expires_at = time.time() + LEASE_SECONDS
    await resources.redis.zadd(_get_key(resources), dict.fromkeys(clan_tags, expires_at))


async def list_watched_clans(resources: Resources) -> list[str]:
    clan_tags = await resources.redis.zrangebyscore(_get_key(resources), time.time(), "+inf")
    return [clan_tag.decode() for clan_tag in clan_tags]


def _get_key(resources: Resources) -> str:
    return f"{resources.settings.redis_prefix}war:watched"
