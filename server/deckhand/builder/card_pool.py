"""The cards and forms from which a deck may be completed."""

from collections.abc import Collection, Iterable, Sequence

import numpy as np
from numpy.typing import NDArray

from deckhand.battles.modes import MetaMode
from deckhand.builder.collection import PlayerCollection
from deckhand.builder.completion_index import get_completion_index
from deckhand.builder.forms import CardForms
from deckhand.builder.ranking import CardScores, score_cards
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.slots import MAX_CHAMPIONS, count_champions
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.win_model.model import FloatArray

CardMask = NDArray[np.bool_]

# A level or form effect is not subject to the sampling noise of a deck's win rate, so it weighs
# three times as much: 2.3 points count as much as being paired twice as often.
COLLECTION_WEIGHT = 30


class CardPool:
    """Arrays are indexed by the snapshot's card vocabulary."""

    def __init__(
        self,
        snapshot: MetaSnapshot,
        mode: MetaMode,
        *,
        collection: PlayerCollection | None = None,
        allowed_card_ids: Collection[int] | None = None,
        excluded_card_ids: Collection[int] = (),
    ) -> None:
        """A `collection` limits the pool to owned cards and weights them by level and forms."""
        self.snapshot = snapshot
        self.mode = mode
        self.catalog = snapshot.catalog
        self.collection = collection
        self.card_ids: list[int] = snapshot.vocabulary.card_ids.tolist()
        self.index = get_completion_index(snapshot, mode)
        self.forms = CardForms(snapshot, mode, collection)

        pool_ids = {card.id for card in self.catalog.cards}.difference(excluded_card_ids)
        if allowed_card_ids is not None:
            pool_ids.intersection_update(allowed_card_ids)
        if collection is not None:
            pool_ids.intersection_update(collection.card_by_id)
        self.is_allowed = self.build_mask([card_id in pool_ids for card_id in self.card_ids])
        self.is_champion = self.build_mask(map(self.catalog.is_champion, self.card_ids))
        self.level_gaps = self._calculate_level_gaps()

    @staticmethod
    def build_mask(flags: Iterable[bool]) -> CardMask:
        return np.fromiter(flags, dtype=np.bool_)

    def get_known_indexes(self, card_ids: Sequence[int]) -> list[int]:
        vocabulary = self.snapshot.vocabulary
        indexes = map(vocabulary.get_index, card_ids)
        return [index for index in indexes if index != vocabulary.unknown_index]

    def find_candidates(self, card_ids: Sequence[int]) -> CardMask:
        """Return the cards that can legally join `card_ids`."""
        is_candidate = self.is_allowed.copy()
        is_candidate[self.get_known_indexes(card_ids)] = False
        if count_champions(card_ids, self.catalog) >= MAX_CHAMPIONS:
            is_candidate &= ~self.is_champion
        return is_candidate

    def score_next_cards(self, card_ids: Sequence[int]) -> CardScores:
        """Score every card as the next one; with a collection, as the player would play it."""
        card_scores = score_cards(self.index, self.get_known_indexes(card_ids))
        if self.collection is not None:
            card_scores.scores[:] += COLLECTION_WEIGHT * self.estimate_win_rate_changes(card_ids)
            card_scores.scores[:] += np.log(self.forms.get_playable_shares(card_ids))
        return card_scores

    def estimate_win_rate_changes(self, card_ids: Sequence[int]) -> FloatArray:
        """Return what each card's level and forms add to the win rate of a deck with `card_ids`."""
        if self.collection is None:
            return np.zeros(len(self.card_ids))
        # One card moves the deck's mean level by an eighth of its own gap.
        change_per_level = self.snapshot.win_model.adjust_for_levels(0.5, 1 / DECK_SIZE) - 0.5
        level_changes = max(change_per_level, 0) * self.level_gaps
        return level_changes + self.forms.estimate_win_rate_changes(card_ids)

    def _calculate_level_gaps(self) -> FloatArray:
        # Classic plays every card at the same level.
        if self.collection is None or self.mode == MetaMode.CLASSIC:
            return np.zeros(len(self.card_ids))
        return np.array([self.collection.get_level_gap(card_id) for card_id in self.card_ids])
