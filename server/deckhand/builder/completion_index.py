"""Finds the recorded decks that contain a set of cards."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from deckhand.battles.modes import MetaMode
from deckhand.meta.rollups.deck_index import DeckIndex
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.win_rates import LOW_DATA_BATTLES, Outcomes
from deckhand.win_model.model import FloatArray
from deckhand.win_model.vocabulary import CardIndexes

BITS_PER_BYTE = 8


class CompletionIndex:
    """One bitset over all decks per card. Outcome arrays end in (wins, losses, draws)."""

    def __init__(self, decks: DeckIndex, pair_outcomes: Outcomes) -> None:
        """`pair_outcomes[a, b]` covers the decks with both cards, and `[a, a]` those with one."""
        self.decks = decks
        self.card_count = len(pair_outcomes)
        self.pair_outcomes: FloatArray = pair_outcomes.astype(np.float64)
        self.card_outcomes: FloatArray = self.pair_outcomes.diagonal().T
        self.total_outcomes: FloatArray = decks.outcomes.sum(axis=0, dtype=np.float64)
        self.proven_rows = np.flatnonzero(decks.outcomes.sum(axis=1) >= LOW_DATA_BATTLES)
        self._bitsets = _build_bitsets(decks, self.card_count)

    def find_deck_rows(self, card_indexes: Sequence[int]) -> NDArray[np.intp]:
        """Return the rows of `decks` that contain all of `card_indexes`."""
        bitset = np.bitwise_and.reduce(self._bitsets[list(card_indexes)], axis=0)
        is_match = np.unpackbits(bitset, count=len(self.decks.outcomes), bitorder="little")
        return np.flatnonzero(is_match.view(np.bool_))

    def sum_outcomes_by_card(self, card_indexes: Sequence[int]) -> FloatArray:
        """Return, for each card, the outcomes of the decks that hold it and all `card_indexes`."""
        if len(card_indexes) == 0:
            return self.card_outcomes
        if len(card_indexes) == 1:
            return np.asarray(self.pair_outcomes[card_indexes[0]])
        rows = self.find_deck_rows(card_indexes)
        deck_cards = self.decks.card_indexes.take(rows, axis=0)
        outcomes = self.decks.outcomes.take(rows, axis=0)
        return np.stack([self._sum_by_card(deck_cards, counts) for counts in outcomes.T], axis=1)

    def _sum_by_card(self, deck_cards: CardIndexes, counts: NDArray[np.integer]) -> FloatArray:
        # Most decks were played once, so only one of their three outcome counts is not zero.
        rows = np.flatnonzero(counts)
        return np.bincount(
            deck_cards.take(rows, axis=0).ravel(),
            weights=counts[rows].repeat(deck_cards.shape[1]),
            minlength=self.card_count,
        ).astype(np.float64)


_index_by_mode: dict[MetaMode, CompletionIndex] = {}


def get_completion_index(snapshot: MetaSnapshot, mode: MetaMode) -> CompletionIndex:
    """Build the index on the first use of a snapshot's mode, replacing the previous snapshot's."""
    statistics = snapshot.modes[mode]
    index = _index_by_mode.get(mode)
    if index is None or index.decks is not statistics.decks:
        index = CompletionIndex(statistics.decks, statistics.cards.pair_outcomes)
        _index_by_mode[mode] = index
    return index


def _build_bitsets(decks: DeckIndex, card_count: int) -> NDArray[np.uint8]:
    byte_count = -(-len(decks.card_indexes) // BITS_PER_BYTE)
    bitsets = np.zeros((card_count, byte_count), dtype=np.uint8)
    for bit in range(BITS_PER_BYTE):
        deck_cards = decks.card_indexes[bit::BITS_PER_BYTE]
        bitsets[deck_cards, np.arange(len(deck_cards))[:, None]] |= 1 << bit
    return bitsets
