"""The planted effects that decide simulated battles, in log-odds. Tests check their recovery."""

from datetime import date

import numpy as np
from scipy.special import expit

from dev.simulator import deck_lists
from dev.simulator.card_table import (
    CARD_COUNT,
    INDEX_BY_NAME,
    FloatArray,
    IntArray,
    get_card_indexes,
)
from dev.simulator.drift import calculate_drift

# Per level of difference between the decks' mean levels.
LEVEL_EFFECT = 0.45
# Owners of crawled ladder logs win about 54% of their battles.
LADDER_OWNER_EFFECT = 0.17
COUNTER_EFFECT = 0.22
STRENGTH_DRIFT = 0.03
STRENGTH_NOISE = 0.035
RIDGE_PENALTY = 1_500

# Model-labelled: each card, and the cards against which it has an advantage.
COUNTERED_CARDS = {
    "Inferno Tower": ["Golem", "Giant", "Lava Hound", "Royal Giant", "Electro Giant"],
    "Inferno Dragon": ["Golem", "Mega Knight", "Giant Skeleton"],
    "P.E.K.K.A": ["Mega Knight", "Golem", "Royal Giant", "Electro Giant"],
    "Mini P.E.K.K.A": ["Hog Rider", "Giant"],
    "Mega Knight": ["Royal Hogs", "Elite Barbarians", "Battle Ram"],
    "Bowler": ["Hog Rider", "Battle Ram", "Royal Hogs"],
    "Valkyrie": ["Graveyard", "Witch", "Goblin Drill"],
    "Mother Witch": ["Graveyard", "Skeleton Army", "Skeleton Barrel"],
    "Electro Wizard": ["Sparky", "Inferno Dragon"],
    "Musketeer": ["Balloon", "Minion Giant"],
    "Tesla": ["Hog Rider", "Balloon", "Minion Giant"],
    "Golem": ["X-Bow", "Mortar"],
    "Royal Giant": ["X-Bow", "Mortar"],
    "Lava Hound": ["Bowler", "P.E.K.K.A", "Cannon"],
    "The Log": ["Goblin Barrel", "Princess"],
    "Arrows": ["Minion Horde", "Firecracker"],
    "Fireball": ["Three Musketeers", "Royal Hogs", "Flying Machine"],
    "Poison": ["Graveyard"],
    "Rocket": ["Sparky", "Elixir Collector"],
    "Lightning": ["Sparky", "Inferno Tower"],
    "Earthquake": ["X-Bow", "Inferno Tower"],
    "Tornado": ["Hog Rider", "Miner"],
}


def _build_counter_effects() -> FloatArray:
    effects = np.zeros((CARD_COUNT, CARD_COUNT))
    for name, countered_names in COUNTERED_CARDS.items():
        effects[INDEX_BY_NAME[name], get_card_indexes(countered_names)] = COUNTER_EFFECT
    return effects - effects.T


def _fit_card_strengths() -> FloatArray:
    """Ridge regression, so that each deck list's strength resembles its observed win rate."""
    features = np.eye(CARD_COUNT)[deck_lists.DECK_LISTS].sum(axis=1)
    battles = deck_lists.RANKED_BATTLES + deck_lists.LADDER_BATTLES
    excess_wins = sum(
        mode_wins - mode_battles * mode_wins.sum() / mode_battles.sum()
        for mode_battles, mode_wins in [
            (deck_lists.RANKED_BATTLES, deck_lists.RANKED_WINS),
            (deck_lists.LADDER_BATTLES, deck_lists.LADDER_WINS),
        ]
    )
    # Near 50%, log-odds change 4 times as fast as the win rate.
    strengths = np.linalg.solve(
        features.T * battles @ features + RIDGE_PENALTY * np.eye(CARD_COUNT),
        4 * features.T @ excess_wins,
    )
    return strengths + np.random.default_rng(0).normal(0, STRENGTH_NOISE, CARD_COUNT)


# Antisymmetric: entry [i, j] is the effect of holding card i against card j.
COUNTER_EFFECTS = _build_counter_effects()
CARD_STRENGTHS = _fit_card_strengths()


def calculate_win_probabilities(
    decks: IntArray,
    opponent_decks: IntArray,
    *,
    level_gaps: FloatArray,
    day: date,
    is_ladder: bool,
) -> FloatArray:
    strengths = CARD_STRENGTHS + STRENGTH_DRIFT * calculate_drift(day, count=CARD_COUNT)
    log_odds = (
        strengths[decks].sum(axis=1)
        - strengths[opponent_decks].sum(axis=1)
        + COUNTER_EFFECTS[decks[:, :, None], opponent_decks[:, None, :]].sum(axis=(1, 2))
        + LEVEL_EFFECT * level_gaps
        + LADDER_OWNER_EFFECT * is_ladder
    )
    probabilities: FloatArray = expit(log_odds)
    return probabilities
