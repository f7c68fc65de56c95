import asyncio
import time

import httpx
import pytest
import time_machine

from deckhand.errors import ApiError
from deckhand.game_api.client import GameApi
from deckhand.game_api.errors import GameNotFoundError
from tests.game_api.factories import (
    OPPONENT_TAG,
    PLAYER_TAG,
    make_player,
    override_game_api_settings,
)

PLAYER_PATH = f"/players/{PLAYER_TAG}"
ONE_MINUTE_MAX_AGE = {"Cache-Control": "public, max-age=60"}


@pytest.fixture
async def expired_copy(game_api, http_stub):
    http_stub.add_json(PLAYER_PATH, make_player(), headers={"Cache-Control": "max-age=0"})
    return await game_api.fetch_player(PLAYER_TAG)


async def test_processes_share_a_response_within_its_max_age(game_api, http_stub, other_process):
    http_stub.add_json(PLAYER_PATH, make_player(), headers=ONE_MINUTE_MAX_AGE)
    first = await game_api.fetch_player(PLAYER_TAG)

    second = await GameApi(other_process, client_address="192.0.2.2").fetch_player(PLAYER_TAG)

    assert (second, len(http_stub.requests)) == (first, 1)


async def test_response_is_fetched_again_after_its_max_age(game_api, http_stub):
    http_stub.add_json(PLAYER_PATH, make_player(), headers=ONE_MINUTE_MAX_AGE)
    await game_api.fetch_player(PLAYER_TAG)

    with time_machine.travel(time.time() + 61):
        await game_api.fetch_player(PLAYER_TAG)

    assert len(http_stub.requests) == 2


async def test_concurrent_requests_share_one_download(game_api, http_stub):
    http_stub.add_json(PLAYER_PATH, make_player(), headers=ONE_MINUTE_MAX_AGE)

    await asyncio.gather(*(game_api.fetch_player(PLAYER_TAG) for _ in range(5)))

    assert len(http_stub.requests) == 1


@pytest.mark.parametrize("upstream_status", [403, 429, 500, 503])
async def test_outage_gives_the_expired_copy_with_its_age(
    game_api, http_stub, expired_copy, upstream_status
):
    http_stub.add_json(PLAYER_PATH, {}, status_code=upstream_status)

    fetched = await game_api.fetch_player(PLAYER_TAG)

    assert fetched.is_stale
    assert (fetched.value, fetched.fetched_at) == (expired_copy.value, expired_copy.fetched_at)


@pytest.mark.usefixtures("expired_copy")
async def test_slow_download_gives_the_expired_copy_and_serves_the_next_request(
    game_api, http_stub, resources
):
    upstream_answered = asyncio.Event()

    async def answer_when_released(_request):
        await upstream_answered.wait()
        return httpx.Response(200, json=make_player(trophies=7030), headers=ONE_MINUTE_MAX_AGE)

    http_stub.add_handler(PLAYER_PATH, answer_when_released)
    override_game_api_settings(resources, game_api_stale_timeout_seconds=0.01)
    first = await game_api.fetch_player(PLAYER_TAG)
    override_game_api_settings(resources, game_api_stale_timeout_seconds=60)
    upstream_answered.set()
    second = await game_api.fetch_player(PLAYER_TAG)

    assert (first.is_stale, first.value.trophies) == (True, 7000)
    assert (second.is_stale, second.value.trophies) == (False, 7030)
    assert len(http_stub.requests) == 2


@pytest.mark.usefixtures("expired_copy")
async def test_player_who_disappeared_is_not_served_from_the_cache(game_api, http_stub):
    http_stub.add_json(PLAYER_PATH, {}, status_code=404)

    with pytest.raises(GameNotFoundError):
        await game_api.fetch_player(PLAYER_TAG)


async def test_client_over_its_limit_is_refused_while_others_are_served(
    game_api, http_stub, resources
):
    override_game_api_settings(resources, game_api_client_limit="1/minute")
    http_stub.add_json(PLAYER_PATH, make_player())
    http_stub.add_json(f"/players/{OPPONENT_TAG}", make_player(OPPONENT_TAG))
    await game_api.fetch_player(PLAYER_TAG)

    with pytest.raises(ApiError) as raised:
        await game_api.fetch_player(OPPONENT_TAG)
    fetched = await GameApi(resources, client_address="192.0.2.2").fetch_player(OPPONENT_TAG)

    assert (raised.value.status_code, fetched.value.tag) == (429, OPPONENT_TAG)


async def test_cached_responses_do_not_count_against_the_client_limit(
    game_api, http_stub, resources
):
    override_game_api_settings(resources, game_api_client_limit="1/minute")
    http_stub.add_json(PLAYER_PATH, make_player(), headers=ONE_MINUTE_MAX_AGE)
    await game_api.fetch_player(PLAYER_TAG)

    assert not (await game_api.fetch_player(PLAYER_TAG)).is_stale
