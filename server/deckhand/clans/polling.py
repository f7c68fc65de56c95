"""Fetches a clan's war, and emits it to the clan's room if it has changed."""

import asyncio
import hashlib
from datetime import timedelta

import socketio
import structlog

from deckhand.clans.rooms import UPDATE_EVENT, build_room_name, create_room_manager
from deckhand.clans.schemas import WarPhase, WarStatus
from deckhand.clans.service import fetch_war_status
from deckhand.errors import ApiError
from deckhand.game_api.client import create_background_game_api
from deckhand.resources import Resources

# Keeps other workers off a clan during its poll, and stays in place after a failure.
CLAIM_DURATION = timedelta(seconds=60)
DIGEST_RETENTION = timedelta(hours=1)

logger = structlog.get_logger()


def create_emitter(resources: Resources) -> socketio.AsyncRedisManager:
    return create_room_manager(resources, is_write_only=True)


async def poll_clans(resources: Resources, *, clan_tags: list[str]) -> None:
    async with asyncio.TaskGroup() as group:
        for clan_tag in clan_tags:
            group.create_task(_poll_clan(resources, clan_tag))


async def _poll_clan(resources: Resources, clan_tag: str) -> None:
    claim_key = f"{resources.settings.redis_prefix}war:claim:{clan_tag}"
    if not await resources.redis.set(claim_key, 1, nx=True, ex=CLAIM_DURATION):
        return
    try:
        status = await fetch_war_status(create_background_game_api(resources), clan_tag)
    except ApiError as error:
        logger.warning("war_poll_failed", clan_tag=clan_tag, code=error.code)
        return
    await _emit_if_changed(resources, status)
    # The 404 of a missing race is not cached, so the claim spaces out its requests.
    if status.phase is not WarPhase.NO_RACE:
        await resources.redis.delete(claim_key)


async def _emit_if_changed(resources: Resources, status: WarStatus) -> None:
    digest = hashlib.blake2b(status.model_dump_json(exclude={"fetched_at"}).encode()).digest()
    digest_key = f"{resources.settings.redis_prefix}war:digest:{status.clan_tag}"
    if await resources.redis.set(digest_key, digest, get=True, ex=DIGEST_RETENTION) != digest:
        await resources.get_singleton(create_emitter).emit(
            UPDATE_EVENT, status.model_dump(mode="json"), room=build_room_name(status.clan_tag)
        )
