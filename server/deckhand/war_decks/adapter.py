"""Adapts meta decks to the cards that are available and upgraded."""

import numpy as np

from deckhand.builder.card_pool import COLLECTION_WEIGHT, CardMask
from deckhand.cards.deck import DECK_SIZE
from deckhand.war_decks.card_roles import build_substitute_mask
from deckhand.war_decks.estimator import MAX_CHANGED_CARDS, DeckEstimator
from deckhand.win_model.model import FloatArray
from deckhand.win_model.vocabulary import CardIndexes

SUBSTITUTES_PER_SLOT = 6
# An available card is replaced only by one whose level and forms add this much win rate.
MIN_SUBSTITUTE_GAIN = 0.02


class DeckAdapter:
    def __init__(self, estimator: DeckEstimator) -> None:
        pool = estimator.pool
        self._decks = estimator.meta_decks
        self._card_values = pool.estimate_win_rate_changes([])

        # The axes are deck, slot and substitute.
        preferences = np.where(
            build_substitute_mask(pool)[self._decks],
            _calculate_slot_fits(pool.index.pair_outcomes.sum(axis=2), self._decks)
            + COLLECTION_WEIGHT * self._card_values,
            -np.inf,
        )
        np.put_along_axis(preferences, self._decks[:, None, :], -np.inf, axis=2)
        self._substitutes = np.argsort(-preferences, axis=2)[:, :, :SUBSTITUTES_PER_SLOT]
        self._is_substitute = np.isfinite(np.take_along_axis(preferences, self._substitutes, 2))

    def adapt_decks(self, is_available: CardMask) -> CardIndexes:
        """Return each meta deck that `MAX_CHANGED_CARDS` swaps can make of available cards."""
        is_near = (~is_available[self._decks]).sum(axis=1) <= MAX_CHANGED_CARDS
        decks, substitutes = self._decks[is_near], self._substitutes[is_near]
        is_option = self._is_substitute[is_near] & is_available[substitutes]
        for _ in range(MAX_CHANGED_CARDS):
            best_cards = np.take_along_axis(substitutes, is_option.argmax(axis=2)[..., None], 2)
            best_cards = best_cards[..., 0]
            gains = self._card_values[best_cards] - self._card_values[decks]
            gains[~is_available[decks]] = np.inf
            gains[~is_option.any(axis=2)] = -np.inf
            rows = np.flatnonzero(gains.max(axis=1) >= MIN_SUBSTITUTE_GAIN)
            slots = gains[rows].argmax(axis=1)
            decks[rows, slots] = best_cards[rows, slots]
            is_option[rows, slots] = False
            is_option[rows] &= substitutes[rows] != decks[rows, slots, None, None]
        return np.asarray(decks[is_available[decks].all(axis=1)])


def _calculate_slot_fits(pair_battles: FloatArray, decks: CardIndexes) -> FloatArray:
    """Return each card's mean log count of battles beside a slot's seven other cards."""
    log_counts = np.log1p(pair_battles)[decks]
    return np.asarray((log_counts.sum(axis=1, keepdims=True) - log_counts) / (DECK_SIZE - 1))
