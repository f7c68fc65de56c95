from collections.abc import Iterable
from statistics import fmean

from deckhand.players.schemas import OwnedCard

# Two decks' worth: the cards in which the player has invested.
USUAL_LEVEL_CARD_COUNT = 16


class PlayerCollection:
    def __init__(self, cards: Iterable[OwnedCard]) -> None:
        self.card_by_id = {card.card_id: card for card in cards}
        levels = sorted(card.level for card in self.card_by_id.values())
        self.usual_level = fmean(levels[-USUAL_LEVEL_CARD_COUNT:] or [0])

    def get_level_gap(self, card_id: int) -> float:
        """Return the card's level minus `usual_level`; 0 for a card that is not owned."""
        card = self.card_by_id.get(card_id)
        return card.level - self.usual_level if card else 0.0
