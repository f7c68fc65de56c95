"""Assigns each deck an archetype. The rules are model-labelled."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.cards.catalog import CardCatalog, get_bundled_catalog
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.deck_rules import get_elixir_cost
from deckhand.meta.schemas import ArchetypeFamily
from deckhand.win_model.vocabulary import CardIndexes

# A deck whose costs sum to at most this (3.25 on average) can be a cycle deck.
MAX_CYCLE_DECK_ELIXIR = 26
BRIDGE_SPAM_CARDS = ("Battle Ram", "Ram Rider", "Bandit", "Royal Ghost")


@dataclass(frozen=True)
class Archetype:
    """A deck matches if it holds `win_condition` and, if any are given, one of `companions`."""

    name: str
    family: ArchetypeFamily
    win_condition: str | None
    companions: tuple[str, ...] = ()

    @property
    def card_id(self) -> int | None:
        return get_bundled_catalog().get_card_id(self.win_condition) if self.win_condition else None


# The first match applies, so the card that a deck is built around precedes those that support it.
# Rules of the cycle family also require a cheap deck.
ARCHETYPES = [
    Archetype("Lava Hound Beatdown", "beatdown", "Lava Hound"),
    Archetype("Golem Beatdown", "beatdown", "Golem"),
    Archetype("Elixir Golem Beatdown", "beatdown", "Elixir Golem"),
    Archetype("Electro Giant Beatdown", "beatdown", "Electro Giant"),
    Archetype("Goblin Giant Beatdown", "beatdown", "Goblin Giant"),
    Archetype("Three Musketeers Spam", "bridgeSpam", "Three Musketeers"),
    Archetype("X-Bow Siege", "siege", "X-Bow"),
    Archetype("Mortar Siege", "siege", "Mortar"),
    Archetype("Royal Giant Control", "control", "Royal Giant"),
    Archetype("Giant Beatdown", "beatdown", "Giant"),
    Archetype("Graveyard Control", "control", "Graveyard"),
    Archetype("Royal Hogs Cycle", "cycle", "Royal Hogs"),
    Archetype("Royal Hogs Control", "control", "Royal Hogs"),
    Archetype("Balloon Cycle", "cycle", "Balloon"),
    Archetype("Balloon Beatdown", "beatdown", "Balloon"),
    Archetype("Hog Cycle", "cycle", "Hog Rider"),
    Archetype("Hog Control", "control", "Hog Rider"),
    Archetype("Minion Giant Cycle", "cycle", "Minion Giant"),
    Archetype("Minion Giant Control", "control", "Minion Giant"),
    Archetype("Goblin Drill Control", "control", "Goblin Drill"),
    Archetype("P.E.K.K.A Bridge Spam", "bridgeSpam", "P.E.K.K.A", BRIDGE_SPAM_CARDS),
    Archetype("Battle Ram Bridge Spam", "bridgeSpam", "Battle Ram"),
    Archetype("Ram Rider Bridge Spam", "bridgeSpam", "Ram Rider"),
    Archetype("Goblin Barrel Bait", "bait", "Goblin Barrel"),
    Archetype("Skeleton Barrel Bait", "bait", "Skeleton Barrel"),
    Archetype("Mega Knight Control", "control", "Mega Knight"),
    Archetype("Wall Breakers Cycle", "cycle", "Wall Breakers"),
    Archetype("Miner Control", "control", "Miner"),
    Archetype("P.E.K.K.A Control", "control", "P.E.K.K.A"),
    Archetype("E-Barbs Bridge Spam", "bridgeSpam", "Elite Barbarians"),
    Archetype("Other Decks", "control", None),
]

# Bit r of each mask below stands for `ARCHETYPES[r]`.
RULE_BITS = [(1 << index, archetype) for index, archetype in enumerate(ARCHETYPES)]
FALLBACK_MASK = sum(bit for bit, rule in RULE_BITS if rule.win_condition is None)
NO_COMPANION_MASK = sum(bit for bit, rule in RULE_BITS if not rule.companions)
NOT_CYCLE_MASK = sum(bit for bit, rule in RULE_BITS if rule.family != "cycle")


def classify_deck(card_ids: Sequence[int], catalog: CardCatalog) -> Archetype:
    """Return the archetype of eight cards."""
    deck = np.arange(DECK_SIZE, dtype=np.uint8)[None, :]
    return ARCHETYPES[int(classify_decks(deck, card_ids, catalog)[0])]


def classify_decks(
    decks: CardIndexes, card_ids: Sequence[int], catalog: CardCatalog
) -> NDArray[np.uint8]:
    """Return an index into `ARCHETYPES` for each row of `decks`, which indexes `card_ids`."""
    names = [catalog.get_name(card_id) for card_id in card_ids]
    win_condition_masks = np.array(
        [sum(bit for bit, rule in RULE_BITS if name == rule.win_condition) for name in names]
    )
    companion_masks = np.array(
        [sum(bit for bit, rule in RULE_BITS if name in rule.companions) for name in names]
    )
    matches = np.full(len(decks), FALLBACK_MASK)
    has_companion = np.full(len(decks), NO_COMPANION_MASK)
    for slot_cards in decks.T:
        matches |= win_condition_masks[slot_cards]
        has_companion |= companion_masks[slot_cards]
    matches &= has_companion
    matches[sum_elixir(decks, card_ids, catalog) > MAX_CYCLE_DECK_ELIXIR] &= NOT_CYCLE_MASK
    lowest_bits = matches & -matches
    return np.asarray(np.bitwise_count(lowest_bits - 1), dtype=np.uint8)


def sum_elixir(
    decks: CardIndexes, card_ids: Sequence[int], catalog: CardCatalog
) -> NDArray[np.float32]:
    costs = np.array([get_elixir_cost(card_id, catalog) for card_id in card_ids], dtype=np.float32)
    totals = np.zeros(len(decks), dtype=np.float32)
    for slot_cards in decks.T:
        totals += costs[slot_cards]
    return totals
