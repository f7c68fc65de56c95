"""Generates candidate decks and selects the best disjoint ones."""

import numpy as np
from numpy.typing import NDArray

from deckhand.builder.card_pool import CardMask
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.schemas import CardRole
from deckhand.war_decks.adapter import DeckAdapter
from deckhand.war_decks.card_roles import build_role_mask
from deckhand.war_decks.completion import count_missing_cards, fill_decks, remove_cards
from deckhand.war_decks.estimator import DeckEstimator
from deckhand.war_decks.solver import select_disjoint_decks
from deckhand.win_model.vocabulary import CardIndexes

START_DECK_COUNT = 12
DECKS_PER_STEP = 4
# Above the rounding error of a score, so that equal decks never replace each other.
MIN_IMPROVEMENT = 1e-9
NO_DECKS: CardIndexes = np.empty((0, DECK_SIZE), dtype=np.uint8)


class DeckSearch:
    """Arrays of decks have one row of card indexes per deck."""

    def __init__(self, estimator: DeckEstimator) -> None:
        self._estimator = estimator
        self._pool = estimator.pool
        self._adapter = DeckAdapter(estimator)
        self._is_win_condition = build_role_mask(self._pool, {CardRole.WIN_CONDITION})

    def find_best_decks(self, is_available: CardMask, deck_count: int) -> CardIndexes:
        """Return `deck_count` disjoint decks. `count_missing_cards` must be 0."""
        if deck_count == 0:
            return NO_DECKS
        candidates = self.generate_candidates(is_available, deck_count)
        scores = self._estimator.score_decks(candidates)
        decks = candidates[select_disjoint_decks(candidates, scores, deck_count)]
        return self._improve_decks(decks, is_available)

    def generate_candidates(self, is_available: CardMask, deck_count: int) -> CardIndexes:
        """The result includes the greedy selection, so the solver always has a solution."""
        filled_decks = fill_decks(self._pool, is_available, deck_count)
        partial_sets = [
            *(filled_decks[:count] for count in range(1, deck_count + 1)),
            *self.rank_decks(is_available)[:START_DECK_COUNT, None],
        ]
        groups = [self.select_greedily(is_available, deck_count), *partial_sets]
        for decks in partial_sets:
            is_remaining = remove_cards(is_available, decks)
            for _ in range(deck_count - len(decks)):
                next_decks = self.rank_decks(is_remaining)[:DECKS_PER_STEP]
                groups.append(next_decks)
                is_remaining = remove_cards(is_remaining, next_decks[:1])
        return np.unique(np.sort(np.concatenate(groups), axis=1), axis=0)

    def select_greedily(self, is_available: CardMask, deck_count: int) -> CardIndexes:
        """Take the best deck of the remaining cards each time; use Fill when there is none."""
        if deck_count == 0:
            return NO_DECKS
        deck = self.rank_decks(is_available)[:1]
        is_remaining = remove_cards(is_available, deck)
        if len(deck) == 0 or count_missing_cards(self._pool, is_remaining, deck_count - 1):
            return fill_decks(self._pool, is_available, deck_count)
        return np.concatenate([deck, self.select_greedily(is_remaining, deck_count - 1)])

    def rank_decks(self, is_available: CardMask) -> CardIndexes:
        """Return the best adapted meta deck of each win condition, best first."""
        decks = self._adapter.adapt_decks(is_available)
        decks = decks[np.argsort(-self._estimator.score_decks(decks), kind="stable")]
        _, first_rows = np.unique(self._find_win_conditions(decks), return_index=True)
        return decks[np.sort(first_rows)]

    def list_alternatives(self, decks: CardIndexes, row: int, is_usable: CardMask) -> CardIndexes:
        """Return the decks with another win condition that can replace `decks[row]`, best first."""
        ranked_decks = self.rank_decks(remove_cards(is_usable, np.delete(decks, row, axis=0)))
        win_condition = self._find_win_conditions(decks)[row]
        return np.asarray(ranked_decks[self._find_win_conditions(ranked_decks) != win_condition])

    def _find_win_conditions(self, decks: CardIndexes) -> NDArray[np.intp]:
        """Return the highest card index among each deck's win conditions, or -1."""
        indexes = np.where(self._is_win_condition[decks], decks.astype(np.intp), -1)
        return np.asarray(indexes.max(axis=1))

    def _improve_decks(self, decks: CardIndexes, is_available: CardMask) -> CardIndexes:
        """Replace single decks until no meta deck fits the cards that the others leave better."""
        for row in range(len(decks)):
            other_decks = np.delete(decks, row, axis=0)
            best_deck = self.rank_decks(remove_cards(is_available, other_decks))[:1]
            scores = self._estimator.score_decks(np.concatenate([decks[row, None], best_deck]))
            if scores[-1] > scores[0] + MIN_IMPROVEMENT:
                return self._improve_decks(np.concatenate([other_decks, best_deck]), is_available)
        return decks
