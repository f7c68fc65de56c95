"""The deck representation that all responses share."""

from typing import Literal

from deckhand.schemas import ApiModel

DECK_SIZE = 8
# The bound on a card id in a request. A deck key allows nine digits per card.
MAX_CARD_ID = 999_999_999


class DeckCard(ApiModel):
    """A card in the form in which it is played."""

    card_id: int
    evolution_level: Literal[0, 1] = 0
    is_hero: bool = False


class Deck(ApiModel):
    """`cards` is in slot order."""

    cards: list[DeckCard]
    tower_troop_id: int | None
