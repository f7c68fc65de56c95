"""The Socket.IO server. A client emits `join` with `war:<clanTag>` and receives `war:update`."""

import asyncio
from typing import Any

import socketio
import structlog
from fastapi import FastAPI
from fastapi.requests import HTTPConnection
from limits import RateLimitItemPerMinute
from redis.exceptions import RedisError

from deckhand.clans.rooms import build_room_name, create_room_manager, parse_room_name
from deckhand.clans.schemas import WarStatus
from deckhand.clans.service import fetch_war_status
from deckhand.clans.settings import load_war_settings
from deckhand.clans.watch_list import LEASE_SECONDS, add_watched_clan, renew_watched_clans
from deckhand.errors import ApiError
from deckhand.game_api.client import GameApi
from deckhand.rate_limits import enforce_rate_limit, get_client_address
from deckhand.resources import Resources

MAX_ROOMS_PER_CONNECTION = 3
MAX_MESSAGE_BYTES = 1024
RENEWAL_INTERVAL_SECONDS = LEASE_SECONDS / 3

logger = structlog.get_logger()


class WarNamespace(socketio.AsyncNamespace):
    def __init__(self, resources: Resources) -> None:
        super().__init__("/")
        self._resources = resources
        self._address_by_sid: dict[str, str] = {}
        self._clan_tags_by_sid: dict[str, set[str]] = {}
        self._renewal_task: asyncio.Task[None] | None = None

    async def on_connect(self, sid: str, environ: dict[str, Any], _auth: object = None) -> None:
        connection = HTTPConnection(environ["asgi.scope"])
        self._address_by_sid[sid] = await get_client_address(connection, self._resources)
        self._clan_tags_by_sid[sid] = set()

    async def on_disconnect(self, sid: str, _reason: str) -> None:
        del self._address_by_sid[sid], self._clan_tags_by_sid[sid]

    async def on_join(self, sid: str, room: object = None, *_extra: object) -> dict[str, object]:
        """Acknowledge with `{status}`, which covers updates missed earlier, or `{error}`."""
        try:
            status = await self._join_room(sid, parse_room_name(room))
        except ApiError as error:
            return {"error": {"code": error.code, "message": error.message}}
        except RedisError:
            return {"error": {"code": "storage_unavailable", "message": "Redis is unavailable."}}
        return {"status": status.model_dump(mode="json")}

    async def on_leave(self, sid: str, room: object = None, *_extra: object) -> None:
        clan_tags = self._clan_tags_by_sid[sid]
        for clan_tag in [tag for tag in clan_tags if build_room_name(tag) == room]:
            clan_tags.remove(clan_tag)
            await self.leave_room(sid, build_room_name(clan_tag))

    async def _join_room(self, sid: str, clan_tag: str) -> WarStatus:
        address, clan_tags = self._address_by_sid[sid], self._clan_tags_by_sid[sid]
        if len(clan_tags | {clan_tag}) > MAX_ROOMS_PER_CONNECTION:
            message = f"A connection can be in {MAX_ROOMS_PER_CONNECTION} rooms at most."
            raise ApiError(429, "too_many_rooms", message)
        settings = self._resources.get_singleton(load_war_settings)
        limit = RateLimitItemPerMinute(settings.war_joins_per_minute)
        await enforce_rate_limit(self._resources, limit=limit, name="war_join", key=address)
        # Fetched first, so that an unknown clan never takes a room.
        status = await fetch_war_status(GameApi(self._resources, client_address=address), clan_tag)
        await add_watched_clan(self._resources, clan_tag)
        if sid in self._clan_tags_by_sid:
            clan_tags.add(clan_tag)
            await self.enter_room(sid, build_room_name(clan_tag))
        if self._renewal_task is None or self._renewal_task.done():
            self._renewal_task = asyncio.create_task(self._renew_leases())
        return status

    async def _renew_leases(self) -> None:
        """Run until this process has no watched clan."""
        while clan_tags := {tag for tags in self._clan_tags_by_sid.values() for tag in tags}:
            try:
                await renew_watched_clans(self._resources, clan_tags)
            except RedisError as error:
                logger.warning("war_lease_renewal_failed", error=repr(error))
            await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)


def mount_war_socket(app: FastAPI, resources: Resources) -> None:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_room_manager(resources),
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # The data is public and the connection has no credentials, so any origin may read it.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # A connection's events run in order, so concurrent joins cannot exceed its room limit.
        async_handlers=False,
    )
    server.register_namespace(WarNamespace(resources))
    app.mount("/socket.io", socketio.ASGIApp(server))
