import asyncio
from datetime import UTC, datetime, timedelta

import numpy as np
import pytest
import time_machine

from deckhand.battles.corpus import load_corpus
from deckhand.battles.importer import ImportSummary
from deckhand.battles.pruning import prune_battles
from deckhand.battles.source import BattleSource, BattleSourceError
from tests.battles.factories import store_battles
from tests.game_api.factories import (
    BAIT_DECK,
    BATTLE_TIME,
    HOG_DECK,
    OPPONENT_TAG,
    make_battle,
    make_card,
    make_participant,
)


async def test_row_keeps_every_field_of_the_log_owner(session):
    cards = [
        make_card(HOG_DECK[0], level=14, form=1),
        make_card(HOG_DECK[1], form=2),
        *HOG_DECK[2:],
    ]
    player = make_participant(cards=cards, crowns=3, startingTrophies=9100, elixirLeaked=1.5)

    await store_battles(session, [make_battle(player=player)])

    [row] = await load_corpus(session)
    assert {name: row["player"][name].tolist() for name in row["player"].dtype.names} == {
        "card_ids": HOG_DECK,
        "levels": [14, 11, 11, 11, 11, 11, 11, 11],
        "forms": [1, 2, 0, 0, 0, 0, 0, 0],
        "tower_troop_id": 159000000,
        "trophies": 9100,
        "elixir_leaked": 1.5,
        "crowns": 3,
    }
    assert row["opponent"]["card_ids"].tolist() == BAIT_DECK


async def test_absent_fields_are_stored_as_unknown(session):
    player = make_participant(supportCards=[], startingTrophies=None, elixirLeaked=None)

    await store_battles(session, [make_battle(player=player)])

    [side] = (await load_corpus(session))["player"]
    assert (side["tower_troop_id"], side["trophies"]) == (0, -1)
    assert np.isnan(side["elixir_leaked"])


@pytest.mark.parametrize("kind", ["ranked", "classic"])
async def test_battle_from_both_logs_gives_two_rows_of_which_one_is_primary(session, kind):
    battle = make_battle(kind=kind)
    mirrored_battle = {**battle, "team": battle["opponent"], "opponent": battle["team"]}

    await store_battles(session, [battle])
    summary = await store_battles(session, [mirrored_battle])

    assert summary == ImportSummary(duplicate_count=1)
    assert sorted((await load_corpus(session))["is_primary"]) == [False, True]


async def test_repeated_import_adds_nothing(session):
    first_summary = await store_battles(session, [make_battle(), make_battle()])
    second_summary = await store_battles(session, [make_battle()])

    assert first_summary == ImportSummary(new_count=1, duplicate_count=1)
    assert second_summary == ImportSummary(duplicate_count=1)
    assert len(await load_corpus(session)) == 1


@pytest.mark.parametrize(
    "battle",
    [
        make_battle(kind="seasonalLadder"),
        make_battle(kind="war"),
        make_battle(kind="friendly"),
        make_battle(player=make_participant(cards=HOG_DECK[:7])),
        make_battle(opponent=make_participant(OPPONENT_TAG, cards=HOG_DECK[:7] + HOG_DECK[:1])),
        make_battle(time=datetime(2999, 1, 1, tzinfo=UTC)),
    ],
)
async def test_battle_outside_meta_statistics_is_ignored(session, battle):
    assert await store_battles(session, [battle]) == ImportSummary(ignored_count=1)


async def test_deck_with_an_unknown_card_is_stored(session):
    player = make_participant(cards=[26999999, *HOG_DECK[1:]])

    assert (await store_battles(session, [make_battle(player=player)])).new_count == 1


async def test_out_of_range_value_skips_only_its_battle(session):
    malformed_battle = make_battle(player=make_participant(startingTrophies=10**12))

    summary = await store_battles(session, [malformed_battle, make_battle()])

    assert summary == ImportSummary(new_count=1, malformed_count=1)


async def test_database_refuses_battles_of_the_other_source(session):
    await store_battles(session, [make_battle()], source=BattleSource.SIMULATED)

    with pytest.raises(BattleSourceError, match="holds simulated battles"):
        await store_battles(session, [make_battle()], source=BattleSource.REAL)


async def test_concurrent_imports_in_opposite_orders_store_each_battle_once(resources, session):
    await store_battles(session, [make_battle()])
    battles = [make_battle(time=BATTLE_TIME + timedelta(seconds=index)) for index in range(1, 1001)]

    async with resources.session_factory() as other_session:
        summaries = await asyncio.gather(
            store_battles(session, battles), store_battles(other_session, battles[::-1])
        )

    assert sum(summary.new_count for summary in summaries) == 1000


@pytest.mark.parametrize(("days_since_import", "expected_count"), [(34, 1), (36, 0)])
async def test_pruning_goes_by_import_time(session, days_since_import, expected_count):
    await store_battles(session, [make_battle(time=datetime(2020, 1, 1, tzinfo=UTC))])

    with time_machine.travel(datetime.now(UTC) + timedelta(days=days_since_import)):
        await prune_battles(session)

    assert len(await load_corpus(session)) == expected_count
