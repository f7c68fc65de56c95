import asyncio
import socket

import pytest
import uvicorn

from deckhand.clans import realtime
from deckhand.clans.realtime import MAX_ROOMS_PER_CONNECTION
from deckhand.clans.settings import load_war_settings
from deckhand.clans.watch_list import list_watched_clans
from tests.clans.factories import stub_war

CLAN_TAGS = ["#900", "#902", "#908", "#909"]
ROOMS = [f"war:{tag}" for tag in CLAN_TAGS]


@pytest.fixture
async def api_url(app, http_stub):
    for tag in CLAN_TAGS:
        stub_war(http_stub, [0], tag)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def socket_client(api_url, connect_socket):
    return await connect_socket(api_url)


@pytest.fixture
def war_settings(resources):
    return resources.get_singleton(load_war_settings)


async def join_room(client, room):
    """Return the error code, or `None` if the join is accepted."""
    return (await client.call("join", room)).get("error", {}).get("code")


async def test_join_returns_the_status_and_watches_the_clan(socket_client, resources):
    reply = await socket_client.call("join", ROOMS[0])

    assert reply["status"]["clanTag"] == CLAN_TAGS[0]
    assert await list_watched_clans(resources) == CLAN_TAGS[:1]


async def test_invalid_room_names_are_refused(socket_client):
    for room in ("#900", "war:900", "war:#ABC", "war:#900\n", "chat:#900", None, 7, {"a": 1}):
        assert await join_room(socket_client, room) == "invalid_room"


async def test_unknown_clan_takes_no_room(socket_client, resources):
    assert await join_room(socket_client, "war:#222") == "clan_not_found"
    assert await list_watched_clans(resources) == []


async def test_parallel_joins_respect_the_limit_per_connection(socket_client):
    codes = await asyncio.gather(*(join_room(socket_client, room) for room in ROOMS))

    assert codes == [None] * MAX_ROOMS_PER_CONNECTION + ["too_many_rooms"]


async def test_leaving_frees_a_room_of_the_connection(socket_client):
    for room in ROOMS[:MAX_ROOMS_PER_CONNECTION]:
        await join_room(socket_client, room)

    await socket_client.call("leave", ROOMS[0])

    assert await join_room(socket_client, ROOMS[-1]) is None


async def test_full_server_admits_only_clans_already_watched(api_url, connect_socket, war_settings):
    war_settings.war_max_rooms = 1
    first_client, second_client = await connect_socket(api_url), await connect_socket(api_url)
    await join_room(first_client, ROOMS[0])

    assert await join_room(second_client, ROOMS[1]) == "rooms_full"
    assert await join_room(second_client, ROOMS[0]) is None


async def test_joins_are_rate_limited(socket_client, war_settings):
    war_settings.war_joins_per_minute = 1

    assert [await join_room(socket_client, room) for room in ROOMS[:2]] == [None, "rate_limited"]


async def test_lease_is_restored_after_redis_loses_it(socket_client, resources, monkeypatch):
    monkeypatch.setattr(realtime, "RENEWAL_INTERVAL_SECONDS", 0.01)
    await join_room(socket_client, ROOMS[0])

    key = f"{resources.settings.redis_prefix}war:watched"
    await resources.redis.delete(key)

    _key, clan_tag, _expires_at = await resources.redis.bzpopmin(key)
    assert clan_tag.decode() == CLAN_TAGS[0]
