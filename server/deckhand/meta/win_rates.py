"""Counting outcomes, and the win rates derived from the counts."""

import math
from typing import TypedDict, TypeVar

import numpy as np
from numpy.typing import NDArray

from deckhand.meta.schemas import WinRecord
from deckhand.win_model.model import FloatArray

# The last axis of an `Outcomes` array holds the counts of wins, losses and draws.
Outcomes = NDArray[np.int32]
WIN, LOSS, DRAW = range(3)
OUTCOME_COUNT = 3

LOW_DATA_BATTLES = 200
# The weight of the prior: it corresponds to true win rates that vary by about 3 points.
PRIOR_BATTLES = 300
Z_SCORE_95 = 1.96
CELLS_PER_CHUNK = 4_000_000

Counts = TypeVar("Counts", float, FloatArray)


class RecordFields(TypedDict):
    """The fields of `schemas.WinRecord`."""

    battles: int
    wins: int
    losses: int
    win_rate: float
    margin: float


def count_outcomes(outcomes: NDArray[np.uint8], *axes: tuple[NDArray[np.integer], int]) -> Outcomes:
    """Count the battles' `outcomes` in a table with one axis per `(indexes, size)` pair.

    The `indexes` arrays have one row per battle and are broadcast together, so a battle can count
    in several cells.
    """
    shape = (*(size for _, size in axes), OUTCOME_COUNT)
    counts = np.zeros(math.prod(shape), dtype=np.int32)
    row_shape = np.broadcast_shapes(*(indexes.shape[1:] for indexes, _ in axes))
    chunk_rows = CELLS_PER_CHUNK // math.prod(row_shape)
    for start in range(0, len(outcomes), chunk_rows):
        rows = slice(start, start + chunk_rows)
        cells = outcomes[rows].astype(np.intp).reshape(-1, *(1 for _ in row_shape))
        stride = OUTCOME_COUNT
        for indexes, size in reversed(axes):
            cells = cells + indexes[rows].astype(np.intp) * stride
            stride *= size
        counts += np.bincount(cells.ravel(), minlength=counts.size)
    return counts.reshape(shape)


def count_decided(outcomes: Outcomes) -> NDArray[np.int32]:
    return outcomes[..., WIN] + outcomes[..., LOSS]


def calculate_win_rate(outcomes: Outcomes, *, min_battles: int = 1) -> float | None:
    """Return wins / (wins + losses), or `None` with fewer than `min_battles` wins and losses."""
    wins, losses, _ = outcomes.tolist()
    return wins / (wins + losses) if wins + losses >= min_battles else None


def calculate_average_win_rate(outcomes: Outcomes) -> float:
    """Return the win rate of a whole list, or an even one if it has no decided battle."""
    win_rate = calculate_win_rate(outcomes)
    return 0.5 if win_rate is None else win_rate


def calculate_margin(wins: int, losses: int) -> float:
    """Return the half-width of the 95% Wilson interval, which is not 0 for a perfect record."""
    decided = wins + losses
    spread = math.sqrt(wins * losses / decided + Z_SCORE_95**2 / 4)
    return Z_SCORE_95 * spread / (decided + Z_SCORE_95**2)


def shrink_win_rate(wins: Counts, losses: Counts, prior: Counts | float) -> Counts:
    """Return the win rate after adding `PRIOR_BATTLES` battles won at the rate `prior`."""
    return (wins + PRIOR_BATTLES * prior) / (wins + losses + PRIOR_BATTLES)


def rank_by_shrunk_win_rate(outcomes: Outcomes, prior: float) -> NDArray[np.intp]:
    """Return the indexes of the rows that have a win or a loss, best first."""
    counts = outcomes.astype(np.float64)
    order = np.argsort(-shrink_win_rate(counts[:, WIN], counts[:, LOSS], prior), kind="stable")
    return order[count_decided(outcomes)[order] > 0]


def is_low_data(outcomes: Outcomes) -> bool:
    battles: int = sum(outcomes.tolist())
    return battles < LOW_DATA_BATTLES


def describe_record(outcomes: Outcomes) -> RecordFields:
    """`outcomes` is one row with at least one win or loss."""
    wins, losses, draws = outcomes.tolist()
    return RecordFields(
        battles=wins + losses + draws,
        wins=wins,
        losses=losses,
        win_rate=wins / (wins + losses),
        margin=round(calculate_margin(wins, losses), 4),
    )


def build_record(outcomes: Outcomes) -> WinRecord | None:
    return WinRecord(**describe_record(outcomes)) if count_decided(outcomes) else None
