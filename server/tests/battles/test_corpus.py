from datetime import UTC, timedelta

import pytest

from deckhand.battles.corpus import load_corpus
from deckhand.battles.modes import MetaMode
from tests.battles.factories import store_battles
from tests.game_api.factories import BATTLE_TIME, make_battle

TIMES = [BATTLE_TIME + timedelta(minutes=minutes) for minutes in (0, 10, 59.5, 60, 5000)]


@pytest.fixture(autouse=True)
async def stored_battles(session):
    await store_battles(session, [make_battle(time=time) for time in reversed(TIMES)])


async def load_times(session, **filters):
    corpus = await load_corpus(session, **filters)
    return [time.replace(tzinfo=UTC) for time in corpus["time"].tolist()]


async def test_rows_are_in_ascending_order_of_time(session):
    assert await load_times(session) == TIMES


async def test_range_includes_its_start_and_excludes_its_end(session):
    assert await load_times(session, start=TIMES[1], end=TIMES[3]) == TIMES[1:3]


async def test_limit_keeps_the_newest_rows(session):
    assert await load_times(session, limit=3) == TIMES[2:]


async def test_mode_filter_leaves_out_other_modes(session):
    ranked_time = BATTLE_TIME - timedelta(days=1)
    await store_battles(session, [make_battle(kind="ranked", time=ranked_time)])

    assert await load_times(session, mode=MetaMode.RANKED) == [ranked_time, ranked_time]
