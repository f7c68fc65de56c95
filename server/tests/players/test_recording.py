from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from deckhand.players.history import (
    LINKED_RETENTION,
    LOOKUP_RETENTION,
    POLL_DURATION,
    POLL_INTERVAL,
)
from deckhand.players.history_queries import load_battles
from deckhand.players.recording import poll_due_players, prune_histories
from tests.game_api.factories import PLAYER_TAG
from tests.players.battle_factories import LOG_PATH, make_log, request_battles

MINUTE = timedelta(minutes=1)
OTHER_LOG_PATH = "/players/#9UU/battlelog"


async def poll_after(resources, delay, *, limit=10):
    with time_machine.travel(datetime.now(UTC) + delay):
        await poll_due_players(resources, limit=limit)


async def count_stored_battles(session):
    return len(await load_battles(session, PLAYER_TAG, limit=100))


@pytest.fixture
async def two_linked_players(client, http_stub):
    await request_battles(client, http_stub, make_log("W"), isLinked=True)
    http_stub.add_json(OTHER_LOG_PATH, [])
    await client.get("/players/9UU/battles", params={"isLinked": True})
    http_stub.requests.clear()


@pytest.mark.parametrize(
    ("is_linked", "delay", "expected_count"),
    [
        (True, POLL_INTERVAL - MINUTE, 1),
        (True, POLL_INTERVAL + MINUTE, 2),
        (True, POLL_DURATION - MINUTE, 2),
        (True, POLL_DURATION + MINUTE, 1),
        (False, POLL_INTERVAL + MINUTE, 1),
    ],
)
async def test_only_recent_linked_players_are_polled_when_due(
    client, http_stub, resources, session, is_linked, delay, expected_count
):
    await request_battles(client, http_stub, make_log("W"), isLinked=is_linked)
    http_stub.add_json(LOG_PATH, make_log("L", start_minute=1))

    await poll_after(resources, delay)

    assert await count_stored_battles(session) == expected_count


async def test_lookup_does_not_end_the_recording(client, http_stub, resources):
    await request_battles(client, http_stub, make_log("W"), isLinked=True)
    await request_battles(client, http_stub, make_log("W"))

    await poll_after(resources, POLL_INTERVAL + MINUTE)

    assert http_stub.count_requests(LOG_PATH) == 3


async def test_polling_does_not_prolong_itself(client, http_stub, resources):
    await request_battles(client, http_stub, make_log("W"), isLinked=True)

    await poll_after(resources, POLL_DURATION - MINUTE)
    await poll_after(resources, POLL_DURATION + POLL_INTERVAL)

    assert http_stub.count_requests(LOG_PATH) == 2


@pytest.mark.usefixtures("two_linked_players")
async def test_run_stops_at_its_limit(http_stub, resources):
    await poll_after(resources, POLL_INTERVAL + MINUTE, limit=1)

    assert len(http_stub.requests) == 1


@pytest.mark.usefixtures("two_linked_players")
@pytest.mark.parametrize(("status_code", "expected_count"), [(404, 1), (503, 0)])
async def test_run_skips_a_missing_player_but_ends_at_an_outage(
    http_stub, resources, status_code, expected_count
):
    http_stub.add_json(LOG_PATH, {"reason": "unknown"}, status_code=status_code)

    await poll_after(resources, POLL_INTERVAL + MINUTE)

    assert http_stub.count_requests(OTHER_LOG_PATH) == expected_count


@pytest.mark.parametrize(
    ("is_linked", "delay", "expected_count"),
    [
        (False, LOOKUP_RETENTION - MINUTE, 1),
        (False, LOOKUP_RETENTION + MINUTE, 0),
        (True, LINKED_RETENTION - MINUTE, 1),
        (True, LINKED_RETENTION + MINUTE, 0),
    ],
)
async def test_history_is_pruned_after_its_retention(
    client, http_stub, resources, session, is_linked, delay, expected_count
):
    await request_battles(client, http_stub, make_log("W"), isLinked=is_linked)

    with time_machine.travel(datetime.now(UTC) + delay):
        await prune_histories(resources)

    assert await count_stored_battles(session) == expected_count
