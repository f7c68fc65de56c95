"""The roles of a pool's cards, and which card can replace which."""

from collections.abc import Collection

import numpy as np
from numpy.typing import NDArray

from deckhand.builder.card_pool import CardMask, CardPool
from deckhand.cards.schemas import Card, CardRole

# A card's main role is the first of these that it has.
ROLE_PRIORITY = (
    CardRole.WIN_CONDITION,
    CardRole.SMALL_SPELL,
    CardRole.BIG_SPELL,
    CardRole.BUILDING,
    CardRole.TANK,
    CardRole.AIR_DEFENSE,
    CardRole.TANK_KILLER,
    CardRole.MINI_TANK,
    CardRole.SWARM,
    CardRole.CYCLE,
    CardRole.SPLASH,
)
MAX_ELIXIR_DIFFERENCE = 1
# Model-labelled: these cards work only in decks that are designed around them.
SPECIALIST_CARD_NAMES = frozenset(
    {"Clone", "Elixir Collector", "Freeze", "Goblin Curse", "Mirror", "Rage", "Sparky"}
)


def build_role_mask(pool: CardPool, roles: Collection[CardRole]) -> CardMask:
    """Return the cards that have any of `roles`."""
    return pool.build_mask(
        any(pool.catalog.has_role(card_id, role) for role in roles) for card_id in pool.card_ids
    )


def build_specialist_mask(pool: CardPool) -> CardMask:
    names = map(pool.catalog.get_name, pool.card_ids)
    return pool.build_mask(name in SPECIALIST_CARD_NAMES for name in names)


def build_substitute_mask(pool: CardPool) -> NDArray[np.bool_]:
    """Element `[a, b]` is true if the pool's card `b` can replace card `a`."""
    cards = [pool.catalog.get_card(card_id) for card_id in pool.card_ids]
    mask = np.zeros((len(cards), len(cards)), dtype=np.bool_)
    for index, card in enumerate(cards):
        if card is not None:
            main_role = _get_main_role(card)
            mask[index] = [
                other is not None and _can_replace(other, card, main_role) for other in cards
            ]
    mask &= pool.is_allowed & ~build_specialist_mask(pool)
    # The number of champions never rises, so a legal deck stays legal.
    return np.asarray(mask & (pool.is_champion[:, None] | ~pool.is_champion))


def _get_main_role(card: Card) -> CardRole | None:
    return next((role for role in ROLE_PRIORITY if role in card.roles), None)


def _can_replace(substitute: Card, card: Card, main_role: CardRole | None) -> bool:
    if substitute.type != card.type or substitute.elixir is None or card.elixir is None:
        return False
    return (
        abs(substitute.elixir - card.elixir) <= MAX_ELIXIR_DIFFERENCE
        and (main_role is None or main_role in substitute.roles)
        and (CardRole.TANK in card.roles or CardRole.TANK not in substitute.roles)
        # Another win condition makes another deck, so none is removed or added.
        and CardRole.WIN_CONDITION not in (*substitute.roles, *card.roles)
    )
