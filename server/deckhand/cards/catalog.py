"""Look-ups in the list of cards and tower troops."""

from functools import cache
from pathlib import Path

from deckhand.cards.schemas import Card, CardList, CardRole

DATA_DIRECTORY = Path(__file__).parent / "data"
DEFAULT_TOWER_TROOP_ID = 159000000
UNKNOWN_CARD_NAME = "Unknown card"


class CardCatalog:
    """Every method that takes a `card_id` accepts ids that the catalog does not contain."""

    def __init__(self, card_list: CardList) -> None:
        self.card_list = card_list
        self.cards = card_list.items
        self.tower_troops = card_list.tower_troops
        self._card_by_id = {card.id: card for card in self.cards}
        self.champion_ids = frozenset(card.id for card in self.cards if card.rarity == "champion")
        self._card_id_by_name = {card.name: card.id for card in self.cards}

    def get_card(self, card_id: int) -> Card | None:
        return self._card_by_id.get(card_id)

    def get_card_id(self, name: str) -> int:
        """Raise `KeyError` unless `name` is a card's exact English name."""
        return self._card_id_by_name[name]

    def get_name(self, card_id: int) -> str:
        card = self.get_card(card_id)
        return card.name if card else UNKNOWN_CARD_NAME

    def has_role(self, card_id: int, role: CardRole) -> bool:
        card = self.get_card(card_id)
        return card is not None and role in card.roles

    def is_champion(self, card_id: int) -> bool:
        return card_id in self.champion_ids


@cache
def get_bundled_catalog() -> CardCatalog:
    """Return the catalog as of this release. `service.load_catalog` adds later changes."""
    return CardCatalog(CardList.model_validate_json((DATA_DIRECTORY / "cards.json").read_bytes()))
