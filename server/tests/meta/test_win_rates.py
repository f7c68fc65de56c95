import numpy as np
import pytest

from deckhand.meta import win_rates
from deckhand.meta.win_rates import (
    DRAW,
    LOSS,
    WIN,
    calculate_margin,
    calculate_win_rate,
    count_outcomes,
    rank_by_shrunk_win_rate,
)


def test_win_rate_excludes_draws():
    assert calculate_win_rate(np.array([3, 1, 6])) == 0.75


def test_win_rate_of_only_draws_is_none():
    assert calculate_win_rate(np.array([0, 0, 6])) is None


def test_margin_of_an_even_record_of_1000_battles_is_3_points():
    assert calculate_margin(500, 500) == pytest.approx(0.031, abs=0.0005)


def test_margin_of_a_perfect_record_is_not_zero():
    assert calculate_margin(10, 0) > 0.1


@pytest.mark.parametrize("average", [0.5, 0.54])
def test_9_wins_of_10_rank_below_56_percent_of_8000(average):
    outcomes = np.array([[9, 1, 0], [4480, 3520, 0]])

    assert rank_by_shrunk_win_rate(outcomes, average).tolist() == [1, 0]


def test_ranking_omits_rows_without_a_decided_battle():
    outcomes = np.array([[0, 0, 2], [1, 1, 0]])

    assert rank_by_shrunk_win_rate(outcomes, 0.5).tolist() == [1]


def test_count_outcomes_counts_each_cell_of_a_battle_across_chunks(monkeypatch):
    monkeypatch.setattr(win_rates, "CELLS_PER_CHUNK", 4)
    outcomes = np.array([WIN, LOSS, DRAW], dtype=np.uint8)
    cards = np.array([[0, 1], [0, 2], [1, 2]])

    assert count_outcomes(outcomes, (cards, 3)).tolist() == [[1, 1, 0], [1, 0, 1], [0, 1, 1]]
