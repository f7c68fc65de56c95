"""A profile's cards and tower troops."""

from deckhand.cards.mastery import get_mastery_badge_name
from deckhand.cards.upgrade_costs import get_upgrade_cost
from deckhand.game_api.card_payloads import MAX_LEVEL
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.players.schemas import OwnedCard, OwnedTowerTroop


def build_owned_cards(player: GamePlayer) -> list[OwnedCard]:
    level_by_badge = {badge.name: badge.level for badge in player.badges}
    return [
        OwnedCard(
            card_id=card.id,
            level=card.level,
            max_level=MAX_LEVEL,
            evolution_level=1 if card.owns_evolution else 0,
            is_hero=card.owns_hero,
            mastery_level=level_by_badge.get(get_mastery_badge_name(card.id, card.name), 0),
            count=card.count,
            next_upgrade=get_upgrade_cost(card.rarity, card.level),
        )
        for card in player.cards
    ]


def build_owned_tower_troops(player: GamePlayer) -> list[OwnedTowerTroop]:
    return [
        OwnedTowerTroop(
            tower_troop_id=troop.id, level=troop.level, max_level=MAX_LEVEL, count=troop.count
        )
        for troop in player.support_cards
    ]
