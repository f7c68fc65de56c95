"""The win model's design matrix.

Columns: one per card, one per unordered card pair, the level gap, the log owner. Swapping a
battle's sides negates all but the last. Each group is multiplied by its prior standard deviation,
so that a single unit L2 penalty regularises the groups differently.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from deckhand.cards.deck import DECK_SIZE
from deckhand.win_model.model import MAX_LEVEL_GAP
from deckhand.win_model.vocabulary import CardIndexes

# Prior standard deviations in log-odds, chosen by cross-validation on real ladder battles.
STRENGTH_SCALE = 0.07
MATCHUP_SCALE = 0.06
LEVEL_SCALE = 0.3
OWNER_SCALE = 0.3

ENTRIES_PER_ROW = 2 * DECK_SIZE + DECK_SIZE**2 + 2
CHUNK_ROWS = 20_000


@dataclass(frozen=True)
class TrainingBattles:
    """Decided battles, one per row."""

    decks: CardIndexes
    opponent_decks: CardIndexes
    level_gaps: NDArray[np.float32]
    is_ladder: NDArray[np.bool_]
    is_win: NDArray[np.bool_]


def build_pair_columns(card_count: int) -> tuple[NDArray[np.int32], NDArray[np.float32]]:
    """Return each ordered card pair's column and sign; a card against itself has sign 0."""
    first, second = np.triu_indices(card_count, k=1)
    columns = np.zeros((card_count, card_count), dtype=np.int32)
    columns[first, second] = columns[second, first] = card_count + np.arange(first.size)
    signs = np.zeros((card_count, card_count), dtype=np.float32)
    signs[first, second], signs[second, first] = 1, -1
    return columns, signs


def count_features(card_count: int) -> int:
    return card_count + card_count * (card_count - 1) // 2 + 2


def build_feature_matrix(battles: TrainingBattles, card_count: int) -> csr_array:
    """Fill preallocated float32 arrays in chunks: 656 bytes per battle and no second copy."""
    row_count, feature_count = len(battles.is_win), count_features(card_count)
    columns = np.empty((row_count, ENTRIES_PER_ROW), dtype=np.int32)
    values = np.empty((row_count, ENTRIES_PER_ROW), dtype=np.float32)
    own, opposing = slice(0, DECK_SIZE), slice(DECK_SIZE, 2 * DECK_SIZE)
    pairs = slice(2 * DECK_SIZE, -2)

    columns[:, own], values[:, own] = battles.decks, STRENGTH_SCALE
    columns[:, opposing], values[:, opposing] = battles.opponent_decks, -STRENGTH_SCALE
    columns[:, -2:] = feature_count - 2, feature_count - 1
    values[:, -2] = LEVEL_SCALE * np.clip(battles.level_gaps, -MAX_LEVEL_GAP, MAX_LEVEL_GAP)
    values[:, -1] = OWNER_SCALE * battles.is_ladder

    pair_columns, pair_signs = build_pair_columns(card_count)
    for start in range(0, row_count, CHUNK_ROWS):
        rows = slice(start, start + CHUNK_ROWS)
        first_cells = battles.decks[rows, :, None].astype(np.intp) * card_count
        cells = (first_cells + battles.opponent_decks[rows, None, :]).reshape(-1, DECK_SIZE**2)
        columns[rows, pairs] = pair_columns.take(cells)
        values[rows, pairs] = MATCHUP_SCALE * pair_signs.take(cells)

    row_starts = np.arange(row_count + 1, dtype=np.int32) * ENTRIES_PER_ROW
    return csr_array(
        (values.ravel(), columns.ravel(), row_starts), shape=(row_count, feature_count)
    )
