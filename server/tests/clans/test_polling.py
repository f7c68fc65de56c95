import asyncio
from unittest.mock import AsyncMock

import pytest

from deckhand.clans import watch_list
from deckhand.clans.polling import create_emitter, poll_clans
from deckhand.clans.watch_list import add_watched_clan, list_watched_clans
from tests.clans.factories import stub_war
from tests.game_api.factories import CLAN_TAG

RACE_PATH = f"/clans/{CLAN_TAG}/currentriverrace"


@pytest.fixture
def emit(resources, http_stub):
    stub_war(http_stub, [0])
    emitter = resources.get_singleton(create_emitter)
    emitter.emit = AsyncMock()
    return emitter.emit


async def poll_watched_clans(resources):
    await poll_clans(resources, clan_tags=await list_watched_clans(resources))


async def test_clan_is_fetched_once_however_many_watch(resources, http_stub, emit):
    for _ in range(3):
        await add_watched_clan(resources, CLAN_TAG)

    await asyncio.gather(poll_watched_clans(resources), poll_watched_clans(resources))

    assert (http_stub.count_requests(RACE_PATH), emit.await_count) == (1, 1)


async def test_clan_with_an_expired_lease_is_not_polled(resources, http_stub, monkeypatch):
    monkeypatch.setattr(watch_list, "LEASE_SECONDS", -1)
    await add_watched_clan(resources, CLAN_TAG)

    await poll_watched_clans(resources)

    assert http_stub.requests == []


async def test_only_changes_are_emitted(resources, http_stub, emit):
    await add_watched_clan(resources, CLAN_TAG)

    for decks_used in (0, 0, 1, 1):
        stub_war(http_stub, [decks_used])
        await poll_watched_clans(resources)

    statuses = [call.args[1] for call in emit.await_args_list]
    assert [status["participants"][0]["decksUsedToday"] for status in statuses] == [0, 1]


async def test_failing_clan_does_not_stop_the_others(resources, emit):
    await add_watched_clan(resources, "#999")
    await add_watched_clan(resources, CLAN_TAG)

    await poll_watched_clans(resources)

    assert [call.kwargs["room"] for call in emit.await_args_list] == [f"war:{CLAN_TAG}"]


@pytest.mark.usefixtures("emit")
async def test_missing_race_is_not_requested_at_every_poll(resources, http_stub):
    http_stub.add_json(RACE_PATH, {"reason": "notFound"}, status_code=404)
    await add_watched_clan(resources, CLAN_TAG)

    await poll_watched_clans(resources)
    await poll_watched_clans(resources)

    assert http_stub.count_requests(RACE_PATH) == 1
