import asyncio

import pytest

from deckhand.players import history_queries
from tests.players.battle_factories import BATTLES_PATH, LOG_PATH, make_log, request_battles


def get_minutes(body):
    return [int(battle["time"][14:16]) for battle in body["items"]]


async def test_overlapping_logs_merge_without_duplicates(client, http_stub):
    await request_battles(client, http_stub, make_log("WWW"))

    body = await request_battles(client, http_stub, make_log("WWW", start_minute=2))

    assert get_minutes(body) == [4, 3, 2, 1, 0]


async def test_entry_repeated_in_one_log_is_stored_once(client, http_stub):
    assert get_minutes(await request_battles(client, http_stub, make_log("W") * 2)) == [0]


async def test_concurrent_first_requests_all_succeed(client, http_stub):
    bodies = await asyncio.gather(
        *(request_battles(client, http_stub, make_log("WL")) for _ in range(5))
    )

    assert [get_minutes(body) for body in bodies] == [[1, 0]] * 5


async def test_limit_keeps_the_newest_battles(client, http_stub):
    body = await request_battles(client, http_stub, make_log("WWW"), limit=2)

    assert get_minutes(body) == [2, 1]


async def test_since_is_inclusive(client, http_stub):
    body = await request_battles(client, http_stub, make_log("WWW"), since="2026-03-10T12:01:00Z")

    assert get_minutes(body) == [2, 1]


async def test_history_drops_its_oldest_battles(client, http_stub, monkeypatch):
    monkeypatch.setattr(history_queries, "MAX_HISTORY_LENGTH", 3)
    await request_battles(client, http_stub, make_log("WW"))

    body = await request_battles(client, http_stub, make_log("WW", start_minute=2))

    assert get_minutes(body) == [3, 2, 1]


@pytest.mark.parametrize("status_code", [404, 500, 503])
async def test_stored_history_is_served_as_stale(client, http_stub, resources, status_code):
    fresh_body = await request_battles(client, http_stub, make_log("WL"))
    async for key in resources.redis.scan_iter(f"{resources.settings.redis_prefix}*"):
        await resources.redis.delete(key)
    http_stub.add_json(LOG_PATH, {"reason": "unknown"}, status_code=status_code)

    body = (await client.get(BATTLES_PATH)).json()

    assert body == fresh_body | {"isStale": True}


async def test_outage_without_a_history_is_503(client, http_stub):
    http_stub.add_json(LOG_PATH, {"reason": "inMaintenance"}, status_code=503)

    response = await client.get(BATTLES_PATH)

    assert (response.status_code, response.json()["code"]) == (503, "game_api_maintenance")


async def test_cached_log_gives_304_for_the_same_query_only(client, http_stub):
    http_stub.add_json(LOG_PATH, make_log("WL"), headers={"cache-control": "max-age=60"})
    etag = (await client.get(BATTLES_PATH)).headers["etag"]

    unchanged = await client.get(BATTLES_PATH, headers={"if-none-match": etag})
    limited = await client.get(BATTLES_PATH, params={"limit": 1})

    assert unchanged.status_code == 304
    assert get_minutes(limited.json()) == [1]
