import asyncio

import httpx
import pytest

from deckhand.database import POOL_SIZE
from tests.billing.factories import create_pro_headers
from tests.game_api.factories import make_player, override_game_api_settings
from tests.meta.factories import make_battles, publish_battles

PLAYER_PATH = "/players/#2PP"
META_PATHS = ["/meta/decks", "/meta/suggestions", "/meta/archetypes", "/cards"]


@pytest.fixture(autouse=True)
async def snapshot(resources):
    await publish_battles(resources, [make_battles(wins=300, losses=300)])


@pytest.fixture
async def start_stalled_requests(client, resources, http_stub):
    """Starts requests that the game API leaves unanswered until the test has ended."""
    override_game_api_settings(resources, game_api_timeout_seconds=600)
    request_arrived, test_ended = asyncio.Event(), asyncio.Event()
    tasks = []

    async def answer_after_test(_request):
        request_arrived.set()
        await test_ended.wait()
        return httpx.Response(200, json=make_player())

    async def start(path, *, count=1, headers=None):
        tasks.extend(asyncio.create_task(client.get(path, headers=headers)) for _ in range(count))
        await request_arrived.wait()

    http_stub.add_handler(PLAYER_PATH, answer_after_test)
    yield start
    test_ended.set()
    await asyncio.gather(*tasks)


async def fetch_meta_statuses(client):
    return {(await client.get(path)).status_code for path in META_PATHS}


async def test_meta_routes_answer_while_the_game_api_stalls(client, start_stalled_requests):
    await start_stalled_requests("/players/2PP")

    assert await fetch_meta_statuses(client) == {200}


@pytest.mark.parametrize("upstream_status", [429, 503], ids=["throttling", "maintenance"])
async def test_meta_routes_answer_while_the_game_api_refuses(client, http_stub, upstream_status):
    http_stub.add_json(PLAYER_PATH, {}, status_code=upstream_status)
    assert (await client.get("/players/2PP")).status_code == 503

    assert await fetch_meta_statuses(client) == {200}


async def test_stalled_pro_requests_leave_database_connections_free(
    client, session, start_stalled_requests
):
    headers = await create_pro_headers(session)
    await start_stalled_requests("/players/2PP/fill", count=2 * POOL_SIZE, headers=headers)

    assert (await client.get("/me", headers=headers)).status_code == 200
