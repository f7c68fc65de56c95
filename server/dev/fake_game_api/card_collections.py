"""Each player's cards and decks."""

from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from deckhand.cards.arenas import get_arena
from dev.fake_game_api.population import MAX_TROPHIES, Player
from dev.simulator.battles import Loadouts
from dev.simulator.card_table import (
    AVAILABLE_FORMS,
    CARD_COUNT,
    CARDS,
    IS_CHAMPION,
    SUBSTITUTES,
    BoolArray,
    IntArray,
    get_card_indexes,
)
from dev.simulator.deck_lists import DECK_LISTS, LADDER_BATTLES, RANKED_BATTLES
from dev.simulator.decks import (
    arrange_slots,
    estimate_mean_level,
    get_preferred_tower_troops,
    round_levels,
)

DEFAULT_UNLOCK_ARENA = 15
UNLOCK_ARENAS = np.array(
    [DEFAULT_UNLOCK_ARENA if card.unlock_arena is None else card.unlock_arena for card in CARDS]
)
MIN_TROPHIES_FOR_FORMS = 3_000
OWNERSHIP_PROBABILITY = 0.86
# Players keep the cards of a few decks upgraded, and leave the rest this many levels behind.
UPGRADED_DECK_COUNT = 5
UNUSED_CARD_LEVEL_GAP = 2.3
WAR_DECK_COUNT = 4
DECK_WEIGHTS = RANKED_BATTLES + 12 * LADDER_BATTLES


@dataclass(frozen=True)
class Collection:
    """`levels` and `forms` have one entry per card of the catalog; level 0 means not owned."""

    levels: IntArray
    forms: IntArray
    main_deck: IntArray

    def build_loadout(self, deck: IntArray) -> Loadouts:
        decks, forms = arrange_slots(deck[None], self.forms[deck][None])
        tower_troops = get_preferred_tower_troops(decks) * self.forms.any()
        return Loadouts(decks, forms, self.levels[decks], tower_troops)

    def list_war_decks(self) -> list[IntArray]:
        """Return four decks without a shared card, starting with `main_deck`. Needs 40 cards."""
        decks = [self.main_deck]
        is_available = self.levels > 0
        while len(decks) < WAR_DECK_COUNT:
            is_available[decks[-1]] = False
            total_levels = (self.levels * is_available)[DECK_LISTS].sum(axis=1)
            decks.append(_replace_unavailable(DECK_LISTS[total_levels.argmax()], is_available))
        return decks


@lru_cache(maxsize=10_000)
def generate_collection(player: Player) -> Collection:
    generator = np.random.default_rng(player.index)
    is_unlocked = get_arena(player.trophies).number >= UNLOCK_ARENAS
    shares = DECK_WEIGHTS / DECK_WEIGHTS.sum()
    decks = generator.choice(DECK_LISTS, UPGRADED_DECK_COUNT, replace=False, p=shares)
    if player.sample:
        decks[0] = get_card_indexes(player.sample.deck.split(", "))
    decks[0] = _replace_unavailable(decks[0], is_unlocked)
    is_upgraded = np.isin(np.arange(CARD_COUNT), decks)

    ownership_probability = 1 if player.trophies == MAX_TROPHIES else OWNERSHIP_PROBABILITY
    is_owned = is_unlocked & (is_upgraded | (generator.random(CARD_COUNT) < ownership_probability))
    mean_level = estimate_mean_level(player.trophies) + generator.normal(0, 0.4)
    levels = generator.normal(
        np.where(is_upgraded, mean_level, mean_level - UNUSED_CARD_LEVEL_GAP),
        np.where(is_upgraded, 0.7, 1.3),
    )
    form_probabilities = (0.45 * is_upgraded + 0.5 * player.trophies / MAX_TROPHIES) * is_owned
    owns_forms = generator.random(CARD_COUNT) < form_probabilities
    return Collection(
        levels=round_levels(levels, np.arange(CARD_COUNT)) * is_owned,
        forms=AVAILABLE_FORMS * owns_forms * (player.trophies >= MIN_TROPHIES_FOR_FORMS),
        main_deck=decks[0],
    )


def _replace_unavailable(deck: IntArray, is_available: BoolArray) -> IntArray:
    deck = deck.copy()
    is_candidate = is_available & ~IS_CHAMPION
    for position in np.flatnonzero(~is_available[deck]):
        is_candidate[deck] = False
        substitutes = SUBSTITUTES[deck[position]]
        deck[position] = substitutes[is_candidate[substitutes]][0]
    return deck
