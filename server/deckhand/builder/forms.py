"""Which evolutions and heroes a deck can use, and what they are worth."""

from collections.abc import Sequence
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from deckhand.battles.modes import MetaMode
from deckhand.builder.collection import PlayerCollection
from deckhand.builder.ranking import shrink_outcomes
from deckhand.cards.deck import DeckCard
from deckhand.cards.slots import arrange_deck
from deckhand.meta.rollups.cards import FORM_AXIS
from deckhand.meta.schemas import CardFormName
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.win_model.model import FloatArray

BASE, EVOLUTION, HERO = range(len(FORM_AXIS))
SPECIAL_SLOT_COUNT = 3
MAX_SLOTS_PER_FORM = 2
# Players who own a form always use it, so a low share of base play understates the base card.
MIN_PLAYABLE_SHARE = 0.25


class CardForms:
    """Arrays are indexed by card, then by form. Without a collection every form is available."""

    def __init__(
        self, snapshot: MetaSnapshot, mode: MetaMode, collection: PlayerCollection | None
    ) -> None:
        self._snapshot = snapshot
        self._collection = collection
        self._statistics = snapshot.modes[mode]
        self._outcomes = self._statistics.cards.form_outcomes
        self._battles = self._outcomes.sum(axis=2)

    def select_form(self, card_id: int) -> CardFormName:
        """Return the most played special form that is available, else `base`."""
        _, has_evolution, has_hero = self._get_availability(card_id)
        battles = self._get_battles(card_id)
        if has_hero and (not has_evolution or battles[HERO] > battles[EVOLUTION]):
            return "hero"
        return "evolution" if has_evolution else "base"

    def arrange_cards(self, card_ids: Sequence[int]) -> list[DeckCard]:
        """Give the special slots to the cards that are most often played in a special form."""
        cards = [
            DeckCard(
                card_id=card_id,
                evolution_level=1 if self.select_form(card_id) == "evolution" else 0,
                is_hero=self._get_availability(card_id)[HERO],
            )
            for card_id in sorted(card_ids, key=self._get_base_share)
        ]
        return arrange_deck(cards, self._snapshot.catalog)

    def get_playable_shares(self, card_ids: Sequence[int]) -> FloatArray:
        """Return the share of each card's battles in forms that it can have beside `card_ids`."""
        playable_battles = (self._battles * self._find_playable_forms(card_ids)).sum(axis=1)
        shares = (playable_battles + 1) / (self._battles.sum(axis=1) + 1)
        return np.asarray(np.maximum(shares, MIN_PLAYABLE_SHARE))

    def estimate_win_rate_changes(self, card_ids: Sequence[int]) -> FloatArray:
        """Return the shrunk win rate of each card's best playable form, minus that of the card."""
        card_rates = shrink_outcomes(self._outcomes.sum(axis=1), self._statistics.average_win_rate)
        changes = shrink_outcomes(self._outcomes, card_rates[:, None]) - card_rates[:, None]
        # A form is never a disadvantage, so a change with the other sign is noise.
        changes[:, BASE] = np.minimum(changes[:, BASE], 0)
        changes[:, EVOLUTION:] = np.maximum(changes[:, EVOLUTION:], 0)
        return np.asarray(np.where(self._find_playable_forms(card_ids), changes, -1).max(axis=1))

    def _find_playable_forms(self, card_ids: Sequence[int]) -> NDArray[np.bool_]:
        cards = self.arrange_cards(card_ids)
        is_evolution = [card.evolution_level == 1 for card in cards]
        is_hero = [
            card.is_hero or self._snapshot.catalog.is_champion(card.card_id) for card in cards
        ]
        has_free_slot = np.logical_or(is_evolution, is_hero).sum() < SPECIAL_SLOT_COUNT
        has_slot = [
            True,
            has_free_slot and sum(is_evolution) < MAX_SLOTS_PER_FORM,
            has_free_slot and sum(is_hero) < MAX_SLOTS_PER_FORM,
        ]
        return np.asarray(self._availability & np.array(has_slot))

    @cached_property
    def _availability(self) -> NDArray[np.bool_]:
        card_ids = self._snapshot.vocabulary.card_ids.tolist()
        return np.array([self._get_availability(card_id) for card_id in card_ids])

    def _get_availability(self, card_id: int) -> tuple[bool, bool, bool]:
        if self._collection is not None:
            owned_card = self._collection.card_by_id.get(card_id)
            if owned_card is not None:
                return True, owned_card.evolution_level == 1, owned_card.is_hero
        elif card := self._snapshot.catalog.get_card(card_id):
            return True, card.has_evolution, card.has_hero
        return True, False, False

    def _get_battles(self, card_id: int) -> list[int]:
        index = self._snapshot.vocabulary.get_index(card_id)
        is_known = index < len(self._battles)
        battles: list[int] = self._battles[index].tolist() if is_known else [0] * len(FORM_AXIS)
        return battles

    def _get_base_share(self, card_id: int) -> float:
        battles = self._get_battles(card_id)
        return (battles[BASE] + 1) / (sum(battles) + 1)
