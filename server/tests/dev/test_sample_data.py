"""The whole pipeline on the sample data: simulator, import, refresh."""

import asyncio
from datetime import UTC, datetime, timedelta

import numpy as np
import pytest

from deckhand.battles.modes import MetaMode
from deckhand.cards.trophy_bands import TrophyBand
from deckhand.meta.store import get_snapshot_store
from deckhand.resources import open_resources
from dev.databases import create_database, drop_database
from dev.sample_data import DAILY_BATTLE_COUNTS, plan_missing_days, top_up_sample_data
from dev.simulator import matchups
from dev.simulator.card_table import CARDS
from dev.simulator.deck_lists import DECK_LISTS

NOW = datetime(2027, 1, 10, 3, tzinfo=UTC)


@pytest.fixture(scope="module")
def snapshots(database_settings):
    """The published snapshot after a first and a second top-up."""
    database_url = database_settings.database_url.replace("deckhand_test_", "deckhand_test_sample_")
    settings = database_settings.model_copy(update={"database_url": database_url})

    async def top_up():
        async with open_resources(settings) as resources:
            await top_up_sample_data(resources)
            return await get_snapshot_store(resources).get_snapshot()

    create_database(settings)
    try:
        yield asyncio.run(top_up()), asyncio.run(top_up())
    finally:
        drop_database(settings)


@pytest.fixture
def snapshot(snapshots):
    return snapshots[0]


def test_first_plan_covers_30_days_up_to_now():
    jobs = plan_missing_days([], now=NOW)

    assert [job.battle_count for job in jobs] == DAILY_BATTLE_COUNTS
    assert (jobs[0].end, jobs[-1].start) == (NOW, datetime(2026, 12, 12, tzinfo=UTC))


def test_later_plan_covers_only_new_days():
    simulated_days = [job.start.date() for job in plan_missing_days([], now=NOW)]

    jobs = plan_missing_days(simulated_days, now=NOW + timedelta(days=2))

    assert [job.start.day for job in jobs] == [12, 11]


def test_second_top_up_keeps_the_snapshot(snapshots):
    assert snapshots[0].id == snapshots[1].id


def test_snapshot_is_labelled_as_sample_data(snapshot):
    assert snapshot.is_sample_data


@pytest.mark.parametrize("mode", list(MetaMode))
def test_each_mode_lists_at_least_40_decks(snapshot, mode):
    assert len(snapshot.get_deck_list(mode).items) >= 40


@pytest.mark.parametrize("band", list(TrophyBand))
def test_each_trophy_band_lists_its_own_decks(snapshot, band):
    assert not snapshot.get_deck_list(MetaMode.LADDER, band).is_band_fallback


def test_win_model_recovers_the_level_effect(snapshot):
    assert snapshot.win_model.level_coefficient == pytest.approx(matchups.LEVEL_EFFECT, abs=0.05)


def test_win_model_recovers_the_owner_effect(snapshot):
    expected = pytest.approx(matchups.LADDER_OWNER_EFFECT, abs=0.04)

    assert snapshot.win_model.owner_advantage == expected


def test_win_model_recovers_deck_matchups(snapshot):
    decks, opponent_decks = np.random.default_rng(0).choice(DECK_LISTS, (2, 2_000))
    level_gaps = np.zeros(len(decks))
    card_ids = np.array([card.id for card in CARDS])

    predicted = snapshot.win_model.predict_battles(
        card_ids[decks].tolist(), card_ids[opponent_decks].tolist(), level_gaps
    )

    planted = matchups.calculate_win_probabilities(
        decks, opponent_decks, level_gaps=level_gaps, day=snapshot.period_end, is_ladder=False
    )
    assert np.corrcoef(predicted, planted)[0, 1] > 0.75
