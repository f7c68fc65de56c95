"""The bundled catalog as arrays. The simulator identifies a card by its index in `CARDS`."""

from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.cards.schemas import Card, CardRole
from deckhand.game_api.card_payloads import EVOLUTION_BIT, HERO_BIT, Rarity

IntArray = NDArray[np.int64]
FloatArray = NDArray[np.float64]
BoolArray = NDArray[np.bool_]

MIN_LEVEL_BY_RARITY: dict[Rarity, int] = {
    "common": 1,
    "rare": 3,
    "epic": 6,
    "legendary": 9,
    "champion": 11,
}

CARDS = get_bundled_catalog().cards
TOWER_TROOPS = get_bundled_catalog().tower_troops
CARD_COUNT = len(CARDS)
INDEX_BY_NAME = {card.name: index for index, card in enumerate(CARDS)}

ELIXIR_COSTS = np.array([card.elixir or 0 for card in CARDS])
MIN_LEVELS = np.array([MIN_LEVEL_BY_RARITY[card.rarity] for card in CARDS])
IS_CHAMPION = np.array([card.rarity == "champion" for card in CARDS])
IS_TANK = np.array([CardRole.TANK in card.roles for card in CARDS])
AVAILABLE_FORMS = np.array(
    [card.has_evolution * EVOLUTION_BIT + card.has_hero * HERO_BIT for card in CARDS]
)


def get_card_indexes(names: Iterable[str]) -> IntArray:
    return np.array([INDEX_BY_NAME[name] for name in names])


def _calculate_distance(card: Card, other: Card) -> float:
    if other is card:
        return np.inf
    role_difference = len(set(card.roles) ^ set(other.roles))
    elixir_difference = abs((card.elixir or 0) - (other.elixir or 0))
    return 3 * (card.type != other.type) + role_difference + 0.7 * elixir_difference


# Row i lists every card, from the most similar to card i to the least.
SUBSTITUTES = np.argsort(
    [[_calculate_distance(card, other) for other in CARDS] for card in CARDS], kind="stable"
)
