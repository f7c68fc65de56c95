"""Builds decks with Fill from the cards that the other decks leave."""

import numpy as np

from deckhand.builder.card_pool import CardMask, CardPool
from deckhand.builder.deck_balance import ESSENTIAL_ROLES
from deckhand.builder.fill import fill_deck
from deckhand.builder.ranking import sort_by_score
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.slots import MAX_CHAMPIONS
from deckhand.war_decks.card_roles import build_role_mask, build_specialist_mask
from deckhand.win_model.vocabulary import CardIndexes


def count_missing_cards(pool: CardPool, is_available: CardMask, deck_count: int) -> int:
    """Return how many more cards `deck_count` legal, disjoint decks need."""
    champion_count = min((is_available & pool.is_champion).sum(), MAX_CHAMPIONS * deck_count)
    usable_count = (is_available & ~pool.is_champion).sum() + champion_count
    return max(0, int(DECK_SIZE * deck_count - usable_count))


def remove_cards(is_available: CardMask, decks: CardIndexes) -> CardMask:
    is_remaining = is_available.copy()
    is_remaining[decks] = False
    return is_remaining


def fill_decks(pool: CardPool, is_available: CardMask, deck_count: int) -> CardIndexes:
    """Return `deck_count` legal, disjoint decks. `count_missing_cards` must be 0."""
    is_generalist = is_available & ~build_specialist_mask(pool)
    if count_missing_cards(pool, is_generalist, deck_count) == 0:
        is_available = is_generalist
    decks = np.empty((deck_count, DECK_SIZE), dtype=np.uint8)
    for row in range(deck_count):
        later_deck_count = deck_count - row - 1
        is_allowed = is_available & ~_reserve_role_cards(pool, is_available, later_deck_count)
        deck_pool = CardPool(
            pool.snapshot,
            pool.mode,
            collection=pool.collection,
            allowed_card_ids=[pool.card_ids[index] for index in np.flatnonzero(is_allowed)],
        )
        champion_ids = _select_required_champions(pool, is_available, later_deck_count)
        cards = fill_deck(deck_pool, champion_ids).deck.cards
        decks[row] = pool.get_known_indexes([card.card_id for card in cards])
        is_available = remove_cards(is_available, decks[row])
    return decks


def _reserve_role_cards(pool: CardPool, is_available: CardMask, deck_count: int) -> CardMask:
    """Hold back one card of each essential role for each of `deck_count` later decks."""
    is_reserved = np.zeros_like(is_available)
    for rule in ESSENTIAL_ROLES:
        has_role = build_role_mask(pool, rule.roles)
        is_candidate = is_available & has_role & ~pool.is_champion & ~is_reserved
        # The lowest levels go to the later decks, and the current deck keeps at least one card.
        is_reserved[sort_by_score(-pool.level_gaps, is_candidate)[:-1][:deck_count]] = True
    return is_reserved


def _select_required_champions(
    pool: CardPool, is_available: CardMask, later_deck_count: int
) -> list[int]:
    """Return the champions that this deck must take, so that the later decks can be legal."""
    later_non_champion_count = (DECK_SIZE - MAX_CHAMPIONS) * later_deck_count
    spare_count = (is_available & ~pool.is_champion).sum() - later_non_champion_count
    champions = sort_by_score(pool.level_gaps, is_available & pool.is_champion)
    return [pool.card_ids[index] for index in champions[: max(0, DECK_SIZE - spare_count)]]
