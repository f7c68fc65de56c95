"""A deck's key and elixir figures, which depend only on its card ids."""

import math
from collections.abc import Iterable

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck import DECK_SIZE

MIRROR_ELIXIR = 1.5
# The median cost of all cards; used for an id that the catalog does not contain yet.
UNKNOWN_CARD_ELIXIR = 4
CYCLE_CARD_COUNT = 4
DECK_KEY_PATTERN = rf"^[0-9]{{1,9}}(-[0-9]{{1,9}}){{{DECK_SIZE - 1}}}$"


def build_deck_key(card_ids: Iterable[int]) -> str:
    return "-".join(str(card_id) for card_id in sorted(card_ids))


def parse_deck_key(deck_key: str) -> list[int]:
    """Return the sorted ids; raise `ValueError` unless there are `DECK_SIZE` different ones."""
    card_ids = sorted(int(part) for part in deck_key.split("-"))
    if len(card_ids) != DECK_SIZE or len(set(card_ids)) != DECK_SIZE:
        raise ValueError(f"a deck key has {DECK_SIZE} different card ids joined with '-'")
    return card_ids


def get_elixir_cost(card_id: int, catalog: CardCatalog) -> float:
    card = catalog.get_card(card_id)
    if card is None:
        return UNKNOWN_CARD_ELIXIR
    return MIRROR_ELIXIR if card.elixir is None else card.elixir


def calculate_average_elixir(card_ids: Iterable[int], catalog: CardCatalog) -> float:
    """Return the mean cost, rounded half up to one decimal; 0 for no cards."""
    costs = [get_elixir_cost(card_id, catalog) for card_id in card_ids]
    return math.floor(sum(costs) * 10 / len(costs) + 0.5) / 10 if costs else 0


def calculate_four_card_cycle(card_ids: Iterable[int], catalog: CardCatalog) -> float:
    """Return the cost of the four cheapest cards: the least elixir to get a card back in hand."""
    costs = sorted(get_elixir_cost(card_id, catalog) for card_id in card_ids)
    return sum(costs[:CYCLE_CARD_COUNT])
