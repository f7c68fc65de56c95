import asyncio
import time

import pytest
import time_machine

from deckhand.game_api.client import GameApi, create_background_game_api
from deckhand.game_api.errors import GameApiUnavailableError
from deckhand.game_api.quota import Priority, acquire_quota
from tests.game_api.factories import (
    OPPONENT_TAG,
    PLAYER_TAG,
    make_player,
    override_game_api_settings,
)


@pytest.fixture
def frozen_clock():
    """Keeps the one-second window from moving, so a request over the limit waits forever."""
    with time_machine.travel(time.time(), tick=False):
        yield


async def acquire_repeatedly(resources, priority, *, count):
    override_game_api_settings(resources, game_api_requests_per_second=10, game_api_user_share=0.4)
    for _ in range(count):
        await acquire_quota(resources, priority)


async def is_blocked(resources, priority):
    try:
        await asyncio.wait_for(acquire_repeatedly(resources, priority, count=1), timeout=0.3)
    except TimeoutError:
        return True
    return False


@pytest.mark.usefixtures("frozen_clock")
async def test_processes_share_the_total_rate(resources, other_process):
    await acquire_repeatedly(resources, Priority.USER, count=10)

    assert await is_blocked(other_process, Priority.USER)


@pytest.mark.usefixtures("frozen_clock")
async def test_background_requests_leave_the_user_share_free(resources):
    await acquire_repeatedly(resources, Priority.BACKGROUND, count=6)

    assert await is_blocked(resources, Priority.BACKGROUND)
    await asyncio.wait_for(acquire_repeatedly(resources, Priority.USER, count=4), timeout=10)


async def test_retry_after_stops_requests_from_every_process(game_api, http_stub, other_process):
    http_stub.add_json(f"/players/{PLAYER_TAG}", {}, status_code=429, headers={"Retry-After": "90"})
    with pytest.raises(GameApiUnavailableError):
        await game_api.fetch_player(PLAYER_TAG)

    with pytest.raises(GameApiUnavailableError) as raised:
        await GameApi(other_process, client_address="192.0.2.2").fetch_player(OPPONENT_TAG)

    assert (raised.value.code, len(http_stub.requests)) == ("game_api_throttled", 1)
    assert 2 < int(raised.value.headers["Retry-After"]) <= 90


async def test_maintenance_pauses_background_requests_only(game_api, http_stub, resources):
    http_stub.add_json(f"/players/{PLAYER_TAG}", {}, status_code=503)
    http_stub.add_json(f"/players/{OPPONENT_TAG}", make_player(OPPONENT_TAG))
    with pytest.raises(GameApiUnavailableError):
        await game_api.fetch_player(PLAYER_TAG)

    with pytest.raises(GameApiUnavailableError, match="paused"):
        await create_background_game_api(resources).fetch_player(OPPONENT_TAG)

    assert (await game_api.fetch_player(OPPONENT_TAG)).value.tag == OPPONENT_TAG


async def test_background_wait_for_quota_does_not_count_as_a_timeout(resources, http_stub):
    http_stub.add_json(f"/players/{PLAYER_TAG}/battlelog", [])
    override_game_api_settings(
        resources, game_api_requests_per_second=2, game_api_timeout_seconds=0.5
    )
    game_api = create_background_game_api(resources)

    # The background rate is one request a second, so the second request waits longer than 0.5 s.
    logs = [await game_api.download_battle_log(PLAYER_TAG) for _ in range(2)]

    assert logs == [b"[]", b"[]"]
