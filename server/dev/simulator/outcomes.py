"""Crowns and elixir leak, given which side won."""

import numpy as np

from dev.simulator.card_table import ELIXIR_COSTS, IS_TANK, BoolArray, FloatArray, IntArray

THREE_CROWN_PROBABILITY = 0.12
TANK_THREE_CROWN_PROBABILITY = 0.4
TWO_CROWN_PROBABILITY = 0.2
LOSER_CROWN_PROBABILITY = 0.35
# Real ladder leak has a median of 2.8 elixir and a 90th percentile of 9.4.
MEDIAN_LEAK = 2.8
LEAK_SIGMA = 0.95
MAX_LEAK = 33
LOSER_LEAK_EFFECT = 0.25
LEAK_EFFECT_PER_ELIXIR = 0.3
TYPICAL_AVERAGE_ELIXIR = 3.6


def sample_crowns(
    generator: np.random.Generator, decks: IntArray, opponent_decks: IntArray, *, is_win: BoolArray
) -> tuple[IntArray, IntArray]:
    """Return the crowns of both sides. Decks with a tank take three crowns more often."""
    has_tank = IS_TANK[np.where(is_win[:, None], decks, opponent_decks)].any(axis=1)
    three_crown_draws, two_crown_draws = generator.random((2, len(decks)))
    is_three_crown = three_crown_draws < np.where(
        has_tank, TANK_THREE_CROWN_PROBABILITY, THREE_CROWN_PROBABILITY
    )
    winner_crowns = np.where(is_three_crown, 3, 1 + (two_crown_draws < TWO_CROWN_PROBABILITY))
    loser_crowns = generator.binomial(winner_crowns - 1, LOSER_CROWN_PROBABILITY)
    return (
        np.where(is_win, winner_crowns, loser_crowns),
        np.where(is_win, loser_crowns, winner_crowns),
    )


def sample_leaks(
    generator: np.random.Generator, decks: IntArray, *, is_win: BoolArray
) -> FloatArray:
    """Return leaked elixir. Losers and expensive decks leak more."""
    elixir_excess = ELIXIR_COSTS[decks].mean(axis=1) - TYPICAL_AVERAGE_ELIXIR
    log_factors = LEAK_EFFECT_PER_ELIXIR * elixir_excess + LOSER_LEAK_EFFECT * (0.5 - is_win)
    leaks = MEDIAN_LEAK * generator.lognormal(log_factors, LEAK_SIGMA)
    return np.asarray(leaks).clip(max=MAX_LEAK).round(2)
