from dataclasses import replace

import numpy as np
import pytest

from deckhand.win_model.training import fit_win_model
from tests.win_model.factories import (
    COUNTER_CARD,
    COUNTERED_CARD,
    LEVEL_EFFECT,
    OWNER_EFFECT,
    STRONG_CARD,
    VOCABULARY,
    simulate_training_battles,
)

COUNTERED_DECK = [COUNTERED_CARD, *range(10, 17)]
COUNTER_DECK = [COUNTER_CARD, *range(20, 27)]
UNKNOWN_DECK = list(range(100, 108))


@pytest.fixture(scope="module")
def model():
    return fit_win_model(simulate_training_battles(60_000), VOCABULARY)


def test_model_recovers_the_level_effect(model):
    assert model.level_coefficient == pytest.approx(LEVEL_EFFECT, abs=0.04)


def test_model_recovers_the_owner_effect(model):
    assert model.owner_advantage == pytest.approx(OWNER_EFFECT, abs=0.04)


def test_model_recovers_the_strong_card(model):
    assert model.card_strengths.argmax() == STRONG_CARD


def test_planted_counter_is_the_strongest_counter(model):
    counters = model.find_counters(COUNTERED_DECK)

    assert (counters.items[0].card_id, counters.is_low_data) == (COUNTER_CARD, False)


def test_counters_are_limited_to_the_given_cards(model):
    counters = model.find_counters(COUNTERED_DECK, among=COUNTER_DECK[1:])

    assert COUNTER_CARD not in [counter.card_id for counter in counters.items]


def test_counters_are_low_data_at_10000_battles():
    model = fit_win_model(simulate_training_battles(10_000), VOCABULARY)

    counters = model.find_counters(COUNTERED_DECK)

    assert (counters.items, counters.is_low_data) == ([], True)


def test_counters_of_unseen_cards_are_low_data(model):
    assert model.find_counters(UNKNOWN_DECK).is_low_data


def test_swapping_sides_gives_the_complementary_probability(model):
    decks = [COUNTERED_DECK, COUNTER_DECK]

    probabilities = model.predict_battles(decks, decks[::-1], [0.5, -0.5])

    assert probabilities.sum() == pytest.approx(1)


def test_unknown_cards_have_no_effect(model):
    assert model.predict_battles([UNKNOWN_DECK], [list(range(200, 208))], [0]).tolist() == [0.5]


def test_no_battles_give_no_predictions(model):
    assert model.predict_battles([], [], []).size == 0


def test_explanation_separates_levels_from_the_matchup(model):
    explanation = model.explain_battle(COUNTERED_DECK, COUNTER_DECK, level_gap=1)

    assert explanation.level_effect == pytest.approx(0.12, abs=0.01)
    assert explanation.matchup_effect < -0.05
    assert [explanation.win_probability] == pytest.approx(
        model.predict_battles([COUNTERED_DECK], [COUNTER_DECK], [1])
    )


def test_level_gap_is_capped(model):
    assert model.adjust_for_levels(0.5, 10) == model.adjust_for_levels(0.5, 3)


def test_no_battles_give_a_neutral_model():
    model = fit_win_model(simulate_training_battles(0), VOCABULARY)

    assert model.explain_battle(COUNTERED_DECK, COUNTER_DECK, 2).win_probability == 0.5


@pytest.mark.parametrize(("battles", "is_counter"), [(250, False), (2500, True)])
def test_moderate_effect_is_a_counter_only_with_a_large_sample(model, battles, is_counter):
    matchups = np.zeros_like(model.card_matchups)
    matchups[COUNTERED_CARD, COUNTER_CARD] = -0.24
    model = replace(model, card_matchups=matchups, matchup_battles=np.full(matchups.shape, battles))

    assert bool(model.find_counters(COUNTERED_DECK).items) is is_counter
