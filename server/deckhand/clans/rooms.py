"""Room names, and the Redis channel through which a worker emits to the API processes."""

import re

import socketio

from deckhand.errors import ApiError
from deckhand.game_api.tags import TAG_PATTERN
from deckhand.resources import Resources

ROOM_PREFIX = "war:"
UPDATE_EVENT = "war:update"


def build_room_name(clan_tag: str) -> str:
    return f"{ROOM_PREFIX}{clan_tag}"


def parse_room_name(room: object) -> str:
    """Return the clan tag of `war:#TAG`; raise `ApiError` for any other value."""
    if isinstance(room, str) and room.startswith(ROOM_PREFIX):
        clan_tag = room.removeprefix(ROOM_PREFIX)
        if re.fullmatch(TAG_PATTERN, clan_tag):
            return clan_tag
    raise ApiError(422, "invalid_room", "A room name is 'war:' and a clan tag, as in 'war:#2PP'.")


def create_room_manager(
    resources: Resources, *, is_write_only: bool = False
) -> socketio.AsyncRedisManager:
    settings = resources.settings
    return socketio.AsyncRedisManager(
        settings.redis_url, channel=f"{settings.redis_prefix}socketio", write_only=is_write_only
    )
