"""The dev simulator's decks are mostly popular lists, whose cards are hard to tell apart."""

from datetime import date

import numpy as np
import pytest

from deckhand.battles.modes import MetaMode
from deckhand.win_model.features import TrainingBattles
from deckhand.win_model.training import fit_win_model
from deckhand.win_model.vocabulary import CardVocabulary
from dev.simulator.battles import simulate_battles
from dev.simulator.card_table import CARDS
from dev.simulator.deck_lists import DECK_LISTS
from dev.simulator.matchups import COUNTER_EFFECTS
from tests.game_api.factories import BAIT_DECK, get_card_ids

VOCABULARY = CardVocabulary(card.id for card in CARDS)


@pytest.fixture(scope="module")
def model():
    batch = simulate_battles(
        np.random.default_rng(0),
        mode=MetaMode.LADDER,
        day=date(2026, 3, 10),
        count=100_000,
        mutated_share=0.7,
    )
    owners, opponents = batch.owners.loadouts, batch.opponents.loadouts
    is_win = batch.owners.crowns > batch.opponents.crowns
    level_gaps = (owners.levels - opponents.levels).mean(axis=1)
    battles = TrainingBattles(
        owners.decks, opponents.decks, level_gaps, np.ones_like(is_win), is_win
    )
    return fit_win_model(battles, VOCABULARY)


def test_the_log_is_the_hardest_card_for_log_bait(model):
    assert [model.find_counters(BAIT_DECK).items[0].card_id] == get_card_ids("The Log")


def test_most_decks_strongest_counter_is_a_planted_one(model):
    is_planted = [
        COUNTER_EFFECTS[deck, VOCABULARY.get_indexes(counter.card_id)].sum() < 0
        for deck in DECK_LISTS
        for counter in model.find_counters(VOCABULARY.get_ids(deck)).items[:1]
    ]

    assert len(is_planted) > len(DECK_LISTS) / 4
    assert np.mean(is_planted) > 0.7
