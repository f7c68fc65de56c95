"""Simulates a batch of 1v1 battles as arrays."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from deckhand.battles.modes import MetaMode
from dev.simulator.card_table import AVAILABLE_FORMS, FloatArray, IntArray
from dev.simulator.deck_lists import DECK_LISTS
from dev.simulator.decks import (
    arrange_slots,
    estimate_mean_level,
    get_preferred_tower_troops,
    mutate_decks,
    round_levels,
)
from dev.simulator.matchups import calculate_win_probabilities
from dev.simulator.outcomes import sample_crowns, sample_leaks
from dev.simulator.popularity import calculate_deck_shares, sample_trophies

CLASSIC_LEVEL = 11
RANKED_TROPHIES = 13_500
DRAW_PROBABILITY = 0.001
FORM_OWNERSHIP_PROBABILITY = 0.92
PREFERRED_TOWER_TROOP_PROBABILITY = 0.7
PLAYER_LEVEL_SIGMA = 0.5
CARD_LEVEL_SIGMA = 0.6


@dataclass(frozen=True)
class Loadouts:
    """One row per player. `decks`, `forms` and `levels` are in slot order."""

    decks: IntArray
    forms: IntArray
    levels: IntArray
    tower_troops: IntArray


@dataclass(frozen=True)
class Sides:
    loadouts: Loadouts
    crowns: IntArray
    leaks: FloatArray


@dataclass(frozen=True)
class BattleBatch:
    mode: MetaMode
    trophies: IntArray
    owners: Sides
    opponents: Sides


def simulate_battles(
    generator: np.random.Generator, *, mode: MetaMode, day: date, count: int, mutated_share: float
) -> BattleBatch:
    """`mutated_share` is the share of decks that differ from every deck list."""
    shares = calculate_deck_shares(mode, day)
    owner_lists, opponent_lists = generator.choice(len(shares), (2, count), p=shares)
    is_ladder = mode is MetaMode.LADDER
    trophies = (
        sample_trophies(generator, owner_lists) if is_ladder else np.full(count, RANKED_TROPHIES)
    )
    owners, opponents = (
        _sample_loadouts(
            generator,
            mutate_decks(generator, DECK_LISTS[list_indexes], share=mutated_share),
            mode=mode,
            trophies=trophies,
        )
        for list_indexes in (owner_lists, opponent_lists)
    )
    is_win = generator.random(count) < calculate_win_probabilities(
        owners.decks,
        opponents.decks,
        level_gaps=(owners.levels - opponents.levels).mean(axis=1),
        day=day,
        is_ladder=is_ladder,
    )
    crowns, opponent_crowns = sample_crowns(generator, owners.decks, opponents.decks, is_win=is_win)
    is_draw = generator.random(count) < DRAW_PROBABILITY
    crowns[is_draw] = opponent_crowns[is_draw] = 0
    return BattleBatch(
        mode,
        trophies,
        Sides(owners, crowns, sample_leaks(generator, owners.decks, is_win=is_win)),
        Sides(opponents, opponent_crowns, sample_leaks(generator, opponents.decks, is_win=~is_win)),
    )


def _sample_loadouts(
    generator: np.random.Generator, decks: IntArray, *, mode: MetaMode, trophies: IntArray
) -> Loadouts:
    owns_forms = generator.random(decks.shape) < FORM_OWNERSHIP_PROBABILITY
    decks, forms = arrange_slots(decks, AVAILABLE_FORMS[decks] * owns_forms)
    if mode is MetaMode.CLASSIC:
        levels = np.full_like(decks, CLASSIC_LEVEL)
    else:
        player_levels = generator.normal(estimate_mean_level(trophies), PLAYER_LEVEL_SIGMA)
        card_offsets = generator.normal(0, CARD_LEVEL_SIGMA, decks.shape)
        levels = round_levels(player_levels[:, None] + card_offsets, decks)
    has_preferred_troop = generator.random(len(decks)) < PREFERRED_TOWER_TROOP_PROBABILITY
    return Loadouts(decks, forms, levels, get_preferred_tower_troops(decks) * has_preferred_troop)
