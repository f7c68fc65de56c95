"""One-sided score tests of whether a group of battles differs from the player's other battles."""

import math
from collections.abc import Mapping, Sequence
from statistics import NormalDist

import numpy as np

from deckhand.coach.battles import CoachBattle

STANDARD_NORMAL = NormalDist()
# The normal approximation is too rough to call a smaller group significant.
MIN_SIGNIFICANT_BATTLES = 8


class ContrastTest:
    """Tests for a low mean score. The overall mean is removed, so skill alone flags nothing."""

    def __init__(
        self, score_by_id: Mapping[str, float], variance_by_id: Mapping[str, float]
    ) -> None:
        self._score_by_id = score_by_id
        self._variance_by_id = variance_by_id
        self._total_score = sum(score_by_id.values())
        self._total_variance = sum(variance_by_id.values())

    def calculate_p_value(self, group: Sequence[CoachBattle]) -> float:
        """Return 0.5 for a `group` that leaves no other battle to compare with."""
        if len(group) in (0, len(self._score_by_id)):
            return 0.5
        variance = sum(self._variance_by_id[battle.id] for battle in group)
        share = variance / self._total_variance
        contrast = sum(self._score_by_id[battle.id] for battle in group) - share * self._total_score
        return STANDARD_NORMAL.cdf(contrast / math.sqrt(variance * (1 - share)))


def create_result_test(battles: Sequence[CoachBattle]) -> ContrastTest:
    """A small p-value means that the group's results fall further short of expectation."""
    return ContrastTest(
        {battle.id: battle.is_win - battle.expected_probability for battle in battles},
        {
            battle.id: battle.expected_probability * (1 - battle.expected_probability)
            for battle in battles
        },
    )


def create_rank_test(value_by_id: Mapping[str, float]) -> ContrastTest:
    """The Wilcoxon rank-sum test. A small p-value means that the group's values are higher."""
    count = len(value_by_id)
    values = list(value_by_id.values())
    # Ties share their mean rank. Importing `scipy.stats` for this would slow every API start.
    sorted_values = np.sort(values)
    ranks = (sorted_values.searchsorted(values) + sorted_values.searchsorted(values, "right")) / 2
    scores = (-ranks).tolist()
    return ContrastTest(
        dict(zip(value_by_id, scores, strict=True)),
        dict.fromkeys(value_by_id, count * (count + 1) / 12),
    )
