"""Selects disjoint decks with the highest total score: a weighted set packing problem."""

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import Bounds, LinearConstraint, milp

from deckhand.win_model.model import FloatArray
from deckhand.win_model.vocabulary import CardIndexes


def select_disjoint_decks(
    decks: CardIndexes, scores: FloatArray, deck_count: int
) -> NDArray[np.intp]:
    """Return `deck_count` rows of `decks`; raise `ValueError` if no such rows are disjoint."""
    has_card = (decks == np.unique(decks)[:, None, None]).any(axis=2)
    result = milp(
        -scores,
        integrality=np.ones(len(decks)),
        bounds=Bounds(0, 1),
        constraints=[
            LinearConstraint(has_card, ub=1),
            LinearConstraint(np.ones(len(decks)), deck_count, deck_count),
        ],
        options={"mip_rel_gap": 0},
    )
    if not result.success:
        raise ValueError(f"decks has no {deck_count} disjoint rows: {result.message}")
    return np.flatnonzero(result.x.round())
