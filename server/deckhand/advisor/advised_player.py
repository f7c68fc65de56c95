"""The standard that a player's current deck sets for other decks."""

import math
from collections.abc import Sequence
from statistics import fmean

from deckhand.advisor.schemas import UpgradeStep
from deckhand.battles.modes import MetaMode
from deckhand.builder.card_pool import CardPool
from deckhand.builder.collection import PlayerCollection
from deckhand.builder.deck_balance import MAX_LEVEL_DEFICIT
from deckhand.cards.deck import DeckCard
from deckhand.cards.upgrade_costs import get_upgrade_cost
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.schemas import PlayerProfile


class AdvisedPlayer:
    def __init__(self, profile: PlayerProfile, snapshot: MetaSnapshot) -> None:
        self.profile = profile
        self.snapshot = snapshot
        # A card that is newer than the snapshot has no rarity, and so no upgrade cost.
        collection = PlayerCollection(
            card for card in profile.cards if snapshot.catalog.get_card(card.card_id)
        )
        self.card_by_id = collection.card_by_id
        deck_cards = profile.current_deck.cards if profile.current_deck else []
        self.current_card_ids = [
            card.card_id for card in deck_cards if card.card_id in self.card_by_id
        ]
        # Battles can cap or raise levels, so these come from the collection.
        levels = [self.card_by_id[card_id].level for card_id in self.current_card_ids]
        usual_level = fmean(levels) if levels else collection.usual_level
        ladder_players = snapshot.modes[MetaMode.LADDER].players
        self.opponent_level = ladder_players.get_opponent_level(profile.trophies)
        # Without a measured level, opponents are assumed to match the player.
        self.reference_level = usual_level if self.opponent_level is None else self.opponent_level
        self.min_level = max(1, math.ceil(usual_level - MAX_LEVEL_DEFICIT))
        self.upgraded_card_ids = {
            card.card_id for card in self.card_by_id.values() if card.level >= self.min_level
        }
        self.pool = CardPool(
            snapshot,
            MetaMode.LADDER,
            collection=collection,
            allowed_card_ids=self.upgraded_card_ids,
            # Mirror, the card without a cost, only suits decks that are designed around it.
            excluded_card_ids=[card.id for card in snapshot.catalog.cards if card.elixir is None],
        )
        self.special_card_count = self.count_special_cards(
            self.pool.forms.arrange_cards(self.current_card_ids)
        )

    def count_special_cards(self, cards: Sequence[DeckCard]) -> int:
        """Count the evolutions, heroes and champions."""
        return sum(
            card.evolution_level == 1
            or card.is_hero
            or self.snapshot.catalog.is_champion(card.card_id)
            for card in cards
        )

    def owns_form(self, card: DeckCard) -> bool:
        owned_card = self.card_by_id.get(card.card_id)
        if card.evolution_level:
            return owned_card is not None and owned_card.evolution_level == 1
        return not card.is_hero or (owned_card is not None and owned_card.is_hero)

    def plan_upgrade(self, card_id: int) -> UpgradeStep | None:
        """Return the step to the next level, or to `min_level` if that is higher.

        `card_id` must be owned. Return `None` at the maximum level.
        """
        owned_card = self.card_by_id[card_id]
        card = self.snapshot.catalog.get_card(card_id)
        assert card is not None
        levels = range(owned_card.level, max(owned_card.level + 1, self.min_level))
        costs = [cost for level in levels if (cost := get_upgrade_cost(card.rarity, level))]
        if not costs:
            return None
        return UpgradeStep(
            card_id=card_id,
            level=owned_card.level,
            target_level=levels.stop,
            copies_held=owned_card.count,
            copies_needed=sum(cost.copies for cost in costs),
            gold=sum(cost.gold for cost in costs),
        )
