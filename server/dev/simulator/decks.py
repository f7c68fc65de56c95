"""Vectorised deck operations. `decks` has one row of 8 card indexes per player."""

import numpy as np

from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.slots import EVOLUTION_SLOT, HERO_SLOT, WILD_SLOT
from deckhand.game_api.card_payloads import EVOLUTION_BIT, HERO_BIT, MAX_LEVEL
from dev.simulator.card_table import (
    CARD_COUNT,
    IS_CHAMPION,
    MIN_LEVELS,
    SUBSTITUTES,
    BoolArray,
    FloatArray,
    IntArray,
)

# Of the players who change a list, this share swaps one card; the rest play a one-off deck.
VARIANT_SHARE = 0.4
ONE_OFF_SWAP_COUNT = 5
MEAN_LEVEL_BY_TROPHIES = {0: 3, 1_000: 7, 3_000: 10, 5_000: 11.8, 8_000: 13.6, 14_000: 15.8}
TOWER_TROOP_PREFERENCES = np.array([0, 0, 0, 1, 2, 3])


def mutate_decks(generator: np.random.Generator, decks: IntArray, *, share: float) -> IntArray:
    """Return a copy in which about `share` of the decks are one-card variants or one-off decks."""
    decks = decks.copy()
    draws = generator.random(len(decks))
    variant_rows = np.flatnonzero(draws < share * VARIANT_SHARE)
    one_off_rows = np.flatnonzero((draws >= share * VARIANT_SHARE) & (draws < share))

    # Geometric choices make a few variants of each list common enough to have statistics.
    offsets = generator.geometric(0.5, len(variant_rows))
    positions = (decks[variant_rows].sum(axis=1) + offsets) % DECK_SIZE
    similarity_ranks = generator.geometric(0.55, len(variant_rows)) - 1
    _swap_cards(decks, variant_rows, positions, similarity_ranks)

    for _ in range(ONE_OFF_SWAP_COUNT):
        positions = generator.integers(DECK_SIZE, size=len(one_off_rows))
        similarity_ranks = generator.geometric(0.05, len(one_off_rows)) - 1
        _swap_cards(decks, one_off_rows, positions, similarity_ranks)
    return decks


def _swap_cards(
    decks: IntArray, rows: IntArray, positions: IntArray, similarity_ranks: IntArray
) -> None:
    """Skips a swap that would repeat a card or add a second champion."""
    new_cards = SUBSTITUTES[decks[rows, positions], similarity_ranks % CARD_COUNT]
    is_repeated = (decks[rows] == new_cards[:, None]).any(axis=1)
    is_second_champion = IS_CHAMPION[new_cards] & IS_CHAMPION[decks[rows]].any(axis=1)
    is_legal = ~is_repeated & ~is_second_champion
    decks[rows[is_legal], positions[is_legal]] = new_cards[is_legal]


def arrange_slots(decks: IntArray, owned_forms: IntArray) -> tuple[IntArray, IntArray]:
    """Return the decks in slot order and the form bit played in each slot.

    `owned_forms` holds a form bitmask per card of `decks`. A deck has at most one champion.
    """
    rows = np.arange(len(decks))
    is_champion = IS_CHAMPION[decks]
    can_evolve = (owned_forms & EVOLUTION_BIT > 0) & ~is_champion
    can_be_hero = (owned_forms & HERO_BIT > 0) & ~is_champion
    slots = np.tile(np.arange(DECK_SIZE) + DECK_SIZE, (len(decks), 1))
    forms = np.zeros_like(decks)

    def assign_slot(slot: int, priorities: IntArray, has_form: BoolArray, form: int) -> None:
        positions = np.where(slots < DECK_SIZE, -np.inf, priorities).argmax(axis=1)
        slots[rows, positions] = slot
        forms[:, slot] = form * has_form[rows, positions]

    evolution_priorities = 2 * can_evolve - can_be_hero * ~can_evolve - 2 * is_champion
    assign_slot(EVOLUTION_SLOT, evolution_priorities, can_evolve, EVOLUTION_BIT)
    assign_slot(WILD_SLOT, evolution_priorities, can_evolve, EVOLUTION_BIT)
    assign_slot(HERO_SLOT, 2 * is_champion + can_be_hero, can_be_hero, HERO_BIT)
    return np.take_along_axis(decks, slots.argsort(axis=1), axis=1), forms


def estimate_mean_level(trophies: IntArray | int) -> FloatArray:
    trophy_points, level_points = zip(*MEAN_LEVEL_BY_TROPHIES.items(), strict=True)
    return np.asarray(np.interp(trophies, trophy_points, level_points))


def round_levels(levels: FloatArray, cards: IntArray) -> IntArray:
    """Round `levels` into the range that the rarity of each of `cards` allows."""
    rounded_levels: IntArray = levels.round().clip(MIN_LEVELS[cards], MAX_LEVEL).astype(np.int64)
    return rounded_levels


def get_preferred_tower_troops(decks: IntArray) -> IntArray:
    """Return an index into `TOWER_TROOPS` per deck; the same cards always give the same troop."""
    troops: IntArray = TOWER_TROOP_PREFERENCES[decks.sum(axis=1) % len(TOWER_TROOP_PREFERENCES)]
    return troops
