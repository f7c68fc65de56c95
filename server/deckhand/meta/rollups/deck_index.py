"""Every deck of the period with its outcomes."""

from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import NDArray

from deckhand.cards.deck import DECK_SIZE
from deckhand.meta.win_rates import Outcomes, count_outcomes
from deckhand.win_model.vocabulary import CardIndexes

NOT_FOUND = -1

PackedDecks = NDArray[np.uint64]


@dataclass(frozen=True)
class DeckIndex:
    """One row per distinct deck, in ascending order of `pack_decks`."""

    card_indexes: CardIndexes
    outcomes: Outcomes

    @classmethod
    def from_battles(cls, decks: CardIndexes, outcomes: NDArray[np.uint8]) -> Self:
        packed_decks, deck_rows = np.unique(pack_decks(decks), return_inverse=True)
        return cls(
            card_indexes=packed_decks.view(np.uint8).reshape(-1, DECK_SIZE),
            outcomes=count_outcomes(outcomes, (deck_rows, len(packed_decks))),
        )

    def find_rows(self, decks: CardIndexes) -> NDArray[np.intp]:
        """Return the row of each deck, whatever its card order, or `NOT_FOUND`."""
        return find_decks(self.card_indexes, decks)


def pack_slots(decks: CardIndexes) -> PackedDecks:
    """Reinterpret each row of eight bytes as one integer."""
    return np.ascontiguousarray(decks).view("<u8").ravel()


def pack_decks(decks: CardIndexes) -> PackedDecks:
    """Return one integer per deck that is the same for every order of its cards."""
    return pack_slots(np.sort(decks, axis=1))


def find_decks(sorted_decks: CardIndexes, decks: CardIndexes) -> NDArray[np.intp]:
    """Search for `decks` in `sorted_decks`, a subset of a `DeckIndex`'s rows in their order."""
    if len(sorted_decks) == 0:
        return np.full(len(decks), NOT_FOUND)
    known, searched = pack_slots(sorted_decks), pack_decks(decks)
    rows = np.searchsorted(known, searched).clip(max=len(known) - 1)
    return np.where(known[rows] == searched, rows, NOT_FOUND)
