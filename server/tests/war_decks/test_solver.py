from itertools import combinations

import numpy as np
import pytest

from deckhand.war_decks.solver import select_disjoint_decks


def find_best_total_by_brute_force(decks, scores, deck_count):
    card_sets = [set(deck) for deck in decks.tolist()]
    return max(
        scores[list(rows)].sum()
        for rows in combinations(range(len(decks)), deck_count)
        if len(set().union(*(card_sets[row] for row in rows))) == 8 * deck_count
    )


@pytest.mark.parametrize("seed", range(30))
def test_the_solver_equals_brute_force(seed):
    generator = np.random.default_rng(seed)
    disjoint_decks = generator.permutation(120)[:32].reshape(4, 8)
    random_decks = [generator.choice(120, 8, replace=False) for _ in range(20)]
    decks = np.array([*disjoint_decks, *random_decks], dtype=np.uint8)
    scores = generator.uniform(0.4, 0.6, len(decks))

    rows = select_disjoint_decks(decks, scores, 4)

    assert len(np.unique(decks[rows])) == 32
    assert scores[rows].sum() == pytest.approx(find_best_total_by_brute_force(decks, scores, 4))


def test_overlapping_decks_have_no_solution():
    decks = np.array([range(8), range(7, 15)], dtype=np.uint8)

    with pytest.raises(ValueError, match="no 2 disjoint rows"):
        select_disjoint_decks(decks, np.ones(2), 2)
