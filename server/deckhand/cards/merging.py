"""Applies the game API's card list and the forms seen in battles to the bundled catalog."""

from collections.abc import Collection

from deckhand.cards.schemas import Card, CardList, TowerTroop
from deckhand.game_api.card_payloads import EVOLUTION_BIT, HERO_BIT, CatalogCard, GameCatalog


def merge_game_catalog(card_list: CardList, game_catalog: GameCatalog) -> CardList:
    """Add new cards and update known ones. No card or form is removed: the API's list can lag."""
    card_by_id = {card.id: card for card in card_list.items}
    for game_card in game_catalog.items:
        card_by_id[game_card.id] = _merge_card(card_by_id.get(game_card.id), game_card)
    troop_by_id = {troop.id: troop for troop in card_list.tower_troops}
    for troop in game_catalog.support_items:
        troop_by_id[troop.id] = TowerTroop(
            id=troop.id, name=troop.name, rarity=troop.rarity, icon_url=troop.icon_urls.medium
        )
    return CardList(
        items=sorted(card_by_id.values(), key=lambda card: card.id),
        tower_troops=sorted(troop_by_id.values(), key=lambda troop: troop.id),
    )


def merge_observed_forms(card_list: CardList, forms: Collection[tuple[int, int]]) -> CardList:
    """`forms` holds pairs of card id and form bit."""
    cards = [
        card.model_copy(
            update={
                "has_evolution": card.has_evolution or (card.id, EVOLUTION_BIT) in forms,
                "has_hero": card.has_hero or (card.id, HERO_BIT) in forms,
            }
        )
        for card in card_list.items
    ]
    return CardList(items=cards, tower_troops=card_list.tower_troops)


def _merge_card(known_card: Card | None, game_card: CatalogCard) -> Card:
    return Card(
        id=game_card.id,
        # Archetype rules and deck names refer to cards by their bundled names.
        name=known_card.name if known_card else game_card.name,
        elixir=game_card.elixir_cost,
        rarity=game_card.rarity,
        type=known_card.type if known_card else None,
        icon_url=game_card.icon_urls.medium,
        has_evolution=game_card.has_evolution or bool(known_card and known_card.has_evolution),
        has_hero=game_card.has_hero or bool(known_card and known_card.has_hero),
        unlock_arena=known_card.unlock_arena if known_card else None,
        roles=known_card.roles if known_card else [],
    )
