"""Maps card ids to one-byte indexes, so that a deck fits in one 64-bit integer."""

from collections.abc import Iterable

import numpy as np
from numpy.typing import ArrayLike, NDArray

CardIndexes = NDArray[np.uint8]

# One value of a byte is reserved for `unknown_index`.
MAX_CARD_COUNT = 255


class CardVocabulary:
    def __init__(self, card_ids: Iterable[int]) -> None:
        """Index the first `MAX_CARD_COUNT` distinct `card_ids` in the given order."""
        distinct_ids = list(dict.fromkeys(card_ids))[:MAX_CARD_COUNT]
        self.card_ids: NDArray[np.int64] = np.array(distinct_ids, dtype=np.int64)
        self.card_count = len(distinct_ids)
        self.unknown_index = self.card_count
        self._index_by_id = {card_id: index for index, card_id in enumerate(distinct_ids)}
        order = np.argsort(self.card_ids)
        # The trailing entries receive the ids that are greater than every known id.
        self._sorted_ids = np.append(self.card_ids[order], -1)
        self._sorted_indexes = np.append(order, self.unknown_index).astype(np.uint8)

    def get_index(self, card_id: int) -> int:
        """Return `unknown_index` for an unknown id."""
        return self._index_by_id.get(card_id, self.unknown_index)

    def get_indexes(self, card_ids: ArrayLike) -> CardIndexes:
        """Return an array shaped like `card_ids`, with `unknown_index` for unknown ids."""
        ids = np.asarray(card_ids, dtype=np.int64)
        positions = self._sorted_ids[:-1].searchsorted(ids)
        is_known = self._sorted_ids[positions] == ids
        return np.where(is_known, self._sorted_indexes[positions], np.uint8(self.unknown_index))

    def get_ids(self, card_indexes: NDArray[np.integer]) -> list[int]:
        card_ids: list[int] = self.card_ids[card_indexes].tolist()
        return card_ids
