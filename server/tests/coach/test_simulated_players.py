"""Detection and false alarm rates on seeded players with and without planted effects."""

import numpy as np
import pytest
from scipy.special import expit

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.coach.battles import prepare_battles
from deckhand.coach.matchups import find_matchups
from deckhand.coach.tilt import analyze_tilt
from deckhand.meta.archetypes import classify_deck
from dev.simulator.card_table import CARDS
from dev.simulator.deck_lists import DECK_LISTS
from tests.coach.factories import get_even_snapshot, make_history, make_session

CATALOG = get_bundled_catalog()
OPPONENT_DECKS = [[CARDS[index].id for index in deck] for deck in DECK_LISTS]
ARCHETYPE_NAMES = [classify_deck(deck, CATALOG).name for deck in OPPONENT_DECKS]
WEAK_ARCHETYPE = "Goblin Barrel Bait"
# About 24 points of win rate.
PLANTED_EFFECT = -1.0


def simulate_player(seed, battle_count, get_effect=lambda **_situation: 0):
    """Skill and opposing levels vary. As real players do, this one tends to stop after a loss."""
    generator = np.random.default_rng([battle_count, seed])
    skill = generator.normal(0, 0.3)
    sessions, loss_streak = [[]], 0
    for _ in range(battle_count):
        index, level = generator.integers(len(OPPONENT_DECKS)), int(generator.integers(11, 14))
        effect = get_effect(
            loss_streak=loss_streak, number=len(sessions[-1]) + 1, archetype=ARCHETYPE_NAMES[index]
        )
        is_win = generator.random() < expit(skill + 0.5 * (11 - level) + effect)
        result = "W" if is_win else "L"
        sessions[-1] += make_session(result, opponent_deck=OPPONENT_DECKS[index], level=level)
        loss_streak = 0 if is_win else loss_streak + 1
        if generator.random() < (0.08 if is_win else 0.16):
            sessions, loss_streak = [*sessions, []], 0
    return prepare_battles(make_history(*sessions), get_even_snapshot())


def measure_share(is_found, player_count, battle_count, *effect):
    players = (simulate_player(seed, battle_count, *effect) for seed in range(player_count))
    return np.mean([is_found(battles) for battles in players])


def has_verdict(*verdicts):
    return lambda battles: analyze_tilt(battles).verdict in verdicts


def list_significant_archetypes(battles):
    return [item.name for item in find_matchups(battles, CATALOG).archetypes if item.is_significant]


@pytest.mark.parametrize("battle_count", [50, 150, 500])
def test_reports_tilt_for_at_most_10_percent_of_players_without_it(battle_count):
    assert measure_share(has_verdict("afterLosses", "lateInSession"), 100, battle_count) <= 0.1


def test_finds_planted_tilt_after_two_losses():
    def get_effect(loss_streak, **_situation):
        return PLANTED_EFFECT * (loss_streak >= 2)

    assert measure_share(has_verdict("afterLosses"), 50, 500, get_effect) >= 0.85


def test_finds_a_planted_drop_late_in_sessions():
    def get_effect(number, **_situation):
        return PLANTED_EFFECT * (number >= 7)

    assert measure_share(has_verdict("lateInSession"), 50, 500, get_effect) >= 0.85


def test_finds_a_planted_weak_matchup():
    def get_effect(archetype, **_situation):
        return PLANTED_EFFECT * (archetype == WEAK_ARCHETYPE)

    def is_listed(battles):
        return WEAK_ARCHETYPE in [item.name for item in find_matchups(battles, CATALOG).archetypes]

    assert measure_share(is_listed, 50, 500, get_effect) >= 0.85


def test_rarely_calls_a_matchup_significant_for_players_without_a_weak_one():
    assert measure_share(lambda item: bool(list_significant_archetypes(item)), 100, 300) <= 0.1
