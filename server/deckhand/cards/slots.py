"""The game's slot rules: which cards a deck may hold, and in which order."""

from collections.abc import Collection, Sequence

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck import DECK_SIZE, DeckCard

EVOLUTION_SLOT = 0
HERO_SLOT = 1
WILD_SLOT = 2
MAX_CHAMPIONS = 2


def count_champions(card_ids: Collection[int], catalog: CardCatalog) -> int:
    return sum(catalog.is_champion(card_id) for card_id in card_ids)


def is_legal_deck(card_ids: Collection[int], catalog: CardCatalog) -> bool:
    has_distinct_cards = len(card_ids) == len(set(card_ids)) == DECK_SIZE
    return has_distinct_cards and count_champions(card_ids, catalog) <= MAX_CHAMPIONS


def arrange_deck(cards: Sequence[DeckCard], catalog: CardCatalog) -> list[DeckCard]:
    """Return `cards` in slot order: evolution, hero or champion, wild, then the rest.

    Champions are assigned first, because the game drops one outside a special slot. Other cards
    get special slots in the order given; a form that gets none reverts to the base card.
    """
    card_by_slot: dict[int, DeckCard] = {}
    ordinary_cards = []
    for card in sorted(cards, key=lambda card: _get_assignment_priority(card, catalog)):
        free_slots = [slot for slot in _list_slots(card, catalog) if slot not in card_by_slot]
        if free_slots:
            card_by_slot[free_slots[0]] = _fit_form_to_slot(card, free_slots[0])
        else:
            ordinary_cards.append(DeckCard(card_id=card.card_id))
    for slot, card in sorted(card_by_slot.items()):
        ordinary_cards.insert(slot, card)
    return ordinary_cards


def _get_assignment_priority(card: DeckCard, catalog: CardCatalog) -> tuple[bool, int]:
    is_champion = catalog.is_champion(card.card_id)
    return not is_champion, -card.evolution_level if is_champion else 0


def _list_slots(card: DeckCard, catalog: CardCatalog) -> list[int]:
    if catalog.is_champion(card.card_id):
        # Only the wild slot accepts a card that is both a champion and an evolution.
        return [WILD_SLOT, HERO_SLOT] if card.evolution_level else [HERO_SLOT, WILD_SLOT]
    return [
        *([EVOLUTION_SLOT] if card.evolution_level else []),
        *([HERO_SLOT] if card.is_hero else []),
        *([WILD_SLOT] if card.evolution_level or card.is_hero else []),
    ]


def _fit_form_to_slot(card: DeckCard, slot: int) -> DeckCard:
    """A card with both forms plays as its evolution, except in the hero slot."""
    if slot == HERO_SLOT or not card.evolution_level:
        return DeckCard(card_id=card.card_id, is_hero=card.is_hero)
    return DeckCard(card_id=card.card_id, evolution_level=1)
